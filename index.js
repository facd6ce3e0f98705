import { AppRegistry, Platform } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { resolveApiBaseUrl } from './src/config/resolveApiBaseUrl';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices(
  resolveApiBaseUrl({
    configuredUrl: process.env.API_URL,
    isDebugBuild: __DEV__,
    platform: Platform.OS,
  }),
);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
