import { mdiCogOutline, mdiLinkVariant, mdiTagMultipleOutline, mdiTrashCanOutline } from '@mdi/js';
import { NavLink } from 'react-router';
import { Icon } from '../components/index.js';
import styles from './Dock.module.css';

const DOCK_ITEMS = [
  { to: '/', label: 'Links', icon: mdiLinkVariant },
  { to: '/tags', label: 'Tags', icon: mdiTagMultipleOutline },
  { to: '/trash', label: 'Trash', icon: mdiTrashCanOutline },
  { to: '/settings', label: 'Settings', icon: mdiCogOutline },
];

/** Replaces the sidebar in a narrow window. */
export function Dock() {
  return (
    <nav aria-label="Dock" className={styles.dock}>
      {DOCK_ITEMS.map(({ to, label, icon }) => (
        <NavLink key={to} to={to} aria-label={label} className={styles.item}>
          <Icon path={icon} size={24} />
        </NavLink>
      ))}
    </nav>
  );
}
