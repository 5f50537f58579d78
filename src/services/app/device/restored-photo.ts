import { inject, Service, signal } from '@angular/core';
import { Router } from '@angular/router';
import { takeOverPhoto, type CameraFile } from './read-file.ts';
import { DeviceStorage } from './storage.ts';

interface Asker {
  purpose: string;
  url: string;
}

/** Android may close the app while the camera is open, and hands over the photo at the next start. */
@Service()
export class RestoredPhoto {
  readonly #storage = inject(DeviceStorage);
  readonly #router = inject(Router);
  readonly #waiting = signal<{ purpose: string; file: File } | undefined>(undefined);

  /** Gives the photo that was taken for this purpose, once. Call it in an effect. */
  take(purpose: string): File | undefined {
    const waiting = this.#waiting();
    if (waiting?.purpose !== purpose) return undefined;
    this.#waiting.set(undefined);
    return waiting.file;
  }

  async whileAway<Photo>(purpose: string, photo: Promise<Photo>): Promise<Photo> {
    void this.#storage.set('session:camera', { purpose, url: this.#router.url } satisfies Asker);
    return photo.finally(() => void this.#storage.remove('session:camera'));
  }

  /** Returns to the screen that opened the camera, with or without a photo. */
  async restore(photo: CameraFile | undefined): Promise<void> {
    const asker = this.#storage.get<Asker>('session:camera');
    if (!asker) return;
    await this.#storage.remove('session:camera');
    await this.#router.navigateByUrl(asker.url);
    if (photo) this.#waiting.set({ purpose: asker.purpose, file: await takeOverPhoto(photo) });
  }
}
