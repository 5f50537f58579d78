import { Component, inject, input, signal, viewChild } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { Language } from '../../../services/app/language.ts';
import type { Addressee } from '../../../shared/discovery/addressees.ts';
import { keyOf } from '../../../shared/discovery/candidates.ts';
import { CompanyLabel } from '../components/company-label.ts';
import { AddresseeForm } from './addressee-form.ts';
import { inParts } from './in-parts.ts';

/** Each company with exactly what its letter will say about the user. */
@Component({
  selector: 'app-addressee-list',
  imports: [AddresseeForm, CompanyLabel, TranslocoPipe],
  host: { class: 'stack tight' },
  template: `
    <div class="rows">
      @for (addressee of parts.shown(); track keyOf(addressee.choice)) {
        @let key = keyOf(addressee.choice);
        <div>
          <button
            type="button"
            class="row"
            [attr.aria-expanded]="opened() === key"
            (click)="toggle(key)"
          >
            <app-company-label [name]="addressee.choice.name" [detail]="given(addressee)">
              @if (!addressee.reachable) {
                <strong class="small toned" data-tone="warning">
                  {{ 'discover.review.noAddress' | transloco }}
                </strong>
              } @else if (missing(addressee); as details) {
                <strong class="small toned" data-tone="warning">
                  {{ 'discover.review.missing' | transloco: { details } }}
                </strong>
              }
            </app-company-label>
          </button>
          @if (opened() === key) {
            <app-addressee-form [addressee]="addressee" (saved)="opened.set('')" />
          }
        </div>
      }
    </div>
    @if (parts.hasMore()) {
      <button type="button" class="link" (click)="parts.showMore()">
        {{ 'discover.showMore' | transloco }}
      </button>
    }
  `,
})
export class AddresseeList {
  readonly #language = inject(Language);

  readonly addressees = input.required<Addressee[]>();

  protected readonly editor = viewChild(AddresseeForm);
  protected readonly keyOf = keyOf;
  protected readonly opened = signal('');
  protected readonly parts = inParts(this.addressees);

  /** Keeps what is typed in the open row. False where that row shows an error instead. */
  saveOpenRow(): boolean {
    return this.editor()?.save() ?? true;
  }

  protected toggle(key: string): void {
    const next = this.opened() === key ? '' : key;
    if (this.saveOpenRow()) this.opened.set(next);
  }

  protected given({ identifiers }: Addressee): string {
    return identifiers.flatMap(({ value }) => value.trim() || []).join(' · ');
  }

  protected missing({ identifiers }: Addressee): string {
    return identifiers
      .filter(({ required, value }) => required && !value.trim())
      .map(({ kind, label }) => label ?? this.#language.translate(`companies.identifier.${kind}`))
      .join(', ');
  }
}
