import {use, useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import {DeskContext} from '../../contexts/DeskContext';

/** A mission opens beside the desk's map, and elsewhere as a screen. `switchTo` and `leave` are for the open mission itself. */
export const useMissionLinks = (eventId) => {
    const navigation = useNavigation();
    const {wide, choose, close} = use(DeskContext) ?? {};

    return useMemo(
        () => ({
            open: (missionId, from) => (wide ? choose(missionId, from) : navigation.navigate('MissionDetail', {eventId, missionId})),
            switchTo: (missionId) => (choose ? choose(missionId) : navigation.replace('MissionDetail', {eventId, missionId})),
            leave: () => (close ? close() : navigation.goBack()),
        }),
        [navigation, eventId, wide, choose, close],
    );
};
