import { Component } from '@angular/core';
import { FormField } from '@angular/forms/signals';
import { FieldNotes } from './field-notes.ts';
import { Field } from './field.ts';

@Component({
  selector: 'app-check-field',
  imports: [FieldNotes, FormField],
  host: { class: 'stack tight' },
  template: `
    <div class="rows">
      <label class="row">
        <input
          type="checkbox"
          [formField]="field()"
          [attr.aria-invalid]="!!error()"
          [attr.aria-describedby]="notesId"
        />
        <span class="grow">{{ label() }}</span>
      </label>
    </div>
    <app-field-notes [id]="notesId" [error]="error()" [hint]="hint()" />
  `,
})
export class CheckField extends Field<boolean> {}
