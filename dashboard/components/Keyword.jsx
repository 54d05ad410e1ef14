import { highlightMatches } from '@hopword/core';
import clsx from 'clsx';
import styles from './Keyword.module.css';

/** `terms` are the folded terms of a search result. */
export function HighlightedText({ text, terms = [] }) {
  return highlightMatches(text, terms).map((part, index) =>
    part.isMatch ? (
      <mark key={index} className={styles.match}>
        {part.text}
      </mark>
    ) : (
      part.text
    ),
  );
}

export function Keyword({ keyword, terms, className }) {
  return (
    <span className={clsx(styles.keyword, className)}>
      <span className={styles.prefix}>go/</span>
      <HighlightedText text={keyword} terms={terms} />
    </span>
  );
}
