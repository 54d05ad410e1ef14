import { useLinkForm } from '@hopword/client/react';
import { formatUrl } from '@hopword/core';
import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { FormField } from '../../../components/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { KeywordField } from '../../../components/KeywordField';
import { SameUrlNotice } from '../../../components/SameUrlNotice';
import { ToggleRow } from '../../../components/SettingsRow';
import { TagField } from '../../../components/TagField';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { URL_INPUT } from '../../../utils/inputPresets';
import { SimilarLinks } from './SimilarLinks';

function getTemplateHint(example) {
  if (example) return `${example.request} opens ${formatUrl(example.destination)}`;
  return 'Use {*} for whatever is typed after the keyword, or {1} to {9} for its parts.';
}

export function LinkForm({ link, initialValues }) {
  const navigation = useNavigation();
  const form = useLinkForm({ link, initialValues, onSaved: showDetails });
  const allowClose = useDiscardGuard(form.formState.isDirty || Boolean(initialValues?.draftId));
  const focusedField = link ? null : ['keyword', 'url'].find((field) => !initialValues?.[field]);

  function showDetails({ id }) {
    allowClose();
    if (!navigation.isFocused()) return;
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute.name === 'LinkDetails' && previousRoute.params.linkId === id) {
      navigation.goBack();
    } else navigation.replace('LinkDetails', { linkId: id });
  }

  return (
    <FormScreen title={link ? 'Edit go link' : 'New go link'} form={form} submitLabel="Save">
      <SimilarLinks keyword={initialValues?.keyword ?? ''} />
      <KeywordField form={form} nextField="url" autoFocus={focusedField === 'keyword'} />
      {form.renamedKeyword && (
        <Controller
          control={form.control}
          name="keepAlias"
          render={({ field }) => (
            <ToggleRow
              label={`Keep go/${form.renamedKeyword} working`}
              caption="It becomes an alias of the new keyword"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormField
        form={form}
        name="url"
        label="URL"
        placeholder="Paste the page's address"
        nextField="title"
        autoFocus={focusedField === 'url'}
        {...URL_INPUT}
      >
        <SameUrlNotice links={form.sameUrlLinks} />
      </FormField>
      <FormField
        form={form}
        name="title"
        label="Title"
        placeholder="The site's name, if left empty"
        nextField="description"
      />
      <FormField
        form={form}
        name="description"
        label="Description"
        placeholder="Optional"
        multiline
      />
      <TagField form={form} />
      <FormField
        form={form}
        name="urlTemplate"
        label="URL template"
        placeholder="Optional, like jira.example.com/browse/{*}"
        hint={getTemplateHint(form.templateExample)}
        {...URL_INPUT}
      />
    </FormScreen>
  );
}
