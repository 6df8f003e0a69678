import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBrowserServices } from './services/browserServices';

const services = await createBrowserServices();

createRoot(document.getElementById('root')!).render(
  <App platformServices={services} />,
);
