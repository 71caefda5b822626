import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {measureRange} from '../../../rules/checks';
import {LIMITS} from '../../../rules/terms';
import {useCheckpoint} from '../Verification/useCheckpoint';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useRangeWords} from '../Verification/useRangeWords';
import {useSides} from '../Verification/useSides';
import {useTheme} from '../../hooks/useTheme';
import {useToast} from '../../hooks/useToast';
import {fixForCheck, recordCheck, targetOf} from '../../reducers/checks';
import {selectFactions} from '../../reducers/selectors';
import {Button} from '../Button/Button';
import {CheckTarget} from '../Verification/CheckTarget';
import {Choice} from '../Choice/Choice';
import {Confirm} from '../Confirm/Confirm';
import {EmptyState} from '../EmptyState/EmptyState';
import {Notice} from '../Notice/Notice';
import {PhotoField} from '../Verification/PhotoField';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';
import {TextField} from '../TextField/TextField';

const NOBODY = 'nobody';

export const VerifyScreen = ({route, navigation}) => {
    const {eventId, checkpointId} = route.params;
    const {t} = useTranslation('verification');
    const {sheet} = useTheme();
    const rangeWords = useRangeWords();
    const dispatch = useDispatch();
    const toast = useToast();
    const checkpoint = useCheckpoint(eventId, checkpointId);
    const factions = useSelector((state) => selectFactions(state, eventId));
    const [note, setNote] = useState('');
    const [photo, setPhoto] = useState(null);
    // 'pass' or 'fail', from the tap until the screen is left.
    const [attempt, setAttempt] = useState(null);
    const [sending, setSending] = useState(false);
    const [farFix, setFarFix] = useState(null);
    const [problem, setProblem] = useState(null);
    const sides = useSides(eventId, checkpoint, attempt !== null);
    const [holderId, setHolderId] = useState(null);
    const contested = sides.length > 1;
    const holder = sides.find(({mission}) => mission.factionId === holderId);
    // The checkpoint that a pass is for.
    const target = contested ? holder : checkpoint;
    const hasEvidence = Boolean(note.trim() || photo);
    const guard = useLeaveGuard(hasEvidence, sending);
    // State alone would let a double tap through before the next render.
    const underWay = useRef(false);

    const giveUp = (message = null) => {
        underWay.current = false;
        setAttempt(null);
        setSending(false);
        setFarFix(null);
        setProblem(message);
    };

    const record = async (result, fix) => {
        setFarFix(null);
        setSending(true);

        // "Nobody" is a fail for every side. The photo goes once, since the signal is poor.
        const checked = result === 'pass' ? [target] : sides;
        const send = (side, index) => dispatch(recordCheck({eventId, ...targetOf(side), result, note: note.trim(), fix, photo: index === 0 ? photo : null}));
        const [outcome] = await Promise.all(checked.map(send));

        if (outcome.problem?.kind === 'device') {
            giveUp(outcome.problem.message);

            return;
        }
        // A waiting or rejected check shows in the list's banner.
        if (outcome.state === 'sent') {
            toast(t(`recorded.${outcome.result.result}`), {tone: outcome.result.result === 'pass' ? 'success' : 'info'});
        }
        if (navigation.isFocused()) {
            guard.leave();
        }
    };

    const submit = async (result) => {
        if (underWay.current) {
            return;
        }

        underWay.current = true;
        setProblem(null);
        setAttempt(result);

        const {fix, declined} = await dispatch(fixForCheck(result));

        // Going back while the fix is awaited cancels the check.
        if (!navigation.isFocused()) {
            giveUp();
        } else if (result === 'pass' && !fix) {
            giveUp(t(declined ? 'needsLocation' : 'needsFreshFix'));
        } else if (result === 'pass' && !measureRange(target.objective, fix).inRange) {
            setFarFix(fix);
        } else {
            await record(result, fix);
        }
    };

    if (!checkpoint) {
        return (
            <Screen title={t('title')} eventId={eventId}>
                <EmptyState icon="clipboard-check-outline" text={t('notOpen.closed')} action={{label: t('common:back'), onPress: () => guard.leave()}} />
            </Screen>
        );
    }

    const {mission} = checkpoint;
    const far = farFix && measureRange(target.objective, farFix);
    const factionOf = (side) => factions.find(({id}) => id === side.mission.factionId);
    const textsOf = (field) => [...new Set(sides.map((side) => side.mission[field]).filter(Boolean))];
    const holderOptions = [
        ...sides.map((side) => ({value: side.mission.factionId, label: factionOf(side)?.name, color: factionOf(side)?.color})),
        {value: NOBODY, label: t('holder.nobody')},
    ];

    const verdict = (result, variant) => (
        <Button grow label={t(result)} busy={attempt === result} disabled={attempt !== null} onPress={() => submit(result)} variant={variant} />
    );

    // A win cannot be undone, so the holder is chosen first and sent with a second tap.
    const holderVerdict = (
        <Button
            label={holder ? t('holder.holds', {name: factionOf(holder)?.name}) : t(holderId === NOBODY ? 'holder.nobodyHolds' : 'holder.choose')}
            variant={holderId === NOBODY ? 'danger' : 'primary'}
            busy={attempt !== null}
            disabled={!holder && holderId !== NOBODY}
            onPress={() => submit(holder ? 'pass' : 'fail')}
        />
    );

    // The user's own check closes the checkpoint too, a moment before the screen is left.
    const isClosed = checkpoint.state !== 'open' && attempt === null;

    const footer = isClosed ? (
        <Notice
            tone="warning"
            title={t(`notOpen.${checkpoint.state}`)}
            text={hasEvidence && t('notOpen.kept')}
            action={{label: t('common:back'), onPress: navigation.goBack}}
        />
    ) : (
        <>
            <Notice tone="danger" text={problem} />
            {contested ? (
                holderVerdict
            ) : (
                <View style={sheet.wrapping}>
                    {verdict('fail', 'danger')}
                    {verdict('pass', 'primary')}
                </View>
            )}
        </>
    );

    return (
        <Screen title={t('title')} subtitle={contested ? mission.title : `${mission.number} ${mission.title}`} eventId={eventId} footer={footer}>
            <CheckTarget checkpoint={checkpoint} faction={contested ? undefined : factionOf(checkpoint)} contested={contested} />
            {contested && !isClosed && (
                <Section>
                    <Choice label={t('holder.question')} options={holderOptions} value={holderId} disabled={attempt !== null} onChange={setHolderId} />
                </Section>
            )}
            {['staffNote', 'briefing'].map(
                (field) =>
                    textsOf(field).length > 0 && (
                        <Section key={field} title={t(`missions:field.${field}`)}>
                            <Text selectable>{textsOf(field).join('\n\n')}</Text>
                        </Section>
                    ),
            )}
            <Section title={t('evidence')}>
                <TextField multiline label={t('note')} maxLength={LIMITS.noteLength} value={note} onChange={setNote} />
                <PhotoField value={photo} onChange={setPhoto} />
            </Section>
            {far && (
                <Confirm
                    danger
                    title={t('outOfRange')}
                    text={t('farWarning', rangeWords(far))}
                    confirmLabel={t('sendAnyway')}
                    onConfirm={() => record('pass', farFix)}
                    onCancel={() => giveUp()}
                />
            )}
            <Confirm {...guard.question} />
        </Screen>
    );
};
