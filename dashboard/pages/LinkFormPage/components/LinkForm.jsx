import { getErrorMessage } from '@hopword/client';
import { useClient, useLinkForm, useTagSelection } from '@hopword/client/react';
import { useController } from 'react-hook-form';
import { useLocation, useNavigate } from 'react-router';
import {
  Banner,
  Button,
  ButtonRow,
  Form,
  FormError,
  SubmitButton,
  Switch,
  TextField,
  UnsavedChangesGuard,
} from '../../../components/index.js';
import { getLibraryPath, parseLibraryView } from '../../../utils/paths.js';
import { KeywordField, UrlField, UrlTemplateField } from './LinkFields.jsx';
import styles from './LinkForm.module.css';
import { TagPicker } from './TagPicker.jsx';

function AliasSwitch({ form }) {
  const { field } = useController({ control: form.control, name: 'keepAlias' });
  return (
    <Switch
      label={`Keep go/${form.renamedKeyword} working`}
      caption="The old keyword becomes an alias of the new one."
      checked={field.value}
      onChange={field.onChange}
    />
  );
}

function SaveError({ form }) {
  if (form.submitError?.code !== 'stale_update') return <FormError form={form} />;
  const reloadButton = (
    <Button isCompact onClick={form.reloadLink}>
      Reload
    </Button>
  );
  return (
    <Banner tone="error" action={reloadButton}>
      {getErrorMessage(form.submitError)}. Reload brings in their changes and keeps yours.
    </Banner>
  );
}

/** Edits `link`, or creates one from `initialValues`. It returns to the library view in the query string. */
export function LinkForm({ link, initialValues }) {
  const navigate = useNavigate();
  const { toasts } = useClient();
  const libraryView = parseLibraryView(useLocation().search);
  const form = useLinkForm({
    link,
    initialValues,
    onSaved({ id, keyword }) {
      toasts.showToast({ message: `${link ? 'Saved' : 'Created'} go/${keyword}` });
      navigate(getLibraryPath({ ...libraryView, linkId: id }), { replace: true });
    },
  });
  const tagSelection = useTagSelection(form);
  const startsAtUrl = Boolean(initialValues?.keyword);

  function saveLink(event) {
    event.preventDefault();
    if (!tagSelection.query || tagSelection.commitQuery()) form.submit();
  }

  function handleKeyDown(event) {
    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) saveLink(event);
  }

  return (
    <Form form={form} onSubmit={saveLink} onKeyDown={handleKeyDown}>
      <KeywordField form={form} autoFocus={!startsAtUrl} />
      {form.renamedKeyword && <AliasSwitch form={form} />}
      <UrlField form={form} autoFocus={startsAtUrl} />
      <TextField form={form} name="title" label="Title" placeholder="What people will find there" />
      <TextField
        form={form}
        name="description"
        label="Description"
        placeholder="Optional"
        rows={3}
      />
      <TagPicker selection={tagSelection} />
      <UrlTemplateField form={form} />
      <div className={styles.footer}>
        <SaveError form={form} />
        <ButtonRow>
          <SubmitButton form={form} requiresConnection>
            Save link
          </SubmitButton>
          <Button to={getLibraryPath(libraryView)}>Cancel</Button>
        </ButtonRow>
      </div>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </Form>
  );
}
