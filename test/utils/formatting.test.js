import { getStateName, STATE_OPTIONS } from '../../constants/states';
import { getGameArt } from '../../styles';
import { formatDateTime, formatTimeAgo } from '../../utils/dates';
import { getInitials, getSchoolInitials } from '../../utils/initials';
import { formatBadgeCount, formatCount, formatSignedNumber } from '../../utils/numbers';

describe('numbers', () => {
  it.each([
    [1200, '+1,200'],
    [-5, '−5'],
    [0, '0'],
  ])('signs %d as %s', (value, expected) => {
    expect(formatSignedNumber(value)).toBe(expected);
  });

  it.each([
    [0, '0 matches'],
    [1, '1 match'],
    [1000, '1,000 matches'],
  ])('counts %d as %s', (count, expected) => {
    expect(formatCount(count, 'match', 'matches')).toBe(expected);
  });

  it('caps a badge count at 99', () => {
    expect([99, 100].map(formatBadgeCount)).toEqual(['99', '99+']);
  });
});

describe('dates', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-20T12:00') }));

  it.each([
    ['2027-01-20T12:00:30', 'just now'],
    ['2027-01-20T11:55', '5 min ago'],
    ['2027-01-20T09:30', '2h ago'],
    ['2027-01-19T11:00', '1 day ago'],
    ['2027-01-02T12:00', 'Jan 2'],
    ['2026-12-02T12:00', 'Dec 2, 2026'],
  ])('gives the age of %s as %s', (date, expected) => {
    expect(formatTimeAgo(date)).toBe(expected);
  });

  it.each([
    ['2027-01-19T09:02', 'Yesterday, 9:02 AM'],
    ['2027-01-20T14:00', 'Today, 2:00 PM'],
    ['2027-01-21T00:00', 'Tomorrow, 12:00 AM'],
    ['2027-01-23T18:00', 'Jan 23, 6:00 PM'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatDateTime(date)).toBe(expected);
  });
});

it.each([
  ['Maya O.', 'MO'],
  ['mayflick', 'MA'],
  ["  Mary Ann O'Neil ", 'MO'],
  ['E\u0301lodie Ávila', 'ÉÁ'],
  ['🔥 nova', 'NO'],
  ['𠮷田', '𠮷田'],
  ['---', '?'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  ['Ohio State University-Main Campus', 'OS'],
  ['The University of Texas at Austin', 'UT'],
  ['Juilliard', 'JU'],
])('abbreviates the school %s as %s', (name, expected) => {
  expect(getSchoolInitials(name)).toBe(expected);
});

it('lists the 50 states, DC and 5 territories', () => {
  expect(STATE_OPTIONS).toHaveLength(56);
  expect(getStateName('PR')).toBe('Puerto Rico');
});

it('has default art for a game that an organizer adds', () => {
  expect(getGameArt('Chess').glyph).toBe('controller');
});
