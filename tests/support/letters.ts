import { followUpLetter } from '../../src/shared/letters/follow-up-letter.ts';
import { requestLetter } from '../../src/shared/letters/request-letter.ts';
import { checklistFor } from '../../src/shared/rules/checklist.ts';
import { followUpFacts } from '../../src/shared/rules/follow-ups.ts';
import {
  DATA_CATEGORIES,
  FOLLOW_UP_KINDS,
  REQUEST_TYPES,
  RESTRICTION_GROUNDS,
} from '../../src/shared/rules/request-types.ts';
import { requestAfter, SENT } from './timelines.ts';

export const LETTER_REQUEST = {
  type: 'access',
  identifiers: ['anna@example.com', 'Customer number: 4711'],
  reference: 'DR-2345-BCDF',
  sender: { fullName: 'Anna Example', email: 'anna@example.com', address: 'Weg 1\n10115 Berlin' },
  recipient: { name: 'MTCH Technology Ltd', address: '1 Hatch Street\nDublin\nIreland' },
  letterDate: '2027-03-10',
};

/** Request letters and follow-ups that between them use every text of `requests.json`. */
export function everyRequestLetter(texts) {
  const full = {
    ...LETTER_REQUEST,
    brand: 'Tinder',
    note: 'A note',
    categories: DATA_CATEGORIES,
    correction: 'A correction',
    transferTo: 'Another provider',
  };
  const requests = [
    ...REQUEST_TYPES.map((type) => ({ ...full, type, leak: null })),
    ...RESTRICTION_GROUNDS.map((ground) => ({ ...full, type: 'restrict', ground, leak: null })),
    { ...full, leak: { name: 'Example 2024' } },
  ];
  const followUps = requests.slice(0, 2).flatMap((request) =>
    FOLLOW_UP_KINDS.map((kind) => {
      const missing = request.type === 'access' ? checklistFor(request) : [];
      const facts = followUpFacts(
        { ...requestAfter([SENT]), missing },
        { kind, date: '2027-05-01' },
      );
      return followUpLetter(texts, request, facts);
    }),
  );
  return [...requests.map((request) => requestLetter(texts, request)), ...followUps];
}
