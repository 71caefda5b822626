import {useEffect, useLayoutEffect, useState} from 'preact/hooks';
import {t} from './lib/words.js';
import {AppContext} from './parts/AppContext.js';
import {Button} from './parts/Button.js';
import {CodeBands} from './parts/CodeBands.js';
import {EmptyState} from './parts/EmptyState.js';
import {Header} from './parts/Header.js';
import {Join} from './views/Join.js';
import {Welcome} from './views/Welcome.js';

const reload = () => location.reload();

// A browser remembers that an import has failed, so only a reload tries it again.
const GameNotLoaded = () => {
    useEffect(() => window.addEventListener('online', reload), []);

    return <EmptyState icon="cloud-off-outline" text={t('offline')} action={<Button primary label={t('retry')} onClick={reload} />} />;
};

const Start = ({state: {route, invitation}, needsGame, failed}) => {
    const isJoining = !needsGame && route.view === 'join' && Boolean(invitation);

    return (
        <>
            <Header title={t(isJoining ? 'join.title' : 'appName')} back={isJoining} />
            <CodeBands />
            {needsGame && <main>{failed ? <GameNotLoaded /> : <div className="spinner" role="status" aria-label={t('loading')} />}</main>}
            {!needsGame && (isJoining ? <Join key={invitation.code} /> : <Welcome />)}
        </>
    );
};

export const App = ({services}) => {
    const {store} = services;
    const [state, setState] = useState(store.get);
    const [game, setGame] = useState(null);
    const [failed, setFailed] = useState(false);
    const needsGame = Boolean(state.membership) || state.orders.length > 0;

    useLayoutEffect(() => {
        setState(store.get());

        return store.subscribe(setState);
    }, [store]);

    useEffect(() => {
        if (needsGame && !game) {
            import('./game/index.js').then(
                ({startGame}) => setGame(startGame(services)),
                () => setFailed(true),
            );
        }
    }, [needsGame, game, services]);

    return (
        <AppContext.Provider value={{...services, ...game?.services, state}}>
            {needsGame && game ? <game.View /> : <Start state={state} needsGame={needsGame} failed={failed} />}
        </AppContext.Provider>
    );
};
