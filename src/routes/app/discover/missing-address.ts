import { Component, inject, input } from '@angular/core';
import type { FieldTree } from '@angular/forms/signals';
import { TranslocoPipe } from '@jsverse/transloco';
import { DeviceBrowser } from '../../../services/app/device/browser.ts';
import { TextField } from '../components/text-field.ts';

/** Asks for the address of a company that has none, and leads to the site that should name it. */
@Component({
  selector: 'app-contact-fields',
  imports: [TextField, TranslocoPipe],
  host: { class: 'stack' },
  template: `
    <div>
      <p class="small">{{ 'composer.unreachable' | transloco }}</p>
      @if (domain()) {
        <button type="button" class="link" (click)="browser.open('https://' + domain())">
          {{ domain() }}
        </button>
      }
    </div>
    <app-text-field kind="email" [field]="email()" [label]="'contact.email' | transloco" />
    <app-text-field kind="url" [field]="formUrl()" [label]="'contact.formUrl' | transloco" />
  `,
})
export class ContactFields {
  readonly domain = input.required<string>();
  readonly email = input.required<FieldTree<string>>();
  readonly formUrl = input.required<FieldTree<string>>();

  protected readonly browser = inject(DeviceBrowser);
}
