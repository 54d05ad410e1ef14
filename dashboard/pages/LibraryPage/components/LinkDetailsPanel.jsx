import { useLink } from '@hopword/client/react';
import { mdiClose } from '@mdi/js';
import { useEffect, useRef } from 'react';
import { IconButton, MissingLinkState } from '../../../components/index.js';
import { FavoriteButton } from './FavoriteButton.jsx';
import { LinkDetails } from './LinkDetails.jsx';
import styles from './LinkDetails.module.css';

export function LinkDetailsPanel({ linkId, onClose }) {
  const link = useLink(linkId);
  const panelRef = useRef(null);
  useEffect(() => panelRef.current.focus(), []);

  return (
    <section
      ref={panelRef}
      aria-label="Link details"
      tabIndex={-1}
      data-link-id={linkId}
      className={styles.panel}
    >
      <div className={styles.toolbar}>
        {link && <FavoriteButton link={link} />}
        <IconButton label="Close details" icon={mdiClose} onClick={onClose} />
      </div>
      {link ? <LinkDetails link={link} onDeleted={onClose} /> : <MissingLinkState />}
    </section>
  );
}
