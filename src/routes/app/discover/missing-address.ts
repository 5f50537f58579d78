import { Component, input } from '@angular/core';
import type { FieldTree } from '@angular/forms/signals';
import { TranslocoPipe } from '@jsverse/transloco';
import { TextField } from '../components/text-field.ts';
import { NoAddressNote } from '../requests/no-address-note.ts';

/** Asks for the address of a company that has none. */
@Component({
  selector: 'app-missing-address',
  imports: [NoAddressNote, TextField, TranslocoPipe],
  host: { class: 'stack' },
  template: `
    <app-no-address-note class="small" [domain]="domain()" />
    <app-text-field kind="email" [field]="email()" [label]="'contact.email' | transloco" />
    <app-text-field kind="url" [field]="formUrl()" [label]="'contact.formUrl' | transloco" />
  `,
})
export class MissingAddress {
  readonly domain = input.required<string>();
  readonly email = input.required<FieldTree<string>>();
  readonly formUrl = input.required<FieldTree<string>>();
}
