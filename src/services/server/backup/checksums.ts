import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { glob, open, rename, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { SQLITE_FILE } from '../database/sqlite.ts';
import { SetupError } from '../failure.ts';
import { syncFolder } from '../files/disk-store.ts';
import type { Progress } from '../progress.ts';

/** In the format of `sha256sum`. It is written last, so a backup that has it is complete. */
const CHECKSUMS = 'SHA256SUMS';

async function checksumOf(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const bytes of createReadStream(path)) hash.update(bytes as Buffer);
  return hash.digest('hex');
}

export async function writeChecksums(
  folder: string,
  files: number,
  progress: Progress,
): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    let done = 0;
    for (const pattern of ['files/*/*', SQLITE_FILE]) {
      for await (const name of glob(pattern, { cwd: folder })) {
        yield `${await checksumOf(join(folder, name))}  ${name.replaceAll(sep, '/')}\n`;
        progress('Checksums', (done += 1), files + 1);
      }
    }
  }
  const path = join(folder, CHECKSUMS);
  await writeFile(`${path}.part`, lines(), { mode: 0o600, flush: true });
  await rename(`${path}.part`, path);
  await syncFolder(folder);
}

export function requireFinished(folder: string): void {
  const absent = [CHECKSUMS, SQLITE_FILE].find((name) => !existsSync(join(folder, name)));
  if (absent) throw new SetupError(`${folder} is not a finished backup: it has no ${absent}.`);
}

export async function verifyChecksums(
  folder: string,
  files: number,
  progress: Progress,
): Promise<void> {
  const damaged = (name: string): SetupError =>
    new SetupError(`The backup is damaged: ${name} is missing or has changed.`);
  await using list = await open(join(folder, CHECKSUMS));
  let [done, last] = [0, ''];
  for await (const line of list.readLines()) {
    const [, checksum, name] = /^([\da-f]{64}) {2}(.+)$/.exec(line) ?? [];
    if (!name) continue;
    if (checksum !== (await checksumOf(join(folder, name)).catch(() => ''))) throw damaged(name);
    last = name;
    progress('Checksums', (done += 1), files + 1);
  }
  // The database stands last, so that a list that was cut off is noticed.
  if (last !== SQLITE_FILE) throw damaged(CHECKSUMS);
}
