import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { TranslocoPipe } from '@jsverse/transloco';
import { Form } from '../../../../services/app/form.ts';
import { RequestPapers } from '../../../../services/app/requests/request-papers.ts';
import { sendingDay } from '../../../../services/app/requests/sending-day.ts';
import { sendingSchema } from '../../../../shared/contracts/request-steps.contract.ts';
import { Notice } from '../../components/notice.ts';
import { Page } from '../../components/page.ts';
import { SendFooter } from '../../components/send-footer.ts';
import { SendOptions } from '../../components/send-options.ts';
import { TextField } from '../../components/text-field.ts';
import { RequestEnding } from '../request-ending.ts';
import { RequestHeading } from '../request-heading.ts';
import { RequestLetter } from '../request-letter.ts';
import { RequestScreen } from '../request-screen.ts';
import { SendingFields } from './sending-fields.ts';

@Component({
  selector: 'app-send-page',
  imports: [
    Notice,
    Page,
    RequestEnding,
    RequestHeading,
    RequestLetter,
    RouterLink,
    SendFooter,
    SendingFields,
    SendOptions,
    TextField,
    TranslocoPipe,
  ],
  templateUrl: './send.page.html',
})
export class SendPage extends RequestScreen {
  readonly #papers = inject(RequestPapers);

  protected readonly outgoing = computed(() => {
    const request = this.request();
    return request?.status === 'draft' ? this.#papers.draft(request) : undefined;
  });
  protected readonly form = new Form({
    keepAs: `send:${this.id}`,
    initial: { ...sendingDay(this.account.today()), channel: '', receivedAt: '' },
    schema: sendingSchema,
    toBody: ({ sentAt, channel, receivedAt }) => ({
      sentAt,
      channel: channel || undefined,
      receivedAt: (channel === 'post' && receivedAt) || undefined,
    }),
  });

  constructor() {
    super();
    this.onceLoaded(() => {
      const today = this.account.today();
      this.form.prefill({
        ...sendingDay(today),
        channel: this.outgoing()?.channels[0] ?? '',
        receivedAt: '',
      });
      this.form.model.update((kept) => ({ ...kept, ...sendingDay(today, kept) }));
    });
  }

  protected async markAsSent(): Promise<void> {
    const saved = await this.form.submit((sending) =>
      this.requests.record(this.id, 'send', sending),
    );
    if (saved) await this.nav.navigateRoot(this.path, { replaceUrl: true });
  }
}
