import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EVERY_FACTION, movableObjectiveIds} from '../Missions/missionDraft';
import {LIMITS} from '../../../rules/terms';
import {useEventMissions} from '../Missions/useEventMissions';
import {useFieldNames} from '../Missions/useFieldNames';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useMissionForm} from '../Missions/useMissionForm';
import {useRefusedWrites} from '../Missions/useRefusedWrites';
import {useStoredDraft} from '../Missions/useStoredDraft';
import {useTheme} from '../../hooks/useTheme';
import {useToast} from '../../hooks/useToast';
import {useWrite} from '../../hooks/useWrite';
import {offerNewMissions} from '../../reducers/missionWrites';
import {Button} from '../Button/Button';
import {Choice} from '../Choice/Choice';
import {Confirm} from '../Confirm/Confirm';
import {EditConflicts} from '../Missions/EditConflicts';
import {EmptyState} from '../EmptyState/EmptyState';
import {MissionGone} from '../Missions/MissionGone';
import {Notice} from '../Notice/Notice';
import {ObjectivesEditor} from '../Missions/ObjectivesEditor';
import {Pair} from '../Pair/Pair';
import {ScheduleFields} from '../Missions/ScheduleFields';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';
import {TextField} from '../TextField/TextField';
import {Toggle} from '../Toggle/Toggle';

const MissionForm = ({navigation, factionsById, ...subject}) => {
    const {event, eventId, mission, original, factions, draft} = subject;
    const {t} = useTranslation('missions');
    const {sheet} = useTheme();
    const toast = useToast();
    const write = useWrite();
    const namesOf = useFieldNames();
    const [failedSaves, setFailedSaves] = useState(0);
    const editing = useMissionForm(subject);
    const {form, otherEdits, rivals} = editing;
    const guard = useLeaveGuard(editing.dirty, form.sending);

    const faulty = [...new Set(Object.keys(form.errors).map((path) => path.split('.')[0]))].reverse();
    const offered = Boolean(mission) && mission.status !== 'planned';
    const faction = factionsById.get(form.values.factionId);
    const forEveryFaction = form.values.factionId === EVERY_FACTION;
    const factionOptions = [
        ...factions.filter(({id}) => !offered || id === form.values.factionId).map(({id, name, color}) => ({value: id, label: name, color})),
        ...(!mission && factions.length > 1 ? [{value: EVERY_FACTION, label: t('timetable:form.everyFaction'), icon: 'sword-cross'}] : []),
    ];
    const factionHint = (offered && t('form.factionFixed')) || (forEveryFaction && t('timetable:form.everyFactionHint')) || undefined;
    const movableIds = movableObjectiveIds(mission);
    const remedy = form.problem?.code === 'objectivesFixed' && {label: t('form.resetObjectives'), onPress: editing.resetObjectives};
    const text = (field) => ({label: t(`field.${field}`), ...form.field(field)});

    const leave = (navigate) => {
        editing.finish();
        guard.leave(navigate);
    };

    const save = async ({offer = false} = {}) => {
        if (mission && !editing.changed) {
            return leave();
        }

        const outcome = await editing.save();

        if (!outcome) {
            return setFailedSaves((count) => count + 1);
        }
        if (offer) {
            write(offerNewMissions(eventId, outcome.firstRoundIds, outcome), t('form.offered'));
        } else {
            toast(outcome.state === 'sent' ? t('form.saved') : t('common:savedWaiting'), {tone: outcome.state === 'sent' ? 'success' : 'info'});
        }

        return leave(mission || outcome.several ? undefined : () => navigation.replace('MissionDetail', {eventId, missionId: outcome.id}));
    };

    const discard = () => {
        editing.finish();
        guard.question.onConfirm();
    };

    const footer = (
        <>
            {faulty.length > 0 && (
                <Text role="alert" variant="caption" tone="danger" center>
                    {t('form.check', {fields: namesOf(faulty)})}
                </Text>
            )}
            <View style={sheet.wrapping}>
                {!mission && (faction || forEveryFaction) && !form.values.offerAt && (
                    <Button
                        grow
                        variant="quiet"
                        label={faction ? t('form.saveAndOffer', {faction: faction.name}) : t('timetable:form.saveAndOfferAll')}
                        disabled={form.busy}
                        onPress={() => save({offer: true})}
                    />
                )}
                <Button grow label={t('common:save')} busy={form.busy} onPress={save} />
            </View>
        </>
    );

    return (
        <Screen title={mission ? t('form.editTitle', mission) : t(original ? 'form.duplicateTitle' : 'list.new')} eventId={eventId} footer={footer}>
            <Section>
                {editing.restored && <Notice icon="history" text={t('form.restored')} action={{label: t('form.startOver'), onPress: editing.startOver}} />}
                {draft.failed && <Notice tone="warning" text={t('form.draftNotKept')} />}
                {otherEdits.conflicts.length === 0 && <Notice tone="danger" text={form.problem?.message} action={remedy} />}
                <EditConflicts otherEdits={otherEdits} factionsById={factionsById} failedSaves={failedSaves} />
                {offered && <Notice text={t('form.alreadyOffered', {faction: factionsById.get(mission.factionId)?.name})} />}
                {rivals.length > 0 && (
                    <Toggle
                        label={t('timetable:form.withRivals')}
                        hint={rivals.map(({number, factionId}) => `${number} ${factionsById.get(factionId)?.name}`).join(', ')}
                        {...form.field('withRivals')}
                    />
                )}
                <TextField autoFocus={!mission && form.values.title === ''} {...text('title')} />
                <Choice {...text('factionId')} options={factionOptions} hint={factionHint} onChange={editing.chooseFaction} />
                <Pair>
                    {!forEveryFaction && <TextField inputMode="numeric" {...text('number')} />}
                    <TextField selectTextOnFocus inputMode="numeric" subject={t('form.pointsSubject')} hint={`0–${LIMITS.points}`} {...text('points')} />
                </Pair>
                <TextField multiline inputStyle={styles.briefing} {...text('briefing')} />
                <ScheduleFields form={form} event={event} mission={mission} />
                {offered && (
                    <TextField label={t('field.reason')} hint={t(movableIds ? 'form.reasonNeeded' : 'form.reasonOptional')} {...form.field('reason')} />
                )}
            </Section>
            {movableIds?.length !== 0 && <ObjectivesEditor eventId={eventId} form={form} color={faction?.color} movableIds={movableIds} />}
            <Confirm {...guard.question} onConfirm={discard} />
        </Screen>
    );
};

