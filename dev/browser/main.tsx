import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import type { AuthSession } from '../../src/api/endpoints/auth';
import { App } from '../../src/App';
import { writeJson } from '../../src/sync/storage/json';
import { ACCOUNT_KEY } from '../../src/sync/storage/keys';
import { loadFonts } from './loadFonts';
import { createBrowserServices } from './services/createBrowserServices';

declare global {
  interface Window {
    /** An end-to-end test sets it to launch the app signed in. */
    initialSession?: AuthSession;
  }
}

// Detaches inactive screens, as on a phone. It is off by default in a browser.
enableScreens();

const services = createBrowserServices(import.meta.env.VITE_API_URL);
if (window.initialSession) {
  await writeJson(services.storage, ACCOUNT_KEY, window.initialSession.account);
  await services.tokenStorage.setToken(window.initialSession.token);
}

await loadFonts();
createRoot(document.getElementById('root')!).render(<App services={services} />);
