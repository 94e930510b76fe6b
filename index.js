// uuid needs this polyfill before anything imports it.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeConfig } from './src/config/nativeConfig';
import { createNativeServices } from './src/services/native/createNativeServices';

// A release build fails without an HTTPS API_URL, so `apiUrl` is set.
const services = createNativeServices(nativeConfig);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
