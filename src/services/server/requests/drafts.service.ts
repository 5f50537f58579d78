import { randomInt, randomUUID } from 'node:crypto';
import * as z from 'zod/mini';
import type { Company } from '../../../shared/contracts/companies.contract.ts';
import { fieldProblems } from '../../../shared/contracts/errors.ts';
import {
  newRequestSchema,
  type DraftChange,
  type NewRequest,
  type NewRequests,
} from '../../../shared/contracts/request-drafts.contract.ts';
import type {
  DuplicateDetails,
  RequestDetail,
  RequestItem,
} from '../../../shared/contracts/requests.contract.ts';
import { LETTER_LANGUAGES } from '../../../shared/letters/letter-texts.ts';
import { defaultLetterLanguage } from '../../../shared/rules/letter-language.ts';
import { recipientOf } from '../../../shared/rules/recipient.ts';
import { UNSENT } from '../../../shared/rules/request-progress.ts';
import { after } from '../../../utils/instant.ts';
import { completeProfile, todayOf, type User } from '../account/user.ts';
import { removeAttachments } from '../attachments/attachments.service.ts';
import { getCompanies } from '../companies/companies.service.ts';
import type { Context } from '../context.ts';
import type { Trx } from '../database/database.ts';
import { Failure, found, invalidField } from '../failure.ts';
import { letterTextsOf } from '../letter-texts.ts';
import { addressedTo, getRequest } from './requests.service.ts';
import {
  countRequests,
  deleteRequestRow,
  duplicateHashOf,
  insertDossiers,
  readDossier,
  readRequests,
  updateDossier,
} from './requests.store.ts';
import { itemOf, type Content, type Dossier } from './stored-request.ts';
import { requireMove } from './timeline.ts';

const MAX_REQUESTS = 5000;

/** No vowels, so no words, and nothing that is misread on paper. */
const REFERENCE_SIGNS = '23456789BCDFGHJKMNPQRTVWX';

interface Write {
  writeId: string;
  force?: boolean;
}

function newReference(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => REFERENCE_SIGNS[randomInt(REFERENCE_SIGNS.length)]).join('');
  return `DR-${group()}-${group()}`;
}

function contentOf(
  input: NewRequest,
  defaults: Pick<Content, 'recipient' | 'language' | 'brand'>,
): Content {
  const { companyId, type, identifiers, contact } = input;
  const filled = (text?: string | null): string | null => (text === '' ? null : (text ?? null));
  const content = {
    companyId,
    type,
    identifiers,
    contact,
    categories: type === 'erase_partial' ? (input.categories ?? []) : [],
    correction: type === 'rectify' ? filled(input.correction) : null,
    ground: type === 'restrict' ? (input.ground ?? null) : null,
    transferTo: type === 'portability' ? filled(input.transferTo) : null,
    leak: type === 'access' ? (input.leak ?? null) : null,
    note: filled(input.note),
    brand: input.brand === undefined ? defaults.brand : filled(input.brand),
    language: letterTextsOf(input.language ?? defaults.language).language,
    recipient: defaults.recipient,
  };
  return addressedTo(content, undefined);
}

function contentFor(user: User, input: NewRequest, company: Company): Content {
  return contentOf(input, {
    recipient: recipientOf(company),
    language: defaultLetterLanguage(company, completeProfile(user), LETTER_LANGUAGES),
    brand: company.displayName === company.name ? null : company.displayName,
  });
}

async function refuseDuplicates(
  ctx: Context,
  trx: Trx,
  user: User,
  contents: Content[],
): Promise<void> {
  const duplicateHashes = contents.map((content) => duplicateHashOf(ctx, user, content));
  const open = await readRequests(trx, user, { duplicateHashes });
  if (open.length === 0) return;
  const details: DuplicateDetails = { duplicates: open.map(itemOf) };
  throw new Failure(409, 'duplicate_request', { details });
}

async function createDrafts(
  ctx: Context,
  user: User,
  inputs: NewRequest[],
  { writeId, force }: Write,
): Promise<RequestItem[]> {
  const companyIds = inputs.map(({ companyId }) => companyId);
  const companies = await getCompanies(ctx, user, companyIds);
  const [now, day] = [ctx.now(), todayOf(ctx, user)];
  const drafts = inputs.map((input, index): Dossier => {
    const company = found(companies.get(input.companyId));
    return {
      request: {
        id: ctx.vault.idFor('request', writeId, String(index)),
        // A millisecond apart, so that they keep their order.
        createdAt: after(now, index + 1 - inputs.length),
        reference: newReference(),
        content: contentFor(user, { ...input, companyId: company.id }, company),
        progress: UNSENT,
        remindedOn: null,
      },
      timeline: [{ id: randomUUID(), type: 'created', day }],
    };
  });
  const requests = drafts.map(({ request }) => request);

  return ctx.db.asUser(user.id, async (trx) => {
    const repeated = await readRequests(trx, user, { ids: requests.map(({ id }) => id) });
    if (repeated.length > 0) return repeated.toReversed().map(itemOf);
    if ((await countRequests(trx, user)) + drafts.length > MAX_REQUESTS) {
      throw new Failure(409, 'too_many_requests', { values: { max: MAX_REQUESTS } });
    }
    const contents = requests.map(({ content }) => content);
    if (!force) await refuseDuplicates(ctx, trx, user, contents);
    await insertDossiers(ctx, trx, user, drafts);
    return requests.map(itemOf);
  });
}

export async function createRequest(
  ctx: Context,
  user: User,
  input: NewRequest,
  write: Write,
): Promise<RequestDetail> {
  const [draft] = await createDrafts(ctx, user, [input], write);
  return getRequest(ctx, user, found(draft).id);
}

export function createRequests(
  ctx: Context,
  user: User,
  { companies, ...demand }: NewRequests,
  write: Write,
): Promise<RequestItem[]> {
  const keys = companies.map(({ companyId, brand }) => JSON.stringify([companyId, brand]));
  const repeated = keys.findIndex((key, index) => keys.indexOf(key) < index);
  if (repeated >= 0) throw invalidField(`companies.${repeated}.companyId`, 'repeated_company');
  const inputs = companies.map((addressee) => ({ ...demand, ...addressee }));
  return createDrafts(ctx, user, inputs, write);
}

export async function changeDraft(
  ctx: Context,
  user: User,
  id: string,
  change: DraftChange,
  { force }: Pick<Write, 'force'>,
): Promise<RequestDetail> {
  await ctx.db.asUser(user.id, async (trx) => {
    const before = await readDossier(trx, user, id);
    const { request } = before;
    requireMove(request, 'edit');
    const { data, error } = z.safeParse(newRequestSchema, { ...request.content, ...change });
    if (error) throw new Failure(422, 'invalid_input', { fields: fieldProblems(error.issues) });
    const content = contentOf(data, request.content);
    if (!force && content.type !== request.content.type) {
      await refuseDuplicates(ctx, trx, user, [content]);
    }
    const changed = { ...before, request: { ...request, content } };
    await updateDossier(ctx, trx, user, { before, after: changed });
  });
  return getRequest(ctx, user, id);
}

export async function deleteDraft(ctx: Context, user: User, id: string): Promise<void> {
  const filesGone = await ctx.db.asUser(user.id, async (trx) => {
    requireMove((await readDossier(trx, user, id)).request, 'delete');
    await deleteRequestRow(trx, id);
    return removeAttachments(ctx, trx, { userId: user.id, ownerId: id });
  });
  await filesGone();
}
