import { useSchemaForm } from '@hopword/client/react';
import { linkFormSchema, normalizeKeyword, stripGoPrefix } from '@hopword/core';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { Form } from '../../../components/Form.jsx';
import { TextField, VERBATIM_INPUT_PROPS } from '../../../components/TextField.jsx';
import { sendMessage } from '../../../utils/sendMessage.js';
import { openLink } from '../openLinks.js';
import styles from '../PopupScreen.module.css';

export function CreateView({ initialValues, onCreated, onCancel }) {
  // A retry repeats its id. Edited values need a new one, or the server would return the old link.
  const [idsByValues] = useState(() => new Map());
  const form = useSchemaForm({
    schema: linkFormSchema,
    defaultValues: initialValues,
    async onSubmit(values) {
      const valuesKey = JSON.stringify(values);
      if (!idsByValues.has(valuesKey)) idsByValues.set(valuesKey, crypto.randomUUID());
      await onCreated(
        await sendMessage('createLink', { ...values, id: idsByValues.get(valuesKey) }),
      );
    },
  });
  const isDuplicate = form.formState.errors.keyword?.type === 'duplicate_keyword';
  const openDuplicate = () =>
    openLink({ keyword: normalizeKeyword(stripGoPrefix(form.getValues('keyword'))) });

  return (
    <main className={styles.view}>
      <header className={styles.header}>
        <h1 className={styles.heading}>New go link</h1>
        <Button variant="text" onClick={onCancel}>
          Cancel
        </Button>
      </header>
      <div className={styles.content}>
        <Form form={form} submitLabel="Save">
          <TextField
            form={form}
            name="keyword"
            label="Keyword"
            prefix="go/"
            autoFocus
            defaultValue={initialValues.keyword}
            onFocus={(event) => event.target.select()}
            {...VERBATIM_INPUT_PROPS}
          >
            {isDuplicate && (
              <Button variant="text" onClick={openDuplicate}>
                Open the existing link
              </Button>
            )}
          </TextField>
          <TextField form={form} name="url" label="URL" inputMode="url" {...VERBATIM_INPUT_PROPS} />
          <TextField form={form} name="title" label="Title" />
        </Form>
      </div>
    </main>
  );
}
