import { inject, Pipe, type PipeTransform } from '@angular/core';
import { Language } from '../../../services/app/language.ts';

export function countryName(language: string, country: string): string {
  return new Intl.DisplayNames(language, { type: 'region' }).of(country) ?? country;
}

@Pipe({ name: 'country', pure: false })
export class CountryPipe implements PipeTransform {
  readonly #language = inject(Language);

  transform(country: string): string {
    return countryName(this.#language.current(), country);
  }
}
