import { Component, inject } from '@angular/core';
import { IonToggle } from '@ionic/angular/ion-toggle';
import { TranslocoPipe } from '@jsverse/transloco';
import { CrashConsent } from '../../../services/app/device/crash-consent.ts';

/** A card of its own. It takes no room where nothing can be reported. */
@Component({
  selector: 'app-crash-reports-switch',
  imports: [IonToggle, TranslocoPipe],
  template: `
    @if (consent.available) {
      <div class="rows">
        <div class="row">
          <ion-toggle
            class="grow"
            justify="space-between"
            [checked]="consent.given()"
            (ionChange)="consent.set($event.detail.checked)"
          >
            <span class="grow">
              {{ 'device.crashReports.label' | transloco }}
              <span class="small">{{ 'device.crashReports.hint' | transloco }}</span>
            </span>
          </ion-toggle>
        </div>
      </div>
    }
  `,
  styles: ':host { display: contents }',
})
export class CrashReportsSwitch {
  protected readonly consent = inject(CrashConsent);
}
