import Papa from 'papaparse';

const DELIMITERS = ['|', ',', ';', '\n'];
const QUOTED_TEXT = /"[^"]*"/g;

function findDelimiter(text) {
  const unquotedText = text.replace(QUOTED_TEXT, '');
  return DELIMITERS.find((delimiter) => unquotedText.includes(delimiter)) ?? ',';
}

/** Splits the tag names in one cell or attribute. A name in quotes may contain a delimiter. */
export function splitTagList(text, delimiter = findDelimiter(text)) {
  if (!text.includes('"')) return text.split(delimiter);
  const { data, errors } = Papa.parse(text, { delimiter });
  return errors.length === 0 ? data.flat() : text.split(delimiter);
}

/** The inverse of `splitTagList`. */
export function joinTagList(names) {
  const hasDelimiter = (name) => DELIMITERS.some((delimiter) => name.includes(delimiter));
  return Papa.unparse([names], { quotes: hasDelimiter });
}

/** Keeps the first spelling of each name. Tag names are unique ignoring letter case. */
export function removeDuplicateNames(names) {
  const namesByLowercaseName = new Map();
  for (const name of names) {
    const lowercaseName = name.toLowerCase();
    if (!namesByLowercaseName.has(lowercaseName)) namesByLowercaseName.set(lowercaseName, name);
  }
  return [...namesByLowercaseName.values()];
}
