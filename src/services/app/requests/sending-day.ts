import type { Day } from '../../../utils/day.ts';

export interface SendingDay {
  sentAt: string;
  /** The day that the form came with. */
  presetDay: Day;
}

/**
 * A form may be kept for days. Unless the user chose its date, that moves on to today: an earlier
 * one would start the company's time too soon.
 */
export function sendingDay(today: Day, kept?: SendingDay): SendingDay {
  return { sentAt: kept && kept.sentAt !== kept.presetDay ? kept.sentAt : today, presetDay: today };
}
