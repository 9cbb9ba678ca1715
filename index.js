// uuid needs the global `crypto`, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';
import { API_BASE_URL } from '@env';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { parseApiBaseUrl } from './src/services/native/apiBaseUrl';
import { createNativeServices } from './src/services/native/nativeServices';
import { createAppRuntime } from './src/sync/appRuntime';

const apiBaseUrl = parseApiBaseUrl(API_BASE_URL, { isRelease: !__DEV__ });
const runtime = createAppRuntime(createNativeServices(apiBaseUrl), apiBaseUrl);

function NativeApp() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
