import { addDays, addMonths, type Day } from '../../utils/day.ts';
import type { Channel } from './channels.ts';

/** Whether a day is a public holiday in the company's country. */
export type IsHoliday = (day: Day) => boolean;

const WORKING_DAYS_BY_POST = 3;

/** Article 12(3): one month, or three with an extension. */
function periodEnd(start: Day, extended: boolean): Day {
  return addMonths(start, extended ? 3 : 1);
}

function workingDayFrom(day: Day, isHoliday: IsHoliday): Day {
  const isWeekend = [0, 6].includes(new Date(day).getUTCDay());
  return isWeekend || isHoliday(day) ? workingDayFrom(addDays(day, 1), isHoliday) : day;
}

/** The date that drives status and reminders. */
export function dueDate(sentAt: Day, extended: boolean): Day {
  return periodEnd(sentAt, extended);
}

export function presumedReceipt(sentAt: Day, channel: Channel, isHoliday: IsHoliday): Day {
  let day = sentAt;
  for (let left = channel === 'post' ? WORKING_DAYS_BY_POST : 0; left > 0; left -= 1) {
    day = workingDayFrom(addDays(day, 1), isHoliday);
  }
  return day;
}

/** The company's last day in law: Regulation 1182/71, Article 3. */
export function legalDeadline(
  clock: { receivedAt: Day; extended: boolean; pausedDays: number },
  isHoliday: IsHoliday,
): Day {
  const end = addDays(periodEnd(clock.receivedAt, clock.extended), clock.pausedDays);
  return workingDayFrom(end, isHoliday);
}

/** Whether a letter or complaint of this day may call the company late. */
export function isLegallyLate(request: { legalDeadline: Day | null }, today: Day): boolean {
  return request.legalDeadline !== null && today > request.legalDeadline;
}

/** Why `legalDeadline` is later than `dueAt`, or null where they are the same. */
export function whyDeadlinesDiffer(request: {
  sentAt: Day | null;
  receivedAt: Day | null;
  dueAt: Day | null;
  legalDeadline: Day | null;
  pausedDays: number;
}): 'pause' | 'receipt' | 'day_off' | null {
  if (request.dueAt === request.legalDeadline) return null;
  if (request.pausedDays > 0) return 'pause';
  return request.receivedAt === request.sentAt ? 'day_off' : 'receipt';
}
