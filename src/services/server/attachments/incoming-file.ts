import { createHash, randomBytes } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_FILE_BYTES, MEGABYTE } from '../../../shared/contracts/attachments.contract.ts';
import type { User } from '../account/user.ts';
import type { Core } from '../core.ts';
import { Failure } from '../failure.ts';
import { storeUnavailable } from '../files/store-unavailable.ts';
import type { Bytes, FileStore } from '../files/store.ts';

/** Each trip to the disk waits for a turn of the event loop, so there are few. */
const BLOCK_BYTES = 512 * 1024;

/** An upload that waits on local disk, already sealed for its storage key. */
export interface IncomingFile extends AsyncDisposable {
  storageKey: string;
  sizeBytes: number;
  digest: string;
  read(): AsyncGenerator<Buffer>;
  copyTo(files: FileStore): Promise<void>;
}

export function fileTooLarge(): Failure {
  return new Failure(413, 'file_too_large', { values: { max: MAX_FILE_BYTES / MEGABYTE } });
}

/** A file without a name goes with its handle, also in a crash. */
async function openNameless(path: string): Promise<FileHandle> {
  const handle = await open(path, 'wx+', 0o600);
  await unlink(path);
  return handle;
}

/** Not a read stream, which would close the handle when a reader stops early. */
async function* contentOf(handle: FileHandle, size: number): AsyncGenerator<Buffer> {
  for (let position = 0; position < size; position += BLOCK_BYTES) {
    const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(BLOCK_BYTES), { position });
    yield buffer.subarray(0, bytesRead);
  }
}

async function* inBlocks(pieces: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const held: Buffer[] = [];
  for await (const piece of pieces) {
    if (held.push(piece) * piece.length >= BLOCK_BYTES) yield Buffer.concat(held.splice(0));
  }
  yield Buffer.concat(held);
}

export async function receiveFile(
  { settings }: Core,
  { sealer }: User,
  source: Bytes,
): Promise<IncomingFile> {
  const storageKey = randomBytes(16).toString('hex');
  const hash = createHash('sha256');
  let sizeBytes = 0;
  let sealedBytes = 0;

  async function* measured(): AsyncGenerator<Uint8Array> {
    for await (const bytes of source) {
      sizeBytes += bytes.length;
      if (sizeBytes > MAX_FILE_BYTES) throw fileTooLarge();
      hash.update(bytes);
      // In small pieces, as sealing copies what it is given.
      for (let at = 0; at < bytes.length; at += BLOCK_BYTES)
        yield bytes.subarray(at, at + BLOCK_BYTES);
    }
  }

  const path = join(settings.DATA_DIR, `upload-${storageKey}`);
  const handle = await openNameless(path).catch(storeUnavailable);
  try {
    for await (const block of inBlocks(sealer.sealFile(storageKey, measured()))) {
      await handle.appendFile(block).catch(storeUnavailable);
      sealedBytes += block.length;
    }
  } catch (error) {
    await handle.close();
    throw error;
  }
  return {
    storageKey,
    sizeBytes,
    digest: hash.digest('hex'),
    read: () => sealer.unsealFile(storageKey, contentOf(handle, sealedBytes)),
    copyTo: (files) => files.write(storageKey, contentOf(handle, sealedBytes), sealedBytes),
    [Symbol.asyncDispose]: () => handle.close(),
  };
}
