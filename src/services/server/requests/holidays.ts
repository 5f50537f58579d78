import Holidays from 'date-holidays';
import type { IsHoliday } from '../../../shared/rules/deadlines.ts';
import { addDays, type Day } from '../../../utils/day.ts';
import { DAY } from '../../../utils/instant.ts';
import { memoize } from '../../../utils/memoize.ts';

function publicHolidays(country: string, year: number): Set<Day> {
  const holidays = new Holidays(country, { types: ['public'] }).getHolidays(year);
  return new Set(
    holidays.flatMap(({ date, start, end }) => {
      const length = Math.max(1, Math.round((end.getTime() - start.getTime()) / DAY));
      return Array.from({ length }, (_, offset) => addDays(date.slice(0, 10), offset));
    }),
  );
}

/** The national public holidays of a country. An unknown country has none. */
export const holidaysIn = memoize((country: string | null): IsHoliday => {
  if (country === null) return () => false;
  const ofYear = memoize((year: number) => publicHolidays(country, year));
  return (day) => ofYear(Number(day.slice(0, 4))).has(day);
});
