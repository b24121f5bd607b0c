import { estimateBirthDate, formatAge } from '@/lib/age';

it.each([
  ['3 months', '2026-03-10'],
  ['8wks', '2026-04-15'],
  ['2', '2024-06-10'],
  ['1,5 years', '2024-12-10'],
  ['About 1 year and 2 months old', '2025-04-10'],
  ['puppy', null],
  ['2-3 years', null],
  ['3 moons', null],
  ['2024', null],
])('converts the age %j on 2026-06-10 to %s', (text, expectedDate) => {
  expect(estimateBirthDate(text, '2026-06-10')).toBe(expectedDate);
});

it.each([
  [1, '1 day old'],
  [56, 'about 8 weeks'],
  [59, 'about 2 months'],
  [365, 'about 1 year'],
])('formats %i days as %j', (ageDays, expectedText) => {
  expect(formatAge(ageDays, 'long')).toBe(expectedText);
});
