import { computed, effect, inject, untracked, type Signal } from '@angular/core';
import * as z from 'zod/mini';
import { AccountState } from '../../../services/app/account/account.state.ts';
import { ComplaintsState } from '../../../services/app/complaints/complaints.state.ts';
import { Form } from '../../../services/app/form.ts';
import { Language } from '../../../services/app/language.ts';
import { letterTextsIn } from '../../../services/app/letters/letter-texts.ts';
import type { Authority } from '../../../shared/contracts/authorities.contract.ts';
import {
  newComplaintSchema,
  type Complaint,
  type NewComplaint,
} from '../../../shared/contracts/complaints.contract.ts';
import { failsAs } from '../../../shared/contracts/errors.ts';
import { suggestedDescription } from '../../../shared/letters/complaint-letter.ts';
import { LETTER_LANGUAGES } from '../../../shared/letters/letter-texts.ts';
import {
  complaintLanguage,
  coversHome,
  homeAuthority,
} from '../../../shared/rules/authority-choice.ts';
import type { RequestType } from '../../../shared/rules/request-types.ts';

const BLANK = { authorityId: '', basis: '', language: '', description: '', address: '' };
type Model = typeof BLANK;

/** The composer's fields, and how the choice of authority and language fills the others. */
export class ComposerForm {
  readonly #account = inject(AccountState);
  readonly #authorities = inject(ComplaintsState).authorities;
  readonly #language = inject(Language);
  readonly #type: () => RequestType | undefined;

  readonly form: Form<Model, NewComplaint>;
  readonly authority = computed(() =>
    this.#authorities.value()?.find(({ id }) => id === this.form.model().authorityId),
  );
  readonly suggestion = this.#suggestionIn(() => this.form.model().language || undefined);
  readonly suggestionInOwnLanguage = this.#suggestionIn(() => this.#language.current());

  constructor(requestId: string, type: () => RequestType | undefined) {
    this.#type = type;
    this.form = new Form({
      initial: BLANK,
      keepAs: `complaint:${requestId}`,
      toBody: (model) => ({
        ...Object.fromEntries(Object.entries(model).filter(([, value]) => value)),
        description: model.description,
        address: model.address,
        requestId,
      }),
      schema: newComplaintSchema.check(
        z.refine(() => this.authority(), { path: ['authorityId'], ...failsAs('authority_needed') }),
        z.refine(({ address }) => address || !this.needsAddress(), {
          path: ['address'],
          ...failsAs('address_needed'),
        }),
      ),
    });
    this.#followSuggestion();
  }

  needsAddress(): boolean {
    return Boolean(this.authority()?.needsAddress) && !this.#account.current().address;
  }

  start(draft: Complaint | undefined): void {
    const home = homeAuthority(this.#authorities.value() ?? [], this.#account.current());
    if (!draft) {
      this.form.prefill({ ...BLANK, ...(home && this.#suiting(home)) });
      return;
    }
    const { authorityId, language, description, basis, address } = draft;
    this.form.prefill({
      authorityId,
      language,
      description,
      basis: basis ?? '',
      address: address ?? '',
    });
  }

  suitAuthority(): void {
    const authority = this.authority();
    if (authority) this.form.model.update((model) => ({ ...model, ...this.#suiting(authority) }));
  }

  suggest(): void {
    this.form.fields.description().value.set(this.suggestion());
  }

  #suiting(authority: Authority): Partial<Model> {
    return {
      authorityId: authority.id,
      basis: coversHome(authority, this.#account.current()) ? 'residence' : '',
      language: complaintLanguage(authority, this.#language.current(), LETTER_LANGUAGES),
    };
  }

  #suggestionIn(language: () => string | undefined): Signal<string> {
    const textsOf = letterTextsIn(computed(language));
    return computed(() => {
      const [texts, type] = [textsOf(), this.#type()];
      return texts && type ? suggestedDescription(texts, type) : '';
    });
  }

  /** An untouched suggestion changes language with the complaint. */
  #followSuggestion(): void {
    let last = '';
    effect(() => {
      const suggestion = this.suggestion();
      if (!suggestion) return;
      untracked(() => {
        this.form.amend((model) =>
          model.description === last ? { ...model, description: suggestion } : model,
        );
      });
      last = suggestion;
    });
  }
}
