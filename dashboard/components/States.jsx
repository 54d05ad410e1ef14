import { getErrorMessage } from '@hopword/client';
import { mdiAlertCircleOutline } from '@mdi/js';
import { Button } from './Button.jsx';
import { Icon, Spinner } from './Icon.jsx';
import styles from './States.module.css';
import { Caption } from './Text.jsx';

/** `children` is the button for the next step. */
export function EmptyState({ icon, title, hint, children }) {
  return (
    <div className={styles.state}>
      <Icon path={icon} size={36} />
      <h2 className={styles.title}>{title}</h2>
      <Caption className={styles.hint}>{hint}</Caption>
      {children}
    </div>
  );
}

export function LoadingState({ label }) {
  return (
    <div role="status" className={styles.loading}>
      <Spinner />
      <Caption>{label}</Caption>
    </div>
  );
}

/** `error` is an optional AppError. */
export function ErrorState({ title, error, onRetry }) {
  const hint = error ? getErrorMessage(error) : 'Check your connection, then try again.';
  return (
    <EmptyState icon={mdiAlertCircleOutline} title={title} hint={hint}>
      <Button onClick={() => onRetry()}>Try again</Button>
    </EmptyState>
  );
}
