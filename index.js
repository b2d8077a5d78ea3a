import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {createApp} from './App/App';
import {createNativeServices} from './App/Services/Native';

// Created once per process, so that a measurement outlives Android's activity.
const App = createApp(createNativeServices());

AppRegistry.registerComponent(appName, () => App);
