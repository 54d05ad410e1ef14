import { useClient, useLibrary, useLibraryState } from '@hopword/client/react';
import { tagFormSchema } from '@hopword/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { SectionLabel } from '../../components/SectionLabel';
import { useClosingForm } from '../../hooks/useClosingForm';

/** Its params are the tag to edit or, without an `id`, the initial values of a new one. */
export function TagFormScreen({ route }) {
  const { id, name = '', classificationId = null } = route.params;
  const library = useLibrary();
  const classifications = useLibraryState((state) => state.classifications);
  const [newId] = useState(useClient().createId);
  const form = useClosingForm({
    schema: tagFormSchema,
    defaultValues: { name, classificationId },
    onSubmit: (values) =>
      id ? library.updateTag(id, values) : library.createTag({ ...values, id: newId }),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'classificationId' });

  return (
    <FormScreen title={id ? 'Edit tag' : 'New tag'} form={form} submitLabel="Save">
      <FormField form={form} name="name" label="Tag name" autoCapitalize="words" autoFocus />
      {classifications.length > 0 && (
        <View>
          <SectionLabel>Classification</SectionLabel>
          <ChipGroup role="radiogroup" aria-label="Classification">
            {[{ id: null, name: 'None' }, ...classifications].map((option) => (
              <Chip
                key={option.id ?? 'none'}
                role="radio"
                aria-checked={option.id === field.value}
                label={option.name}
                variant={option.id === field.value ? 'selected' : 'plain'}
                onPress={() => field.onChange(option.id)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <FieldError message={fieldState.error?.message} />
    </FormScreen>
  );
}
