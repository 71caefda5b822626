import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Direction} from './Direction.js';
import {Countdown, OrderMarks} from './OrderFacts.js';
import {Row} from './Row.js';

export const OrderRow = ({order}) => {
    const {navigation} = useApp();
    const isCurrent = order.state === 'current';

    return (
        <Row
            title={order.title ? `${order.number} ${order.title}` : t('order.sealed')}
            className={isCurrent ? 'order' : 'order over'}
            style={{'--side': order.faction?.color}}
            onClick={() => navigation.go('order', order.key)}
        >
            <span className="facts">
                <OrderMarks order={order} />
                {isCurrent && <Direction to={order.objectives} />}
                <Countdown order={order} />
            </span>
        </Row>
    );
};
