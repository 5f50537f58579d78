import { Component, computed, inject, input } from '@angular/core';
import { AccountState } from '../../../services/app/account/account.state.ts';
import { ComplaintsState } from '../../../services/app/complaints/complaints.state.ts';
import type { RequestDetail } from '../../../shared/contracts/requests.contract.ts';
import { homeAuthority } from '../../../shared/rules/authority-choice.ts';
import { complaintFacts } from '../../../shared/rules/complaint-facts.ts';
import { lastDayToFile } from '../../../shared/rules/complaint-grounds.ts';
import { canEscalate } from '../../../shared/rules/request-moves.ts';
import { TimingNotices } from './timing-notices.ts';

/** On a request that could be escalated: the time limit of the user's own authority, if it has one. */
@Component({
  selector: 'app-time-limit-notice',
  imports: [TimingNotices],
  template: '<app-timing-notices [fileBy]="fileBy()" />',
  styles: ':host { display: contents; }',
})
export class TimeLimitNotice {
  readonly request = input.required<RequestDetail>();

  readonly #account = inject(AccountState);
  readonly #authorities = inject(ComplaintsState).authorities;

  protected readonly fileBy = computed(() => {
    const authority = homeAuthority(this.#authorities.value() ?? [], this.#account.current());
    if (!authority || !canEscalate(this.request())) return null;
    return lastDayToFile(authority, complaintFacts(this.request(), [], this.#account.today()));
  });

  constructor() {
    if (!this.#authorities.value()) void this.#authorities.refresh();
  }
}
