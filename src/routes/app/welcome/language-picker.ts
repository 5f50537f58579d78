import { Component, inject, signal } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { AccountState } from '../../../services/app/account/account.state.ts';
import { ApiError } from '../../../services/app/api/api-error.ts';
import { Language } from '../../../services/app/language.ts';
import { INTERFACE_LANGUAGES } from '../../../shared/messages/languages.ts';
import { nameOf } from '../../../utils/format.ts';
import { FormError } from '../components/form-error.ts';

function ownName(code: string): string {
  const name = nameOf(code, 'language', code);
  return name.charAt(0).toUpperCase() + name.slice(1);
}

@Component({
  selector: 'app-language-picker',
  imports: [FormError, TranslocoPipe],
  template: `
    @if (languages.length > 1) {
      <label class="stack tight">
        <span class="field-label">{{ 'profile.language' | transloco }}</span>
        <select #select class="control" (change)="pick(select)">
          @for (option of languages; track option.code) {
            <option
              [value]="option.code"
              [lang]="option.code"
              [selected]="option.code === language.current()"
            >
              {{ option.name }}
            </option>
          }
        </select>
      </label>
      <app-form-error [message]="failure()" />
    }
  `,
  styles: ':host { display: contents; }',
})
export class LanguagePicker {
  readonly #account = inject(AccountState);

  protected readonly failure = signal('');
  protected readonly language = inject(Language);
  protected readonly languages = INTERFACE_LANGUAGES.map((code) => ({
    code,
    name: ownName(code),
  })).sort((a, b) => a.name.localeCompare(b.name));

  protected async pick(select: HTMLSelectElement): Promise<void> {
    this.failure.set('');
    try {
      await this.#account.pickLanguage(select.value);
    } catch (error) {
      select.value = this.language.current();
      this.failure.set(
        error instanceof ApiError ? error.message : this.language.describe({ code: 'try_later' }),
      );
    }
  }
}
