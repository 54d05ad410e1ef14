import { useId } from 'react';
import styles from './SegmentedControl.module.css';
import { SectionLabel } from './Text.jsx';

/** A radio group. `options` are `{ id, label }`, and `onChange` receives the id. */
export function SegmentedControl({ label, options, value, onChange }) {
  const name = useId();
  return (
    <fieldset>
      <SectionLabel as="legend">{label}</SectionLabel>
      <div className={styles.segments}>
        {options.map((option) => (
          <label key={option.id} className={styles.segment}>
            <input
              type="radio"
              name={name}
              checked={option.id === value}
              onChange={() => onChange(option.id)}
            />
            {option.label}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
