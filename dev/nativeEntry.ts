import {AppRegistry, DevSettings} from 'react-native';

import {name as appName} from '../app.json';
import {createApp} from '../App/App';
import {createNativeServices} from '../App/Services/Native';
import {createFakePush, createSampleMessage} from './standIns/FakePush';
import {createTestLoginIdentity} from './standIns/TestLoginIdentity';

const services = createNativeServices();
const {apiBaseUrl} = services.config;
const push = createFakePush(services.push);
const App = createApp({...services, push, identity: createTestLoginIdentity(apiBaseUrl)});

DevSettings.addMenuItem('Send a push message', async () => push.emitMessage(await createSampleMessage(apiBaseUrl)));
AppRegistry.registerComponent(appName, () => App);
