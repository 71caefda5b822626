import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {addWeeks} from 'date-fns/addWeeks';
import {differenceInWeeks} from 'date-fns/differenceInWeeks';
import {NewEvent} from '../../../rules/schemas/events';
import {GAME_TYPES, LIMITS} from '../../../rules/terms';
import {useChoices} from '../../hooks/useChoices';
import {useForm} from '../../hooks/useForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useRefusedWrite} from '../../hooks/useRefusedWrite';
import {useServices} from '../../hooks/useServices';
import {selectEvent} from '../../reducers/selectors';
import {copyEvent, createEvent, updateEvent} from '../../reducers/writes';
import {Button} from '../Button/Button';
import {Choice} from '../Choice/Choice';
import {Confirm} from '../Confirm/Confirm';
import {DateTimeField} from '../DateTimeField/DateTimeField';
import {EventOptionFields, optionValues} from '../Events/EventOptionFields';
import {timesForToday} from '../Events/useQuickSkirmish';
import {Notice} from '../Notice/Notice';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {TextField} from '../TextField/TextField';

const WRITES = {create: createEvent, edit: updateEvent, copy: copyEvent};

const lengthOf = ({startsAt, endsAt}) => Date.parse(endsAt) - Date.parse(startsAt);

const startingAt = (startsAt, event) => ({startsAt, endsAt: new Date(Date.parse(startsAt) + lengthOf(event)).toISOString()});

const blankEvent = (now) => ({name: '', gameType: 'airsoft', ...timesForToday(now)});

// The same weekday and time of day, in the first week that is still to come and after the original.
const suggestCopy = (event, now, t) => {
    const weeks = differenceInWeeks(Math.max(now, Date.parse(event.endsAt)), event.startsAt) + 1;
    const later = (time) => addWeeks(time, weeks).toISOString();
    const name = t('form.copyName', {name: event.name});

    return {...event, name: name.length > LIMITS.nameLength ? event.name : name, startsAt: later(event.startsAt), endsAt: later(event.endsAt)};
};

const firstValues = (mode, event, now, t) => {
    const {name, gameType, startsAt, endsAt} = event && mode === 'copy' ? suggestCopy(event, now, t) : (event ?? blankEvent(now));

    return {name, gameType, startsAt, endsAt, ...(mode !== 'copy' && optionValues(event))};
};

export const EventFormScreen = ({navigation, route}) => {
    const {eventId, mode = 'create', refusedId} = route.params ?? {};
    const {t} = useTranslation('events');
    const {clock} = useServices();
    const dispatch = useDispatch();
    const choices = useChoices();
    const event = useSelector((state) => eventId && selectEvent(state, eventId));
    const reopened = useRefusedWrite(refusedId);
    const form = useForm({schema: NewEvent, initial: firstValues(mode, event, clock.now(), t), onlyChanges: mode === 'edit', reopened});
    const guard = useLeaveGuard(form.dirty, form.sending);

    // The end follows the start, as in a calendar.
    const moveStart = (startsAt) => form.change((current) => (startsAt && lengthOf(current) > 0 ? startingAt(startsAt, current) : {startsAt}));

    const save = async () => {
        const outcome = await form.submit((fields) => dispatch(WRITES[mode]({...(eventId && {eventId}), ...fields})));

        if (outcome && mode === 'edit') {
            guard.leave();
        } else if (outcome) {
            guard.leave(() => navigation.reset({index: 1, routes: [{name: 'EventList'}, {name: 'EventHome', params: {eventId: outcome.id}}]}));
        }
    };

    return (
        <Screen title={t(`form.${mode}`)} footer={<Button label={t('common:save')} busy={form.busy} onPress={save} />}>
            <Section>
                <Notice tone="danger" text={form.problem?.message} />
                {mode === 'copy' && <Notice text={t('form.copyExplain')} />}
                <TextField label={t('common:name')} autoFocus={mode === 'create'} {...form.field('name')} />
                <DateTimeField label={t('form.start')} {...form.field('startsAt')} onChange={moveStart} />
                <DateTimeField label={t('form.end')} {...form.field('endsAt')} />
                {mode !== 'copy' && <Choice label={t('form.gameType')} options={choices('gameType', GAME_TYPES)} {...form.field('gameType')} />}
                {mode !== 'copy' && <EventOptionFields form={form} />}
            </Section>
            <Confirm {...guard.question} />
        </Screen>
    );
};
