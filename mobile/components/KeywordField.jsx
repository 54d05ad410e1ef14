import { useOpenLink } from '../hooks/useOpenLink';
import { KEYWORD_INPUT } from '../utils/inputPresets';
import { Chip, ChipGroup } from './Chip';
import { FormField } from './FormField';

/** The keyword of a `useLinkForm` form, with an action for a duplicate or an invalid keyword. */
export function KeywordField({ form, ...props }) {
  const openLink = useOpenLink();
  const { duplicateLink, keywordSuggestion } = form;

  return (
    <FormField
      form={form}
      name="keyword"
      label="Keyword"
      prefix="go/"
      {...KEYWORD_INPUT}
      {...props}
    >
      {duplicateLink && (
        <ChipGroup>
          <Chip
            variant="selected"
            icon="open-in-new"
            label={`Open go/${duplicateLink.keyword}`}
            onPress={() => openLink(duplicateLink.keyword)}
          />
        </ChipGroup>
      )}
      {keywordSuggestion !== '' && (
        <ChipGroup>
          <Chip
            variant="selected"
            icon="auto-fix"
            label={`Use ${keywordSuggestion}`}
            onPress={form.applyKeywordSuggestion}
          />
        </ChipGroup>
      )}
    </FormField>
  );
}
