import { inject, Service } from '@angular/core';
import type { Credentials, Token } from '../../../shared/contracts/auth.contract.ts';
import type { Account, ProfileChange } from '../../../shared/contracts/users.contract.ts';
import { dayAt, type Day } from '../../../utils/day.ts';
import { ApiClient } from '../api/api-client.ts';
import { ServerData } from '../api/server-data.ts';
import { Session } from '../session.ts';

@Service()
export class AccountState {
  readonly #api = inject(ApiClient);
  readonly #session = inject(Session);

  readonly query = inject(ServerData).query<Account>('/users/me', 'always');

  /** On screens behind the sign-in guard, which waits for it. */
  current(): Account {
    const account = this.query.value();
    if (!account) throw new Error('Nobody is signed in');
    return account;
  }

  /** The user's day, as the server counts it. */
  today(): Day {
    return dayAt(new Date(), this.current().timeZone);
  }

  async signIn(path: '/auth/signup' | '/auth/login', credentials: Credentials): Promise<void> {
    const { token } = await this.#api.post<Token>(path, credentials);
    await this.#session.start(token);
    const account = await this.#api.get<Account>('/users/me');
    await this.#session.claimForms(account.id);
    this.query.set(account);
  }

  async change(change: ProfileChange): Promise<void> {
    this.query.set(await this.#api.patch<Account>('/users/me', change));
  }
}
