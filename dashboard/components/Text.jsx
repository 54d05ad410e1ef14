import clsx from 'clsx';
import styles from './Text.module.css';

export function Caption({ as: Element = 'p', className, ...props }) {
  return <Element className={clsx(styles.caption, className)} {...props} />;
}

export function SectionLabel({ as: Element = 'h2', className, ...props }) {
  return <Element className={clsx(styles.sectionLabel, className)} {...props} />;
}
