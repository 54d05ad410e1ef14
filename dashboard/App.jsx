import { ClientProvider } from '@hopword/client/react';
import { RouterProvider } from 'react-router/dom';
import { Theme } from './layout/Theme.jsx';
import { Toasts } from './layout/Toasts.jsx';

export function App({ client, router }) {
  return (
    <ClientProvider client={client}>
      <Theme />
      <RouterProvider router={router} />
      <Toasts />
    </ClientProvider>
  );
}
