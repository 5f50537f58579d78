import { Component, computed, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslocoPipe } from '@jsverse/transloco';
import { peopleOutline } from 'ionicons/icons';
import { AccountState } from '../../../services/app/account/account.state.ts';
import { ClaimsState } from '../../../services/app/claims/claims.state.ts';
import type { MatchedClaim } from '../../../shared/contracts/claims.contract.ts';
import { isOpen } from '../../../shared/rules/claim-eligibility.ts';
import { standingOf } from '../../../shared/rules/participation-steps.ts';
import { EmptyState } from '../components/empty-state.ts';
import { Page } from '../components/page.ts';
import { ClaimRows } from './claim-rows.ts';
import { ParticipationRows } from './participation-rows.ts';

@Component({
  selector: 'app-claim-list-page',
  imports: [ClaimRows, EmptyState, IonButton, Page, ParticipationRows, TranslocoPipe],
  templateUrl: './claim-list.page.html',
  styleUrl: './claim-list.page.css',
})
export class ClaimListPage {
  readonly #account = inject(AccountState);
  readonly #state = inject(ClaimsState);

  protected readonly icon = peopleOutline;
  protected readonly data = [this.#state.claims, this.#state.participations];
  protected readonly showsMine = signal(false);
  protected readonly eligibleOnly = signal(false);

  protected readonly claims = this.#state.claims.value;
  protected readonly mine = this.#state.participations.value;
  protected readonly eligible = computed(() => this.#claimsWhere(true));
  protected readonly others = computed(() => this.#claimsWhere(false));
  protected readonly toDo = computed(() =>
    (this.mine() ?? []).filter((own) => standingOf(own, this.#account.today()) === 'toRegister'),
  );

  /** The date is checked again, as a list that is read offline may be days old. */
  #claimsWhere(eligible: boolean): MatchedClaim[] {
    return (this.claims() ?? []).filter(
      (claim) => (claim.eligible && isOpen(claim, this.#account.today())) === eligible,
    );
  }
}
