import { inject, Service } from '@angular/core';
import type { MatchedClaim } from '../../../shared/contracts/claims.contract.ts';
import type {
  JoinInput,
  Participation,
} from '../../../shared/contracts/participations.contract.ts';
import { ApiClient } from '../api/api-client.ts';
import { ApiError } from '../api/api-error.ts';
import { ServerData } from '../api/server-data.ts';

@Service()
export class ClaimsState {
  readonly #api = inject(ApiClient);
  readonly #data = inject(ServerData);

  readonly claims = this.#data.query<MatchedClaim[]>('/claims', 'always');
  readonly participations = this.#data.query<Participation[]>('/participations', 'always');

  join(input: JoinInput): Promise<void> {
    return this.#take(this.#api.post('/participations', input));
  }

  withdraw(id: string): Promise<void> {
    return this.#take(this.#api.post(`/participations/${id}/withdraw`));
  }

  markRegistered(id: string, registered: boolean): Promise<void> {
    return this.#take(this.#api.patch(`/participations/${id}`, { registered }));
  }

  /** A conflict means that this device's copy is out of date. */
  async #take(call: Promise<Participation>): Promise<void> {
    try {
      const saved = await call;
      this.participations.update((all) =>
        [saved, ...all.filter(({ id }) => id !== saved.id)].sort((a, b) =>
          b.consentAt.localeCompare(a.consentAt),
        ),
      );
    } catch (error) {
      if (error instanceof ApiError && error.status === 409) {
        void Promise.all([this.claims.refresh(), this.participations.refresh()]);
      }
      throw error;
    }
  }
}
