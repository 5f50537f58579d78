import { Rejection } from './rejection.ts';

const IOS_PENDING = 64;

export function notificationsPlugin({ platform, notifications: state, faults }) {
  function requestPermissions() {
    if (state.permission === 'prompt') state.permission = state.userAllows ? 'granted' : 'denied';
    return { display: state.permission };
  }

  function add(notification, now) {
    const { id, schedule, isExactNotification = true } = notification;
    if ((id | 0) !== id)
      throw new Rejection('The identifier should be a Java int', 'OS-PLUG-LNOT-0009');
    if (platform === 'android' && isExactNotification) faults.push('Opened "Alarms & reminders"');
    const at = new Date(schedule.at);
    state.pending = state.pending.filter((other) => other.id !== id);
    (at <= now ? state.shown : state.pending).push({ ...notification, at });
    state.pending.sort((a, b) => a.at - b.at);
    if (platform === 'ios') state.pending.splice(IOS_PENDING);
  }

  return {
    checkPermissions: () => ({ display: state.permission }),
    requestPermissions,
    schedule({ notifications }, now) {
      if (state.permission === 'prompt') faults.push('Asked for the permission without a tap');
      if (requestPermissions().display !== 'granted')
        throw new Rejection('Notifications not enabled on this device', 'OS-PLUG-LNOT-0005');
      for (const notification of notifications) add(notification, now);
      return { notifications: notifications.map(({ id }) => ({ id })) };
    },
    cancelAll: () => void (state.pending = []),
    removeAllDeliveredNotifications: () => void (state.shown = []),
  };
}
