import { Component, input } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import type { BilingualLetter } from '../../../shared/contracts/complaints.contract.ts';
import { LetterView } from '../components/letter-view.ts';

/** A letter and the same in the user's language: side by side, or on a phone one after the other. */
@Component({
  selector: 'app-bilingual-view',
  imports: [LetterView, TranslocoPipe],
  template: `
    @if (letters().translation; as translation) {
      <section class="stack tight">
        <h2>{{ 'complaints.text.translation' | transloco }}</h2>
        <p class="small">{{ 'complaints.text.translationHint' | transloco }}</p>
        <app-letter-view [letter]="translation" />
      </section>
    }
    <section class="stack tight">
      <h2>{{ 'complaints.text.title' | transloco }}</h2>
      <app-letter-view [letter]="letters().letter" />
    </section>
  `,
  styles: `
    :host {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(min(100%, 19rem), 1fr));
      gap: 24px 16px;
    }
  `,
})
export class BilingualView {
  readonly letters = input.required<BilingualLetter>();
}
