import {AppRegistry} from 'react-native';
import App from '../App';
import {name} from '../app.json';
import {loadFirstTexts} from '../src/lib/texts.web';

AppRegistry.registerComponent(name, () => App);
loadFirstTexts().then(() => AppRegistry.runApplication(name, {rootTag: document.getElementById('root')}));
