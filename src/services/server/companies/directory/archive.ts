import { createReadStream } from 'node:fs';
import { MINUTE } from '../../../../utils/instant.ts';

const MAX_UNPACKED_MB = 300;
const MAX_RECORD_BYTES = 256 * 1024;
const HEADER_BYTES = 512;
const TIME_LIMIT_MS = 5 * MINUTE;
const WANTED =
  /^(?:\.\/)?(?:[^/]+\/)?(companies|obsolete-records|company-packs)\/([^/.][^/]*)\.json$/;

export interface ArchiveFile {
  folder: string;
  /** Without `.json`: a slug, or a pack's country. */
  name: string;
  /** Undefined for a file that is too large to be a record. */
  bytes?: Uint8Array;
}

async function open(source: string, signal: AbortSignal): Promise<AsyncIterable<Uint8Array>> {
  if (!/^https?:\/\//i.test(source)) return createReadStream(source);
  const { ok, status, body } = await fetch(source, { signal });
  if (!ok || !body) throw new Error(`the server answered ${status}`);
  return body;
}

/** The directory's records in a .tar.gz at an address or path. Nothing is written to disk. */
export async function readArchive(source: string, stopping: AbortSignal): Promise<ArchiveFile[]> {
  const { entries } = await import('tar');
  const signal = AbortSignal.any([stopping, AbortSignal.timeout(TIME_LIMIT_MS)]);
  const files: ArchiveFile[] = [];
  let size = 0;
  for await (const entry of entries(await open(source, signal), { strict: true })) {
    signal.throwIfAborted();
    size += HEADER_BYTES + entry.size;
    if (size > MAX_UNPACKED_MB * 1e6) throw new Error(`it unpacks to over ${MAX_UNPACKED_MB} MB`);
    const [, folder, name] = WANTED.exec(entry.path) ?? [];
    if (!folder || !name) continue;
    const bytes = entry.size > MAX_RECORD_BYTES ? undefined : await entry.bytes();
    files.push({ folder, name, bytes });
  }
  return files;
}
