import { computed, effect, inject, untracked, type Signal } from '@angular/core';
import {
  newRequestSchema,
  type NewRequest,
} from '../../../shared/contracts/request-drafts.contract.ts';
import type { Letter } from '../../../shared/contracts/letter.contract.ts';
import type { RequestDetail } from '../../../shared/contracts/requests.contract.ts';
import type { LetterTexts } from '../../../shared/letters/letter-texts.ts';
import { requestLetter } from '../../../shared/letters/request-letter.ts';
import { channelsFor } from '../../../shared/rules/channels.ts';
import { identifierLines, withoutLabel } from '../../../shared/rules/identifiers.ts';
import { withContact } from '../../../shared/rules/recipient.ts';
import { senderOf } from '../../../shared/rules/sender.ts';
import { AccountState } from '../account/account.state.ts';
import { isApiError } from '../api/api-error.ts';
import { DeviceDialog } from '../device/dialog.ts';
import { Form } from '../form.ts';
import { Language } from '../language.ts';
import { letterTextsIn } from '../letters/letter-texts.ts';
import { contactOf, EMPTY_MODEL, type ComposerModel, type Composition } from './composition.ts';
import { demandOf } from './demand.ts';
import { KnownIdentifiers } from './known-identifiers.ts';

type Store = (request: NewRequest, force: boolean) => Promise<RequestDetail>;

/** The composer's form, its live letter, and the questions that stand before saving. */
export class Composer {
  readonly #account = inject(AccountState);
  readonly #dialog = inject(DeviceDialog);
  readonly #known = inject(KnownIdentifiers);
  readonly #language = inject(Language);
  readonly #texts = letterTextsIn(() => this.form.model().language || undefined);

  readonly composition: Signal<Composition | undefined>;
  readonly form: Form<ComposerModel, NewRequest>;

  readonly recipient = computed(() => {
    const composition = this.composition();
    return composition && withContact(composition.recipient, contactOf(this.form.model()));
  });
  readonly channel = computed(() => {
    const recipient = this.recipient();
    return recipient && channelsFor(recipient, this.composition()?.bounced)[0];
  });
  readonly letter = computed(() => {
    const texts = this.#texts();
    return texts && this.composition() && this.render(texts);
  });

  constructor(keepAs: string, composition: Signal<Composition | undefined>) {
    this.composition = composition;
    this.form = new Form({
      keepAs,
      initial: EMPTY_MODEL,
      schema: newRequestSchema,
      toBody: () => this.#body(),
    });
    const prefilling = effect(() => {
      const model = composition()?.model;
      if (!model) return;
      untracked(() => this.form.prefill(model));
      prefilling.destroy();
    });
    this.#readSavedLabels();
  }

  readonly render = (texts: LetterTexts): Letter => {
    return requestLetter(texts, {
      ...this.composition(),
      ...demandOf(this.form.model()),
      identifiers: identifierLines(texts, this.form.model().identifiers),
      recipient: this.recipient() ?? { name: '', address: null },
      sender: senderOf(this.#account.current()),
      letterDate: this.#account.today(),
    });
  };

  /** Gives the draft, or undefined where the form shows why not or the user thought again. */
  async save(store: Store): Promise<RequestDetail | undefined> {
    const { identifiers } = this.form.model();
    const lacksNeeded = identifiers.some(({ required, value }) => required && !value.trim());
    if (!this.form.check() || (lacksNeeded && !(await this.#confirm('lacking')))) return undefined;

    let draft: RequestDetail | undefined;
    await this.form.submit(async (request) => {
      draft = await store(request, false).catch(async (error: unknown) => {
        if (isApiError(error, 'duplicate_request') && (await this.#confirm('duplicate')))
          return store(request, true);
        throw error;
      });
      await this.#known.remember(identifiers);
    });
    return draft;
  }

  /** So that a draft's labels change language with its letter. */
  #readSavedLabels(): void {
    const savedIn = letterTextsIn(() => this.composition()?.model.language);
    effect(() => {
      const texts = savedIn();
      if (!texts) return;
      this.form.amend((model) => ({
        ...model,
        identifiers: model.identifiers.map((identifier) => withoutLabel(texts, identifier)),
      }));
    });
  }

  #body(): unknown {
    const model = this.form.model();
    const texts = this.#texts();
    return {
      ...this.composition(),
      ...demandOf(model),
      language: model.language,
      contact: contactOf(model),
      identifiers: texts
        ? identifierLines(texts, model.identifiers)
        : model.identifiers.map(({ value }) => value),
    };
  }

  #confirm(question: 'lacking' | 'duplicate'): Promise<boolean> {
    return this.#dialog.confirm({
      title: this.#language.translate(`composer.${question}.title`),
      message: this.#language.translate(`composer.${question}.message`),
      okLabel: this.#language.translate('composer.goOn'),
    });
  }
}
