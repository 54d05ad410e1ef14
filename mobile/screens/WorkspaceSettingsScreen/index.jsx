import { useAccess } from '@hopword/client/react';
import { isAdmin } from '@hopword/core';
import { useState } from 'react';
import { MessageScreen } from '../../components/MessageScreen';
import { NavigationBar } from '../../components/NavigationBar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStyles } from '../../context/ThemeContext';
import { GeneralSection } from './components/GeneralSection';
import { MembersSection } from './components/MembersSection';

const SECTIONS = [
  { id: 'members', label: 'Members' },
  { id: 'general', label: 'General' },
];

export function WorkspaceSettingsScreen() {
  const styles = useStyles(createStyles);
  const access = useAccess();
  const [sectionId, setSectionId] = useState('members');

  if (!isAdmin(access)) {
    return (
      <MessageScreen
        icon="lock-outline"
        title="You don't have permission"
        hint="Only admins change workspace settings."
      />
    );
  }

  return (
    <Screen>
      <NavigationBar title="Workspace settings" />
      <SegmentedControl
        label="Section"
        options={SECTIONS}
        value={sectionId}
        onChange={setSectionId}
        style={styles.sections}
      />
      <OfflineBanner />
      {sectionId === 'members' ? <MembersSection /> : <GeneralSection />}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  sections: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
