import type { Day } from '../../utils/day.ts';
import type { Attachment } from '../contracts/attachments.contract.ts';
import type { Letter } from '../contracts/letter.contract.ts';
import type { RequestDetail, RequestEvent } from '../contracts/requests.contract.ts';
import { destinationOf } from './channels.ts';
import { allegationsOf, type Allegations } from './complaint-grounds.ts';
import type { ReplyKind } from './request-moves.ts';
import { currentAttempt } from './request-progress.ts';

export interface Happening {
  id: string;
  day: Day;
  kind: 'sent' | 'follow_up' | 'identity' | 'identity_contested' | 'extension_undated' | ReplyKind;
}

export type Evidence = { id: string } & (
  | { kind: 'request' | 'follow_up'; day: Day; letter: Letter }
  | { kind: 'reply'; day: Day; note: string }
  | { kind: 'file'; fileName: string }
);

/** All that a complaint takes from its request. It is frozen when the complaint is filed. */
export interface ComplaintFacts
  extends Allegations, Pick<RequestDetail, 'type' | 'reference' | 'brand' | 'leak' | 'recipient'> {
  date: Day;
  /** The address to which the request went. */
  destination: string | null;
  legalDeadline: Day;
  happenings: Happening[];
  evidence: Evidence[];
}

function happeningsIn(event: RequestEvent): Happening[] {
  const { id, day, type } = event;
  if (type === 'reply')
    return [{ id, day, kind: event.undated ? 'extension_undated' : event.kind }];
  if (type === 'follow_up' && event.facts.kind === 'id_copy') {
    return [{ id, day, kind: 'identity_contested' }];
  }
  return type === 'sent' || type === 'follow_up' || type === 'identity'
    ? [{ id, day, kind: type }]
    : [];
}

function evidenceIn(event: RequestEvent): Evidence[] {
  const { id, day, type } = event;
  if (type === 'sent') return [{ id, day, kind: 'request', letter: event.letter }];
  if (type === 'follow_up') return [{ id, day, kind: type, letter: event.letter }];
  return type === 'reply' && event.note ? [{ id, day, kind: type, note: event.note }] : [];
}

/** The facts as they stood on `date`, which is not before the request was sent. */
export function complaintFacts(
  request: RequestDetail,
  files: readonly Pick<Attachment, 'id' | 'fileName'>[],
  date: Day,
): ComplaintFacts {
  const { type, reference, brand, leak, recipient, channel, legalDeadline } = request;
  if (legalDeadline === null || channel === null) throw new Error('A draft has no complaint');
  // A checklist carries the day of recording, but describes the answer before it.
  const events = currentAttempt(request.timeline).filter(
    (event) => event.day <= date || event.type === 'checklist',
  );
  const byDay = events.toSorted((a, b) => a.day.localeCompare(b.day));
  return {
    ...allegationsOf(events, legalDeadline, date),
    type,
    reference,
    brand,
    leak,
    recipient,
    date,
    destination: destinationOf(recipient, channel),
    legalDeadline,
    happenings: byDay.flatMap(happeningsIn),
    evidence: [
      ...byDay.flatMap(evidenceIn),
      ...files.map(({ id, fileName }) => ({ id, kind: 'file' as const, fileName })),
    ],
  };
}
