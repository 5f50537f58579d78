import { formatDay } from '../../utils/format.ts';
import type { ComplaintFacts, Evidence } from '../rules/complaint-facts.ts';
import { textOf, type LetterTexts } from './letter-texts.ts';

export type Exhibit = Evidence & { number: number; separate: boolean };

export interface EvidenceChoice {
  facts: ComplaintFacts;
  /** Ids that the user left out. */
  excluded: string[];
  /** Ids of files that cannot go into the PDF. */
  separate: string[];
}

/** The request itself is always the first: several authorities turn down a complaint without it. */
export function exhibitsOf({ facts, excluded, separate }: EvidenceChoice): Exhibit[] {
  return facts.evidence
    .filter(({ id, kind }) => kind === 'request' || !excluded.includes(id))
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
