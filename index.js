// Hermes has no `crypto`, so this polyfill precedes every other import.
import 'react-native-get-random-values';
import {API_BASE_URL} from '@env';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {registerBackgroundSync} from './src/features/backgroundSync';
import {SessionController} from './src/features/sessionController';
import {createNativePlatform} from './src/platform/native';

// babel.config.js stops a release build unless API_BASE_URL is an https URL.
const apiBaseUrl = __DEV__ ? API_BASE_URL || 'http://localhost:3000' : API_BASE_URL;
const platform = createNativePlatform(apiBaseUrl);
// The UI and the background task share it. A second session would bypass the database's mutex.
const sessionController = new SessionController(platform);

function Root() {
  return <App platform={platform} sessionController={sessionController} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerBackgroundSync(platform, sessionController);
