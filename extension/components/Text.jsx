import styles from './Text.module.css';

export function Caption(props) {
  return <p className={styles.caption} {...props} />;
}

export function SectionLabel({ as: Element = 'h2', ...props }) {
  return <Element className={styles.sectionLabel} {...props} />;
}
