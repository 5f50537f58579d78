import type { Day } from './day.ts';
import { memoize } from './memoize.ts';

// Apart from `day.ts`, so that the app's first screen loads no date library. Swedish writes ISO dates.
const isoFormat = memoize((timeZone: string) => new Intl.DateTimeFormat('sv-SE', { timeZone }));

export function dayAt(instant: Date, timeZone: string): Day {
  return isoFormat(timeZone.toLowerCase()).format(instant);
}
