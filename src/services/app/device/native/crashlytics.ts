import { computed, effect, inject } from '@angular/core';
import { ActivationStart, Router } from '@angular/router';
import { FirebaseCrashlytics } from '@capacitor-firebase/crashlytics';
import { AccountState } from '../../account/account.state.ts';
import { CrashConsent } from '../crash-consent.ts';
import { UncaughtErrors } from '../uncaught-errors.ts';
import { crashReport } from './crash-report.ts';

/** A failed report must not become an error to report. */
function ignore(): undefined {
  return undefined;
}

async function collectFor(userId: string | undefined): Promise<void> {
  await FirebaseCrashlytics.setUserId({ userId: userId ?? '' });
  await FirebaseCrashlytics.setEnabled({ enabled: userId !== undefined });
  // Switched off, Crashlytics still keeps crashes, and would send them after a later consent.
  if (userId === undefined) await FirebaseCrashlytics.deleteUnsentReports();
}

export function reportCrashes(): void {
  const consent = inject(CrashConsent);
  if (!consent.available) return;
  const { query } = inject(AccountState);
  const userId = computed(() => (consent.given() ? query.value()?.id : undefined));

  effect(() => void collectFor(userId()).catch(ignore));
  inject(UncaughtErrors).errors.subscribe((error) => {
    if (userId()) FirebaseCrashlytics.recordException(crashReport(error)).catch(ignore);
  });
  inject(Router).events.subscribe((event) => {
    if (!userId() || !(event instanceof ActivationStart) || event.snapshot.firstChild) return;
    // The routes' own patterns, such as `requests :id`: never an id or a search text.
    const patterns = event.snapshot.pathFromRoot.map(({ routeConfig }) => routeConfig?.path);
    const message = ['screen', ...patterns.filter(Boolean)].join(' ');
    FirebaseCrashlytics.log({ message }).catch(ignore);
  });
}
