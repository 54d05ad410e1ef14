import { useId } from 'react';
import styles from './Card.module.css';
import { Icon } from './Icon.jsx';
import { Caption } from './Text.jsx';

export function Card({ icon, title, caption, action, children }) {
  const titleId = useId();
  return (
    <section aria-labelledby={title && titleId} className={styles.card}>
      {title && (
        <div className={styles.header}>
          {icon && (
            <span className={styles.iconTile}>
              <Icon path={icon} size={20} />
            </span>
          )}
          <div className={styles.text}>
            <h2 id={titleId} className={styles.title}>
              {title}
            </h2>
            {caption && <Caption>{caption}</Caption>}
          </div>
          {action}
        </div>
      )}
      {children}
    </section>
  );
}

export function CardList(props) {
  return <ul className={styles.list} {...props} />;
}

/** An item of a `CardList`. `children` are its controls. */
export function CardRow({ leading, label, caption, children }) {
  return (
    <li className={styles.row}>
      {leading}
      <div className={styles.text}>
        <div className={styles.label}>{label}</div>
        {caption && <Caption>{caption}</Caption>}
      </div>
      {children && <div className={styles.controls}>{children}</div>}
    </li>
  );
}
