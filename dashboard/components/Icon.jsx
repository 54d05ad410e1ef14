import clsx from 'clsx';
import styles from './Icon.module.css';

/** `path` comes from @mdi/js. Without a `label`, the icon is decorative. */
export function Icon({ path, size = 18, label, className }) {
  return (
    <svg
      viewBox="0 0 24 24"
      width={size}
      height={size}
      className={clsx(styles.icon, className)}
      role={label && 'img'}
      aria-hidden={!label}
    >
      {label && <title>{label}</title>}
      <path d={path} />
    </svg>
  );
}

export function Spinner() {
  return <span className={styles.spinner} />;
}
