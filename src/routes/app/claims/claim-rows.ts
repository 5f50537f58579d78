import { Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { MatchedClaim } from '../../../shared/contracts/claims.contract.ts';
import { Monogram } from '../components/monogram.ts';
import { ClaimReasons } from './claim-reasons.ts';
import { ClaimSum } from './claim-sum.ts';

/** A headed list of claims, or nothing when there are none. */
@Component({
  selector: 'app-claim-rows',
  imports: [ClaimReasons, ClaimSum, Monogram, RouterLink],
  template: `
    @if (claims().length > 0) {
      <section class="stack tight">
        <h2>{{ heading() }}</h2>
        <ul class="rows">
          @for (claim of claims(); track claim.id) {
            <li>
              <a class="row" [routerLink]="[path(), claim.id]">
                <app-monogram [name]="claim.companyName" />
                <span class="grow">
                  <strong>{{ claim.title }}</strong>
                  <span class="small">{{ claim.companyName }}</span>
                  <app-claim-sum class="small" [claim]="claim" />
                  <app-claim-reasons [claim]="claim" />
                </span>
              </a>
            </li>
          }
        </ul>
      </section>
    }
  `,
  styles: ':host { display: contents; } app-monogram { align-self: start; }',
})
export class ClaimRows {
  readonly heading = input.required<string>();
  readonly claims = input.required<MatchedClaim[]>();
  readonly path = input('/claims');
}
