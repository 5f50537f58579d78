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
  #isOpen = false;

  async confirm(question: Question): Promise<boolean> {
    const agreed = await this.#alone(async () => {
      if (!PHONE_BUILD) return (await this.#alert(question, false)) !== undefined;
      const { Dialog } = await import('@capacitor/dialog');
      return (await Dialog.confirm(this.#options(question))).value;
    });
    return agreed ?? false;
  }

  /** Gives what was typed, or undefined on cancel. */
  prompt(question: Question): Promise<string | undefined> {
    return this.#alone(async () => {
      if (!PHONE_BUILD) return this.#alert(question, true);
      const { Dialog } = await import('@capacitor/dialog');
      const { value, cancelled } = await Dialog.prompt(this.#options(question));
      return cancelled ? undefined : value;
    });
  }

  /** The second tap of a double tap counts as cancelled. */
  async #alone<Answer>(ask: () => Promise<Answer>): Promise<Answer | undefined> {
    if (this.#isOpen) return undefined;
    this.#isOpen = true;
    return ask().finally(() => (this.#isOpen = false));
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
    const dismiss = (): void => void alert.dismiss();
    addEventListener('popstate', dismiss);
    const answer = alert.onDidDismiss<{ values?: { text?: string } }>();
    await alert.present();
    const { role, data } = await answer;
    removeEventListener('popstate', dismiss);
    return role === 'confirm' ? (data?.values?.text ?? '') : undefined;
  }
}
