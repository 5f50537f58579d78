import { existsSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { PHONE_APP } from '../../../scripts/phone/build-app.ts';

/** Android's origin. Chromium cannot load iOS's `capacitor://localhost`. */
export const APP_ORIGIN = 'https://localhost';
export const ORIGINS = { android: APP_ORIGIN, ios: 'capacitor://localhost' };

/** What the tests' build is made for. Each test's own server takes its place. */
export const BUILT_FOR = 'https://api.invalid';

const NATIVE_BRIDGE = {
  android: 'node_modules/@capacitor/android/capacitor/src/main/assets/native-bridge.js',
  ios: 'node_modules/@capacitor/ios/Capacitor/Capacitor/assets/native-bridge.js',
};

export const INSETS = { android: { top: 28, bottom: 24 }, ios: { top: 59, bottom: 34 } };

/** Runs in the page: what the native side sets up before any script of the app. */
function connect({ platform, headers, insets }) {
  const send = (call) =>
    window.toPhone({ ...call, now: Date.now() }).then((answer) => {
      if (answer) window.Capacitor.fromNative(answer);
    });
  if (platform === 'ios') window.webkit = { messageHandlers: { bridge: { postMessage: send } } };
  else window.androidBridge = { postMessage: (text) => send(JSON.parse(text)) };

  window.WEBVIEW_SERVER_URL = location.origin;
  window.Capacitor = { Plugins: {}, PluginHeaders: headers };
  for (const { name } of headers)
    window.Capacitor.Plugins[name] = {
      addListener: (event, callback) => window.Capacitor.addListener(name, event, callback),
    };

  send({ type: 'load' });
  for (const type of ['online', 'offline']) addEventListener(type, () => send({ type }));
  addEventListener('DOMContentLoaded', () => {
    for (const [side, size] of Object.entries(insets))
      document.documentElement.style.setProperty(`--safe-area-inset-${side}`, `${size}px`);
  });
}

/** Capacitor's own JavaScript half of the bridge, connected to `window.toPhone`. */
export function bridgeScript(platform, plugins) {
  const headers = Object.entries(plugins).map(([name, methods]) => ({
    name,
    methods: [
      { name: 'addListener' },
      { name: 'removeListener' },
      ...Object.keys(methods).map((method) => ({ name: method, rtype: 'promise' })),
    ],
  }));
  const settings = JSON.stringify({ platform, headers, insets: INSETS[platform] });
  return `if (location.origin === '${APP_ORIGIN}' && window === top) {
    (${connect})(${settings});
    ${readFileSync(NATIVE_BRIDGE[platform], 'utf8')}
  }`;
}

/** Answers as the app's local server does: from the phone's own storage, so also offline. */
export function localServer(apiUrl, files) {
  return (route) => {
    const path = decodeURIComponent(new URL(route.request().url()).pathname);
    const file = files.get(path.replace(/^\/_capacitor_file_/, 'file://'));
    if (file) return route.fulfill({ body: file.bytes, contentType: file.type });
    const asset = join(PHONE_APP, extname(path) ? path : 'index.html');
    if (!existsSync(asset)) return route.fulfill({ status: 404 });
    if (!/\.(js|html)$/.test(asset)) return route.fulfill({ path: asset });
    return route.fulfill({
      body: readFileSync(asset, 'utf8').replaceAll(BUILT_FOR, apiUrl),
      contentType: asset.endsWith('.js') ? 'text/javascript' : 'text/html',
    });
  };
}
