import { rethrowUnexpectedError } from '@hopword/client';
import { useAccount, useAccountState, useClient, useWorkspace } from '@hopword/client/react';
import { ROLE_LABELS } from '@hopword/core';
import { mdiCheck, mdiChevronRight, mdiPlus } from '@mdi/js';
import { useEffect, useState } from 'react';
import { useNavigate } from 'react-router';
import {
  Button,
  Caption,
  Icon,
  LetterTile,
  OfflineBanner,
  SectionLabel,
  StandalonePage,
} from '../../components/index.js';
import { getNextUrl } from '../../utils/nextUrl.js';
import { DeleteAccountButton } from '../AccountPage/components/DeleteAccountButton.jsx';
import { CreateWorkspaceForm } from './components/CreateWorkspaceForm.jsx';
import { InvitationList } from './components/InvitationList.jsx';
import styles from './index.module.css';

function WorkspaceList({ workspaces, onSelect }) {
  const activeWorkspace = useWorkspace();
  return (
    <section className={styles.list}>
      <SectionLabel>Your workspaces</SectionLabel>
      {workspaces.map((workspace) => (
        <button
          key={workspace.id}
          type="button"
          className={styles.workspace}
          onClick={() => onSelect(workspace)}
        >
          <LetterTile text={workspace.name} />
          <span className={styles.workspaceText}>
            <strong>{workspace.name}</strong>
            <Caption as="span">{ROLE_LABELS[workspace.role]}</Caption>
          </span>
          {workspace === activeWorkspace ? (
            <Icon path={mdiCheck} label="Current" />
          ) : (
            <Icon path={mdiChevronRight} />
          )}
        </button>
      ))}
    </section>
  );
}

export function WorkspacesPage({ children }) {
  const navigate = useNavigate();
  const { auth, toasts } = useClient();
  const account = useAccount();
  const { user, workspaces, invitations } = useAccountState();
  const [isCreating, setIsCreating] = useState(false);
  const hasChoices = workspaces.length + invitations.length > 0;

  useEffect(() => {
    account.refreshProfile().catch(rethrowUnexpectedError);
  }, [account]);

  async function enterActiveWorkspace() {
    const nextUrl = getNextUrl(window.location);
    if (!nextUrl) return navigate('/');
    await account.api.selectRedirectWorkspace(account.store.getState().library.workspaceId);
    return window.location.replace(nextUrl);
  }

  function selectWorkspace({ id }) {
    account.selectWorkspace(id);
    toasts.runAction(enterActiveWorkspace);
  }

  return (
    <StandalonePage
      title={hasChoices ? 'Choose a workspace' : 'Create your workspace'}
      description={
        hasChoices
          ? 'Each one has its own go links.'
          : "It holds your team's go links. If your team has one already, ask an admin to invite you."
      }
    >
      <OfflineBanner>You're offline. Connect to join or create a workspace.</OfflineBanner>
      {children}
      {invitations.length > 0 && (
        <InvitationList invitations={invitations} onAccepted={enterActiveWorkspace} />
      )}
      {workspaces.length > 0 && (
        <WorkspaceList workspaces={workspaces} onSelect={selectWorkspace} />
      )}
      {isCreating || !hasChoices ? (
        <CreateWorkspaceForm onCreated={enterActiveWorkspace} />
      ) : (
        <Button icon={mdiPlus} onClick={() => setIsCreating(true)}>
          Create a workspace
        </Button>
      )}
      <footer className={styles.footer}>
        <Caption>Signed in as {user.email}</Caption>
        <Button variant="link" isCompact onClick={() => toasts.runAction(auth.signOut)}>
          Sign out
        </Button>
        {/* Account settings are inside a workspace. */}
        {workspaces.length === 0 && <DeleteAccountButton variant="ghost" isCompact />}
      </footer>
    </StandalonePage>
  );
}
