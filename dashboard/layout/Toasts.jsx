import { useClient, useToasts } from '@hopword/client/react';
import { mdiClose } from '@mdi/js';
import { Button, Icon, IconButton, TONE_ICONS } from '../components/index.js';
import { useShortcut } from '../hooks/useShortcut.js';
import styles from './Toasts.module.css';

export function Toasts() {
  const { dismissToast } = useClient().toasts;
  const toasts = useToasts();
  useShortcut('z', toasts.findLast((toast) => toast.action)?.action.onPress);

  return (
    <section aria-label="Notifications" aria-live="polite" className={styles.toasts}>
      {toasts.map(({ id, message, tone, action }) => (
        <div key={id} className={styles.toast}>
          <Icon path={TONE_ICONS[tone]} size={22} className={styles[tone]} />
          <p className={styles.message}>{message}</p>
          {action && (
            <Button
              variant="link"
              aria-keyshortcuts="z"
              title={`${action.label} (Z)`}
              onClick={action.onPress}
            >
              {action.label}
            </Button>
          )}
          <IconButton label="Dismiss" icon={mdiClose} onClick={() => dismissToast(id)} />
        </div>
      ))}
    </section>
  );
}
