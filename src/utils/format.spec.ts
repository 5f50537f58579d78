import { expect, it } from 'vitest';
import { formatDay, formatMessage } from './format.ts';

it.each([
  ['el', 'Στις {day}, έως τις {day}', '2027-03-01', 'Την 1η Μαρτίου 2027, έως την 1η Μαρτίου 2027'],
  ['el', 'έληξε στις {day}', '2027-03-01', 'έληξε την 1η Μαρτίου 2027'],
  ['el', 'έληξε στις {day}', '2027-03-11', 'έληξε στις 11 Μαρτίου 2027'],
  ['fr', 'le {day}', '2027-03-01', 'le 1er mars 2027'],
  ['it', 'in data {day}', '2027-03-01', 'in data 1º marzo 2027'],
  ['de', 'am {day}', '2027-03-01', 'am 1. März 2027'],
])('writes a day in %s: %s, %s', (language, template, day, expected) => {
  expect(formatMessage(language, template, { day: formatDay(language, day) })).toBe(expected);
});

it('leaves Greek values as they are', () => {
  const value = 'τις 1η και 2η παραγγελίες';
  expect(formatMessage('el', '{label}: {value}', { label: 'Α', value })).toBe(`Α: ${value}`);
});
