import { foldText } from '../text.js';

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
