import { useId } from 'react';
import { SectionLabel } from './Text.jsx';
import styles from './TextField.module.css';

/** For keywords and addresses, which a phone's keyboard must not alter. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: 'off',
  spellCheck: false,
};

/** The field `name` of a `useSchemaForm` form, with its label and error. */
export function TextField({ form, name, label, prefix, children, ...inputProps }) {
  const id = useId();
  const errorId = `${id}-error`;
  const error = form.formState.errors[name];
  return (
    <div className={styles.field}>
      <SectionLabel as="label" htmlFor={id}>
        {label}
      </SectionLabel>
      <div className={styles.frame}>
        {prefix && <span className={styles.prefix}>{prefix}</span>}
        <input
          id={id}
          autoComplete="off"
          aria-invalid={Boolean(error)}
          aria-describedby={error && errorId}
          {...form.register(name)}
          {...inputProps}
        />
      </div>
      {error && (
        <p id={errorId} role="alert" className={styles.error}>
          {error.message}
        </p>
      )}
      {children}
    </div>
  );
}
