import { useAccess, useLink } from '@hopword/client/react';
import { canCreateLink, canEditLink } from '@hopword/core';
import { mdiLockOutline } from '@mdi/js';
import { useState } from 'react';
import { useParams, useSearchParams } from 'react-router';
import {
  Button,
  EmptyState,
  MissingLinkState,
  OpenInAppBanner,
  Page,
} from '../../components/index.js';
import { getLibraryPath } from '../../utils/paths.js';
import { LinkForm } from './components/LinkForm.jsx';
import { UnknownKeywordNotice } from './components/UnknownKeywordNotice.jsx';

const PREFILLED_FIELDS = ['keyword', 'url', 'title'];

/** Keeps the first truthy `value`, so that a teammate's change cannot unmount a form that is in use. */
function useFirstValue(value) {
  const [firstValue, setFirstValue] = useState(value);
  if (value && !firstValue) setFirstValue(value);
  return firstValue;
}

export function CreateLinkPage() {
  const access = useAccess();
  const canCreate = useFirstValue(canCreateLink(access));
  const [searchParams] = useSearchParams();
  const initialValues = Object.fromEntries(
    [...searchParams].filter(([name]) => PREFILLED_FIELDS.includes(name)),
  );

  return (
    <Page title={access.workspace.name} section="New link">
      {initialValues.keyword && <UnknownKeywordNotice keyword={initialValues.keyword} />}
      {canCreate ? (
        <>
          <OpenInAppBanner path="create" parameters={initialValues} />
          <LinkForm key={searchParams.toString()} initialValues={initialValues} />
        </>
      ) : (
        <EmptyState
          icon={mdiLockOutline}
          title="Only admins can create links here"
          hint={`Ask an admin of ${access.workspace.name} to add it.`}
        >
          <Button to={getLibraryPath({ query: initialValues.keyword })}>Search the library</Button>
        </EmptyState>
      )}
    </Page>
  );
}

function LinkEditor({ linkId }) {
  const access = useAccess();
  const link = useLink(linkId);
  const editableLink = useFirstValue(link && canEditLink({ ...access, link }) && link);

  if (editableLink) return <LinkForm link={editableLink} />;
  if (!link) return <MissingLinkState />;
  return (
    <EmptyState
      icon={mdiLockOutline}
      title={`You can't edit go/${link.keyword}`}
      hint={`Ask an admin of ${access.workspace.name} to change it.`}
    >
      <Button to={getLibraryPath({ linkId })}>Show details</Button>
    </EmptyState>
  );
}

export function EditLinkPage() {
  const { linkId } = useParams();
  const { workspace } = useAccess();
  return (
    <Page title={workspace.name} section="Edit link">
      <LinkEditor key={linkId} linkId={linkId} />
    </Page>
  );
}
