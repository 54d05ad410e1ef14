import { rethrowUnexpectedError } from '@hopword/client';
import { useAccount, useAccountState } from '@hopword/client/react';
import { useCallback, useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NavigationBar } from '../../components/NavigationBar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SignOutButton } from '../../components/SignOutButton';
import { TitleBar } from '../../components/TitleBar';
import { useStyles } from '../../context/ThemeContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { InvitationCard } from './components/InvitationCard';
import { WorkspaceRow } from './components/WorkspaceRow';

export function WorkspacePickerScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const account = useAccount();
  const { user, workspaces, invitations, library } = useAccountState();
  const refreshProfile = useCallback(
    () => account.refreshProfile().catch(rethrowUnexpectedError),
    [account],
  );
  const refreshControl = useRefreshControl(refreshProfile);
  const isEmpty = workspaces.length + invitations.length === 0;

  useEffect(() => {
    refreshProfile();
  }, [refreshProfile]);

  function selectWorkspace({ id }) {
    if (id === library?.workspaceId) navigation.goBack();
    else account.selectWorkspace(id);
  }

  return (
    <Screen>
      {library ? <NavigationBar title="Workspaces" /> : <TitleBar title="Workspaces" />}
      <OfflineBanner />
      <ScrollContent refreshControl={refreshControl}>
        {isEmpty && (
          <EmptyState
            icon="account-group-outline"
            title="No workspaces yet"
            hint={`Create one for your team, or ask an admin to invite ${user.email}.`}
          />
        )}
        {invitations.length > 0 && (
          <View style={styles.section}>
            <SectionLabel>Invitations</SectionLabel>
            {invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
          </View>
        )}
        {workspaces.length > 0 && (
          <View style={styles.section}>
            <SectionLabel>Your workspaces</SectionLabel>
            {workspaces.map((workspace) => (
              <WorkspaceRow
                key={workspace.id}
                workspace={workspace}
                isActive={workspace.id === library?.workspaceId}
                onPress={() => selectWorkspace(workspace)}
              />
            ))}
          </View>
        )}
        <Button
          variant={isEmpty ? 'primary' : 'secondary'}
          icon="plus"
          label="Create workspace"
          requiresConnection
          onPress={() => navigation.navigate('CreateWorkspace')}
        />
        {!library && (
          <View style={styles.footer}>
            <Button
              variant="text"
              label="Manage account"
              onPress={() => navigation.navigate('Account')}
            />
            <SignOutButton variant="text" />
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  section: { gap: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
});
