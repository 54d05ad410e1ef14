import { Navigate } from 'react-router';
import { RequireAdmin, RequireSession, RequireStartedClient } from './layout/guards.jsx';
import { RequireWorkspace } from './layout/RequireWorkspace.jsx';
import { SettingsLayout } from './layout/SettingsLayout.jsx';
import { Shell } from './layout/Shell.jsx';
import { AccountPage } from './pages/AccountPage/index.jsx';
import { BrowserSetupPage } from './pages/BrowserSetupPage/index.jsx';
import { ConnectExtensionPage } from './pages/ConnectExtensionPage/index.jsx';
import { ErrorPage, NotFoundPage } from './pages/ErrorPage/index.jsx';
import { ImportPage } from './pages/ImportPage/index.jsx';
import { JoinPage } from './pages/JoinPage/index.jsx';
import { LibraryPage } from './pages/LibraryPage/index.jsx';
import { CreateLinkPage, EditLinkPage } from './pages/LinkFormPage/index.jsx';
import { MembersPage } from './pages/MembersPage/index.jsx';
import { PreferencesPage } from './pages/PreferencesPage/index.jsx';
import { SignInPage } from './pages/SignInPage/index.jsx';
import { SsoCallbackPage, SsoStartPage } from './pages/SsoPage/index.jsx';
import { TagsPage } from './pages/TagsPage/index.jsx';
import { TrashPage } from './pages/TrashPage/index.jsx';
import { WorkspaceSettingsPage } from './pages/WorkspaceSettingsPage/index.jsx';
import { WorkspacesPage } from './pages/WorkspacesPage/index.jsx';

const adminSettingsRoutes = [
  { path: 'members', Component: MembersPage },
  { path: 'import', Component: ImportPage },
];

const settingsRoutes = [
  { index: true, element: <Navigate to="account" replace /> },
  { path: 'account', Component: AccountPage },
  { path: 'preferences', Component: PreferencesPage },
  { path: 'browser', Component: BrowserSetupPage },
  { path: 'workspace', Component: WorkspaceSettingsPage },
  { Component: RequireAdmin, children: adminSettingsRoutes },
];

const shellRoutes = [
  { index: true, Component: LibraryPage },
  { path: 'create', Component: CreateLinkPage, handle: { hidesDock: true } },
  { path: 'links/:linkId/edit', Component: EditLinkPage, handle: { hidesDock: true } },
  { path: 'tags', Component: TagsPage },
  { path: 'trash', Component: TrashPage },
  { path: 'settings', Component: SettingsLayout, children: settingsRoutes },
];

const signedInRoutes = [
  { path: 'workspaces', Component: WorkspacesPage },
  {
    Component: RequireWorkspace,
    children: [{ path: 'connect-extension', Component: ConnectExtensionPage }],
  },
  { Component: RequireWorkspace, children: [{ Component: Shell, children: shellRoutes }] },
];

export const routes = [
  {
    Component: RequireStartedClient,
    ErrorBoundary: ErrorPage,
    children: [
      { path: 'sign-in', Component: SignInPage },
      { path: 'sso/start', Component: SsoStartPage },
      { path: 'sso', Component: SsoCallbackPage },
      { path: 'join', Component: JoinPage },
      { Component: RequireSession, children: signedInRoutes },
      { path: '*', Component: NotFoundPage },
    ],
  },
];
