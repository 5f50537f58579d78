import { effect, inject, signal, type Signal, type WritableSignal } from '@angular/core';
import {
  form,
  submit,
  validateTree,
  type FieldTree,
  type SchemaPath,
  type ValidationError,
} from '@angular/forms/signals';
import type * as z from 'zod/mini';
import { fieldProblems, type Problem } from '../../shared/contracts/errors.ts';
import { ApiError } from './api/api-error.ts';
import { DeviceStorage, UNSAVED, type StorageKey } from './device/storage.ts';
import { Language } from './language.ts';

interface Options<Model, Body> {
  initial: Model;
  /** The contract. Without it only the server checks, as on the first screen, which loads none. */
  schema?: z.ZodMiniType<Body>;
  /** Where the fields are not the body as they stand. */
  toBody?: (model: Model) => unknown;
  /** Keeps what was typed on the device under this name until it is saved. Never for secrets. */
  keepAs?: string;
}

type FieldError = ValidationError.WithOptionalFieldTree;

/** The API lists the values that it takes. A form shows them already, under other names. */
function inFormWords(problem: Problem): Problem {
  return problem.code === 'not_an_option' ? { code: 'choose_one' } : problem;
}

/** A signal form that checks a contract, shows the server's errors and survives a reload. */
export class Form<Model extends object, Body> {
  readonly #storage = inject(DeviceStorage);
  readonly #language = inject(Language);
  readonly #options: Options<Model, Body>;
  readonly #key: StorageKey | undefined;
  readonly #tried = signal(false);
  readonly #error = signal('');
  #saved: Model;

  readonly model: WritableSignal<Model>;
  readonly fields: FieldTree<Model>;
  readonly busy: Signal<boolean>;
  /** A failure that belongs to no field. Show it beside the form's button. */
  readonly error = this.#error.asReadonly();

  constructor(options: Options<Model, Body>) {
    this.#options = options;
    this.#key = options.keepAs ? `${UNSAVED}${options.keepAs}` : undefined;
    this.#saved = options.initial;
    this.model = signal({
      ...options.initial,
      ...(this.#key && this.#storage.get<Model>(this.#key)),
    });
    this.fields = form(this.model, (root) => {
      validateTree(root as SchemaPath<Model>, () => (this.#tried() ? this.#violations() : []));
    });
    this.busy = this.fields().submitting;
    effect(() => this.#keep(this.model()));
  }

  /** The checked body, or undefined after showing what is wrong. */
  check(): Body | undefined {
    this.#tried.set(true);
    const { data } = this.#parse();
    this.#error.set(this.#violations().find(({ fieldTree }) => !fieldTree)?.message ?? '');
    if (data === undefined) this.#focusFirstError();
    return data;
  }

  /** Gives whether `save` ran and succeeded. Whatever fails, the fields keep their contents. */
  async submit(save: (body: Body) => Promise<unknown>): Promise<boolean> {
    const body = this.busy() ? undefined : this.check();
    if (body === undefined) return false;
    const model = this.model();
    const accepted = await submit(this.fields, {
      action: () => this.#save(save, body),
      ignoreValidators: 'all',
    });
    if (!accepted) this.#focusFirstError();
    if (!accepted || this.#error()) return false;
    this.#saved = model;
    this.#tried.set(false);
    this.#keep(this.model());
    return true;
  }

  /** For starting values that had to be loaded first. What was kept on the device wins. */
  prefill(model: Model): void {
    this.#saved = model;
    this.model.set({ ...model, ...(this.#key && this.#storage.get<Model>(this.#key)) });
  }

  /** A change that the app makes and the user did not, so it leaves nothing to save or lose. */
  amend(change: (model: Model) => Model): void {
    this.#saved = change(this.#saved);
    this.model.update(change);
  }

  /** Starts afresh, and forgets what was kept. */
  reset(model: Model = this.#options.initial): void {
    this.#saved = model;
    this.#tried.set(false);
    this.#error.set('');
    this.model.set(model);
    this.#keep(model);
  }

  async #save(save: (body: Body) => Promise<unknown>, body: Body): Promise<FieldError[]> {
    try {
      await save(body);
      return [];
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const errors = Object.entries(error.fields).map(([path, message]) =>
        this.#errorAt(path, message),
      );
      const loose = errors.length === 0 ? error : errors.find(({ fieldTree }) => !fieldTree);
      this.#error.set(loose?.message ?? '');
      return errors.filter(({ fieldTree }) => fieldTree);
    }
  }

  #parse(): z.util.SafeParseResult<Body> {
    const { schema, toBody } = this.#options;
    const body = toBody ? toBody(this.model()) : this.model();
    return schema ? schema.safeParse(body) : { success: true, data: body as Body };
  }

  #violations(): FieldError[] {
    const problems = fieldProblems(this.#parse().error?.issues ?? []);
    return Object.entries(problems).map(([path, problem]) =>
      this.#errorAt(path, this.#language.describe(inFormWords(problem))),
    );
  }

  /** A problem inside a list, such as `identifiers.2`, shows at the list. */
  #errorAt(path: string, message: string): FieldError {
    let field = this.fields as FieldTree<unknown>;
    for (const name of path.split('.')) {
      const value = field().value();
      if (!(value instanceof Object) || Array.isArray(value) || !(name in value)) break;
      field = Reflect.get(field, name) as FieldTree<unknown>;
    }
    return { kind: 'contract', message, fieldTree: field === this.fields ? undefined : field };
  }

  #focusFirstError(): void {
    this.fields().errorSummary()[0]?.fieldTree().focusBoundControl();
  }

  #keep(model: Model): void {
    if (!this.#key) return;
    const isUnsaved = JSON.stringify(model) !== JSON.stringify(this.#saved);
    void (isUnsaved ? this.#storage.set(this.#key, model) : this.#storage.remove(this.#key));
  }
}
