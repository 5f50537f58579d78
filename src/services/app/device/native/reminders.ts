import { computed, effect, inject, untracked } from '@angular/core';
import { Router } from '@angular/router';
import type { RequestItem } from '../../../../shared/contracts/requests.contract.ts';
import { remindersFor } from '../../../../shared/rules/reminders.ts';
import { startOfDay } from '../../../../utils/day.ts';
import { HOUR } from '../../../../utils/instant.ts';
import { AccountState } from '../../account/account.state.ts';
import { Language } from '../../language.ts';
import { RequestsState } from '../../requests/requests.state.ts';
import { AppState } from '../app-state.ts';
import { NotificationPermission } from '../notification-permission.ts';
import {
  onNotificationTap,
  removeShownNotifications,
  replaceNotifications,
  type PlannedNotification,
} from './notifications.ts';

const MORNING = 9 * HOUR;

function plan(request: RequestItem, timeZone: string, language: Language): PlannedNotification[] {
  return remindersFor(request).map(({ kind, day }) => ({
    title: request.brand ?? request.companyName,
    body: language.translate(`device.reminder.${kind}`),
    at: new Date(startOfDay(day, timeZone).getTime() + MORNING),
    path: `/requests/${request.id}`,
  }));
}

/** Keeps the phone's notifications in step with the requests, the setting and who is signed in. */
export function scheduleReminders(): void {
  const account = inject(AccountState).query;
  const requests = inject(RequestsState).list;
  const permission = inject(NotificationPermission);
  const language = inject(Language);
  const router = inject(Router);

  /** Undefined while it is not known: what is scheduled then stays. */
  const planned = computed(() => {
    const user = account.value();
    if (!user?.remindersOn) return [];
    if (permission.state() !== 'granted') return undefined;
    return requests.value()?.flatMap((request) => plan(request, user.timeZone, language));
  });
  let lastChange = Promise.resolve();
  effect(() => {
    const notifications = planned();
    if (!notifications) return;
    const replace = (): Promise<void> => replaceNotifications(notifications);
    lastChange = lastChange.then(replace, replace);
  });

  // Another device may have changed a request, and the system's settings the permission.
  const refresh = (): void => {
    void permission.update('check');
    if (account.value()) for (const query of [account, requests]) void query.refresh();
  };
  inject(AppState).resumed.subscribe(refresh);
  const userId = computed(() => account.value()?.id);
  effect(() => {
    userId();
    untracked(refresh);
  });

  if (!account.value()) void removeShownNotifications();
  onNotificationTap((path) => void router.navigateByUrl(path));
}
