// Hermes has no crypto.getRandomValues, which device-made ids need.
import 'react-native-get-random-values';
import {AppRegistry, LogBox} from 'react-native';
import App from './App';
import {name} from './app.json';

// react-native-modal still uses it.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

AppRegistry.registerComponent(name, () => App);
