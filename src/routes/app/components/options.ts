import { computed, inject, type Signal } from '@angular/core';
import { Language } from '../../../services/app/language.ts';
import type { Option } from './field.ts';

/** Options labelled `<labels>.<value>` in the message files, and hinted `<hints>.<value>`. */
export function translatedOptions(
  values: () => readonly string[],
  labels: string,
  hints?: string,
): Signal<Option[]> {
  const language = inject(Language);
  return computed(() =>
    values().map((value) => ({
      value,
      label: language.translate(`${labels}.${value}`),
      hint: hints && language.translate(`${hints}.${value}`),
    })),
  );
}
