import { Rejection } from './rejection.ts';

const done = () => undefined;

export function networkStatus(connected) {
  return { connected, connectionType: connected ? 'wifi' : 'none' };
}

/** Runs in the page. It has the roles of the web app's alert, so one test drives both. */
function showDialog({ title, message, okButtonTitle, cancelButtonTitle, withField }) {
  const make = (tag, properties) => Object.assign(document.createElement(tag), properties);
  const dialog = make('dialog', { role: 'alertdialog', ariaLabel: title });
  const field = make('input', { ariaLabel: message, hidden: !withField });
  return new Promise((resolve) => {
    const button = (textContent, accepted) =>
      make('button', {
        textContent,
        onclick() {
          dialog.remove();
          resolve({ accepted, text: field.value });
        },
      });
    dialog.append(make('h2', { textContent: title }), make('p', { textContent: message }), field);
    dialog.append(button(cancelButtonTitle, false), button(okButtonTitle, true));
    document.body.appendChild(dialog).showModal();
  });
}

const FirebaseCrashlytics = {
  setEnabled: done,
  setUserId: done,
  log: done,
  recordException: done,
  deleteUnsentReports: done,
};

/** Only the methods listed here exist: any other call fails as unimplemented. */
export function appPlugins({ page, platform, preferences }, withFirebase) {
  return {
    ...(withFirebase && { FirebaseCrashlytics }),
    App: platform === 'android' ? { minimizeApp: done } : {},
    Keyboard: platform === 'ios' ? { setAccessoryBarVisible: done } : {},
    StatusBar: { setStyle: done },
    Network: { getStatus: async () => networkStatus(await page.evaluate(() => navigator.onLine)) },
    Preferences: {
      keys: () => ({ keys: [...preferences.keys()] }),
      get: ({ key }) => ({ value: preferences.get(key) ?? null }),
      set: ({ key, value }) => void preferences.set(key, value),
      remove: ({ key }) => void preferences.delete(key),
    },
    Clipboard: {
      // Where the test has allowed it, the text also goes where a web test looks for it.
      write: ({ string }) =>
        page.evaluate((text) => navigator.clipboard.writeText(text).catch(() => undefined), string),
    },
    Browser: {
      async open({ url }) {
        if (!/^https?:/.test(url)) throw new Rejection('Unable to display URL');
        await page.evaluate((url) => void window.open(url, '_blank', 'noopener,noreferrer'), url);
      },
    },
    Dialog: {
      confirm: async (options) => ({ value: (await page.evaluate(showDialog, options)).accepted }),
      async prompt(options) {
        const { accepted, text } = await page.evaluate(showDialog, { ...options, withField: true });
        return { value: accepted ? text : '', cancelled: !accepted };
      },
    },
  };
}
