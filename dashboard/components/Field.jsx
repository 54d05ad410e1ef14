import { mdiChevronDown, mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import clsx from 'clsx';
import { useId, useState } from 'react';
import { useController } from 'react-hook-form';
import { IconButton } from './Button.jsx';
import styles from './Field.module.css';
import { Icon } from './Icon.jsx';
import { SectionLabel } from './Text.jsx';

/** For keywords, URLs and addresses, which a phone's keyboard must not alter. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: 'off',
  spellCheck: false,
};

/** A label, frame and message around the control that `renderControl(props)` returns. */
export function Field({ label, hint, error, renderControl, children }) {
  const id = useId();
  const messageId = `${id}-message`;
  return (
    <div className={styles.field}>
      <SectionLabel as="label" htmlFor={id}>
        {label}
      </SectionLabel>
      <div className={styles.frame}>
        {renderControl({
          id,
          'aria-invalid': Boolean(error),
          'aria-describedby': error || hint ? messageId : undefined,
        })}
      </div>
      {error && (
        <p id={messageId} role="alert" className={styles.error}>
          {error}
        </p>
      )}
      {!error && hint && (
        <p id={messageId} className={styles.hint}>
          {hint}
        </p>
      )}
      {children}
    </div>
  );
}

/** The field `name` of a `useSchemaForm` form. With `rows`, it is multiline. */
export function TextField({ form, name, label, hint, prefix, suffix, children, ...inputProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const Input = inputProps.rows ? 'textarea' : 'input';
  const renderControl = (controlProps) => (
    <>
      {prefix && <span className={styles.prefix}>{prefix}</span>}
      <Input autoComplete="off" {...field} {...controlProps} {...inputProps} />
      {suffix}
    </>
  );
  return (
    <Field
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      renderControl={renderControl}
    >
      {children}
    </Field>
  );
}

export function PasswordField(props) {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      label={isVisible ? 'Hide characters' : 'Show characters'}
      icon={isVisible ? mdiEyeOffOutline : mdiEyeOutline}
      className={styles.suffix}
      onClick={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      type={isVisible ? 'text' : 'password'}
      suffix={toggle}
      {...VERBATIM_INPUT_PROPS}
      {...props}
    />
  );
}

function SelectControl({ options, onChange, ...props }) {
  return (
    <>
      <select onChange={(event) => onChange(event.target.value)} {...props}>
        {options.map(({ id, label }) => (
          <option key={id} value={id}>
            {label}
          </option>
        ))}
      </select>
      <Icon path={mdiChevronDown} className={styles.chevron} />
    </>
  );
}

/** `options` are `{ id, label }`, and `onChange` receives the id. */
export function SelectField({ label, hint, error, ...props }) {
  const renderControl = (controlProps) => <SelectControl {...controlProps} {...props} />;
  return <Field label={label} hint={hint} error={error} renderControl={renderControl} />;
}

/** A compact `SelectField` whose `label` is not shown. */
export function InlineSelect({ label, ...props }) {
  return (
    <div className={clsx(styles.frame, styles.inline)}>
      <SelectControl aria-label={label} {...props} />
    </div>
  );
}
