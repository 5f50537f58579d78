import { inject } from '@angular/core';
import { Router, type CanActivateFn } from '@angular/router';
import { AccountState } from '../../services/app/account/account.state.ts';
import { Language } from '../../services/app/language.ts';
import { Session } from '../../services/app/session.ts';

export const signedIn: CanActivateFn = async (_route, { url }) => {
  const { query } = inject(AccountState);
  const session = inject(Session);
  const language = inject(Language);
  const welcome = inject(Router).createUrlTree(['/welcome'], {
    queryParams: url === '/requests' ? {} : { next: url },
  });
  if (!session.token) return welcome;
  await Promise.all([language.complete(), query.value() ?? query.refresh()]);
  const account = query.value();
  if (account) await session.claimForms(account.id);
  return account ? true : welcome;
};

export const profileComplete: CanActivateFn = () => {
  const account = inject(AccountState).query.value();
  return Boolean(account?.fullName && account.country) || inject(Router).parseUrl('/setup');
};

export const signedOut: CanActivateFn = () =>
  !inject(AccountState).query.value() || inject(Router).parseUrl('/requests');
