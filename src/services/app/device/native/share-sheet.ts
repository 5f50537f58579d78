import { Capacitor } from '@capacitor/core';
import { Share } from '@capacitor/share';
import { MINUTE } from '../../../../utils/instant.ts';
import { removeOutgoing, writeOutgoing } from './filesystem.ts';

/** Android answers as soon as the chosen app is open, which may be before it has read the file. */
const ANDROID_READING_MS = 5 * MINUTE;

export async function shareFile(blob: Blob, fileName: string): Promise<void> {
  const folder = String(crypto.getRandomValues(new Uint32Array(1)));
  let stillRead = false;
  try {
    await Share.share({ files: [await writeOutgoing(folder, fileName, blob)] });
    stillRead = Capacitor.getPlatform() === 'android';
  } finally {
    if (stillRead) setTimeout(() => void removeOutgoing(folder), ANDROID_READING_MS);
    else await removeOutgoing(folder);
  }
}