export const MissionFormScreen = ({navigation, route}) => {
    const {eventId, missionId, duplicateOf, refusedId, factionId: likelyFactionId} = route.params;
    const {t} = useTranslation('missions');
    const {event, missions, load, reload, factions, factionsById} = useEventMissions(eventId);
    const refused = useRefusedWrites().find(({id}) => id === refusedId);
    const draft = useStoredDraft(eventId, refusedId ?? missionId ?? `new-${duplicateOf ?? 'mission'}`);
    // The mission as last seen, so that the typed text outlives its deletion by someone else.
    const source = useRef(null);

    source.current = missions.find(({id}) => id === (missionId ?? duplicateOf)) ?? source.current;

    if ((missionId || duplicateOf) && !source.current) {
        return <MissionGone eventId={eventId} load={load} onRetry={reload} />;
    }
    if (factions.length === 0) {
        return (
            <Screen title={t('list.new')} eventId={eventId}>
                <EmptyState
                    icon="account-group-outline"
                    text={t('form.noFactions')}
                    action={{label: t('form.addFaction'), onPress: () => navigation.navigate('Members', {eventId})}}
                />
            </Screen>
        );
    }

    return draft.stored === undefined ? null : (
        <MissionForm
            {...{navigation, event, eventId, missions, draft, refused, likelyFactionId, factions, factionsById}}
            {...{[missionId ? 'mission' : 'original']: source.current}}
        />
    );
};

const styles = StyleSheet.create({
    briefing: {minHeight: 168},
});
