import { openMailedLinks, receiveRestoredPhotos } from './app-events.ts';
import { followBackButton } from './back-button.ts';
import { reportCrashes } from './crashlytics.ts';
import { removeOutgoing } from './filesystem.ts';
import { keepFieldsAboveKeyboard } from './keyboard.ts';
import { scheduleReminders } from './reminders.ts';
import { matchStatusBarToTheme } from './status-bar.ts';

/** Runs after every load of the phone app, and so also after signing out. */
export function startPhone(): void {
  reportCrashes();
  matchStatusBarToTheme();
  keepFieldsAboveKeyboard();
  followBackButton();
  scheduleReminders();
  openMailedLinks();
  receiveRestoredPhotos();
  void removeOutgoing();
}
