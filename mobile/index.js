import './src/adapters/polyfills';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { phoneServices } from './src/adapters/phoneServices';

function PhoneApp() {
  return createElement(App, { services: phoneServices });
}

AppRegistry.registerComponent(name, () => PhoneApp);
