import { inject, Service, signal } from '@angular/core';
import type { Letter } from '../../../shared/contracts/letter.contract.ts';
import type { Recipient } from '../../../shared/contracts/requests.contract.ts';
import { letterText } from '../../../shared/letters/letter.ts';
import { destinationOf, type Channel } from '../../../shared/rules/channels.ts';
import { mailtoLink } from '../../../utils/mailto.ts';
import { DeviceBrowser } from '../device/browser.ts';
import { DeviceClipboard } from '../device/clipboard.ts';
import { DeviceMail } from '../device/mail.ts';
import { DeviceShare } from '../device/share.ts';
import { DeviceStorage } from '../device/storage.ts';
import { Feedback } from '../feedback.ts';
import { Language } from '../language.ts';

/** A letter that is ready to leave. */
export interface Outgoing {
  /** Tells this letter from every other, and from itself before a change. */
  key: string;
  letter: Letter;
  recipient: Pick<Recipient, 'email' | 'formUrl' | 'address'>;
  /** The ways that reach the recipient, best first. */
  channels: Channel[];
  fileName: string;
  pdf: () => Promise<Blob>;
}

interface HandOver {
  key: string;
  channel: Channel;
  /** What is left for the user to do. */
  next: 'send' | 'paste' | 'copy' | 'print';
}

/** Hands a letter to the user's own mail app, browser or printer. That marks nothing as sent. */
@Service()
export class LetterSender {
  readonly #browser = inject(DeviceBrowser);
  readonly #clipboard = inject(DeviceClipboard);
  readonly #feedback = inject(Feedback);
  readonly #language = inject(Language);
  readonly #mail = inject(DeviceMail);
  readonly #share = inject(DeviceShare);
  readonly #storage = inject(DeviceStorage);
  // Stored, as a phone may close the app while the mail app is in front.
  readonly #last = signal(this.#storage.get<HandOver>('form:handed-over'));

  lastHandOver({ key }: Outgoing): HandOver | undefined {
    const last = this.#last();
    return last?.key === key ? last : undefined;
  }

  /** The best way to send, until one has been taken. */
  offeredWay(outgoing: Outgoing): Channel | undefined {
    return this.lastHandOver(outgoing) ? undefined : outgoing.channels[0];
  }

  async handOver(outgoing: Outgoing, channel: Channel): Promise<void> {
    await this.#feedback.attempt(async () => {
      const last = { key: outgoing.key, channel, next: await this.#open(outgoing, channel) };
      this.#last.set(last);
      await this.#storage.set('form:handed-over', last);
    });
  }

  async copy(text: string): Promise<void> {
    const copied = await this.#clipboard.copy(text);
    await this.#feedback.toast(
      this.#language.translate(copied ? 'common.copied' : 'send.copyFailed'),
    );
  }

  async savePdf({ pdf, fileName }: Pick<Outgoing, 'pdf' | 'fileName'>): Promise<void> {
    await this.#share.file(await pdf(), fileName);
  }

  async #open(outgoing: Outgoing, channel: Channel): Promise<HandOver['next']> {
    if (channel === 'post') {
      await this.savePdf(outgoing);
      return 'print';
    }
    const { subject } = outgoing.letter;
    const to = destinationOf(outgoing.recipient, channel) ?? '';
    const body = letterText(outgoing.letter);
    if (channel === 'form') {
      const copied = await this.#clipboard.copy(`${subject}\n\n${body}`);
      await this.#browser.open(to);
      return copied ? 'paste' : 'copy';
    }
    const { url, hasBody } = mailtoLink({ to, subject, body }, this.#mail.maxLinkLength);
    const copied = !hasBody && (await this.#clipboard.copy(body));
    this.#mail.open(url);
    if (hasBody) return 'send';
    return copied ? 'paste' : 'copy';
  }
}
