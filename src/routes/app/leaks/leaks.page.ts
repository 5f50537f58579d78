import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonIcon } from '@ionic/angular/ion-icon';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslocoPipe } from '@jsverse/transloco';
import { addOutline, shieldOutline } from 'ionicons/icons';
import { AccountState } from '../../../services/app/account/account.state.ts';
import { Feedback } from '../../../services/app/feedback.ts';
import { Language } from '../../../services/app/language.ts';
import { LeakChecks } from '../../../services/app/leaks/leak-checks.ts';
import { LeaksState } from '../../../services/app/leaks/leaks.state.ts';
import { EmptyState } from '../components/empty-state.ts';
import { Page } from '../components/page.ts';
import { AddressCard } from './address-card.ts';
import { LeakOptions } from './leak-options.ts';
import { ProviderCredit } from './provider-credit.ts';

@Component({
  selector: 'app-leaks-page',
  imports: [
    AddressCard,
    EmptyState,
    IonButton,
    IonIcon,
    LeakOptions,
    Page,
    ProviderCredit,
    RouterLink,
    TranslocoPipe,
  ],
  templateUrl: './leaks.page.html',
})
export class LeaksPage {
  readonly #feedback = inject(Feedback);
  readonly #language = inject(Language);

  protected readonly nav = inject(NavController);
  protected readonly leaks = inject(LeaksState);
  protected readonly checks = inject(LeakChecks);
  protected readonly icons = { add: addOutline, shield: shieldOutline };
  protected readonly data = [
    this.leaks.addresses,
    this.leaks.hits,
    this.leaks.settings,
    inject(AccountState).query,
  ];
  protected readonly addresses = computed(
    () => this.leaks.hits.value() && this.leaks.addresses.value(),
  );
  /** Hits stay after a change of provider, and keep their credit. */
  protected readonly providers = computed(() => {
    const sources = [this.leaks.settings.value() ?? [], this.leaks.hits.value() ?? []].flat();
    return new Set(sources.map(({ provider }) => provider));
  });

  protected async checkNow(): Promise<void> {
    const hasVerified = (): boolean => this.addresses()?.some(({ verified }) => verified) ?? false;
    // The link may just have been opened in another window.
    if (!hasVerified()) await this.leaks.addresses.refresh();
    if (hasVerified()) await this.checks.checkAll();
    else await this.#feedback.toast(this.#language.describe({ code: 'monitored_unverified' }));
  }

  ionViewDidLeave(): void {
    this.checks.refusals.set({});
  }
}
