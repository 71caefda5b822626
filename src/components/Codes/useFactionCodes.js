import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useIsFocused} from '@react-navigation/native';
import {useServerData} from '../../hooks/useServerData';
import {refreshMembers} from '../../reducers/events';
import {selectFactions, selectMembers} from '../../reducers/selectors';

const isGeneral = ({role}) => role === 'general';

/** Each faction with its `joinCode`, its open `invite` and its `generals`. `sides` is undefined until the server has answered. */
export const useFactionCodes = (eventId) => {
    const dispatch = useDispatch();
    const focused = useIsFocused();
    const factions = useSelector((state) => selectFactions(state, eventId));
    const generals = useSelector((state) => selectMembers(state, eventId)).filter(isGeneral);
    // A general who joins has used an invite up, and a faction has codes once the server knows it.
    const changeMark = [focused, generals.length, factions.filter(({waiting}) => !waiting).length].join();
    const {data, load, reload} = useServerData(`/events/${eventId}/codes`, changeMark, 'POST');

    useEffect(() => {
        dispatch(refreshMembers(eventId));
    }, [dispatch, eventId]);

    const sideOf = (faction) => ({
        faction,
        generals: generals.filter(({factionId}) => factionId === faction.id),
        ...data.find(({factionId}) => factionId === faction.id),
    });

    return {sides: data && factions.map(sideOf).filter(({joinCode}) => joinCode), load, reload};
};
