import type { Day } from '../../utils/day.ts';
import type { Block, Letter } from '../contracts/letter.contract.ts';
import type { Sender } from '../contracts/requests.contract.ts';
import { checklistFor, type ChecklistItem } from '../rules/checklist.ts';
import { DATA_CATEGORIES, isErasure, type RequestType } from '../rules/request-types.ts';
import { textOf, type LetterTexts } from './letter-texts.ts';
import { composeLetter, paragraph, quotation } from './letter.ts';

/** A request as the API gives it, or as a half-filled composer holds it. */
export interface LetterRequest {
  type: RequestType;
  identifiers: readonly string[];
  categories?: readonly string[];
  correction?: string | null;
  ground?: string | null;
  transferTo?: string | null;
  note?: string | null;
  brand?: string | null;
  leak?: { name: string } | null;
  reference?: string | null;
  sender: Sender;
  recipient: { name: string; address: string | null };
  letterDate: Day;
}

/** What the company owes for each item of the checklist, as one sentence each. */
export function demandList(
  texts: LetterTexts,
  items: readonly ChecklistItem[],
  { leak }: Pick<LetterRequest, 'leak'>,
): Block {
  const values = { leak: leak?.name ?? '' };
  return { kind: 'list', items: items.map((item) => textOf(texts, `demand.${item}`, values)) };
}

export function requestTitle(texts: LetterTexts, type: RequestType): string {
  return textOf(texts, `request.${isErasure(type) ? 'erase' : type}.title`);
}

/** Whom the letter addresses, and how to find its writer. */
export function identification(texts: LetterTexts, request: LetterRequest): Block[] {
  const { brand, recipient, sender } = request;
  const keys = ['letter.identifiers'];
  if (brand && brand !== recipient.name) keys.unshift('letter.brand');
  const identifiers = request.identifiers.map((line) => line.trim()).filter(Boolean);
  return [
    paragraph(texts, keys, { brand: brand ?? '' }),
    { kind: 'list', items: [...new Set([sender.fullName, ...identifiers])] },
  ];
}

function categoryList(texts: LetterTexts, { categories = [] }: LetterRequest): Block {
  const nameOf = (category: string): string =>
    DATA_CATEGORIES.some((known) => known === category)
      ? textOf(texts, `category.${category}`)
      : category;
  return { kind: 'list', items: categories.map(nameOf) };
}

function opening(texts: LetterTexts, request: LetterRequest): Block[] {
  const say = (...keys: string[]): Block =>
    paragraph(
      texts,
      keys.map((key) => `request.${key}`),
      { provider: request.transferTo ?? '' },
    );
  switch (request.type) {
    case 'access':
      return [say('access.ask')];
    case 'erase_full':
      return [say('erase.all', 'erase.grounds')];
    case 'erase_partial':
      return [say('erase.some'), categoryList(texts, request), say('erase.stay', 'erase.grounds')];
    case 'rectify':
      return quotation(texts, 'request.rectify.ask', request.correction);
    case 'stop_marketing':
      return [say('stop_marketing.ask')];
    case 'portability':
      return [say('portability.ask', ...(request.transferTo ? ['portability.transfer'] : []))];
    case 'restrict':
      return [say('restrict.ask', ...(request.ground ? [`restrict.${request.ground}`] : []))];
  }
}

/** It asks for exactly what the checklist will look for in the answer. */
export function requestLetter(texts: LetterTexts, request: LetterRequest): Letter {
  const { type, sender } = request;
  const leak = type === 'access' ? (request.leak ?? null) : null;
  return composeLetter(texts, {
    ...request,
    date: request.letterDate,
    subject: requestTitle(texts, type),
    blocks: [
      ...opening(texts, request),
      demandList(texts, checklistFor({ type, leak }), request),
      ...identification(texts, request),
      ...quotation(texts, 'letter.note', request.note),
      paragraph(texts, ['request.deadline', 'request.acknowledge', 'letter.reply'], {
        email: sender.email,
      }),
    ],
  });
}
