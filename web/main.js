import {AppRegistry} from 'react-native';
import App from '../App';
import {name} from '../app.json';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});

// Without it (on plain HTTP, or in a private window) the app still runs, and only a reload needs the server.
navigator.serviceWorker?.register('/sw.js').catch(() => {});
