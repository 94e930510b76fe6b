// uuid needs this polyfill before anything imports it.
import 'react-native-get-random-values';
import { AppRegistry, Platform } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { nativeConfig } from '../../src/config/nativeConfig';
import { createNativeServices } from '../../src/services/native/createNativeServices';

/** The API of `npm run dev`, as an emulator or a simulator reaches it. */
const LOCAL_API_URL = Platform.select({
  android: 'http://10.0.2.2:8000',
  ios: 'http://localhost:8000',
});

const services = createNativeServices({
  ...nativeConfig,
  apiUrl: nativeConfig.apiUrl ?? LOCAL_API_URL,
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
