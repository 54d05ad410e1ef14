import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage, rethrowUnexpectedError } from '../errors.js';

const FIELDS_BY_ERROR_CODE = { duplicate_keyword: 'keyword', invalid_credentials: 'password' };

function listFieldErrors(error) {
  if (error.code === 'validation_failed') return Object.entries(error.details.fields ?? {});
  const field = FIELDS_BY_ERROR_CODE[error.code];
  return field ? [[field, getErrorMessage(error)]] : [];
}

/**
 * A react-hook-form form that validates with a core schema and calls `onSubmit` with the parsed
 * values. An AppError about one of its fields is shown on that field; any other is `submitError`.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [submitError, setSubmitError] = useState(null);
  const isSubmitPending = useRef(false);

  function showError(error) {
    const fieldErrors = listFieldErrors(error).filter(([field]) => field in defaultValues);
    if (fieldErrors.length === 0) setSubmitError(error);
    for (const [field, message] of fieldErrors) {
      form.setError(field, { type: error.code, message }, { shouldFocus: true });
    }
  }

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      rethrowUnexpectedError(error);
      showError(error);
    }
  }

  async function submit(event) {
    event?.preventDefault?.();
    if (isSubmitPending.current) return;
    isSubmitPending.current = true;
    setSubmitError(null);
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmitPending.current = false;
    }
  }

  return {
    ...form,
    submit,
    submitError,
    setSubmitError,
    isSubmitting: form.formState.isSubmitting,
  };
}
