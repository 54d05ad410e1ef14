import { mdiAlertCircleOutline, mdiAlertOutline, mdiCheckCircleOutline } from '@mdi/js';
import styles from './Banner.module.css';
import { Icon } from './Icon.jsx';

const ICONS_BY_TONE = {
  success: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  error: mdiAlertCircleOutline,
};

export function Banner({ tone, action, children }) {
  return (
    <div role={tone === 'error' ? 'alert' : 'status'} className={styles[tone]}>
      <Icon path={ICONS_BY_TONE[tone]} size={16} />
      <p className={styles.message}>{children}</p>
      {action}
    </div>
  );
}
