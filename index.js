import './src/adapters/installPolyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createPhoneServices } from './src/adapters';
import { App } from './src/App';

const services = createPhoneServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
