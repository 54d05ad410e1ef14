import './global.css';
import { getCssVariables } from '@hopword/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

// Queries are messages to the background script, which answers offline too.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
let root;

function applyTheme() {
  const variables = getCssVariables(darkSchemeQuery.matches ? 'dark' : 'light');
  for (const [name, value] of Object.entries(variables)) {
    document.documentElement.style.setProperty(name, value);
  }
}

export function renderScreen(screen) {
  applyTheme();
  darkSchemeQuery.addEventListener('change', applyTheme);
  root ??= createRoot(document.getElementById('root'));
  root.render(<QueryClientProvider client={queryClient}>{screen}</QueryClientProvider>);
}
