import { parseDate } from '@internationalized/date';

/** A calendar day, such as `2027-01-31`. Days compare as strings. */
export type Day = string;

export function addDays(day: Day, days: number): Day {
  return parseDate(day).add({ days }).toString();
}

/** Ends on the month's last day where it has no day of the same number. */
export function addMonths(day: Day, months: number): Day {
  return parseDate(day).add({ months }).toString();
}

export function daysBetween(from: Day, to: Day): number {
  return parseDate(to).compare(parseDate(from));
}

export function startOfDay(day: Day, timeZone: string): Date {
  return parseDate(day).toDate(timeZone);
}
