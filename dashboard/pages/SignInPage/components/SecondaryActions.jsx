import styles from './SecondaryActions.module.css';

export function SecondaryActions(props) {
  return <div className={styles.row} {...props} />;
}
