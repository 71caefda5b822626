import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectSettings} from '../reducers/selectors';
import {changeSettings} from '../reducers/settings';

export const DEFAULT_MAP_LAYERS = {terrain: true, field: true, hq: true, grid: false};

/** Which of the map's layers are on, remembered on the device: `[layers, show(name, on)]`. */
export const useMapLayers = () => {
    const dispatch = useDispatch();
    const chosen = useSelector((state) => selectSettings(state).mapLayers);
    const layers = useMemo(() => ({...DEFAULT_MAP_LAYERS, ...chosen}), [chosen]);

    return [layers, (name, on) => dispatch(changeSettings({mapLayers: {...layers, [name]: on}}))];
};
