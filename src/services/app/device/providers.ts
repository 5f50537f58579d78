import {
  ErrorHandler,
  inject,
  Injector,
  isDevMode,
  provideEnvironmentInitializer,
  runInInjectionContext,
  type EnvironmentProviders,
  type Provider,
} from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import { provideServiceWorker } from '@angular/service-worker';
import { first } from 'rxjs';
import { UncaughtErrors } from './uncaught-errors.ts';

declare global {
  /** Set by the build. An `import()` inside `if (PHONE_BUILD)` is left out of the web app. */
  const PHONE_BUILD: boolean;
}

async function loadStart(): Promise<() => void> {
  if (PHONE_BUILD) return (await import('./native/start.ts')).startPhone;
  else return (await import('./web-updates.ts')).followUpdates;
}

function startAfterFirstScreen(): void {
  const injector = inject(Injector);
  inject(Router)
    .events.pipe(first((event) => event instanceof NavigationEnd))
    .subscribe(() => void loadStart().then((start) => runInInjectionContext(injector, start)));
}

export function providePlatform(): (Provider | EnvironmentProviders)[] {
  return [
    PHONE_BUILD
      ? { provide: ErrorHandler, useExisting: UncaughtErrors }
      : provideServiceWorker('ngsw-worker.js', { enabled: !isDevMode() }),
    provideEnvironmentInitializer(startAfterFirstScreen),
  ];
}
