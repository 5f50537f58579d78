import {
  Component,
  computed,
  ElementRef,
  inject,
  Injector,
  runInInjectionContext,
  signal,
  untracked,
} from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslocoPipe } from '@jsverse/transloco';
import { AccountState } from '../../../services/app/account/account.state.ts';
import { ClaimsState } from '../../../services/app/claims/claims.state.ts';
import {
  answersIn,
  createJoinForm,
  type JoinForm,
} from '../../../services/app/claims/join-form.ts';
import type { Claim } from '../../../shared/contracts/claims.contract.ts';
import { answersQualify, isOpen } from '../../../shared/rules/claim-eligibility.ts';
import { currentParticipation } from '../../../shared/rules/participation-steps.ts';
import { FormError } from '../components/form-error.ts';
import { Notice } from '../components/notice.ts';
import { Page } from '../components/page.ts';
import { ClaimFacts } from './claim-facts.ts';
import { ClaimReasons } from './claim-reasons.ts';
import { JoinQuestions } from './join-questions.ts';
import { ParticipationCard } from './participation-card.ts';

@Component({
  selector: 'app-claim-detail-page',
  imports: [
    ClaimFacts,
    ClaimReasons,
    FormError,
    IonButton,
    JoinQuestions,
    Notice,
    Page,
    ParticipationCard,
    TranslocoPipe,
  ],
  templateUrl: './claim-detail.page.html',
})
export class ClaimDetailPage {
  readonly #account = inject(AccountState);
  readonly #state = inject(ClaimsState);
  readonly #injector = inject(Injector);
  readonly #host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  readonly #id = inject(ActivatedRoute).snapshot.paramMap.get('id') ?? '';
  readonly #mine = computed(() => this.#state.participations.value() ?? []);

  protected readonly data = [this.#state.claims, this.#state.participations];
  protected readonly isLoaded = computed(() => this.data.every(({ value }) => value()));
  protected readonly own = computed(() => currentParticipation(this.#mine(), this.#id));
  protected readonly match = computed(() =>
    this.#state.claims.value()?.find(({ id }) => id === this.#id),
  );
  /** A claim that is no longer offered stays readable for those who joined it. */
  protected readonly claim = computed(
    () => this.match() ?? this.#mine().find(({ claimId }) => claimId === this.#id)?.claim,
  );
  protected readonly isOpen = computed(() => {
    const claim = this.claim();
    return claim !== undefined && isOpen(claim, this.#account.today());
  });

  readonly #joinable = computed(() => (this.isOpen() && !this.own() ? this.claim() : undefined), {
    equal: (a, b) => a?.version === b?.version,
  });
  /** A new one for each version, as answers and consent hold only for what the user read. */
  protected readonly form = computed(() => {
    const claim = this.#joinable();
    return (
      claim && untracked(() => runInInjectionContext(this.#injector, () => createJoinForm(claim)))
    );
  });
  protected readonly ruledOut = signal<unknown>(undefined);

  protected async join(claim: Claim, form: JoinForm): Promise<void> {
    await form.submit(async (model) => {
      const answers = answersIn(claim, model);
      if (!answersQualify(claim.questions, answers)) return this.ruledOut.set(form.model());
      await this.#state.join({ claimId: claim.id, version: claim.version, answers, consent: true });
      void this.#host.querySelector('ion-content')?.scrollToTop();
    });
  }
}
