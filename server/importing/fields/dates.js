// A date is rewritten as ISO 8601 before `Date` sees it: `Date` reads 01/02/2024 month first, and
// a time without an offset in the server's time zone.
import { collapseWhitespace, timestampField } from '@hopword/core';
import { RowError } from '../errors.js';
import { quoteValue } from '../formatValues.js';

const DAY_MS = 86_400_000;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const MAX_DATE_LENGTH = 80;
const MONTH_FORMAT = new Intl.DateTimeFormat('en', { month: 'long', timeZone: 'UTC' });
const MONTH_NAMES = Array.from({ length: 12 }, (_, index) =>
  MONTH_FORMAT.format(Date.UTC(2000, index)).toLowerCase(),
);

// The zero values of Unix time, MySQL and Go.
const ZERO_DATE = /^(?:0$|0000-00-00|0001-01-01)/;
const UNIX_TIME = /^\d{9,17}(?:\.\d+)?$/;
const SPREADSHEET_SERIAL = /^\d{5}(?:[.,]\d+)?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th)\b/;
const YEAR_LAST_DATE = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+\d\d/;
const CLOCK = /(\d\d?):(\d\d)(?::(\d\d(?:[.,]\d+)?))? ?(?:([ap])\.?m\.?)?/;
const ZONE = /(?:z|utc|gmt)? ?(?:([+-])(\d\d?):?(\d\d)?(?: [a-z]+| \(.*\))?)?/;
const TIME_SUFFIX = new RegExp(`(?:t| | at )${CLOCK.source} ?${ZONE.source}$`);

const padNumber = (number) => String(number).padStart(2, '0');
const isTimestamp = (text) => timestampField.safeParse(text).success;
const isWord = (part) => /^[a-z]{3,}$/.test(part);
const getMonthNumber = (word) => MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1;

/** Tools write Unix time in seconds, milliseconds or microseconds; the magnitude tells which. */
function parseUnixTime(number) {
  if (number < 1e11) return new Date(number * 1000);
  return new Date(number < 1e14 ? number : number / 1000);
}

/** Rewrites a positive Unix time as ISO 8601, and returns any other value unchanged. */
export function convertUnixTime(value) {
  if (typeof value === 'object' || !(Number(value) > 0)) return value;
  return parseUnixTime(Number(value)).toJSON() ?? value;
}

/** Returns `dmy` or `mdy` when some of `texts` fit only that order and none only the other. */
export function inferDateOrder(texts) {
  const dateOrders = new Set();
  for (const text of texts) {
    const [, first, second] = YEAR_LAST_DATE.exec(text)?.map(Number) ?? [];
    if (first > 12 && first <= 31 && second <= 12) dateOrders.add('dmy');
    if (second > 12 && second <= 31 && first <= 12) dateOrders.add('mdy');
  }
  return dateOrders.size === 1 ? [...dateOrders][0] : undefined;
}

function isDayFirst(dateText, [first, second], dateOrder) {
  if (first > 12 || first === second) return true;
  if (second > 12) return false;
  if (dateOrder) return dateOrder === 'dmy';
  // Every locale that separates with dots and ends with the year starts with the day.
  if (dateText.includes('.')) return true;
  throw new RowError(
    'ambiguous_date',
    `The date ${quoteValue(dateText)} could be day first or month first. ` +
      'Choose the date order, or write it as year-month-day.',
  );
}

/** Returns `[year, month, day]`, or null when `dateText` does not have those parts. */
function splitDate(dateText, dateOrder) {
  const parts = dateText
    .replace(WEEKDAY, '')
    .replace(ORDINAL_SUFFIX, '')
    .replace(COMPACT_DATE, '$1-$2-$3')
    .match(/\d+|[a-z]+/g);
  if (parts?.length !== 3) return null;
  const [first, second, third] = parts;
  if (isWord(first)) return [third, getMonthNumber(first), second];
  if (first.length === 4) return [first, isWord(second) ? getMonthNumber(second) : second, third];
  if (isWord(second)) return [third, getMonthNumber(second), first];
  if (!YEAR_LAST_DATE.test(dateText)) return null;
  return isDayFirst(dateText, parts.map(Number), dateOrder)
    ? [third, second, first]
    : [third, first, second];
}

function formatIsoDate([year, month, day]) {
  const century = Number(year) < 70 ? '20' : '19';
  return `${year.length === 2 ? century : ''}${year}-${padNumber(month)}-${padNumber(day)}`;
}

function formatIsoTime(timeMatch) {
  if (!timeMatch) return '00:00:00Z';
  const [, hour, minute, second = '00', meridiem, sign = '+', zoneHour = 0, zoneMinute = 0] =
    timeMatch;
  const fullHour = meridiem ? (Number(hour) % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  const offset = `${sign}${padNumber(zoneHour)}:${padNumber(zoneMinute)}`;
  return `${padNumber(fullHour)}:${minute}:${second.replace(',', '.')}${offset}`;
}

function convertToDate(text, dateOrder) {
  if (text.length > MAX_DATE_LENGTH) return null;
  if (UNIX_TIME.test(text)) return parseUnixTime(Number(text));
  if (SPREADSHEET_SERIAL.test(text)) {
    return new Date(SPREADSHEET_EPOCH_MS + Math.round(Number(text.replace(',', '.')) * DAY_MS));
  }
  const timeMatch = TIME_SUFFIX.exec(text);
  const dateParts = splitDate(text.slice(0, timeMatch?.index), dateOrder);
  const timestamp = dateParts && `${formatIsoDate(dateParts)}T${formatIsoTime(timeMatch)}`;
  return isTimestamp(timestamp) ? new Date(timestamp) : null;
}

/** Returns ISO 8601 in UTC, or null for a zero date. A time without an offset is in UTC. */
export function parseDate(text, dateOrder) {
  if (ZERO_DATE.test(text)) return null;
  const timestamp = convertToDate(collapseWhitespace(text).toLowerCase(), dateOrder)?.toJSON();
  if (isTimestamp(timestamp)) return timestamp;
  throw new RowError(
    'invalid_date',
    `${quoteValue(text)} is not a date from 1970 on. Write it like 2024-03-25, or leave it empty.`,
  );
}
