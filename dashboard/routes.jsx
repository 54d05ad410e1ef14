import { Navigate } from 'react-router';
import {
  RequireAdmin,
  RequireSession,
  RequireStartedClient,
  RequireWorkspace,
} from './layout/guards.jsx';
import { SettingsLayout } from './layout/SettingsLayout.jsx';
import { Shell } from './layout/Shell.jsx';
import { ErrorPage, NotFoundPage } from './pages/ErrorPage/index.jsx';
import { SignInPage } from './pages/SignInPage/index.jsx';

const adminSettingsRoutes = [];

const settingsRoutes = [
  { index: true, element: <Navigate to="account" replace /> },
  { Component: RequireAdmin, children: adminSettingsRoutes },
];

const shellRoutes = [{ path: 'settings', Component: SettingsLayout, children: settingsRoutes }];

const signedInRoutes = [
  { Component: RequireWorkspace, children: [{ Component: Shell, children: shellRoutes }] },
];

export const routes = [
  {
    Component: RequireStartedClient,
    ErrorBoundary: ErrorPage,
    children: [
      { path: 'sign-in', Component: SignInPage },
      { Component: RequireSession, children: signedInRoutes },
      { path: '*', Component: NotFoundPage },
    ],
  },
];
