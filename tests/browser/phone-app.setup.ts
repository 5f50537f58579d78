import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { test } from '@playwright/test';
import { buildPhoneApp, PHONE_APP } from '../../scripts/phone/build-app.ts';
import { BUILT_FOR } from '../stand-ins/bridge/web-view.ts';

const STAMP = `${PHONE_APP}/sources.sha256`;

test('the phone app is built from the same sources as the web app', async () => {
  test.setTimeout(600_000);
  const sources = readFileSync('dist/sources.sha256', 'utf8');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  await buildPhoneApp(new URL(BUILT_FOR));
  writeFileSync(STAMP, sources);
});
