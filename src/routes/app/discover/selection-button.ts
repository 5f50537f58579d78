import { Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslocoPipe } from '@jsverse/transloco';

@Component({
  selector: 'app-selection-button',
  imports: [IonButton, TranslocoPipe],
  host: { class: 'stack' },
  template: `
    <ion-button (click)="nav.navigateForward('/requests/discover/review')">
      {{ 'discover.continue' | transloco: { count: count() } }}
    </ion-button>
  `,
})
export class SelectionButton {
  readonly count = input.required<number>();

  protected readonly nav = inject(NavController);
}
