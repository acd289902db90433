import { formatCount, formatDistance, formatDuration, formatRelativeDate } from './formatting';

test.each([
  [0, 'metric', '10 m'],
  [347, 'metric', '350 m'],
  [996, 'metric', '1 km'],
  [1240, 'metric', '1.2 km'],
  [1_234_000, 'metric', '1,234 km'],
  [100, 'imperial', '330 ft'],
  [1100, 'imperial', '0.7 mi'],
])('%d metres in the %s system is "%s"', (meters, system, expected) => {
  expect(formatDistance(meters, system)).toBe(expected);
});

test.each([
  [5, '1 min'],
  [720, '12 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('%d seconds is "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['2026-06-15T12:05:00Z', 'Just now'],
  ['2026-06-15T11:59:30Z', 'Just now'],
  ['2026-06-15T11:59:00Z', '1 minute ago'],
  ['2026-06-13T11:00:00Z', '2 days ago'],
  ['2026-05-24T12:00:00Z', '3 weeks ago'],
  ['2025-06-17T12:00:00Z', '11 months ago'],
  ['2024-06-01T12:00:00Z', '2 years ago'],
])('%s is "%s"', (timestamp, expected) => {
  expect(formatRelativeDate(timestamp, Date.parse('2026-06-15T12:00:00Z'))).toBe(expected);
});

test('a count agrees with its noun', () => {
  expect([0, 1, 1200].map((count) => formatCount(count, 'place'))).toEqual([
    '0 places',
    '1 place',
    '1,200 places',
  ]);
});
