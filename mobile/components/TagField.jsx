import { useTagSelection } from '@hopword/client/react';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup } from './Chip';
import { FieldError } from './FieldError';
import { SectionLabel } from './SectionLabel';
import { SelectedTagChips, TagSheet } from './TagSheet';

/** The tags of a `useLinkForm` form. */
export function TagField({ form }) {
  const selection = useTagSelection(form);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View>
      <SectionLabel>Tags</SectionLabel>
      <ChipGroup>
        <SelectedTagChips selection={selection} />
        <Chip icon="plus" label="Add tags" onPress={() => setIsSheetOpen(true)} />
      </ChipGroup>
      <FieldError message={selection.error} />
      {isSheetOpen && <TagSheet form={form} onClosed={() => setIsSheetOpen(false)} />}
    </View>
  );
}
