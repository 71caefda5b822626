import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {useForm} from '../../hooks/useForm';
import {useFormat} from '../../hooks/useFormat';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {sidesOf, startsOfRounds} from '../../utils/rounds';
import {earliestStart} from '../../utils/timetableRows';
import {FormDialog} from '../FormDialog/FormDialog';
import {Text} from '../Text/Text';
import {NO_REPEAT, repeatEntries} from './missionDraft';
import {RepeatFields} from './RepeatFields';
import {useEventMissions} from './useEventMissions';
import {useRounds} from './useRounds';

/** Plans later rounds of a mission, and of its rivals with it. */
export const RepeatDialog = ({mission, onClose}) => {
    const {t} = useTranslation('timetable');
    const rounds = useRounds(mission.eventId);
    const format = useFormat();
    const toast = useToast();
    const {clock} = useServices();
    const {event, missions} = useEventMissions(mission.eventId);
    const sides = sidesOf(mission, missions);
    const schema = v.object(repeatEntries({least: 1, sideCount: sides.length}));
    const form = useForm({schema, initial: {...NO_REPEAT, moreRounds: '1'}});

    const now = earliestStart(event, clock.serverNow());
    const startsFor = ({moreRounds, everyMinutes}) => startsOfRounds(sides, {count: moreRounds, everyMinutes, now}, missions);
    const typed = v.safeParse(schema, form.values);
    const times = typed.success ? startsFor(typed.output).map((start) => format.time(start, event)) : [];

    const send = async (repeat) => {
        const outcome = await rounds.repeat(sides, {starts: startsFor(repeat), now});

        if (outcome.state === 'sent') {
            toast(t('repeat.done', {count: repeat.moreRounds}));
        }

        return outcome;
    };

    return (
        <FormDialog title={t('repeat.title', mission)} confirmLabel={t('missions:menu.repeat')} form={form} onSubmit={send} onClose={onClose}>
            <RepeatFields form={form} />
            {times.length > 0 && <Text>{t('repeat.offeredAt', {times: (times.length > 4 ? [times[0], times[1], '…', times.at(-1)] : times).join(', ')})}</Text>}
        </FormDialog>
    );
};
