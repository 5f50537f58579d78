import { Component, input } from '@angular/core';
import { Notice } from './notice.ts';

/** A `Form`'s failure that belongs to no field. It stands above the form's button. */
@Component({
  selector: 'app-form-error',
  imports: [Notice],
  template: `
    @if (message()) {
      <app-notice tone="danger" role="alert">{{ message() }}</app-notice>
    }
  `,
  styles: ':host { display: contents; }',
})
export class FormError {
  readonly message = input.required<string>();
}
