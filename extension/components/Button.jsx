import styles from './Button.module.css';
import { Icon } from './Icon.jsx';

/** `variant` is 'primary', 'secondary' or 'text'. With `href`, it is a link. */
export function Button({ variant = 'secondary', icon, children, ...props }) {
  const Element = props.href ? 'a' : 'button';
  return (
    <Element type={props.href ? undefined : 'button'} className={styles[variant]} {...props}>
      {icon && <Icon path={icon} />}
      {children}
    </Element>
  );
}

export function IconButton({ icon, label, ...props }) {
  return (
    <button type="button" aria-label={label} title={label} className={styles.icon} {...props}>
      <Icon path={icon} size={20} />
    </button>
  );
}
