import { computed, Directive, input } from '@angular/core';
import type { FieldTree } from '@angular/forms/signals';

export interface Option<Value = string> {
  value: Value;
  label: string;
  hint?: string;
}

let nextId = 0;

/** What every field of a `Form` has: a label, a hint and its error, tied together for screen readers. */
@Directive()
export abstract class Field<Value> {
  readonly field = input.required<FieldTree<Value>>();
  readonly label = input.required<string>();
  readonly hint = input('');

  protected readonly id = `field-${nextId++}`;
  protected readonly notesId = `${this.id}-notes`;
  protected readonly error = computed(
    () => (this.field() as FieldTree<unknown>)().errors()[0]?.message ?? '',
  );
}
