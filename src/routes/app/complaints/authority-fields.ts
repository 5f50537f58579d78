import { Component, computed, inject, input, signal } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { AccountState } from '../../../services/app/account/account.state.ts';
import { ComplaintsState } from '../../../services/app/complaints/complaints.state.ts';
import { Language } from '../../../services/app/language.ts';
import { letterLanguageOptions } from '../../../services/app/letters/letter-texts.ts';
import type { Authority } from '../../../shared/contracts/authorities.contract.ts';
import { BASES } from '../../../shared/contracts/complaints.contract.ts';
import { coversHome, homeAuthority } from '../../../shared/rules/authority-choice.ts';
import { GERMAN_STATES } from '../../../shared/rules/countries.ts';
import { nameOf } from '../../../utils/format.ts';
import { ChoiceField } from '../components/choice-field.ts';
import { Notice } from '../components/notice.ts';
import { translatedOptions } from '../components/options.ts';
import { SelectField } from '../components/select-field.ts';
import type { ComposerForm } from './composer-form.ts';

@Component({
  selector: 'app-authority-fields',
  imports: [ChoiceField, Notice, SelectField, TranslocoPipe],
  host: { class: 'card stack' },
  templateUrl: './authority-fields.html',
})
export class AuthorityFields {
  readonly composer = input.required<ComposerForm>();

  readonly #account = inject(AccountState);
  readonly #authorities = inject(ComplaintsState).authorities;
  readonly #language = inject(Language);

  protected readonly opened = signal(false);
  protected readonly languages = letterLanguageOptions();
  protected readonly bases = translatedOptions(() => BASES, 'complaints.basis');
  protected readonly home = computed(() =>
    homeAuthority(this.#authorities.value() ?? [], this.#account.current()),
  );
  protected readonly isAway = computed(() => {
    const authority = this.composer().authority();
    return authority !== undefined && !coversHome(authority, this.#account.current());
  });
  protected readonly languageName = computed(() =>
    this.languages().find(({ value }) => value === this.composer().form.model().language),
  );
  protected readonly isForeignLanguage = computed(() => {
    const accepted = this.composer().authority()?.languages ?? [];
    return accepted.length > 0 && !accepted.includes(this.composer().form.model().language);
  });

  /** By place, as few people know an authority's name. The user's own country comes first. */
  protected readonly options = computed(() => {
    const { country } = this.#account.current();
    return (this.#authorities.value() ?? [])
      .map((authority) => ({
        value: authority.id,
        label: this.placeOf(authority),
        rank: authority.country === country ? Number(authority.federalOnly) : 2,
      }))
      .sort((a, b) => a.rank - b.rank || a.label.localeCompare(b.label, this.#language.current()));
  });

  protected placeOf({ country, region, federalOnly }: Authority): string {
    const place = nameOf(this.#language.current(), 'region', country);
    if (federalOnly) return `${place} · ${this.#language.translate('complaints.compose.federal')}`;
    return region ? `${place} · ${GERMAN_STATES[region]}` : place;
  }
}
