import { Component, input } from '@angular/core';
import type { FieldTree } from '@angular/forms/signals';
import { TranslocoPipe } from '@jsverse/transloco';
import { TextField } from '../components/text-field.ts';

/** The three ways to reach a company. */
@Component({
  selector: 'app-contact-fields',
  imports: [TextField, TranslocoPipe],
  host: { class: 'stack' },
  template: `
    <app-text-field kind="email" [field]="email()" [label]="'contact.email' | transloco" />
    <app-text-field kind="url" [field]="formUrl()" [label]="'contact.formUrl' | transloco" />
    <app-text-field
      kind="multiline"
      [field]="address()"
      [label]="'contact.address' | transloco"
      [hint]="'contact.addressHint' | transloco"
    />
  `,
})
export class ContactFields {
  readonly email = input.required<FieldTree<string>>();
  readonly formUrl = input.required<FieldTree<string>>();
  readonly address = input.required<FieldTree<string>>();
}
