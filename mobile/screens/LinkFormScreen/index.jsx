import { useAccess, useLink } from '@hopword/client/react';
import { canCreateLink } from '@hopword/core';
import { useState } from 'react';
import { MessageScreen } from '../../components/MessageScreen';
import { LinkForm } from './components/LinkForm';

/** Edits the link `linkId`, or creates one from `initialValues`. */
export function LinkFormScreen({ route }) {
  const { linkId, initialValues } = route.params;
  // Both are read once: a later deletion or loss of permission must not discard what was typed.
  const [link] = useState(useLink(linkId));
  const [canCreate] = useState(canCreateLink(useAccess()));

  if (linkId && !link) {
    return (
      <MessageScreen
        icon="link-variant-off"
        title="This link was deleted"
        hint="There is nothing left to edit."
      />
    );
  }
  if (!linkId && !canCreate) {
    return (
      <MessageScreen
        icon="lock-outline"
        title="You don't have permission"
        hint="Only admins create go links in this workspace. Ask one to add it."
      />
    );
  }
  return <LinkForm link={link} initialValues={initialValues} />;
}
