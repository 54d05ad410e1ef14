import { mdiMagnify } from '@mdi/js';
import { Icon } from '../../../components/Icon.jsx';
import { VERBATIM_INPUT_PROPS } from '../../../components/TextField.jsx';
import fieldStyles from '../../../components/TextField.module.css';
import styles from './SearchField.module.css';

export function SearchField({ placeholder, query, onChange, onSubmit }) {
  function handleSubmit(event) {
    event.preventDefault();
    onSubmit();
  }

  return (
    <form role="search" className={styles.search} onSubmit={handleSubmit}>
      <div className={fieldStyles.frame}>
        <Icon path={mdiMagnify} className={styles.icon} />
        <input
          aria-label="Search go links"
          placeholder={placeholder}
          enterKeyHint="go"
          autoComplete="off"
          // A phone's keyboard would cover the page's links.
          autoFocus={!matchMedia('(pointer: coarse)').matches}
          value={query}
          onChange={(event) => onChange(event.target.value)}
          {...VERBATIM_INPUT_PROPS}
        />
      </div>
    </form>
  );
}
