import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {deleteEvent, removeMember, updateEvent} from '../../reducers/writes';
import {useLastGameMaster} from '../../hooks/useLastGameMaster';
import {useToast} from '../../hooks/useToast';
import {useWrite} from '../../hooks/useWrite';

const SCREEN_OF = {members: 'Members', team: 'Team', codes: 'EventCodes', print: 'Print', log: 'Log', results: 'Results'};
const CHANGE_OF = {end: {state: 'ended'}, reopen: {state: 'active'}, review: {restored: false}};

/** Carries out the event menu's entries. Those that cannot be wholly undone first give a `question` for Confirm. */
export const useEventActions = (event) => {
    const {t} = useTranslation('events');
    const navigation = useNavigation();
    const write = useWrite();
    const [asked, setAsked] = useState(null);
    const toast = useToast();
    const eventId = event?.id;
    const refusalFor = useLastGameMaster(eventId);

    const choose = (key) => {
        const refusal = key === 'leave' && refusalFor(event.membership.id);

        if (refusal) {
            toast(refusal.problem.message, {tone: 'danger'});
        } else if (key === 'start') {
            write(updateEvent({eventId, state: 'active'}));
        } else if (key in SCREEN_OF) {
            navigation.navigate(SCREEN_OF[key], {eventId});
        } else if (key === 'settings') {
            navigation.navigate('Settings');
        } else if (key === 'edit' || key === 'copy') {
            navigation.navigate('EventForm', {eventId, mode: key});
        } else {
            setAsked(key);
        }
    };

    const confirm = async () => {
        setAsked(null);

        if (asked in CHANGE_OF) {
            await write(updateEvent({eventId, ...CHANGE_OF[asked]}));

            return;
        }

        const outcome = await write(asked === 'delete' ? deleteEvent({eventId}) : removeMember({eventId, membershipId: event.membership.id}));

        if (outcome.state !== 'refused') {
            navigation.popTo('EventList');
        }
    };

    const question = asked &&
        event && {
            title: t(`ask.${asked}Title`),
            text: t(`ask.${asked}`, {name: event.name}),
            confirmLabel: t(`menu.${asked}`),
            danger: !['reopen', 'review'].includes(asked),
            onConfirm: confirm,
            onCancel: () => setAsked(null),
        };

    return {choose, question};
};
