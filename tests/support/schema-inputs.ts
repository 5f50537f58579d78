import * as fc from 'fast-check';
import { example } from './operations.ts';

const nested = (depth) => Array.from({ length: depth }).reduce((inner) => ({ a: [inner] }), 1);

export const BAD_VALUES = [
  ...[null, true, -1, 0.5, 2 ** 31, 1e308, [], [null], {}, nested(20), Array(1001).fill('a')],
  ...['', ' ', 'a\0b', 'a\ud800', '\udc00', 'x'.repeat(5000), '😀'.repeat(40), '\u202e\u0301\r\n'],
  ...['constructor', '__proto__', "' or 1=1; --", '%_\\', '{name} <b>', '../../a', 'http://['],
  ...['0000-01-01', '9999-12-31', '2027-02-31'],
];

const variantsOf = (schema) => schema.anyOf ?? schema.oneOf;

/** `value` with one place replaced, for every place that the schema names, optional ones too. */
export function* withOneBadValue(schema, value, id, name) {
  yield* BAD_VALUES;
  for (const variant of variantsOf(schema) ?? [schema]) {
    const base = variant === schema && value !== undefined ? value : example(variant, id, name);
    if (variant.items) {
      for (const item of withOneBadValue(variant.items, base[0], id, name)) yield [item];
    }
    for (const [key, field] of Object.entries(variant.properties ?? {})) {
      for (const bad of withOneBadValue(field, base[key], id, key)) yield { ...base, [key]: bad };
    }
  }
}

/** Input of the schema's shape, which therefore often gets past it, with any text in it. */
export function inputFor(schema, id, name) {
  const variants = variantsOf(schema);
  if (variants) return fc.oneof(...variants.map((variant) => inputFor(variant, id, name)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'null') return fc.constant(null);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.items) return fc.array(inputFor(schema.items, id, name), { maxLength: 3 });
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, field]) => [
      key,
      inputFor(field, id, key),
    ]);
    return fc.record(Object.fromEntries(fields), {
      requiredKeys: schema.required ?? [],
      noNullPrototype: true,
    });
  }
  const days = fc.date({
    min: new Date('0001-01-01'),
    max: new Date('9999-12-31'),
    noInvalidDate: true,
  });
  const text =
    schema.format === 'date'
      ? days.map((date) => date.toISOString().slice(0, 10))
      : fc.string({ unit: 'grapheme', minLength: Math.min(schema.minLength ?? 0, 30) });
  const usual = { weight: 2, arbitrary: fc.constant(example(schema, id, name)) };
  return fc.oneof(usual, schema.type === 'string' ? text : fc.integer());
}
