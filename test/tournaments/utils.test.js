import { formatTimeUntil, getCountdown } from '../../utils/dates';
import { formatOrdinal } from '../../utils/numbers';

const NOW = Date.parse('2027-01-10T12:00:00Z');

it.each([
  [1, '1st'],
  [2, '2nd'],
  [5, '5th'],
  [11, '11th'],
  [33, '33rd'],
  [113, '113th'],
])('formats place %d as %s', (place, expected) => {
  expect(formatOrdinal(place)).toBe(expected);
});

it.each([
  ['2027-01-10T12:00:05Z', '1 min'],
  ['2027-01-10T15:30:00Z', '3h'],
  ['2027-01-11T13:00:00Z', '1 day'],
])('formats the time until %s as %s', (date, expected) => {
  expect(formatTimeUntil(date, NOW)).toBe(expected);
});

it('splits a countdown into units', () => {
  const expected = { days: 2, hours: 3, minutes: 4, seconds: 5 };
  expect(getCountdown('2027-01-12T15:04:05Z', NOW)).toEqual(expected);
});

it('has no countdown once the time is reached', () => {
  expect(getCountdown(NOW, NOW)).toBeNull();
});
