import { ClientProvider } from '@hopword/client/react';
import { RouterProvider } from 'react-router/dom';
import { Theme } from './layout/Theme.jsx';
import { Toasts } from './layout/Toasts.jsx';

export function App({ client, router }) {
  return (
    <ClientProvider client={client}>
      <Theme />
      {/* Without transitions, keys that follow a shortcut reach the page that it opened. */}
      <RouterProvider router={router} useTransitions={false} />
      <Toasts />
    </ClientProvider>
  );
}
