import { formatDay } from '../../utils/format.ts';
import type { Block, Letter } from '../contracts/letter.contract.ts';
import type { FollowUpFacts } from '../contracts/requests.contract.ts';
import { checklistFor } from '../rules/checklist.ts';
import { ARTICLES, isErasure } from '../rules/request-types.ts';
import { textOf, type LetterTexts } from './letter-texts.ts';
import { composeLetter, paragraph, quotation } from './letter.ts';
import { demandList, identification, requestTitle, type LetterRequest } from './request-letter.ts';

/** The keys of the sentences that answer the company. Only `late` facts call it late. */
function argumentKeys({ type }: LetterRequest, { kind, late }: FollowUpFacts): string[] {
  const overdue = late ? ['late'] : [];
  switch (kind) {
    case 'silence':
      return ['silence', ...overdue];
    case 'retention':
      return [isErasure(type) ? 'retention' : 'retention_other', ...overdue];
    case 'incomplete':
      return [kind];
    default:
      return [kind, ...overdue];
  }
}

function missingList(texts: LetterTexts, request: LetterRequest, facts: FollowUpFacts): Block[] {
  if (facts.kind !== 'incomplete') return [];
  if (facts.missing.length > 0) {
    return [paragraph(texts, ['follow_up.missing']), demandList(texts, facts.missing, request)];
  }
  const all = checklistFor({ type: request.type, leak: request.leak ?? null });
  return [paragraph(texts, ['follow_up.remainder']), demandList(texts, all, request)];
}

/** `facts` come from `followUpFacts`, or from the timeline for one that was sent. */
export function followUpLetter(
  texts: LetterTexts,
  request: LetterRequest,
  facts: FollowUpFacts,
): Letter {
  const values = {
    article: ARTICLES[request.type],
    sentAt: formatDay(texts.language, facts.sentAt),
    deadline: formatDay(texts.language, facts.legalDeadline),
    answerBy: formatDay(texts.language, facts.answerBy),
    email: request.sender.email,
  };
  const argument = ['request', ...argumentKeys(request, facts)].map((key) => `follow_up.${key}`);
  return composeLetter(texts, {
    ...request,
    date: facts.date,
    subject: textOf(texts, 'follow_up.title', { title: requestTitle(texts, request.type) }),
    blocks: [
      paragraph(texts, argument, values),
      ...missingList(texts, request, facts),
      ...identification(texts, request),
      ...quotation(texts, 'letter.note', facts.note),
      paragraph(texts, ['follow_up.answer_by', 'follow_up.remedies', 'letter.reply'], values),
    ],
  });
}
