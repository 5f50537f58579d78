import { inject, Pipe, type PipeTransform } from '@angular/core';
import { Language } from '../../../services/app/language.ts';
import { plainDataTypes } from '../../../shared/rules/leak-data-types.ts';

/** Impure, so that it follows a change of language. */
@Pipe({ name: 'dataTypes', pure: false })
export class DataTypesPipe implements PipeTransform {
  readonly #language = inject(Language);

  transform(dataClasses: string[]): string[] {
    const { types, others } = plainDataTypes(dataClasses);
    const words = types.map((type) => this.#language.translate(`leaks.type.${type}`));
    const known = [...words, ...others];
    return known.length > 0 ? known : [this.#language.translate('leaks.typesUnknown')];
  }
}
