import { mdiAutoFix, mdiOpenInNew } from '@mdi/js';
import {
  Caption,
  Chip,
  ChipRow,
  TextField,
  VERBATIM_INPUT_PROPS,
} from '../../../components/index.js';
import { useLinkOpener } from '../../../hooks/useLinkOpener.js';

const URL_INPUT_PROPS = { inputMode: 'url', ...VERBATIM_INPUT_PROPS };

export function KeywordField({ form, autoFocus }) {
  const { getAnchorProps } = useLinkOpener();
  const { duplicateLink, keywordSuggestion } = form;

  function acceptSuggestion() {
    form.applyKeywordSuggestion();
    form.setFocus('keyword');
  }

  return (
    <TextField
      form={form}
      name="keyword"
      label="Keyword"
      prefix="go/"
      autoFocus={autoFocus}
      {...VERBATIM_INPUT_PROPS}
    >
      {duplicateLink && (
        <ChipRow>
          <Chip icon={mdiOpenInNew} isSelected {...getAnchorProps(duplicateLink.keyword)}>
            Open go/{duplicateLink.keyword}
          </Chip>
        </ChipRow>
      )}
      {keywordSuggestion && (
        <ChipRow>
          <Chip icon={mdiAutoFix} isSelected onClick={acceptSuggestion}>
            Use go/{keywordSuggestion}
          </Chip>
        </ChipRow>
      )}
    </TextField>
  );
}

export function UrlField({ form, autoFocus }) {
  const { getAnchorProps } = useLinkOpener();
  return (
    <TextField
      form={form}
      name="url"
      label="URL"
      placeholder="A web address, or another go/ link"
      autoFocus={autoFocus}
      {...URL_INPUT_PROPS}
    >
      {form.sameUrlLinks.length > 0 && (
        <ChipRow role="status">
          <Caption>This URL already has a go link:</Caption>
          {form.sameUrlLinks.map(({ id, keyword }) => (
            <Chip key={id} icon={mdiOpenInNew} {...getAnchorProps(keyword)}>
              go/{keyword}
            </Chip>
          ))}
        </ChipRow>
      )}
    </TextField>
  );
}

export function UrlTemplateField({ form }) {
  const example = form.templateExample;
  const hint = example ? (
    <>
      <strong>{example.request}</strong> opens {example.destination}
    </>
  ) : (
    'For links like go/jira/OPS-12. {*} stands for what follows the keyword, and {1} to {9} for its parts.'
  );
  return (
    <TextField
      form={form}
      name="urlTemplate"
      label="URL template"
      placeholder="Optional"
      hint={hint}
      {...URL_INPUT_PROPS}
    />
  );
}
