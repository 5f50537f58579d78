import { formatDay } from '../../utils/format.ts';
import type { ComplaintFacts, Evidence } from '../rules/complaint-facts.ts';
import { textOf, type LetterTexts } from './letter-texts.ts';

export type Exhibit = Evidence & { number: number; separate: boolean };

export interface EvidenceChoice {
  facts: ComplaintFacts;
  /** What the user took in or left out, by id. */
  include: Record<string, boolean>;
  /** Ids of files that cannot go into the PDF. */
  separate: string[];
}

/**
 * The request is always the first: several authorities turn down a complaint without it. A note
 * on a reply was written for the user's own records, so it goes in only when they ask.
 */
export function exhibitsOf({ facts, include, separate }: EvidenceChoice): Exhibit[] {
  return facts.evidence
    .filter(({ id, kind }) => kind === 'request' || (include[id] ?? kind !== 'reply'))
    .map((item, index) => ({ ...item, number: index + 1, separate: separate.includes(item.id) }));
}

export function evidenceTitle(texts: LetterTexts, evidence: Evidence): string {
  if (evidence.kind === 'file') return evidence.fileName;
  const day = formatDay(texts.language, evidence.day);
  return textOf(texts, `complaint.exhibit.${evidence.kind}`, { day });
}

export function exhibitLabel(texts: LetterTexts, exhibit: Exhibit): string {
  const key = `complaint.exhibit.${exhibit.separate ? 'separate' : 'label'}`;
  return textOf(texts, key, { number: exhibit.number, title: evidenceTitle(texts, exhibit) });
}

/** One sentence for each thing that happened. Those with one of `exhibits` point to it. */
export function timelineOf(
  texts: LetterTexts,
  { happenings, reference }: ComplaintFacts,
  exhibits: readonly Exhibit[] = [],
): string[] {
  return happenings.map(({ id, kind, day }) => {
    const values = { day: formatDay(texts.language, day), reference };
    const sentence = textOf(texts, `complaint.event.${kind}`, values);
    const number = exhibits.find((exhibit) => exhibit.id === id)?.number;
    return number ? `${sentence} ${textOf(texts, 'complaint.exhibit.see', { number })}` : sentence;
  });
}
