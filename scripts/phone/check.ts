import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ROOT, StepFailed } from '../run.ts';
import { syncProjects } from './capacitor.ts';

const FIREBASE_PLIST = 'GoogleService-Info.plist';
const COPY = join(ROOT, '.cache', 'native-projects');
const BUILD_OUTPUT = new Set(['build', '.gradle', 'DerivedData', 'public', 'symlinks']);
const GENERATED = [
  'android/capacitor.settings.gradle',
  'android/app/capacitor.build.gradle',
  'ios/App/CapApp-SPM/Package.swift',
];

/** The copy lies deeper than the checkout, and so further from `node_modules`. */
function generated(root: string, file: string): string {
  return readFileSync(join(root, file), 'utf8').replaceAll('../', '').replaceAll('\r', '');
}

/** Syncs a copy of both projects, and fails where the checkout differs from it. */
export async function checkNativeProjects(): Promise<void> {
  rmSync(COPY, { recursive: true, force: true });
  for (const path of ['android', 'ios', 'capacitor.config.ts', 'package.json'])
    cpSync(join(ROOT, path), join(COPY, path), {
      recursive: true,
      filter: (source) => !BUILD_OUTPUT.has(basename(source)),
    });
  mkdirSync(join(COPY, 'dist', 'phone'), { recursive: true });
  writeFileSync(join(COPY, 'dist', 'phone', 'index.html'), '');
  await syncProjects(COPY);
  const stale = GENERATED.filter((file) => generated(ROOT, file) !== generated(COPY, file));
  rmSync(COPY, { recursive: true });
  if (stale.length > 0)
    throw new StepFailed(`Out of step with the plugins, run npm run phone: ${stale.join(', ')}`);
}

/** Crashlytics is included once the file exists, and crashes at launch unless Xcode bundles it. */
export function checkFirebaseIsBundled(): void {
  const project = readFileSync(join(ROOT, 'ios/App/App.xcodeproj/project.pbxproj'), 'utf8');
  const isBundled = project.includes(`${FIREBASE_PLIST} in Resources`);
  if (existsSync(join(ROOT, 'ios/App/App', FIREBASE_PLIST)) && !isBundled)
    throw new StepFailed(`Add ${FIREBASE_PLIST} to the App target in Xcode, then run this again.`);
}
