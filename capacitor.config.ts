import { existsSync } from 'node:fs';
import type { CapacitorConfig } from '@capacitor/cli';

const CRASHLYTICS = '@capacitor-firebase/crashlytics';
const PLUGINS = [
  '@capacitor/app',
  '@capacitor/browser',
  '@capacitor/camera',
  '@capacitor/clipboard',
  '@capacitor/dialog',
  '@capacitor/filesystem',
  '@capacitor/keyboard',
  '@capacitor/local-notifications',
  '@capacitor/network',
  '@capacitor/preferences',
  '@capacitor/share',
  '@capacitor/status-bar',
  '@capawesome/capacitor-file-picker',
];

/** Without its Firebase file, Crashlytics would crash the iOS app at launch. */
function pluginsGiven(firebaseFile: string): string[] {
  return existsSync(firebaseFile) ? [...PLUGINS, CRASHLYTICS] : PLUGINS;
}

const config: CapacitorConfig = {
  appId: 'app.gdprdatarights.phone',
  appName: 'Data Rights',
  webDir: 'dist/phone',
  // Even a debug build would otherwise write the token and letters to the system log.
  loggingBehavior: 'none',
  android: { includePlugins: pluginsGiven('android/app/google-services.json') },
  ios: { includePlugins: pluginsGiven('ios/App/App/GoogleService-Info.plist') },
  experimental: { ios: { spm: { packageOptions: { [CRASHLYTICS]: { symlink: true } } } } },
  plugins: {
    LocalNotifications: { smallIcon: 'ic_notification', iconColor: '#173f8f' },
    SystemBars: { insetsHandling: 'css', initialViewportFitValueHint: 'cover' },
    Keyboard: { autoBackdropColor: 'dom' },
  },
};

export default config;
