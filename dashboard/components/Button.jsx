import { OFFLINE_WRITE_MESSAGE } from '@hopword/client';
import { useIsOffline } from '@hopword/client/react';
import clsx from 'clsx';
import { Link } from 'react-router';
import styles from './Button.module.css';
import { Icon, Spinner } from './Icon.jsx';

/** A route link with `to`, an anchor with `href`, and otherwise a button. */
export function Pressable({ to, href, disabled, ...props }) {
  if (to && !disabled) return <Link to={to} {...props} />;
  if (href && !disabled) return <a href={href} {...props} />;
  return <button type="button" disabled={disabled} {...props} />;
}

/**
 * `variant` is 'primary', 'secondary', 'danger', 'ghost' or 'link'. With `requiresConnection`, the
 * button is disabled while offline, and its tooltip says why.
 */
export function Button({
  variant = 'secondary',
  icon,
  isCompact,
  isLoading,
  requiresConnection,
  className,
  children,
  onClick,
  ...props
}) {
  const isOffline = useIsOffline();
  const offlineProps = requiresConnection &&
    isOffline && { disabled: true, title: OFFLINE_WRITE_MESSAGE };
  return (
    <Pressable
      className={clsx(styles.button, styles[variant], isCompact && styles.compact, className)}
      // Unlike `disabled`, this keeps the keyboard focus on the button.
      aria-disabled={isLoading || undefined}
      onClick={isLoading ? undefined : onClick}
      {...props}
      {...offlineProps}
    >
      {isLoading ? <Spinner /> : icon && <Icon path={icon} />}
      {children}
    </Pressable>
  );
}

export function IconButton({ label, className, ...props }) {
  return (
    <Button
      variant="ghost"
      isCompact
      aria-label={label}
      title={label}
      className={clsx(styles.square, className)}
      {...props}
    />
  );
}

export function ButtonRow({ className, ...props }) {
  return <div className={clsx(styles.row, className)} {...props} />;
}
