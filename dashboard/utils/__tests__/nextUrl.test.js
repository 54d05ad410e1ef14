import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getNextUrl } from '../nextUrl.js';

const origin = 'https://go.example.test';

function resolveNext(next, hash = '') {
  return getNextUrl({ origin, search: `?${new URLSearchParams({ next })}`, hash });
}

describe('getNextUrl', () => {
  it('keeps the path and the query byte for byte', () => {
    expect(resolveNext('/go/a%2Fb?x=1%262&y=a+b')).toBe(`${origin}/go/a%2Fb?x=1%262&y=a+b`);
  });

  it('appends the fragment that a redirect carried', () => {
    expect(resolveNext('/go/wiki', '#Part')).toBe(`${origin}/go/wiki#Part`);
  });

  it('prefers the fragment inside the parameter', () => {
    expect(resolveNext('/go/wiki#Inner', '#Outer')).toBe(`${origin}/go/wiki#Inner`);
  });

  it.each([
    '',
    'https://other.example.test/',
    '//other.example.test',
    '/\\other.example.test',
    '/\t/other.example.test',
    '@other.example.test',
    '.other.example.test',
    'javascript:alert(1)',
  ])('returns null for %j', (next) => {
    expect(resolveNext(next)).toBeNull();
  });

  it('never leaves the origin', () => {
    const unit = fc.constantFrom('/', '\\', '.', '@', ':', '#', '?', '\n', 'other.example.test');
    fc.assert(
      fc.property(fc.string({ unit }), (next) => {
        expect(new URL(resolveNext(next) ?? origin).origin).toBe(origin);
      }),
    );
  });
});
