import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useIsFocused} from '@react-navigation/native';
import {may} from '../../../rules/access';
import {isUnread, orderVersion} from '../../../rules/missionList';
import {markMissionOpened} from '../../reducers/writes';

/**
 * Tells the game master that a general has opened an order. If it changes while on screen it is `outdated` until the general
 * confirms, so that nobody accepts a text that was swapped under their thumb, and a phone in a pocket reads nothing.
 */
export const useOrderReading = (mission, event) => {
    const dispatch = useDispatch();
    const focused = useIsFocused();
    const version = orderVersion(mission);
    const [readVersion, setReadVersion] = useState(version);

    const answers = may(event.membership, 'answerMissions') && event.state !== 'ended';
    const outdated = answers && version !== readVersion && !mission.calledOff;
    const reports = answers && focused && !outdated && isUnread(mission);
    const {id: missionId, eventId} = mission;

    useEffect(() => {
        if (reports) {
            dispatch(markMissionOpened({eventId, missionId}));
        }
    }, [dispatch, reports, eventId, missionId, version]);

    return {outdated, confirm: () => setReadVersion(version)};
};
