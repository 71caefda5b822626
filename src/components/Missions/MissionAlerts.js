import {useCallback, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Vibration} from 'react-native';
import {NavigationContainerRefContext} from '@react-navigation/native';
import {callOffKind} from '../../../rules/contests';
import {useMissionNews} from './useMissionNews';
import {useDeskLayout} from '../../hooks/useDeskLayout';
import {useToast} from '../../hooks/useToast';

const TONES = {offered: 'info', changed: 'warning', calledOff: 'danger', lost: 'danger', reinstated: 'info', accepted: 'info', declined: 'danger'};
const LISTED_NUMBERS = 8;

const kindOf = ({kind, mission}) => (kind === 'calledOff' ? callOffKind(mission.calledOff) : kind);

/** Tells a general of a new, changed or called-off order, and the game master of an answer, on whichever screen they are. */
export const MissionAlerts = () => {
    const {t} = useTranslation('missions');
    const navigation = useContext(NavigationContainerRefContext);
    const toast = useToast();
    const {wide} = useDeskLayout();

    const openMission = useCallback(
        (eventId, missionId) => {
            const {name, params} = navigation.getCurrentRoute();
            const isAtDesk = wide && name === 'EventHome' && params.eventId === eventId;

            return isAtDesk ? navigation.setParams({chosenMissionId: missionId}) : navigation.navigate('MissionDetail', {eventId, missionId});
        },
        [navigation, wide],
    );

    const alert = useCallback(
        (news, isUpdate) => {
            const {mission} = news[0];
            const kind = kindOf(news[0]);
            const {id: missionId, eventId, number, title} = mission;
            const alike = news.every((item) => kindOf(item) === kind);
            const numbers = news.map((item, index) => (index < LISTED_NUMBERS ? item.mission.number : '…')).slice(0, LISTED_NUMBERS + 1);

            const open = () =>
                news.length === 1 ? openMission(eventId, missionId) : navigation.navigate('EventHome', {eventId, tab: 'missions'}, {pop: true});

            toast(t(`alert.${alike ? kind : 'mixed'}`, {count: news.length, number, title, numbers: numbers.join(', ')}), {
                tone: alike ? TONES[kind] : 'warning',
                onPress: open,
            });

            if (!isUpdate) {
                Vibration.vibrate();
            }
        },
        [navigation, openMission, t, toast],
    );

    useMissionNews(alert);

    return null;
};
