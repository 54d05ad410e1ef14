import { getErrorMessage, isRetryableError } from '@hopword/client';
import { Banner } from './Banner';

function getRecoveryAction({ submitError, submit, reloadLink }) {
  if (submitError.code === 'stale_update') return { label: 'Reload', onPress: reloadLink };
  return isRetryableError(submitError) ? { label: 'Retry', onPress: submit } : undefined;
}

/** The failure of a form that concerns none of its fields. */
export function SubmitError({ form }) {
  if (!form.submitError) return null;
  return <Banner message={getErrorMessage(form.submitError)} action={getRecoveryAction(form)} />;
}
