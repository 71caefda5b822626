import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {addHours} from 'date-fns/addHours';
import {startOfHour} from 'date-fns/startOfHour';
import {MARKER_COLORS} from '../../../rules/color';
import {useFormat} from '../../hooks/useFormat';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {openEvent} from '../../reducers/events';
import {createEvent, createFaction, updateEvent} from '../../reducers/writes';

const USUAL_HOURS = 8;
const SIDES = ['red', 'blue'];

/** The times of an event made on the day. It is due at once. */
export const timesForToday = (now) => {
    const thisHour = startOfHour(now);

    return {startsAt: thisHour.toISOString(), endsAt: addHours(thisHour, USUAL_HOURS).toISOString()};
};

/** `start()` makes today's event with two factions, starts it, and shows its codes. */
export const useQuickSkirmish = () => {
    const {t} = useTranslation('events');
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const format = useFormat();
    const toast = useToast();
    const {clock} = useServices();
    const [busy, setBusy] = useState(false);

    const send = async (thunk) => {
        const outcome = await dispatch(thunk);

        if (outcome.problem) {
            toast(outcome.problem.message, {tone: 'danger'});
        }

        return outcome;
    };

    const start = async () => {
        const now = clock.serverNow();
        const name = t('skirmish.name', {day: format.day(now)});

        setBusy(true);

        const {state, id: eventId} = await send(createEvent({name, gameType: 'airsoft', ...timesForToday(now)}));

        if (state !== 'refused') {
            const sides = SIDES.map((side) => createFaction({eventId, name: t(`color.${side}`), color: MARKER_COLORS[side]}));

            await Promise.all([...sides, updateEvent({eventId, state: 'active'})].map(send));
            dispatch(openEvent(eventId));
            navigation.reset({
                index: 2,
                routes: [{name: 'EventList'}, {name: 'EventHome', params: {eventId, tab: 'missions'}}, {name: 'EventCodes', params: {eventId}}],
            });
        }

        setBusy(false);
    };

    return {start, busy};
};
