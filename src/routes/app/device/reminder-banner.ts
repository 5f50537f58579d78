import { Component, computed, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslocoPipe } from '@jsverse/transloco';
import { AccountState } from '../../../services/app/account/account.state.ts';
import { NotificationPermission } from '../../../services/app/device/notification-permission.ts';
import { Notice } from '../components/notice.ts';

@Component({
  selector: 'app-reminder-banner',
  imports: [IonButton, Notice, TranslocoPipe],
  template: `
    @if (state() === 'prompt') {
      <app-notice>
        <p>{{ 'device.banner.ask' | transloco }}</p>
        <ion-button fill="outline" (click)="permission.update('request')">
          {{ 'device.banner.allow' | transloco }}
        </ion-button>
      </app-notice>
    } @else if (state() === 'denied') {
      <app-notice tone="warning" role="status">{{ 'device.banner.denied' | transloco }}</app-notice>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    ion-button {
      align-self: start;
      margin-top: 6px;
    }
  `,
})
export class ReminderBanner {
  readonly #account = inject(AccountState).query.value;
  protected readonly permission = inject(NotificationPermission);
  protected readonly state = computed(
    () => this.#account()?.remindersOn && this.permission.state(),
  );
}
