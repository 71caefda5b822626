import {useEffect, useRef} from 'preact/hooks';
import {formatCoordinates, formatGridReference} from '../../../rules/coordinates.js';
import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Button, IconOnlyButton} from '../../parts/Button.js';
import {EmptyState} from '../../parts/EmptyState.js';
import {FactionTag} from '../../parts/FactionTag.js';
import {Note} from '../../parts/Note.js';
import {Direction} from '../parts/Direction.js';
import {Countdown, OrderMarks} from '../parts/OrderFacts.js';
import {useOrders} from '../parts/useOrders.js';

const TONES = {finished: 'success', notOpen: 'info', ended: 'info'};

const Objective = ({objective}) => {
    const {store, navigation, format, state} = useApp();

    const showOnMap = () => {
        store.set({mapTarget: {...objective}});
        navigation.go('home');
    };

    return (
        <div className="card row">
            <span className="grow">
                <strong>{objective.label}</strong>
                <Direction to={[objective]} />
                <span>{formatGridReference(objective)}</span>
                <span className="secondary">{`${formatCoordinates(objective)} · ${t('order.radius', {radius: format.distance(objective.radiusM)})}`}</span>
            </span>
            {state.session && <IconOnlyButton icon="map-search-outline" label={`${t('map:people.showOnMap')}: ${objective.label}`} onClick={showOnMap} />}
        </div>
    );
};

const OrderText = ({order}) => {
    const {store, navigation, scannedOrders, locating, format, state} = useApp();
    const {key, fingerprint, objectives} = order;
    const isCurrent = order.state === 'current';
    // The mark goes once the order is open, but the reader must still be told.
    const hasChanged = useRef(false);

    hasChanged.current ||= order.news === 'changed';

    useEffect(() => {
        if (isCurrent) {
            store.save({readOrders: {...store.get().readOrders, [key]: fingerprint}});
        }
    }, [store, key, fingerprint, isCurrent]);

    const remove = () => {
        navigation.replace('orders');
        scannedOrders.remove(order.tokens);
    };

    return (
        <main tabIndex={0}>
            <section>
                {!isCurrent && <Note tone={TONES[order.state] ?? 'danger'} text={t(`order.explain.${order.state}`)} />}
                {isCurrent && hasChanged.current && <Note tone="warning" text={t('order.explain.changed')} />}
                <p className="facts">
                    <FactionTag faction={order.faction} />
                    {order.number && <span className="secondary">{t('order.number', order)}</span>}
                    <OrderMarks order={{...order, news: null}} />
                </p>
                <h3 className="title">{order.title ?? t('order.sealed')}</h3>
                {isCurrent && order.dueAt && (
                    <p className="facts">
                        <Countdown order={order} />
                        <span className="secondary">{t('order.due', {time: format.time(order.dueAt)})}</span>
                    </p>
                )}
                <p className="text">{order.briefing}</p>
            </section>
            {objectives.length > 0 && (
                <>
                    <h2>{t('order.objectives')}</h2>
                    <section>
                        {objectives.map((objective, index) => (
                            <Objective key={index} objective={objective} />
                        ))}
                        {!state.isLocating && <Button icon="crosshairs-gps" label={t('order.locate')} onClick={() => locating.want('asked')} />}
                        <Note tone="warning" text={state.fixFailure === 'denied' && t('sharing.denied')} />
                    </section>
                </>
            )}
            <section>
                {order.readAt && <p className="secondary">{t(state.offline ? 'order.offlineAsOf' : 'order.asOf', {time: format.time(order.readAt)})}</p>}
                {!order.isOwn && <Button label={t('order.remove')} onClick={remove} />}
            </section>
        </main>
    );
};

export const Order = () => {
    const {refreshOrders, state} = useApp();
    const {id} = state.route;
    const order = useOrders().find(({key, tokens}) => key === id || tokens.includes(id));

    useEffect(() => {
        refreshOrders();
    }, [refreshOrders]);

    return order ? (
        <OrderText order={order} />
    ) : (
        <main tabIndex={0}>
            <EmptyState icon="flag-variant-outline" text={t('order.gone')} />
        </main>
    );
};
