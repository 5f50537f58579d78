import { expect, it } from 'vitest';
import { standingOf } from './participation-steps.ts';

it.each([
  ['handedOver', { mode: 'handover' }, {}],
  ['toRegister', { optMode: 'opt-in' }, {}],
  ['toRegister', { optMode: null }, {}],
  ['registered', {}, { registeredAt: '2027-01-01T00:00:00Z' }],
  ['missed', { closesAt: '2027-01-04' }, {}],
  ['mayBeCovered', { optMode: 'opt-out' }, {}],
  ['withdrawn', {}, { status: 'withdrawn' }],
])('stands at %s for the claim %j and the participation %j', (standing, fields, own) => {
  const claim = { mode: 'external', optMode: 'opt-in', status: 'open', closesAt: null, ...fields };
  const participation = { status: 'submitted', registeredAt: null, claim, ...own };
  expect(standingOf(participation, '2027-01-05')).toBe(standing);
});
