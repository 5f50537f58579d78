import { addDays, daysBetween, type Day } from '../../utils/day.ts';
import type { RequestEvent, RequestProgress } from '../contracts/requests.contract.ts';
import { destinationOf } from './channels.ts';
import { dueDate, isLegallyLate, legalDeadline, type IsHoliday } from './deadlines.ts';
import { statusAfter, type ReplyKind, type RequestAction } from './request-moves.ts';

type ReplyEvent = Extract<RequestEvent, { type: 'reply' }>;

export const UNSENT: RequestProgress = {
  status: 'draft',
  sentAt: null,
  receivedAt: null,
  channel: null,
  dueAt: null,
  legalDeadline: null,
  repliedAt: null,
  extended: false,
  pausedDays: 0,
  identityAskedAt: null,
  lastReply: null,
  missing: null,
  followedUpAt: null,
  bounced: [],
};

const ACTIONS = {
  created: 'edit',
  sent: 'send',
  checklist: 'checklist',
  identity: 'identity',
  follow_up: 'follow_up',
  overdue: 'overdue',
  escalated: 'escalate',
  closed: 'close',
} as const;

function actionOf(event: RequestEvent): RequestAction {
  return event.type === 'reply' ? event.kind : ACTIONS[event.type];
}

/** These two say nothing on the request itself, so any other reply outranks them. */
function isInterim(kind: ReplyKind): boolean {
  return kind === 'acknowledged' || kind === 'extension';
}

/** One that is not `isNews` was recorded after a reply that came later, and must not hide that. */
function afterReply(
  before: RequestProgress,
  event: ReplyEvent,
  isNews: boolean,
): Partial<RequestProgress> {
  const { kind, day, reason, late } = event;
  const { status, lastReply: known, repliedAt } = before;
  const lastReply = { kind, day, reason, late };
  const news = isNews ? { lastReply, followedUpAt: null, identityAskedAt: null } : {};
  switch (kind) {
    case 'acknowledged':
      return { lastReply: known ?? lastReply };
    case 'extension': {
      const heard = repliedAt === null && isNews ? { lastReply } : {};
      return late ? { ...heard, status } : { ...heard, extended: true };
    }
    case 'id_requested':
      return isNews ? { ...news, identityAskedAt: day } : {};
    case 'use_form':
      return news;
    default:
      if (day < (repliedAt ?? day)) return { status };
      return {
        ...(known && isInterim(known.kind) && { lastReply }),
        ...news,
        repliedAt: day,
        missing: null,
      };
  }
}

function changeBy(
  before: RequestProgress,
  event: RequestEvent,
  newsAt: Day,
): Partial<RequestProgress> {
  switch (event.type) {
    case 'sent':
      return { sentAt: event.day, receivedAt: event.receivedAt, channel: event.channel };
    case 'reply':
      return afterReply(before, event, event.day >= newsAt);
    case 'checklist': {
      const complete = event.missing.length === 0 && before.status !== 'escalated';
      return { missing: event.missing, ...(complete && { status: 'answered' }) };
    }
    case 'identity':
      return { pausedDays: before.pausedDays + event.pausedDays, identityAskedAt: null };
    case 'follow_up':
      return { followedUpAt: event.day };
    default:
      return {};
  }
}

function withDeadlines(progress: RequestProgress, isHoliday: IsHoliday): RequestProgress {
  const { sentAt, receivedAt, extended, pausedDays } = progress;
  if (sentAt === null || receivedAt === null) return progress;
  return {
    ...progress,
    dueAt: dueDate(sentAt, extended),
    legalDeadline: legalDeadline({ receivedAt, extended, pausedDays }, isHoliday),
  };
}

/** Where a request stands after its timeline. An event that its status forbids changes nothing. */
export function progressOf(
  timeline: readonly RequestEvent[],
  isHoliday: IsHoliday,
): RequestProgress {
  let progress = UNSENT;
  let destination: string | null = null;
  let newsAt: Day = '';
  for (const event of timeline) {
    const action = actionOf(event);
    const status = statusAfter(progress, action);
    if (status === undefined) continue;
    if (event.type === 'sent') destination = destinationOf(event.recipient, event.channel);
    progress =
      action === 'bounced'
        ? { ...UNSENT, bounced: [...progress.bounced, destination ?? ''] }
        : withDeadlines({ ...progress, status, ...changeBy(progress, event, newsAt) }, isHoliday);
    if (event.type === 'sent') newsAt = '';
    if (event.type === 'reply' && !isInterim(event.kind) && event.day > newsAt) newsAt = event.day;
  }
  return progress;
}

/** The events since the last sending, that one included: earlier attempts have bounced. */
export function currentAttempt<Event extends RequestEvent>(timeline: readonly Event[]): Event[] {
  const start = timeline.findLastIndex(({ type }) => type === 'sent');
  return start < 0 ? [] : timeline.slice(start);
}

/** For reading: a reply that was recorded late stands before those that came after it. */
export function withRepliesByDay<Event extends RequestEvent>(timeline: readonly Event[]): Event[] {
  const shown: Event[] = [];
  for (const event of timeline) {
    const isLater = (other: Event): boolean => other.type === 'reply' && other.day > event.day;
    const next = event.type === 'reply' ? currentAttempt(shown).find(isLater) : undefined;
    shown.splice(next ? shown.indexOf(next) : shown.length, 0, event);
  }
  return shown;
}

/**
 * How long an identity check stopped the clock (EDPB Guidelines 01/2022, para. 159). Its first and
 * last day both count, so that nobody complains too early, but no day counts twice. A company
 * that was already late gains nothing.
 */
export function pausedDaysFor(
  progress: RequestProgress,
  timeline: readonly RequestEvent[],
  { askedAt, answeredAt }: { askedAt: Day; answeredAt: Day },
): number {
  if (isLegallyLate(progress, askedAt)) return 0;
  const earlier = currentAttempt(timeline).filter(({ type }) => type === 'identity');
  const start = earlier.reduce((from, { day }) => (day < from ? from : addDays(day, 1)), askedAt);
  return Math.max(0, daysBetween(start, answeredAt) + 1);
}
