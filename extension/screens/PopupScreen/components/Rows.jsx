import { OFFLINE_WRITE_MESSAGE } from '@hopword/client';
import { getFaviconUrl, getLetterTile, highlightMatches } from '@hopword/core';
import { mdiPlus } from '@mdi/js';
import { useId, useState } from 'react';
import { Icon } from '../../../components/Icon.jsx';
import { Caption, SectionLabel } from '../../../components/Text.jsx';
import { openLink } from '../openLinks.js';
import styles from './Rows.module.css';

function HighlightedText({ text, terms }) {
  return highlightMatches(text, terms).map((part, index) =>
    part.isMatch ? <mark key={index}>{part.text}</mark> : part.text,
  );
}

function LinkTile({ link }) {
  const { letter, color } = getLetterTile(link.keyword);
  const faviconUrl = getFaviconUrl(link.url);
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <span aria-hidden className={styles.tile} style={{ background: isLoaded ? 'white' : color }}>
      {!isLoaded && letter}
      {faviconUrl && (
        <img
          src={faviconUrl}
          alt=""
          width={24}
          height={24}
          hidden={!isLoaded}
          onLoad={() => setIsLoaded(true)}
        />
      )}
    </span>
  );
}

export function RowSection({ title, caption, children }) {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId} className={styles.stack}>
      <SectionLabel id={titleId}>{title}</SectionLabel>
      {caption && <Caption>{caption}</Caption>}
      <ul className={styles.stack}>{children}</ul>
    </section>
  );
}

export function LinkRow({ link, terms = [] }) {
  return (
    <li>
      <button type="button" title={link.url} className={styles.row} onClick={() => openLink(link)}>
        <LinkTile link={link} />
        <span className={styles.text}>
          <span className={styles.keyword}>
            <span className={styles.prefix}>go/</span>
            <HighlightedText text={link.goPath ?? link.keyword} terms={terms} />
          </span>
          <span className={styles.title}>
            <HighlightedText text={link.title} terms={terms} />
          </span>
        </span>
      </button>
    </li>
  );
}

/** `creation` is `{ isAllowed, isOffline, onCreate(keyword) }`. */
export function CreateRow({ creation, keyword, children }) {
  if (!creation.isAllowed) return null;
  return (
    <li>
      <button
        type="button"
        className={styles.createRow}
        disabled={creation.isOffline}
        title={creation.isOffline ? OFFLINE_WRITE_MESSAGE : undefined}
        onClick={() => creation.onCreate(keyword)}
      >
        <Icon path={mdiPlus} size={20} />
        <span className={styles.keyword}>{children}</span>
      </button>
    </li>
  );
}
