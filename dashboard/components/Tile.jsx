import { getFaviconUrl, getLetterTile } from '@hopword/core';
import { useState } from 'react';
import styles from './Tile.module.css';

/** The first letter of `text` on a colour that is derived from it. */
export function LetterTile({ text, size = 36, children }) {
  const { letter, color } = getLetterTile(text);
  return (
    <span
      aria-hidden
      data-letter={letter}
      className={styles.tile}
      style={{ '--size': `${size}px`, background: color }}
    >
      {children}
    </span>
  );
}

/** A link's letter tile, which its favicon covers once that has loaded. */
export function LinkTile({ link, size }) {
  const faviconUrl = getFaviconUrl(link.url);
  const [loadedUrl, setLoadedUrl] = useState(null);
  return (
    <LetterTile text={link.keyword} size={size}>
      {faviconUrl && (
        <img
          src={faviconUrl}
          alt=""
          loading="lazy"
          referrerPolicy="no-referrer"
          className={styles.favicon}
          data-loaded={loadedUrl === faviconUrl}
          onLoad={() => setLoadedUrl(faviconUrl)}
        />
      )}
    </LetterTile>
  );
}
