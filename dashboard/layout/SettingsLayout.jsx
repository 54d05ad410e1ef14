import { useAccess } from '@hopword/client/react';
import { isAdmin } from '@hopword/core';
import { Outlet, useLocation } from 'react-router';
import { NavigationChips, Page } from '../components/index.js';

const SETTINGS_SECTIONS = [
  { to: '/settings/account', label: 'Account' },
  { to: '/settings/preferences', label: 'Preferences' },
  { to: '/settings/browser', label: 'Set up go/' },
  { to: '/settings/workspace', label: 'Workspace' },
  { to: '/settings/members', label: 'Members', isAdminOnly: true },
  { to: '/settings/import', label: 'Import & export', isAdminOnly: true },
];

/** Draws the header and navigation, so a settings page renders only its cards. */
export function SettingsLayout() {
  const { pathname } = useLocation();
  const access = useAccess();
  const currentSection = SETTINGS_SECTIONS.find(({ to }) => pathname.startsWith(to));
  const items = SETTINGS_SECTIONS.filter(({ isAdminOnly }) => !isAdminOnly || isAdmin(access)).map(
    (section) => ({ ...section, isCurrent: section === currentSection }),
  );
  return (
    <Page title="Settings" section={currentSection?.label}>
      <NavigationChips label="Settings" items={items} />
      <Outlet />
    </Page>
  );
}
