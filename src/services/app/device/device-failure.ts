import { inject, Service } from '@angular/core';
import { Feedback } from '../feedback.ts';
import { Language } from '../language.ts';
import { isCancel } from './cancel.ts';

@Service()
export class DeviceFailure {
  readonly #feedback = inject(Feedback);
  readonly #language = inject(Language);

  /** Gives undefined when the user cancels, or when the device refuses, which a toast explains. */
  async guard<Result>(
    reason: 'camera' | 'files' | 'share',
    action: () => Promise<Result>,
  ): Promise<Result | undefined> {
    try {
      return await action();
    } catch (error) {
      if (isCancel(error)) return undefined;
      await this.#feedback.toast(this.#language.translate(`device.failed.${reason}`));
      return undefined;
    }
  }
}
