import { inject, Injector, Service } from '@angular/core';
import type { ConfirmOptions } from '@capacitor/dialog';
import { Language } from '../language.ts';

interface Question {
  title: string;
  message: string;
  okLabel: string;
}

/** The system's dialog on a phone. The browser's own has no title or labels, so the web gets Ionic's. */
@Service()
export class DeviceDialog {
  readonly #injector = inject(Injector);
  readonly #language = inject(Language);

  async confirm(question: Question): Promise<boolean> {
    if (PHONE_BUILD) {
      const { Dialog } = await import('@capacitor/dialog');
      return (await Dialog.confirm(this.#options(question))).value;
    }
    return (await this.#alert(question, false)) !== undefined;
  }

  /** Gives what was typed, or undefined on cancel. */
  async prompt(question: Question): Promise<string | undefined> {
    if (PHONE_BUILD) {
      const { Dialog } = await import('@capacitor/dialog');
      const { value, cancelled } = await Dialog.prompt(this.#options(question));
      return cancelled ? undefined : value;
    }
    return this.#alert(question, true);
  }

  #options({ title, message, okLabel }: Question): ConfirmOptions {
    const cancelButtonTitle = this.#language.translate('common.cancel');
    return { title, message, okButtonTitle: okLabel, cancelButtonTitle };
  }

  async #alert(question: Question, withField: boolean): Promise<string | undefined> {
    const { AlertController } = await import('@ionic/angular/alert-controller');
    const { title, message, okLabel } = question;
    const alert = await this.#injector.get(AlertController).create({
      header: title,
      message,
      inputs: withField ? [{ name: 'text', attributes: { 'aria-label': message } }] : [],
      buttons: [
        { text: this.#language.translate('common.cancel'), role: 'cancel' },
        { text: okLabel, role: 'confirm' },
      ],
    });
    await alert.present();
    const { role, data } = await alert.onDidDismiss<{ values?: { text?: string } }>();
    return role === 'confirm' ? (data?.values?.text ?? '') : undefined;
  }
}
