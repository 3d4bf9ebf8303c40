import { parseNumber } from '../../utils/profileForm';
import { describeFilters, formatPlayerCount } from '../../utils/searchCriteria';

describe('parseNumber', () => {
  it.each([
    ['1,450', 1450],
    ['14,250,000', 14250000],
    ['1,450.5', 1450.5],
    ['1,31', 1.31],
    ['0,875', 0.875],
    [' 28 % ', 28],
    ['.5', 0.5],
    ['', null],
    ['1e3', NaN],
    ['high', NaN],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });
});

describe('describeFilters', () => {
  it.each([
    [{ min_score: 1200 }, 'Score 1,200+'],
    [{ max_score: 0 }, 'Score up to 0'],
    [{ min_score: 1200, max_score: 1500 }, 'Score 1,200–1,500'],
    [{ min_gpa: 3 }, 'GPA 3.00+'],
    [{ include_committed: true }, 'Including committed'],
  ])('labels %j', (criteria, expectedLabel) => {
    expect(describeFilters(criteria).map(({ label }) => label)).toEqual([expectedLabel]);
  });
});

it('marks a capped player count', () => {
  expect(formatPlayerCount({ count: 1000, is_capped: true })).toBe('1,000+ players');
});
