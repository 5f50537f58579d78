import { Component, computed, input } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import type { Claim } from '../../../shared/contracts/claims.contract.ts';

/** The sum that the organiser demands for each person, or nothing where none is known. */
@Component({
  selector: 'app-claim-sum',
  imports: [TranslocoPipe],
  host: { '[hidden]': '!form()' },
  template: `
    @if (form(); as form) {
      {{
        'claims.sum.' + form
          | transloco: { min: claim().compensationMin, max: claim().compensationMax }
      }}
    }
  `,
})
export class ClaimSum {
  readonly claim = input.required<Claim>();

  protected readonly form = computed(() => {
    const { compensationMin: min, compensationMax: max } = this.claim();
    if (min === null) return max === null ? undefined : 'upTo';
    if (max === null) return 'from';
    return min === max ? 'exact' : 'range';
  });
}
