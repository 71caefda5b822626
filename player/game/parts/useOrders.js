import {useMemo} from 'preact/hooks';
import {useApp} from '../../parts/AppContext.js';
import {listOrders} from '../lib/orders.js';

export const useOrders = () => {
    const {tables, orders: scanned, event, membership, syncedAt, readOrders} = useApp().state;
    const missions = tables?.missions;
    const faction = membership?.faction;

    return useMemo(() => listOrders({missions, scanned, event, faction, syncedAt, readOrders}), [missions, scanned, event, faction, syncedAt, readOrders]);
};
