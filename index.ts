// Installs the globals that Hermes lacks, such as TextDecoder.
import 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from './src/App';
import { createPlatformServices } from './src/platform/createPlatformServices';

const services = createPlatformServices();

function Root() {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  );
}

AppRegistry.registerComponent('Kinworth', () => Root);
