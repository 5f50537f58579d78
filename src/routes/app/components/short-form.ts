import { Component, input, output, type Signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { FormError } from './form-error.ts';

/** A few fields, with their `Form`'s failure and button right below. Slot: `[after]`. */
@Component({
  selector: 'app-short-form',
  imports: [FormError, IonButton],
  template: `
    <form class="stack" novalidate (submit)="$event.preventDefault(); submitted.emit()">
      <ng-content />
      <app-form-error [message]="form().error()" />
      <ion-button type="submit" [attr.aria-busy]="form().busy()">{{ action() }}</ion-button>
      <ng-content select="[after]" />
    </form>
  `,
})
export class ShortForm {
  readonly form = input.required<{ error: Signal<string>; busy: Signal<boolean> }>();
  readonly action = input.required<string>();
  readonly submitted = output();
}
