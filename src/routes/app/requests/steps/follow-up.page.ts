import { Component, computed, effect, inject } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { Form } from '../../../../services/app/form.ts';
import { letterTextsIn } from '../../../../services/app/letters/letter-texts.ts';
import { RequestPapers } from '../../../../services/app/requests/request-papers.ts';
import { sendingDay } from '../../../../services/app/requests/sending-day.ts';
import type { Letter } from '../../../../shared/contracts/letter.contract.ts';
import { followUpSchema } from '../../../../shared/contracts/request-steps.contract.ts';
import { followUpLetter } from '../../../../shared/letters/follow-up-letter.ts';
import type { LetterTexts } from '../../../../shared/letters/letter-texts.ts';
import { isLegallyLate } from '../../../../shared/rules/deadlines.ts';
import {
  companyIsRight,
  followUpFacts,
  followUpsFor,
} from '../../../../shared/rules/follow-ups.ts';
import { senderOf } from '../../../../shared/rules/sender.ts';
import { DayPipe } from '../../components/day.pipe.ts';
import { LetterPreview } from '../../components/letter-preview.ts';
import { Notice } from '../../components/notice.ts';
import { translatedOptions } from '../../components/options.ts';
import { Page } from '../../components/page.ts';
import { routeParam } from '../../components/route-param.ts';
import { SelectField } from '../../components/select-field.ts';
import { SendFooter } from '../../components/send-footer.ts';
import { SendOptions } from '../../components/send-options.ts';
import { TextField } from '../../components/text-field.ts';
import { LetterSection } from '../letter-section.ts';
import { RequestScreen } from '../request-screen.ts';
import { SendingFields } from './sending-fields.ts';

@Component({
  selector: 'app-follow-up-page',
  imports: [
    DayPipe,
    LetterPreview,
    LetterSection,
    Notice,
    Page,
    SelectField,
    SendFooter,
    SendingFields,
    SendOptions,
    TextField,
    TranslocoPipe,
  ],
  templateUrl: './follow-up.page.html',
})
export class FollowUpPage extends RequestScreen {
  readonly #papers = inject(RequestPapers);
  readonly #today = this.account.today();
  readonly #texts = letterTextsIn(() => this.form.model().language || undefined);
  readonly #fitting = computed(() => {
    const request = this.request();
    return request ? followUpsFor(request) : [];
  });

  protected readonly form = new Form({
    keepAs: `follow-up:${this.id}`,
    initial: { kind: '', note: '', language: '', ...sendingDay(this.#today), channel: '' },
    schema: followUpSchema,
  });
  protected readonly kinds = translatedOptions(this.#fitting, 'followUp.kind');

  /** The chosen follow-up, once the request is there and allows it. */
  protected readonly chosen = computed(() => {
    const request = this.request();
    const { note, language, kind: wanted } = this.form.model();
    const kind = this.#fitting().find((fitting) => fitting === wanted);
    if (!request || !kind) return undefined;
    const facts = followUpFacts(request, { kind, note, date: this.#today });
    const sender = senderOf(this.account.current());
    const render = (texts: LetterTexts): Letter =>
      followUpLetter(texts, { ...request, sender }, facts);
    const texts = this.#texts();
    return {
      kind,
      render,
      outgoing: texts && this.#papers.followUp(request, render(texts), { kind, note, language }),
      right: companyIsRight(request, kind, this.#today),
      timeUntil:
        kind === 'silence' && !isLegallyLate(request, this.#today) ? request.legalDeadline : null,
    };
  });

  constructor() {
    super();
    const wanted = routeParam('kind');
    this.onceLoaded(({ language, channel }) => {
      const kind =
        this.#fitting().find((fitting) => fitting === wanted) ?? this.#fitting()[0] ?? '';
      this.form.prefill({
        kind,
        note: '',
        language,
        ...sendingDay(this.#today),
        channel: channel ?? '',
      });
      this.form.model.update((kept) => ({ ...kept, ...sendingDay(this.#today, kept) }));
    });
    // The device's copy of the request, or the kept form, may be older than the last reply.
    effect(() => {
      const [best] = this.#fitting();
      if (best && !this.chosen()) this.form.amend((model) => ({ ...model, kind: best }));
    });
  }

  protected markAsSent(): Promise<void> {
    return this.leaveAfter(
      this.form.submit((followUp) => this.requests.record(this.id, 'follow-ups', followUp)),
    );
  }
}
