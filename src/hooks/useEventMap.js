import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {DEFAULT_ORGA_COLOR} from '../../rules/terms';
import {selectEvent, selectFactions, selectLayerFeatures} from '../reducers/selectors';

/** What every map of an event draws with: its layer features and the colours of its sides. */
export const useEventMap = (eventId) => {
    const features = useSelector((state) => selectLayerFeatures(state, eventId));
    const factions = useSelector((state) => selectFactions(state, eventId));
    const orgaColor = useSelector((state) => selectEvent(state, eventId)?.orgaColor ?? DEFAULT_ORGA_COLOR);
    const factionColors = useMemo(() => Object.fromEntries(factions.map(({id, color}) => [id, color])), [factions]);

    return {features, factions, factionColors, orgaColor};
};
