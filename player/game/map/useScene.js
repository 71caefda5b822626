import {useMemo} from 'preact/hooks';
import {DEFAULT_ORGA_COLOR} from '../../../rules/terms.js';
import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {useFreshFix} from '../parts/useFreshFix.js';
import {useOrders} from '../parts/useOrders.js';
import {useTheme} from './useMapPage.js';

const NONE = [];
// What only staff's maps use.
const UNUSED = {boxes: NONE, previewFeatures: NONE, drawing: null, draggableObjectives: false, orgaColor: DEFAULT_ORGA_COLOR};

const objectivesOf = ({key, number, status = 'accepted', faction, objectives}) =>
    objectives.map((objective, index) => ({...objective, id: `${key} ${index}`, orderKey: key, number, status, color: faction?.color}));

/** What the map page is to show. */
export const useScene = () => {
    const {tables, members = {}, event, showGrid} = useApp().state;
    const squad = event?.membership.squad;
    const orders = useOrders();

    return {
        ...UNUSED,
        theme: useTheme(),
        texts: t('map:page', {returnObjects: true}),
        fit: 'event',
        layers: {terrain: true, field: true, hq: true, grid: showGrid},
        features: useMemo(() => Object.values(tables.layerFeatures ?? {}), [tables.layerFeatures]),
        factionColors: Object.fromEntries(Object.values(tables.factions ?? {}).map(({id, color}) => [id, color])),
        objectives: orders.filter(({state}) => state === 'current').flatMap(objectivesOf),
        squadmateIds: Object.keys(members).filter((id) => squad && members[id].squad === squad),
        me: useFreshFix(),
    };
};
