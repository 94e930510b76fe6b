// uuid needs this polyfill before anything imports it.
import 'react-native-get-random-values';
import { AppRegistry, Platform } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { nativeConfig } from '../../src/config/nativeConfig';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { BillingPanel } from '../billing/BillingPanel';
import { FakeBilling } from '../billing/FakeBilling';

/** The host of `npm run dev`, as an emulator or a simulator reaches it. */
const LOCAL_HOST = Platform.select({ android: '10.0.2.2', ios: 'localhost' });
const FAKE_BILLING_PORT = 8026;

const apiUrl = nativeConfig.apiUrl ?? `http://${LOCAL_HOST}:8000`;
const billing = new FakeBilling(`http://${new URL(apiUrl).hostname}:${FAKE_BILLING_PORT}`);
const services = {
  ...createNativeServices({ ...nativeConfig, apiUrl }),
  createBillingService: billing.createService,
};

AppRegistry.registerComponent(appName, () => () => (
  <BillingPanel billing={billing}>
    <App services={services} />
  </BillingPanel>
));
