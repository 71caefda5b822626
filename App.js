import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';
import {Navigator} from './src/components/Navigator/Navigator';
import {ServicesContext} from './src/contexts/ServicesContext';
import {createDevice} from './src/device';
import {createServices} from './src/lib/services';
import {followLocation} from './src/reducers/location';
import {startApp} from './src/reducers/start';
import {createStore} from './src/reducers/store';

/** One running app. `clock` and `openSocket` default to the device's time and Socket.IO, and `callerWaitsMs` goes to the outbox. */
export const createApp = ({device, clock, openSocket, callerWaitsMs}) => {
    const services = createServices({device, clock, openSocket, callerWaitsMs});
    const store = createStore(services);
    const stopLocation = store.dispatch(followLocation(store.subscribe));
    const stopApp = store.dispatch(startApp());

    const stop = () => {
        stopLocation();

        return stopApp();
    };

    const Root = () => (
        <Provider store={store}>
            <ServicesContext.Provider value={services}>
                <I18nextProvider i18n={services.translator}>
                    <Navigator />
                </I18nextProvider>
            </ServicesContext.Provider>
        </Provider>
    );

    return {store, services, Root, stop};
};

let running;

// Android remounts the root with each new activity while the JavaScript lives on, so the app is kept outside React.
const App = () => {
    running ??= createApp({device: createDevice()});

    return <running.Root />;
};

export default App;
