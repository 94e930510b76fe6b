import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import { loadFonts } from './loadFonts';
import { createBrowserServices } from './services/createBrowserServices';

// Detaches inactive screens, as on a phone. It is off by default in a browser.
enableScreens();

await loadFonts();
createRoot(document.getElementById('root')!).render(
  <App services={createBrowserServices(import.meta.env.VITE_API_URL)} />,
);
