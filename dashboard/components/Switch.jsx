import styles from './Switch.module.css';
import { Caption } from './Text.jsx';

/** `onChange` receives the new value. */
export function Switch({ label, caption, title, onChange, ...props }) {
  return (
    <label className={styles.row} title={title}>
      <span className={styles.text}>
        <strong>{label}</strong>
        {caption && <Caption as="span">{caption}</Caption>}
      </span>
      <input
        type="checkbox"
        role="switch"
        className={styles.switch}
        onChange={(event) => onChange(event.target.checked)}
        {...props}
      />
    </label>
  );
}
