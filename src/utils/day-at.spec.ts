import { fromDate, toCalendarDate } from '@internationalized/date';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayAt } from './day-at.ts';

test('gives the day of the date library, in any time zone', async () => {
  const instants = fc.date({
    min: new Date('2018-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  const zones = fc.constantFrom('UTC', ...Intl.supportedValuesOf('timeZone'));
  await fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      expect(dayAt(instant, zone)).toBe(toCalendarDate(fromDate(instant, zone)).toString());
    }),
  );
});
