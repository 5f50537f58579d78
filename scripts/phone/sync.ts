import { StepFailed } from '../run.ts';
import { buildPhoneApp, parseApiOrigin } from './build-app.ts';
import { syncProjects } from './capacitor.ts';
import { checkFirebaseIsBundled } from './check.ts';
import { writeLinkHost } from './link-host.ts';

try {
  const origin = parseApiOrigin(process.argv[2]);
  checkFirebaseIsBundled();
  await buildPhoneApp(origin);
  writeLinkHost(origin);
  await syncProjects();
  console.log(`android/ and ios/ now hold the app for ${origin.origin}. Next: docs/phone.md`);
} catch (error) {
  if (!(error instanceof StepFailed)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
