import { getErrorMessage } from '@hopword/client';
import { Banner } from './Banner.jsx';
import { Button } from './Button.jsx';
import styles from './Form.module.css';

/** The fields of a `useSchemaForm` form, followed by its error and its submit button. */
export function Form({ form, submitLabel, onSubmit = form.submit, children }) {
  return (
    <form noValidate className={styles.form} onSubmit={onSubmit}>
      {children}
      {form.submitError && <Banner tone="error">{getErrorMessage(form.submitError)}</Banner>}
      <Button type="submit" variant="primary" disabled={form.isSubmitting}>
        {submitLabel}
      </Button>
    </form>
  );
}
