const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Unicode defines no decomposition for these letters.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const UNDECOMPOSABLE_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Lowercases `text` and removes its diacritics, for comparisons. */
export function foldText(text) {
  const lowercaseText = text.toLowerCase();
  if (!NON_ASCII_CHARACTER.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSABLE_LETTERS, (letter) => BASE_LETTERS[letter]);
}

/** Counts code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Shortens `text` to `maxLength` code points, the last of which is an ellipsis. */
export function truncateText(text, maxLength) {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  const retainedText = characters.slice(0, maxLength - 1).join('');
  return `${retainedText.trimEnd()}…`;
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Splits at the first `separator`. The second element is undefined when there is none. */
export function splitOnce(text, separator) {
  const index = text.indexOf(separator);
  return index === -1 ? [text] : [text.slice(0, index), text.slice(index + separator.length)];
}
