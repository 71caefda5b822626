import {useTranslation} from 'react-i18next';
import {hasFixedObjectives} from '../../../rules/editing';
import {UNSCHEDULED, VERIFY_WHEN} from '../../../rules/timetable';
import {useServices} from '../../hooks/useServices';
import {earliestStart} from '../../utils/timetableRows';
import {Choice} from '../Choice/Choice';
import {Fold} from '../Fold/Fold';
import {Text} from '../Text/Text';
import {TextField} from '../TextField/TextField';
import {EVERY_FACTION, NO_REPEAT} from './missionDraft';
import {RepeatFields} from './RepeatFields';
import {TimeField} from './TimeField';

const FIELDS = Object.keys({...UNSCHEDULED, ...NO_REPEAT});

const isInUse = ({offerAt, dueAt, verifyWhen, staffNote, contest, moreRounds}) =>
    Boolean(offerAt || dueAt || staffNote || contest || Number(moreRounds)) || verifyWhen !== UNSCHEDULED.verifyWhen;

/** The Mission form's times, contest, rounds and staff note, folded away until wanted. `mission` is the one being edited, if any. */
export const ScheduleFields = ({form, event, mission}) => {
    const {t} = useTranslation('timetable');
    const {clock} = useServices();
    const {offerAt, factionId} = form.values;
    const isPlanned = !mission || mission.status === 'planned';
    const field = (name) => ({label: t(`missions:field.${name}`), ...form.field(name)});
    const earliest = () => earliestStart(event, clock.serverNow());
    const offerHint = offerAt && Date.parse(offerAt) <= clock.serverNow() ? t('form.offerPassed') : t('form.offerHint');

    return (
        <Fold label={t('form.title')} startsOpen={isInUse(form.values)} forceOpen={FIELDS.some((name) => form.errors[name])}>
            {isPlanned && <TimeField {...field('offerAt')} hint={offerHint} countFrom={earliest} />}
            <TimeField {...field('dueAt')} hint={t('form.dueHint')} countFrom={() => (isPlanned && offerAt) || earliest()} />
            {!(mission && hasFixedObjectives(mission)) && (
                <Choice {...field('verifyWhen')} options={VERIFY_WHEN.map((value) => ({value, label: t(`verifyWhen.${value}`)}))} />
            )}
            <TextField multiline {...field('staffNote')} hint={t('form.staffNoteHint')} />
            <TextField {...field('contest')} hint={t(factionId === EVERY_FACTION ? 'form.contestHintForAll' : 'form.contestHint')} />
            {!mission && (
                <>
                    <RepeatFields form={form} />
                    <Text variant="caption">{t('repeat.hint')}</Text>
                </>
            )}
        </Fold>
    );
};
