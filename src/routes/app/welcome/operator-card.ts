import { Component, input } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import type { About } from '../../../shared/contracts/about.contract.ts';

@Component({
  selector: 'app-operator-card',
  imports: [TranslocoPipe],
  host: { class: 'card stack tight' },
  template: `
    @let who = operator();
    <h2>{{ 'imprint.operator' | transloco }}</h2>
    <p>{{ who.name ?? ('imprint.unnamed' | transloco) }}</p>
    @if (who.address) {
      <p class="prewrap">{{ who.address }}</p>
    }
    @if (who.email) {
      <a class="link" [href]="'mailto:' + who.email">{{ who.email }}</a>
    }
  `,
})
export class OperatorCard {
  readonly operator = input.required<About['operator']>();
}
