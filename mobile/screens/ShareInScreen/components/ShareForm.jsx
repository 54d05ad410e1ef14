import { useLinkForm } from '@hopword/client/react';
import { useNavigation } from '@react-navigation/native';
import { FieldError } from '../../../components/FieldError';
import { FormScreen } from '../../../components/FormScreen';
import { KeywordField } from '../../../components/KeywordField';
import { SameUrlNotice } from '../../../components/SameUrlNotice';
import { TagField } from '../../../components/TagField';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { PagePreview } from './PagePreview';
import { ShareHeader } from './ShareHeader';

export function ShareForm({ initialValues }) {
  const navigation = useNavigation();
  const form = useLinkForm({ initialValues, onSaved: showDetails });
  const allowClose = useDiscardGuard(form.formState.isDirty);

  function showDetails({ id }) {
    allowClose();
    if (navigation.isFocused()) navigation.replace('LinkDetails', { linkId: id });
  }

  return (
    <FormScreen header={<ShareHeader />} form={form} submitLabel="Save">
      <PagePreview url={initialValues.url} title={initialValues.title} />
      <FieldError message={form.formState.errors.url?.message} />
      <SameUrlNotice links={form.sameUrlLinks} />
      <KeywordField form={form} autoFocus selectTextOnFocus />
      <TagField form={form} />
    </FormScreen>
  );
}
