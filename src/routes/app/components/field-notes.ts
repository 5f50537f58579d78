import { Component, input } from '@angular/core';

@Component({
  selector: 'app-field-notes',
  host: { class: 'grow', '[style.display]': "error() || hint() ? null : 'none'" },
  template: `
    @if (error()) {
      <strong class="small toned" data-tone="danger" role="alert">{{ error() }}</strong>
    }
    @if (hint()) {
      <span class="small">{{ hint() }}</span>
    }
  `,
})
export class FieldNotes {
  readonly error = input('');
  readonly hint = input('');
}
