import { getErrorMessage } from '@hopword/client';
import { Banner } from './Banner.jsx';
import { Button } from './Button.jsx';
import styles from './Form.module.css';

/** `form` comes from `useSchemaForm`, here and in the components below. */
export function Form({ form, ...props }) {
  return <form noValidate className={styles.form} onSubmit={form.submit} {...props} />;
}

export function FormError({ form }) {
  return form.submitError && <Banner tone="error">{getErrorMessage(form.submitError)}</Banner>;
}

export function SubmitButton({ form, ...props }) {
  return <Button type="submit" variant="primary" isLoading={form.isSubmitting} {...props} />;
}
