import { Component, input } from '@angular/core';
import type { Option } from './field.ts';

@Component({
  selector: 'app-option-label',
  host: { class: 'grow' },
  template: `
    {{ option().label }}
    @if (option().hint; as hint) {
      <span class="small">{{ hint }}</span>
    }
  `,
})
export class OptionLabel {
  readonly option = input.required<Option>();
}
