import { mdiCloseCircle, mdiMagnify } from '@mdi/js';
import { useImperativeHandle, useRef } from 'react';
import { IconButton } from './Button.jsx';
import { VERBATIM_INPUT_PROPS } from './Field.jsx';
import { Icon } from './Icon.jsx';
import styles from './SearchField.module.css';

/** A page's search field, which `/` focuses. `onChange` receives the text. */
export function SearchField({ ref, label, value, onChange, ...props }) {
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current, []);

  function clearText() {
    onChange('');
    inputRef.current.focus();
  }

  return (
    <div role="search" className={styles.frame}>
      <Icon path={mdiMagnify} className={styles.icon} />
      <input
        ref={inputRef}
        aria-label={label}
        placeholder={label}
        autoComplete="off"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        {...VERBATIM_INPUT_PROPS}
        {...props}
      />
      {value ? (
        <IconButton label="Clear search" icon={mdiCloseCircle} onClick={clearText} />
      ) : (
        <kbd aria-hidden>/</kbd>
      )}
    </div>
  );
}
