import clsx from 'clsx';
import { Pressable } from './Button.jsx';
import styles from './Chip.module.css';
import { Icon } from './Icon.jsx';

/** A link with `to`, a button with `onClick`, and otherwise a label. */
export function Chip({ icon, trailingIcon, isSelected, className, children, ...props }) {
  const Element = props.to || props.onClick ? Pressable : 'span';
  return (
    <Element className={clsx(styles.chip, isSelected && styles.selected, className)} {...props}>
      {icon && <Icon path={icon} size={14} />}
      <span className="truncated">{children}</span>
      {trailingIcon && <Icon path={trailingIcon} size={14} />}
    </Element>
  );
}

/** Wraps its chips, or with `isScrollable` keeps them on one line. */
export function ChipRow({ as: Element = 'div', isScrollable, className, ...props }) {
  return (
    <Element
      className={clsx(styles.row, isScrollable && styles.scrollable, className)}
      {...props}
    />
  );
}
