import { describe, expect, it } from 'vitest';
import { mayHaveThreeDecimals, parseCount } from '../counts.js';

describe('parseCount', () => {
  it.each([
    '1250000',
    '1,250,000',
    '1.250.000',
    '1 250 000',
    '1’250’000',
    '12,50,000',
    '1,250,000.00',
    '1.250.000,00',
    '1250000.0',
    '1.25E+06',
  ])('reads %s', (text) => {
    expect(parseCount(text, false)).toBe(1_250_000);
  });

  it.each(['-1', '1.5', '12,34', 'many', '1.2k', '#REF!', '1e400', '9'.repeat(20)])(
    'rejects %s',
    (text) => {
      expect(() => parseCount(text, false)).toThrow(`“${text}” is not a number of visits`);
    },
  );

  it('reads 2.000 as thousands when another count has no decimals', () => {
    expect(parseCount('2.000', mayHaveThreeDecimals(['2.000', '17']))).toBe(2000);
  });

  it('rejects 2.000 as ambiguous when every count could have three decimals', () => {
    const allowsThreeDecimals = mayHaveThreeDecimals(['2.000', '', '1290.000']);

    expect(() => parseCount('2.000', allowsThreeDecimals)).toThrow('could be 2 or 2000 visits');
  });
});
