import { inject, Service } from '@angular/core';
import { ApiClient } from '../api/api-client.ts';
import { UploadsState } from '../attachments/uploads.state.ts';
import { DeviceDialog } from '../device/dialog.ts';
import { DeviceStorage, UNSAVED } from '../device/storage.ts';
import { Language } from '../language.ts';
import { Session } from '../session.ts';

@Service()
export class SignOut {
  readonly #api = inject(ApiClient);
  readonly #dialog = inject(DeviceDialog);
  readonly #language = inject(Language);
  readonly #session = inject(Session);
  readonly #storage = inject(DeviceStorage);
  readonly #uploads = inject(UploadsState);

  /** Works offline too: the device forgets the token, and the server lets it expire. */
  async run(): Promise<void> {
    const losesWork = this.#storage.hasAny(UNSAVED) || this.#uploads.hasUnfinished();
    if (losesWork && !(await this.#confirm())) return;
    await this.#api.post('/auth/logout').catch(() => undefined);
    await this.#session.end('signed-out');
  }

  #confirm(): Promise<boolean> {
    return this.#dialog.confirm({
      title: this.#language.translate('profile.unsaved.title'),
      message: this.#language.translate('profile.unsaved.message'),
      okLabel: this.#language.translate('profile.signOut'),
    });
  }
}
