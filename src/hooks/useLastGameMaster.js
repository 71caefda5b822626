import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {eventProblems} from '../../rules/problems/events';
import {selectLoad, selectMembers} from '../reducers/selectors';

const staysGameMaster = ({role, waiting}) => role === 'gameMaster' && waiting?.kind !== 'removeMember';

/**
 * Gives `refusalFor(membershipId)`: the server's refusal to let the last game master step down, or null.
 * Offline it would otherwise come hours later. A device that has not loaded the members leaves it to the server.
 */
export const useLastGameMaster = (eventId) => {
    const {i18n} = useTranslation();
    const {getState} = useStore();

    return (membershipId) => {
        const gameMasters = selectMembers(getState(), eventId).filter(staysGameMaster);
        const loaded = selectLoad(getState(), `${eventId}/members`).fetchedAt;
        const isLast = loaded && gameMasters.length === 1 && gameMasters[0].id === membershipId;

        return isLast ? {state: 'refused', problem: eventProblems.lastGameMaster().toBody(i18n.language)} : null;
    };
};
