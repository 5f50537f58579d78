import { inject, Service } from '@angular/core';
import { DeviceStorage } from './device/storage.ts';

/** Why the welcome screen is shown again. */
export type EndReason = 'expired' | 'reset' | 'signed-out' | 'deleted';

@Service()
export class Session {
  readonly #storage = inject(DeviceStorage);
  #ending = false;

  get token(): string | undefined {
    return this.#storage.get('session:token');
  }

  /** The id of the account whose forms are kept. */
  get formOwner(): string | undefined {
    return this.#storage.get('form:owner');
  }

  start(token: string): Promise<void> {
    return this.#storage.set('session:token', token);
  }

  /** Kept forms belong to one account. Call this once it is known who has signed in. */
  async claimForms(userId: string): Promise<void> {
    if (this.formOwner !== userId) await this.#storage.wipe('form');
    await this.#storage.set('form:owner', userId);
  }

  /** Loads the app afresh, so that nothing of this account stays in memory either. */
  async end(reason: EndReason): Promise<void> {
    if (this.#ending) return;
    this.#ending = true;
    const query = new URLSearchParams({ reason });
    await this.#storage.close('session');
    if (reason === 'expired') query.set('next', location.pathname + location.search);
    else if (reason !== 'reset') await this.#storage.close('form');
    location.replace(`/welcome?${query}`);
  }
}
