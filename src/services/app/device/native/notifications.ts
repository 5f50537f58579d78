import { LocalNotifications } from '@capacitor/local-notifications';
import { HOUR } from '../../../../utils/instant.ts';

/** iOS keeps 64. The rest are scheduled as the first ones pass. */
const MAX_PENDING = 60;

export interface PlannedNotification {
  title: string;
  body: string;
  at: Date;
  /** The screen that a tap opens. */
  path: string;
}

export async function notificationPermission(
  how: 'check' | 'request',
): Promise<'prompt' | 'granted' | 'denied'> {
  const { display } = await (how === 'check'
    ? LocalNotifications.checkPermissions()
    : LocalNotifications.requestPermissions());
  // Android says this after a first refusal.
  return display === 'prompt-with-rationale' ? 'denied' : display;
}

/** Needs the permission: without it, the plugin would ask by itself. */
export async function replaceNotifications(planned: PlannedNotification[]): Promise<void> {
  await LocalNotifications.cancelAll();
  const notifications = planned
    // A time in the past would fire at once.
    .filter(({ at }) => at.getTime() > Date.now())
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_PENDING)
    .map(({ title, body, at, path }, index) => ({
      // 32 bits. With the hour in it, an id does not replace a notification that is still shown.
      id: Math.floor(at.getTime() / HOUR) * MAX_PENDING + index,
      title,
      body,
      largeBody: body,
      extra: { path },
      schedule: { at, allowWhileIdle: true },
      // An exact one would send the user to Android's "Alarms & reminders" settings.
      isExactNotification: false,
    }));
  if (notifications.length > 0) await LocalNotifications.schedule({ notifications });
}

export function removeShownNotifications(): Promise<void> {
  return LocalNotifications.removeAllDeliveredNotifications();
}

/** The tap that started the app is held until this listens. */
export function onNotificationTap(open: (path: string) => void): void {
  void LocalNotifications.addListener('localNotificationActionPerformed', (action) => {
    if (action.actionId === 'tap') open((action.notification.extra as { path: string }).path);
  });
}
