import { addDays, type Day } from '../../utils/day.ts';
import type { Participation } from '../contracts/participations.contract.ts';
import { isOpen } from './claim-eligibility.ts';

const REMINDER_DAYS_AFTER_JOINING = [2, 9, 30];
const REMINDER_DAYS_BEFORE_CLOSING = [7, 1];

/** Where someone really stands, which `submitted` alone does not tell. */
export type Standing =
  | Exclude<Participation['status'], 'submitted'>
  | 'handedOver'
  | 'toRegister'
  | 'registered'
  | 'missed'
  | 'mayBeCovered';

/** A claim that is not known to be opt-out counts as opt-in: the other mistake costs money. */
export function standingOf(
  { status, registeredAt, claim }: Pick<Participation, 'status' | 'registeredAt' | 'claim'>,
  today: Day,
): Standing {
  if (status !== 'submitted') return status;
  if (claim.mode === 'handover') return 'handedOver';
  if (registeredAt) return 'registered';
  if (claim.optMode === 'opt-out') return 'mayBeCovered';
  return isOpen(claim, today) ? 'toRegister' : 'missed';
}

/** Only a withdrawal makes room for joining the same claim again. */
export function currentParticipation<Item extends Pick<Participation, 'claimId' | 'status'>>(
  participations: Item[],
  id: string,
): Item | undefined {
  return participations.find(({ claimId, status }) => claimId === id && status !== 'withdrawn');
}

/** The days on which to remind someone to register with the organiser. */
export function reminderDays(joinedOn: Day, closesAt: Day | null): Day[] {
  return [
    ...REMINDER_DAYS_AFTER_JOINING.map((days) => addDays(joinedOn, days)),
    ...(closesAt ? REMINDER_DAYS_BEFORE_CLOSING.map((days) => addDays(closesAt, -days)) : []),
  ];
}
