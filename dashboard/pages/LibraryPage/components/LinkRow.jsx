import { useTagsByIds } from '@hopword/client/react';
import { formatCount, formatUrl, getMatchContext } from '@hopword/core';
import { mdiCodeBraces, mdiContentCopy, mdiDotsHorizontal, mdiLock, mdiPin } from '@mdi/js';
import { memo } from 'react';
import {
  Caption,
  HighlightedText,
  Icon,
  IconButton,
  Keyword,
  LinkTile,
} from '../../../components/index.js';
import { useLinkOpener } from '../../../hooks/useLinkOpener.js';
import { FavoriteButton } from './FavoriteButton.jsx';
import styles from './LinkRow.module.css';

const MAX_ROW_TAGS = 2;

export function getLinkCellId(link) {
  return `link-${link.id}`;
}

function RowTags({ tags, terms }) {
  return (
    <span className={styles.tags}>
      {tags.slice(0, MAX_ROW_TAGS).map(({ id, name }) => (
        <span key={id} className={styles.tag}>
          <HighlightedText text={name} terms={terms} />
        </span>
      ))}
      {tags.length > MAX_ROW_TAGS && `+${tags.length - MAX_ROW_TAGS}`}
    </span>
  );
}

/** The cells of one row. Only the selected row is in the tab order. */
function LinkCells({ link, goPath, destination, terms, isSelected, isExpanded }) {
  const { getAnchorProps, copyAddress } = useLinkOpener();
  const tags = useTagsByIds(link.tagIds);
  const matchContext = getMatchContext({ link, tags, terms });
  const tabIndex = isSelected ? 0 : -1;
  return (
    <>
      <div id={getLinkCellId(link)} role="gridcell" className={styles.summary}>
        <LinkTile link={link} />
        <a {...getAnchorProps(goPath)} tabIndex={tabIndex} className={styles.anchor}>
          <Keyword keyword={link.keyword} terms={terms} className="truncated" />
          <Caption as="span" className="truncated">
            <HighlightedText text={link.title} terms={terms} />
            {matchContext ? (
              <span className={styles.context}>
                <HighlightedText text={matchContext} terms={terms} />
              </span>
            ) : (
              <span aria-hidden className={styles.destination}>
                {formatUrl(destination)}
              </span>
            )}
          </Caption>
        </a>
      </div>
      <div role="gridcell" className={styles.metadata}>
        {link.urlTemplate && <Icon path={mdiCodeBraces} size={16} label="Has a URL template" />}
        {link.pinned && <Icon path={mdiPin} size={16} label="Pinned" />}
        {link.locked && <Icon path={mdiLock} size={16} label="Locked" />}
        <RowTags tags={tags} terms={terms} />
        <span className={styles.useCount}>{formatCount(link.useCount, 'use')}</span>
      </div>
      <div role="gridcell" className={styles.actions}>
        <IconButton
          label="Copy address"
          icon={mdiContentCopy}
          tabIndex={tabIndex}
          className={styles.copyButton}
          onClick={() => copyAddress(link)}
        />
        <FavoriteButton link={link} tabIndex={tabIndex} />
        <IconButton
          label="Show details"
          icon={mdiDotsHorizontal}
          tabIndex={tabIndex}
          aria-expanded={isExpanded}
        />
      </div>
    </>
  );
}

export const LinkRow = memo(LinkCells);
