import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Icon} from '../../parts/Icon.js';
import {unreadMessages} from '../lib/notices.js';
import {useOrders} from './useOrders.js';

const TAB_ICONS = {home: 'map-outline', orders: 'flag-variant-outline', notices: 'bullhorn-outline', me: 'account-outline', help: 'medical-bag'};

/** At the foot, in reach of one thumb. */
export const TabBar = ({current}) => {
    const {navigation, state} = useApp();
    const counts = {orders: useOrders().filter(({news}) => news).length, notices: unreadMessages(state).length};

    return (
        <nav role="tablist">
            {Object.entries(TAB_ICONS).map(([view, icon]) => (
                <button
                    key={view}
                    type="button"
                    role="tab"
                    className={view === 'help' ? 'danger' : ''}
                    aria-selected={view === current}
                    aria-label={[t(`tabs.${view}`), counts[view]].filter(Boolean).join(', ')}
                    onClick={() => navigation.go(view)}
                >
                    <Icon name={icon} />
                    {t(`tabs.${view}`)}
                    {counts[view] > 0 && <span className="count">{counts[view]}</span>}
                </button>
            ))}
        </nav>
    );
};
