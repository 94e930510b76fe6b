import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import type { AuthSession } from '../../src/api/endpoints/auth';
import { App } from '../../src/App';
import { writeJson } from '../../src/sync/storage/json';
import { ACCOUNT_KEY } from '../../src/sync/storage/keys';
import { BillingPanel } from '../billing/BillingPanel';
import { FakeBilling } from '../billing/FakeBilling';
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

const billing = new FakeBilling(import.meta.env.VITE_BILLING_URL);
const services = createBrowserServices(import.meta.env.VITE_API_URL, billing);
if (window.initialSession) {
  await writeJson(services.storage, ACCOUNT_KEY, window.initialSession.account);
  await services.tokenStorage.setToken(window.initialSession.token);
}

// Tests and screenshots run a production build, which shows the panel only on request.
const hasBillingPanel = import.meta.env.DEV || new URLSearchParams(location.search).has('billing');
const app = <App services={services} />;

await loadFonts();
createRoot(document.getElementById('root')!).render(
  hasBillingPanel ? <BillingPanel billing={billing}>{app}</BillingPanel> : app,
);
