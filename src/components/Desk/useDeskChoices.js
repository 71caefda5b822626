import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useStore} from 'react-redux';
import {useNavigation, useRoute} from '@react-navigation/native';
import {boxAround} from '../../../rules/boxes';
import {selectMission} from '../../reducers/selectors';

const SURROUNDINGS_M = 300;

/**
 * The value of DeskContext. `chosenId` is the mission that is open beside the map, and `soughtId` the one that the list has yet to scroll to.
 * `choose(missionId, from)` leaves the part that it came from, 'map' or 'list', where the user has put it.
 */
export const useDeskChoices = (eventId, wide) => {
    const navigation = useNavigation();
    const store = useStore();
    // In the route, so that it outlasts a reload.
    const {chosenMissionId: chosenId = null} = useRoute().params;
    const mapRef = useRef(null);
    const lastChosenId = useRef(null);
    const [soughtId, setSoughtId] = useState(null);
    const [factionId, chooseFaction] = useState(null);

    const choose = useCallback(
        (missionId, from) => {
            const {objectives = []} = selectMission(store.getState(), eventId, missionId) ?? {};

            lastChosenId.current = missionId;
            navigation.setParams({chosenMissionId: missionId, tab: 'missions'});
            setSoughtId(from === 'list' ? null : missionId);

            if (from !== 'map' && objectives.length > 0) {
                mapRef.current?.showArea(boxAround(objectives, SURROUNDINGS_M));
            }
        },
        [navigation, store, eventId],
    );

    // An alert chooses a mission through the route.
    useEffect(() => {
        if (chosenId && chosenId !== lastChosenId.current) {
            choose(chosenId);
        }
        lastChosenId.current = chosenId;
    }, [chosenId, choose]);

    const stopSeeking = useCallback(() => setSoughtId(null), []);

    const close = useCallback(() => {
        navigation.setParams({chosenMissionId: undefined});
        setSoughtId(null);
    }, [navigation]);

    return useMemo(
        () => ({wide, mapRef, chosenId, choose, close, soughtId, stopSeeking, factionId, chooseFaction}),
        [wide, chosenId, choose, close, soughtId, stopSeeking, factionId],
    );
};
