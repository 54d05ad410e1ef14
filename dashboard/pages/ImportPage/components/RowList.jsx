import { useVirtualizer } from '@tanstack/react-virtual';
import { useRef } from 'react';
import { Caption, Keyword } from '../../../components/index.js';
import styles from './RowList.module.css';

const ESTIMATED_ROW_HEIGHT = 78;

function RowContent({ row }) {
  const { rowNumber, keyword, title, url, urlTemplate, adjustments = [], code, message } = row;
  return (
    <>
      <div className={styles.heading}>
        {keyword ? <Keyword keyword={keyword} /> : <span>No keyword</span>}
        <Caption as="span" className={styles.rowNumber}>
          Row {rowNumber}
        </Caption>
      </div>
      {[title, url, urlTemplate].filter(Boolean).map((text, index) => (
        <Caption key={index} className="truncated" title={text}>
          {text}
        </Caption>
      ))}
      {adjustments.map((adjustment) => (
        <p key={adjustment.code} className={styles.adjustment}>
          {adjustment.message}
        </p>
      ))}
      {message && <p className={code ? styles.rejection : styles.message}>{message}</p>}
    </>
  );
}

/** A virtualized list of the report's created, unchanged or rejected rows. */
export function RowList({ label, rows }) {
  const scrollRef = useRef(null);
  const virtualizer = useVirtualizer({
    count: rows.length,
    overscan: 5,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
  });
  return (
    <div ref={scrollRef} role="group" aria-label={label} tabIndex={0} className={styles.scroller}>
      <ul className={styles.list} style={{ height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ key, index, start }) => (
          <li
            key={key}
            ref={virtualizer.measureElement}
            data-index={index}
            aria-posinset={index + 1}
            aria-setsize={rows.length}
            className={styles.row}
            style={{ top: start }}
          >
            <RowContent row={rows[index]} />
          </li>
        ))}
      </ul>
    </div>
  );
}
