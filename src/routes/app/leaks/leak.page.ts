import { Component, computed, effect, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslocoPipe } from '@jsverse/transloco';
import { LeaksState } from '../../../services/app/leaks/leaks.state.ts';
import type { LeakHit } from '../../../shared/contracts/leaks.contract.ts';
import { blamedDomain } from '../../../shared/rules/leak-blame.ts';
import { RelatedClaims } from '../claims/related-claims.ts';
import { Notice } from '../components/notice.ts';
import { Page } from '../components/page.ts';
import { routeParam } from '../components/route-param.ts';
import { WhyNote } from '../components/why-note.ts';
import { DataTypesPipe } from './data-types.pipe.ts';
import { LeakBadges } from './leak-badges.ts';
import { BreachDatePipe } from './leak-dates.pipe.ts';
import { LeakSteps } from './leak-steps.ts';
import { ProviderCredit } from './provider-credit.ts';

@Component({
  selector: 'app-leak-page',
  imports: [
    BreachDatePipe,
    DataTypesPipe,
    IonButton,
    LeakBadges,
    LeakSteps,
    Notice,
    Page,
    ProviderCredit,
    RelatedClaims,
    TranslocoPipe,
    WhyNote,
  ],
  templateUrl: './leak.page.html',
})
export class LeakPage {
  readonly #nav = inject(NavController);

  readonly #id = routeParam('id');

  protected readonly leaks = inject(LeaksState);
  protected readonly data = [this.leaks.hits, this.leaks.addresses];
  protected readonly blamedDomain = blamedDomain;
  protected readonly hit = computed(() =>
    this.leaks.hits.value()?.find(({ id }) => id === this.#id),
  );
  protected readonly address = computed(() =>
    this.leaks.addresses.value()?.find(({ id }) => id === this.hit()?.monitoredEmailId),
  );

  constructor() {
    const isNew = computed(() => this.hit()?.seenByUser === false);
    effect(() => {
      // Offline, the leak stays marked as new until it is opened again.
      if (isNew()) this.leaks.markSeen(this.#id).catch(() => undefined);
    });
  }

  protected async write(
    { company, domain, breachName }: LeakHit,
    type: 'access' | 'erase_full',
  ): Promise<void> {
    const queryParams = { ...(!company && { q: domain }), type, leak: breachName };
    await this.#nav.navigateForward(['/leaks/write', ...(company ? [company.id] : [])], {
      queryParams,
    });
  }
}
