import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {may} from '../../../rules/access';
import {useServices} from '../../hooks/useServices';
import {useWrite} from '../../hooks/useWrite';
import {createMissions, offerNewMissions} from '../../reducers/missionWrites';
import {selectEvent, selectFactions, selectMissions} from '../../reducers/selectors';
import {lastGame, laterRounds, replayOf, sidesOf} from '../../utils/rounds';

/** The mission that a game master can play again, between games. */
export const useLastGame = (eventId) =>
    useSelector((state) => {
        const event = selectEvent(state, eventId);

        return event?.state === 'active' && may(event.membership, 'manageMissions') ? lastGame(selectMissions(state, eventId)) : undefined;
    });

/**
 * Makes further rounds of a mission, or of its whole contest. `repeat(sides, {starts, now})` plans them and gives the write's outcome.
 * `playAgain(mission)` offers one at once, and answers whether that is under way.
 */
export const useRounds = (eventId) => {
    const {t} = useTranslation('timetable');
    const store = useStore();
    const dispatch = useDispatch();
    const write = useWrite();
    const {clock, newId} = useServices();
    const replaying = useRef(false);

    const readKnown = () => ({factions: selectFactions(store.getState(), eventId), missions: selectMissions(store.getState(), eventId), newId});

    const replay = (mission) => async () => {
        const known = readKnown();
        const missions = replayOf(sidesOf(mission, known.missions), clock.serverNow(), known);
        const made = await dispatch(createMissions({eventId, missions}));
        const ids = missions.map(({id}) => id);

        return made.state === 'refused' ? made : dispatch(offerNewMissions(eventId, ids, made));
    };

    const playAgain = async (mission) => {
        if (replaying.current) {
            return false;
        }

        replaying.current = true;

        const {state} = await write(replay(mission), t('playAgain.done'));

        replaying.current = false;

        return state !== 'refused';
    };

    return {playAgain, repeat: (sides, times) => dispatch(createMissions({eventId, missions: laterRounds(sides, times, readKnown())}))};
};
