import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import clsx from 'clsx';
import styles from './Banner.module.css';
import { Icon } from './Icon.jsx';

export const TONE_ICONS = {
  info: mdiInformationOutline,
  success: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  error: mdiAlertCircleOutline,
};

export function Banner({ tone = 'info', icon = TONE_ICONS[tone], action, children }) {
  return (
    <div role={tone === 'error' ? 'alert' : 'status'} className={clsx(styles.banner, styles[tone])}>
      <Icon path={icon} size={16} />
      <div className={styles.message}>{children}</div>
      {action}
    </div>
  );
}
