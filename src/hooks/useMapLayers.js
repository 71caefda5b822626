import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectSettings} from '../reducers/selectors';
import {changeSettings} from '../reducers/settings';

export const DEFAULT_MAP_LAYERS = {terrain: true, field: true, hq: true, grid: false, planned: false};

const REMEMBERED_MEMBERSHIPS = 20;

/** Which of the map's layers are on, remembered on the device for one user in one event: `[layers, show(name, on)]`. */
export const useMapLayers = (membershipId) => {
    const dispatch = useDispatch();
    // Release 0.1.0 stored one choice for the whole device, in `mapLayers`. It holds until the next change.
    const {mapLayers, mapLayerChoices = []} = useSelector(selectSettings);
    const chosen = mapLayerChoices.find((choice) => choice.membershipId === membershipId)?.layers ?? mapLayers;
    const layers = useMemo(() => ({...DEFAULT_MAP_LAYERS, ...chosen}), [chosen]);

    const show = (name, on) => {
        const others = mapLayerChoices.filter((choice) => choice.membershipId !== membershipId);
        const newestFirst = [{membershipId, layers: {...layers, [name]: on}}, ...others];

        dispatch(changeSettings({mapLayers: null, mapLayerChoices: newestFirst.slice(0, REMEMBERED_MEMBERSHIPS)}));
    };

    return [layers, show];
};
