import { useClient, useLibrary, useLibraryState, useSchemaForm } from '@hopword/client/react';
import { classificationSchema, tagFormSchema, UNCLASSIFIED_TITLE } from '@hopword/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import {
  Button,
  ConfirmDialog,
  Dialog,
  DialogActions,
  Form,
  FormError,
  SelectField,
  SubmitButton,
  TextField,
} from '../../../components/index.js';
import styles from './TagDialogs.module.css';

/** The form of a tag or a classification, which `noun` names. An `item` without an id is new. */
function ItemDialog({ noun, item, form, placeholder, deletionHint, onDelete, onClose, children }) {
  const [isDeleting, setIsDeleting] = useState(false);
  if (isDeleting) {
    return (
      <ConfirmDialog
        title={`Delete ${item.name}?`}
        confirmLabel={`Delete ${noun}`}
        onConfirm={() => onDelete(item.id)}
        onClose={onClose}
      >
        {deletionHint}
      </ConfirmDialog>
    );
  }
  return (
    <Dialog title={`${item.id ? 'Edit' : 'Add'} ${noun}`} onClose={onClose}>
      <Form form={form}>
        <TextField form={form} name="name" label="Name" placeholder={placeholder} />
        {children}
        <FormError form={form} />
        <DialogActions>
          {item.id && (
            <Button
              variant="danger"
              className={styles.deleteButton}
              onClick={() => setIsDeleting(true)}
            >
              Delete
            </Button>
          )}
          <Button onClick={onClose}>Cancel</Button>
          <SubmitButton form={form}>Save</SubmitButton>
        </DialogActions>
      </Form>
    </Dialog>
  );
}

function useItemForm({ item, createItem, updateItem, onClose, ...formOptions }) {
  const [newId] = useState(useClient().createId);
  return useSchemaForm({
    ...formOptions,
    async onSubmit(values) {
      await (item.id ? updateItem(item.id, values) : createItem({ ...values, id: newId }));
      onClose();
    },
  });
}

export function TagDialog({ tag, onClose }) {
  const library = useLibrary();
  const classifications = useLibraryState((state) => state.classifications);
  const form = useItemForm({
    item: tag,
    schema: tagFormSchema,
    defaultValues: { name: tag.name, classificationId: tag.classificationId ?? null },
    createItem: library.createTag,
    updateItem: library.updateTag,
    onClose,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'classificationId' });
  const options = [
    { id: '', label: 'None' },
    ...classifications.map(({ id, name }) => ({ id, label: name })),
  ];

  return (
    <ItemDialog
      noun="tag"
      item={tag}
      form={form}
      placeholder="Such as Engineering"
      deletionHint="Its links stay in the library, without this tag."
      onDelete={library.deleteTag}
      onClose={onClose}
    >
      <SelectField
        label="Classification"
        options={options}
        value={field.value ?? ''}
        error={fieldState.error?.message}
        onChange={(id) => field.onChange(id || null)}
      />
    </ItemDialog>
  );
}

export function ClassificationDialog({ classification, onClose }) {
  const library = useLibrary();
  const form = useItemForm({
    item: classification,
    schema: classificationSchema,
    defaultValues: { name: classification.name },
    createItem: library.createClassification,
    updateItem: library.updateClassification,
    onClose,
  });
  return (
    <ItemDialog
      noun="classification"
      item={classification}
      form={form}
      placeholder="Such as Department or Project"
      deletionHint={`Its tags move to ${UNCLASSIFIED_TITLE}. No link is deleted.`}
      onDelete={library.deleteClassification}
      onClose={onClose}
    />
  );
}
