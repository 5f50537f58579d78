import {
  entryChangeSchema,
  type ListedEntry,
} from '../../../shared/contracts/operator.contract.ts';
import type { Core } from '../core.ts';
import { Failure, found } from '../failure.ts';
import { logAdminAction } from './admin-log.ts';
import { editCatalogue, newEntry, ownFields, sameContent, validated } from './catalogue-entries.ts';
import type { CatalogueKind, Entry } from './catalogue-kind.ts';

export function listed({ fields, ...entry }: Entry<object>): ListedEntry {
  return { ...entry, ...fields };
}

function taken({ id }: Entry<object>): Failure {
  return new Failure(409, 'entry_exists', { values: { id }, details: { id } });
}

/** Adding the very same entry again gives the first, so that a retry is safe. */
export function addEntry<Fields extends object>(
  ctx: Core,
  kind: CatalogueKind<Fields>,
  input: unknown,
): Promise<ListedEntry> {
  const entry = newEntry(ctx, kind, validated(kind.schema, input), 'operator');
  return editCatalogue(ctx, kind, async (trx, index) => {
    const before = index.get(entry.key);
    if (before && sameContent(before, entry)) return listed(before);
    if (before) throw taken(before);
    await kind.store.save(trx, [entry], ctx);
    await logAdminAction(ctx, trx, `${kind.name}.add`, entry.key);
    return listed(entry);
  });
}

/** Changes the given fields of the entry with this id or key. `retired` retires or restores it. */
export function changeEntry<Fields extends object>(
  ctx: Core,
  kind: CatalogueKind<Fields>,
  name: string,
  input: unknown,
): Promise<ListedEntry> {
  const change = validated(entryChangeSchema, input);
  return editCatalogue(ctx, kind, async (trx, index) => {
    const before = found(index.get(name) ?? index.get(name.toLowerCase()));
    const fields = validated(kind.schema, { ...before.fields, ...ownFields(change) });
    const holder = index.get(kind.keyOf(fields));
    if (holder && holder !== before) throw taken(holder);
    const retired = change.retired ?? before.retired;
    const entry: Entry<Fields> = { ...before, origin: 'operator', retired, fields };
    await kind.checkChanges?.(trx, [entry], ctx);
    await kind.store.save(trx, [entry], ctx);
    const action = retired && !before.retired ? 'retire' : 'change';
    await logAdminAction(ctx, trx, `${kind.name}.${action}`, entry.key);
    return listed(entry);
  });
}
