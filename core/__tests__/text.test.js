import { expect, it } from 'vitest';
import { truncateText } from '../index.js';

it.each([
  ['abc', 'abc'],
  ['abcd', 'ab…'],
  ['😀😀😀😀', '😀😀…'],
])('truncates %s to 3 code points', (text, expectedText) => {
  expect(truncateText(text, 3)).toBe(expectedText);
});
