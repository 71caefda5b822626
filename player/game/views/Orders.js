import {useEffect} from 'preact/hooks';
import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Button} from '../../parts/Button.js';
import {EmptyState} from '../../parts/EmptyState.js';
import {FactionTag} from '../../parts/FactionTag.js';
import {OrderRow} from '../parts/OrderRow.js';
import {Results} from '../parts/Results.js';
import {useOrders} from '../parts/useOrders.js';
import {isWaiting, Waiting} from '../parts/Waiting.js';

const Group = ({title, orders}) =>
    orders.length > 0 && (
        <>
            <h2>{title}</h2>
            <section>
                {orders.map((order) => (
                    <OrderRow key={order.key} order={order} />
                ))}
            </section>
        </>
    );

const isOpen = ({state}) => state === 'current' || state === 'notOpen';

export const Orders = () => {
    const {navigation, format, state} = useApp();
    const {session, membership, event, score} = state;
    const orders = useOrders();
    const scanButton = <Button primary={!session} icon="qrcode-scan" label={t('code.scan')} onClick={() => navigation.go('code')} />;

    // The last fetch may have failed.
    useEffect(() => {
        session?.content.refreshScore();
    }, [session]);

    return (
        <main>
            {isWaiting(state) && (
                <section>
                    <Waiting />
                </section>
            )}
            {event?.resultsPublished && <Results />}
            {score !== null && !event?.resultsPublished && (
                <section>
                    <p className="card score">
                        <FactionTag faction={membership.faction} />
                        <strong>{t('points', {count: score, points: format.number(score)})}</strong>
                    </p>
                </section>
            )}
            <Group title={t('order.open')} orders={orders.filter(isOpen)} />
            <Group title={t('order.over')} orders={orders.filter((order) => !isOpen(order))} />
            {orders.length === 0 && <EmptyState icon="flag-variant-outline" text={t('order.none')} action={scanButton} />}
            {!session && (
                <section>
                    <p className="secondary">{t('order.joinToo')}</p>
                    {scanButton}
                </section>
            )}
        </main>
    );
};
