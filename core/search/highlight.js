import { foldText } from '../text.js';

const CONTEXT_WORD_COUNT = 2;

/** Splits `text` into `{ text, isMatch }` parts, given the folded `terms` of a search result. */
export function highlightMatches(text, terms) {
  if (terms.length === 0) return [{ text, isMatch: false }];

  // Folding changes lengths, so each folded code unit records the character that it came from.
  const characters = Array.from(text.normalize('NFC'));
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
    Array(folded.length).fill(index),
  );

  const matchFlags = characters.map(() => false);
  for (const term of terms) {
    let start = foldedText.indexOf(term);
    while (start !== -1) {
      matchFlags.fill(true, sourceIndexes[start], sourceIndexes[start + term.length - 1] + 1);
      start = foldedText.indexOf(term, start + term.length);
    }
  }

  const parts = [];
  characters.forEach((character, index) => {
    if (matchFlags[index] === matchFlags[index - 1]) parts[parts.length - 1].text += character;
    else parts.push({ text: character, isMatch: matchFlags[index] });
  });
  return parts;
}

/**
 * Explains a result whose keyword and title do not show every term: returns the matching tag's
 * name, or the description from shortly before the match. Otherwise returns null.
 */
export function getMatchContext({ link, tags, terms }) {
  const visibleText = foldText(`${link.keyword}\n${link.title}`);
  const hiddenTerm = terms.find((term) => !visibleText.includes(term));
  if (!hiddenTerm) return null;
  const hasTerm = (text) => foldText(text).includes(hiddenTerm);

  const tag = tags.find(({ id, name }) => link.tagIds.includes(id) && hasTerm(name));
  if (tag) return `Tagged ${tag.name}`;

  const words = (link.description ?? '').split(/\s+/);
  const matchIndex = words.findIndex(hasTerm);
  if (matchIndex === -1) return null;
  const startIndex = Math.max(0, matchIndex - CONTEXT_WORD_COUNT);
  return (startIndex > 0 ? '…' : '') + words.slice(startIndex).join(' ');
}
