import { useClient, useLibrary } from '@hopword/client/react';
import { classificationSchema } from '@hopword/core';
import { useState } from 'react';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { useClosingForm } from '../../hooks/useClosingForm';

/** Its params are the classification to rename, or empty to add one. */
export function ClassificationFormScreen({ route }) {
  const { id, name = '' } = route.params;
  const library = useLibrary();
  const [newId] = useState(useClient().createId);
  const form = useClosingForm({
    schema: classificationSchema,
    defaultValues: { name },
    onSubmit: (values) =>
      id
        ? library.updateClassification(id, values)
        : library.createClassification({ ...values, id: newId }),
  });

  return (
    <FormScreen
      title={id ? 'Rename classification' : 'New classification'}
      form={form}
      submitLabel="Save"
    >
      <FormField
        form={form}
        name="name"
        label="Classification name"
        hint="A group of tags, such as Department, Topic or Project."
        autoCapitalize="words"
        autoFocus
      />
    </FormScreen>
  );
}
