import { expect, it } from 'vitest';
import { formatCount, formatDate, formatRelativeTime } from '../index.js';

const NOW_MS = Date.parse('2027-01-07T12:00:00Z');

it.each([
  ['2027-01-07T12:00:30Z', 'Just now'],
  ['2027-01-07T11:59:00Z', '1 minute ago'],
  ['2027-01-05T09:00:00Z', '2 days ago'],
  ['2026-03-12T12:00:00Z', formatDate('2026-03-12T12:00:00Z')],
])('formats %s as "%s"', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, NOW_MS)).toBe(expectedText);
});

it.each([
  [0, '0 links'],
  [1, '1 link'],
  [2, '2 links'],
])('formats the count %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'link')).toBe(expectedText);
});
