import {useState} from 'react';
import {useServerData} from '../../hooks/useServerData';

export const DELETE_EVENT = 'delete';
export const LEAVE_EVENTS = 'leave';

/**
 * The events whose last game master the user is, and what is to become of each.
 * A choice is the membership that takes over, or DELETE_EVENT. The choice for all may also be LEAVE_EVENTS.
 */
export const useSoleEvents = () => {
    const {data: events, load, reload} = useServerData('/me/sole-events');
    const [choices, setChoices] = useState({});
    const [choiceForAll, setChoiceForAll] = useState('');

    const choose = (eventId, choice) => {
        setChoiceForAll('');
        setChoices({...choices, [eventId]: choice});
    };

    const chooseForAll = (choice) => {
        const choiceFor = ({successorId}) => (choice === LEAVE_EVENTS ? (successorId ?? DELETE_EVENT) : choice);

        setChoiceForAll(choice);
        setChoices(Object.fromEntries(events.map((event) => [event.id, choiceFor(event)])));
    };

    // Each event is named, so that one which the user has not seen here is never deleted.
    const decisions = events?.every(({id}) => choices[id])
        ? events.map(({id}) => ({eventId: id, ...(choices[id] === DELETE_EVENT ? {delete: true} : {handOverTo: choices[id]})}))
        : null;

    return {events, load, reload, choices, choiceForAll, choose, chooseForAll, decisions};
};
