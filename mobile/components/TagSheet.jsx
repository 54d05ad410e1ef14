import { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useTagSelection } from '@hopword/client/react';
import { MAX_TAGS_PER_LINK } from '@hopword/core';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Chip, ChipGroup } from './Chip';
import { FieldError } from './FieldError';
import { SearchField } from './SearchField';
import { SectionLabel } from './SectionLabel';
import { Sheet } from './Sheet';

const SNAP_POINTS = ['60%', '100%'];
const MAX_SUGGESTIONS = 60;

export function SelectedTagChips({ selection }) {
  return selection.selectedTags.map((tag) => (
    <Chip
      key={tag.name}
      variant="selected"
      label={tag.name}
      aria-label={`Remove tag ${tag.name}`}
      trailingIcon="close"
      onPress={() => selection.removeTag(tag)}
    />
  ));
}

// The query is state of the sheet's content: text that passed through its portal would lag.
function TagPicker({ form, onDone }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const selection = useTagSelection(form);
  const { query, newName, selectedTags, suggestedTags } = selection;

  return (
    <>
      <View style={styles.header}>
        <SearchField
          inputComponent={BottomSheetTextInput}
          label="Search or add a tag"
          value={query}
          onChangeText={selection.changeQuery}
          onSubmitEditing={selection.commitQuery}
          autoCapitalize="words"
          enterKeyHint="done"
          submitBehavior="submit"
          style={styles.field}
        />
        <Button variant="text" label="Done" onPress={() => selection.commitQuery() && onDone()} />
      </View>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { marginBottom: insets.bottom }]}>
          <FieldError message={selection.error} />
          <SectionLabel>{`${selectedTags.length} of ${MAX_TAGS_PER_LINK} selected`}</SectionLabel>
          <ChipGroup>
            <SelectedTagChips selection={selection} />
            {suggestedTags.slice(0, MAX_SUGGESTIONS).map((tag) => (
              <Chip
                key={tag.id}
                variant="outlined"
                label={tag.name}
                aria-label={`Add tag ${tag.name}`}
                onPress={() => selection.selectTag(tag)}
              />
            ))}
            {newName !== '' && (
              <Chip icon="plus" label={`Create “${newName}”`} onPress={selection.commitQuery} />
            )}
          </ChipGroup>
          <AppText variant="caption" color="secondaryText">
            Type a name and a comma to add a new tag.
          </AppText>
        </View>
      </BottomSheetScrollView>
    </>
  );
}

export function TagSheet({ form, onClosed }) {
  return (
    <Sheet
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      keyboardBehavior="extend"
      onClosed={onClosed}
    >
      {(closeSheet) => <TagPicker form={form} onDone={closeSheet} />}
    </Sheet>
  );
}

const createStyles = ({ spacing }) => ({
  header: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg },
  field: { flex: 1 },
  content: { gap: spacing.sm, padding: spacing.lg },
});
