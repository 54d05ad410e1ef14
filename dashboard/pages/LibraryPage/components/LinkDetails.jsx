import { useAccess, useLinkActions, useLinkDetails } from '@hopword/client/react';
import { formatUrl, getLinkPermissions, listLinkProperties, truncateText } from '@hopword/core';
import {
  mdiContentCopy,
  mdiLinkVariant,
  mdiLock,
  mdiLockOpenVariantOutline,
  mdiLockOutline,
  mdiOpenInNew,
  mdiPencilOutline,
  mdiPin,
  mdiPinOffOutline,
  mdiPinOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useLocation } from 'react-router';
import { Button, Chip, ChipRow, IconButton, Keyword, LinkTile } from '../../../components/index.js';
import { useLinkOpener } from '../../../hooks/useLinkOpener.js';
import { getEditPath, getLibraryPath } from '../../../utils/paths.js';
import styles from './LinkDetails.module.css';

const MAX_PROPERTY_LENGTH = 160;

function LinkProperties({ link, aliasResolution }) {
  const properties = listLinkProperties({ link, aliasResolution, formatAddress: formatUrl });
  return (
    <dl className={styles.properties}>
      {properties.map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd title={value}>{truncateText(value, MAX_PROPERTY_LENGTH)}</dd>
        </div>
      ))}
    </dl>
  );
}

function ManagementButtons({ link, onDeleted }) {
  const { canEdit, canPin, canLock, canDelete } = getLinkPermissions({ ...useAccess(), link });
  const actions = useLinkActions();
  const { search } = useLocation();

  function deleteLink() {
    actions.deleteLink(link);
    onDeleted();
  }

  return (
    <div className={styles.management}>
      {canEdit && (
        <Button
          icon={mdiPencilOutline}
          to={getEditPath(link, search)}
          title="Edit (E)"
          requiresConnection
        >
          Edit
        </Button>
      )}
      {canPin && (
        <Button
          icon={link.pinned ? mdiPinOffOutline : mdiPinOutline}
          title="Pinned links come first for everyone (Shift+P)"
          requiresConnection
          onClick={() => actions.togglePinned(link)}
        >
          {link.pinned ? 'Unpin' : 'Pin'}
        </Button>
      )}
      {canLock && (
        <Button
          icon={link.locked ? mdiLockOpenVariantOutline : mdiLockOutline}
          title="Only admins can change a locked link (Shift+L)"
          requiresConnection
          onClick={() => actions.toggleLocked(link)}
        >
          {link.locked ? 'Unlock' : 'Lock'}
        </Button>
      )}
      {canDelete && (
        <Button
          variant="danger"
          icon={mdiTrashCanOutline}
          title="Move to Trash (Delete)"
          requiresConnection
          onClick={deleteLink}
        >
          Delete
        </Button>
      )}
    </div>
  );
}

export function LinkDetails({ link, onDeleted }) {
  const { aliasResolution, tags } = useLinkDetails(link);
  const { getAnchorProps, copyAddress, copyKeyword } = useLinkOpener();
  return (
    <>
      <LinkTile link={link} size={52} />
      <header className={styles.header}>
        <div className={styles.keywordRow}>
          <h2>
            <Keyword keyword={link.keyword} />
          </h2>
          <IconButton
            label={`Copy go/${link.keyword}`}
            icon={mdiContentCopy}
            onClick={() => copyKeyword(link)}
          />
        </div>
        <p className={styles.title}>{link.title}</p>
      </header>
      <div className={styles.mainActions}>
        <Button variant="primary" icon={mdiOpenInNew} {...getAnchorProps(link.keyword)}>
          Open
        </Button>
        <Button
          icon={mdiLinkVariant}
          title="An address that opens in any browser (C)"
          onClick={() => copyAddress(link)}
        >
          Copy address
        </Button>
      </div>
      <ManagementButtons link={link} onDeleted={onDeleted} />
      {link.description && <p className={styles.description}>{link.description}</p>}
      <ChipRow>
        {link.pinned && (
          <Chip icon={mdiPin} isSelected>
            Pinned
          </Chip>
        )}
        {link.locked && (
          <Chip icon={mdiLock} isSelected>
            Locked
          </Chip>
        )}
        {tags.map(({ id, name }) => (
          <Chip key={id} to={getLibraryPath({ tagId: id })}>
            {name}
          </Chip>
        ))}
      </ChipRow>
      <LinkProperties link={link} aliasResolution={aliasResolution} />
    </>
  );
}
