import { inject, Service, signal } from '@angular/core';
import {
  checkRefusalSchema,
  type MonitoredEmail,
} from '../../../shared/contracts/leaks.contract.ts';
import { after, DAY } from '../../../utils/instant.ts';
import { ApiError } from '../api/api-error.ts';
import { DeviceDialog } from '../device/dialog.ts';
import { Feedback } from '../feedback.ts';
import { Language } from '../language.ts';
import { LeaksState } from './leaks.state.ts';

export interface Refusal {
  message: string;
  retryAt: string | undefined;
  /** The address was checked within the day, so its result still stands. */
  tooSoon: boolean;
}

/** Runs the checks that the user asks for, after asking for consent. */
@Service()
export class LeakChecks {
  readonly #leaks = inject(LeaksState);
  readonly #dialog = inject(DeviceDialog);
  readonly #feedback = inject(Feedback);
  readonly #language = inject(Language);

  /** The id of the address that is being checked. */
  readonly current = signal<string | undefined>(undefined);
  readonly refusals = signal<Partial<Record<string, Refusal>>>({});

  async checkAll(): Promise<void> {
    if (!(await this.#hasConsent()) || this.current()) return;
    this.refusals.set({});
    try {
      for (const { id } of this.#addressesToCheck()) await this.#check(id);
    } finally {
      this.current.set(undefined);
    }
    const { addresses, hits, settings } = this.#leaks;
    await Promise.all([addresses.refresh(), hits.refresh(), settings.refresh()]);
  }

  /** Those not checked within a day. If there are none, the server's refusals say when to return. */
  #addressesToCheck(): MonitoredEmail[] {
    const verified = (this.#leaks.addresses.value() ?? []).filter((address) => address.verified);
    const due = verified.filter(
      ({ lastCheckedAt }) => (lastCheckedAt ?? '') <= after(new Date(), -DAY),
    );
    return due.length > 0 ? due : verified;
  }

  async #check(id: string): Promise<void> {
    this.current.set(id);
    try {
      await this.#leaks.check(id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const code = error.code === 'try_later' ? 'leak_check_failed' : error.code;
      const refusal = {
        message: code === error.code ? error.message : this.#language.describe({ code }),
        retryAt: checkRefusalSchema.safeParse(error.details).data?.retryAt,
        tooSoon: code === 'leak_check_too_soon',
      };
      this.refusals.update((refusals) => ({ ...refusals, [id]: refusal }));
    }
  }

  async #hasConsent(): Promise<boolean> {
    const settings = this.#leaks.settings.value();
    if (!settings) return false;
    if (settings.consentAt) return true;
    const agreed = await this.#dialog.confirm({
      title: this.#language.translate('leaks.consent.title'),
      message: this.#language.translate(`leaks.consent.${settings.provider}`),
      okLabel: this.#language.translate('leaks.consent.agree'),
    });
    return agreed && this.#feedback.attempt(() => this.#leaks.changeSettings({ consent: true }));
  }
}
