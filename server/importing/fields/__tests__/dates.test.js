import { describe, expect, it } from 'vitest';
import { inferDateOrder, parseDate } from '../dates.js';

describe('parseDate', () => {
  it.each([
    '2024-03-25',
    '2024/3/25',
    '2024. 3. 25.',
    '2024年3月25日',
    '20240325',
    '25/03/2024',
    '3/25/24',
    '25.03.2024',
    '25-Mar-24',
    '25 March 2024',
    'March 25th, 2024',
    'Monday, March 25, 2024',
    '45376',
  ])('reads the date %s as midnight UTC', (text) => {
    expect(parseDate(text)).toBe('2024-03-25T00:00:00.000Z');
  });

  it.each([
    '2024-03-25T18:00:00Z',
    '2024-03-25 18:00',
    '2024-03-25 18:00:00.000400',
    '2024-03-25T23:30:00+05:30',
    '2024-03-25 11:00:00-07',
    '2024-03-25 19:00:00 +0100 CET',
    '2024-03-25 18:00:00 UTC',
    '3/25/2024 6:00:00\u202fPM',
    'Mar 25, 2024 at 6:00 pm',
    'Mon, 25 Mar 2024 18:00:00 GMT',
    '1711389600',
    '1711389600000',
    '1711389600000000',
    '45376,75',
  ])('reads the time %s', (text) => {
    expect(parseDate(text)).toBe('2024-03-25T18:00:00.000Z');
  });

  it('reads 12 AM as midnight', () => {
    expect(parseDate('2024-03-25 12:05 AM')).toBe('2024-03-25T00:05:00.000Z');
  });

  it.each(['0', '0000-00-00 00:00:00', '0001-01-01T00:00:00Z'])('reads %s as no date', (text) => {
    expect(parseDate(text)).toBeNull();
  });

  it.each([
    ['01/02/2024', 'dmy', '2024-02-01'],
    ['01/02/2024', 'mdy', '2024-01-02'],
    ['01.02.2024', undefined, '2024-02-01'],
    ['02/02/2024', undefined, '2024-02-02'],
  ])('reads %s with dateOrder %s as %s', (text, dateOrder, expectedDate) => {
    expect(parseDate(text, dateOrder)).toBe(`${expectedDate}T00:00:00.000Z`);
  });

  it('rejects an ambiguous order of day and month', () => {
    expect(() => parseDate('01/02/2024')).toThrow('“01/02/2024” could be day first or month first');
  });

  it.each([
    'last spring',
    '2024',
    'March 2024',
    '2023-02-29',
    '13/13/2024',
    '2024-03-25 25:00',
    '2024-03-25 18:00 CST',
    '1969-12-31',
    '9'.repeat(30),
  ])('rejects %s', (text) => {
    expect(() => parseDate(text)).toThrow(`“${text}” is not a date`);
  });
});

describe('inferDateOrder', () => {
  it.each([
    [['01/02/2024', '25/02/2024 10:00'], 'dmy'],
    [['01/02/2024', '2/25/24'], 'mdy'],
    [['01/02/2024', '2024-02-25'], undefined],
    [['25/02/2024', '02/25/2024'], undefined],
  ])('infers from %j the order %s', (texts, expectedOrder) => {
    expect(inferDateOrder(texts)).toBe(expectedOrder);
  });
});
