import { readFile } from 'node:fs/promises';

/** Taps a button, and gives the file that the browser saves. */
export async function download(button) {
  const [file] = await Promise.all([
    button.page().waitForEvent('download', { timeout: 60_000 }),
    button.click(),
  ]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
