import { ClientProvider } from '@hopword/client/react';
import logoUrl from '@hopword/core/logo.svg';
import { RouterProvider } from 'react-router/dom';
import { Theme } from './layout/Theme.jsx';
import { Toasts } from './layout/Toasts.jsx';

export function App({ client, router }) {
  return (
    <ClientProvider client={client}>
      <link rel="icon" type="image/svg+xml" href={logoUrl} />
      <Theme />
      {/* Without transitions, keys that follow a shortcut reach the page that it opened. */}
      <RouterProvider router={router} useTransitions={false} />
      <Toasts />
    </ClientProvider>
  );
}
