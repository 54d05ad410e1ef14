// This import must precede every module that creates a schema.
import './configureZod.js';
import './global.css';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { App } from './App.jsx';
import { routes } from './routes.jsx';
import { createBrowserClient } from './services/createBrowserClient.js';

const basename = import.meta.env.BASE_URL;
// The server also serves this page without the trailing slash, which the router would not match.
if (`${location.pathname}/` === basename) {
  history.replaceState(null, '', basename + location.search + location.hash);
}

const client = createBrowserClient();
const router = createBrowserRouter(routes, { basename });

client.start();
createRoot(document.getElementById('root')).render(<App client={client} router={router} />);
