import { inject, Service } from '@angular/core';
import { Camera, CameraResultType, CameraSource } from '@capacitor/camera';
import { DeviceFailure } from './device-failure.ts';
import { DeviceFilePicker } from './file-picker.ts';
import { discardCopies, readPhoto, takeOverPhoto, type CameraFile } from './read-file.ts';
import { RestoredPhoto } from './restored-photo.ts';

const QUALITY = 85;

/* eslint-disable @typescript-eslint/no-deprecated -- in 8.2.5 only `getPhoto` survives Android closing the app: `takePhoto` keeps its state in memory */
function openCamera(): Promise<CameraFile> {
  return Camera.getPhoto({
    source: CameraSource.Camera,
    resultType: CameraResultType.Uri,
    quality: QUALITY,
    webUseInput: true,
  });
}
/* eslint-enable @typescript-eslint/no-deprecated */

@Service()
export class DeviceCamera {
  readonly #failure = inject(DeviceFailure);
  readonly #picker = inject(DeviceFilePicker);
  readonly #restored = inject(RestoredPhoto);

  /** Empty on cancel. `purpose` names the asker to `RestoredPhoto`, should Android close the app. */
  async takePhoto(purpose = ''): Promise<File[]> {
    const taken = await this.#failure.guard('camera', async () => {
      return [await takeOverPhoto(await this.#restored.whileAway(purpose, openCamera()))];
    });
    return taken ?? [];
  }

  /** Empty on cancel. */
  async chooseFromGallery(): Promise<File[]> {
    // The camera's web part loses the files' names. Asked for these types, Safari converts HEIC.
    if (!PHONE_BUILD) return this.#picker.pick(['image/jpeg', 'image/png']);
    const chosen = await this.#failure.guard('files', async () => {
      const { results } = await Camera.chooseFromGallery({
        allowMultipleSelection: true,
        quality: QUALITY,
      });
      return Promise.all(results.map(readPhoto)).finally(() =>
        discardCopies(results.map(({ uri }) => uri)),
      );
    });
    return chosen ?? [];
  }
}
