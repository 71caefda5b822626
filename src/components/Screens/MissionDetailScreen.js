import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {may} from '../../../rules/access';
import {useEventMissions} from '../Missions/useEventMissions';
import {useFormat} from '../../hooks/useFormat';
import {useMissionActions} from '../Missions/useMissionActions';
import {useOrderReading} from '../Missions/useOrderReading';
import {usePageScroll} from '../../hooks/usePageScroll';
import {useTheme} from '../../hooks/useTheme';
import {selectCheckpoints} from '../../reducers/checks';
import {selectMission, selectOnline} from '../../reducers/selectors';
import {objectiveKey} from '../../reducers/writes';
import {TOUCH} from '../../Styles';
import {Badge} from '../Badge/Badge';
import {Button} from '../Button/Button';
import {Confirm} from '../Confirm/Confirm';
import {Dialog} from '../Dialog/Dialog';
import {FactionTag} from '../FactionTag/FactionTag';
import {Icon} from '../Icon/Icon';
import {IconAction} from '../IconAction/IconAction';
import {MissionGone} from '../Missions/MissionGone';
import {MissionHistory} from '../Missions/MissionHistory';
import {MissionNotices} from '../Missions/MissionNotices';
import {MissionObjectives} from '../Missions/MissionObjectives';
import {MissionRivals, MissionTimes} from '../Missions/MissionSchedule';
import {MissionSteps} from '../Missions/MissionSteps';
import {ReasonDialog} from '../Missions/ReasonDialog';
import {RepeatDialog} from '../Missions/RepeatDialog';
import {Row} from '../Row/Row';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {STATUS_LOOKS} from '../../utils/statusLooks';
import {StatusChip} from '../Missions/StatusChip';
import {Text} from '../Text/Text';

const NextActions = ({stepWaits, steps, issueQr}) => {
    const {t} = useTranslation('missions');
    const {sheet} = useTheme();

    // Reversed, so that Accept ends up under the right thumb.
    return (
        <View style={sheet.wrapping}>
            {issueQr && <Button grow variant="quiet" icon="qrcode" label={t('detail.issueQr')} onPress={issueQr} />}
            {stepWaits && (
                <View style={[sheet.inline, styles.waiting]}>
                    <Icon name="cloud-upload-outline" tone="warning" />
                    <Text variant="strong" tone="warning">
                        {t('common:waiting')}
                    </Text>
                </View>
            )}
            {[...steps].reverse().map(({key, ...step}) => (
                <Button
                    key={key}
                    grow
                    variant={key === 'declined' ? 'danger' : 'primary'}
                    icon={key === 'accepted' ? 'check' : STATUS_LOOKS[key]?.icon}
                    {...step}
                />
            ))}
        </View>
    );
};

const MissionDetail = ({mission, event, faction, Frame}) => {
    const {t} = useTranslation('missions');
    const navigation = useNavigation();
    const {sheet} = useTheme();
    const format = useFormat();
    const {pageRef, scrollTo} = usePageScroll();
    const checkpoints = useSelector((state) => selectCheckpoints(state, event.id));
    const {stepWaits, steps, issueQr, menu, question, reasonQuestion, repeatQuestion} = useMissionActions(mission, event, faction);
    const online = useSelector(selectOnline);
    const reading = useOrderReading(mission, event);
    const [menuOpen, setMenuOpen] = useState(false);
    const {number, title, status, points, briefing, staffNote, progress} = mission;

    const checkpointToCheck = (objective) => {
        const {id, state, early} = checkpoints.get(objectiveKey(mission.id, objective.id)) ?? {};

        return may(event.membership, 'check') && state === 'open' && !(early && online) ? id : null;
    };

    const choose = (onPress) => {
        setMenuOpen(false);
        onPress();
    };

    const readAgain = () => {
        reading.confirm();
        scrollTo();
    };

    const footer = reading.outdated ? (
        <Button icon="file-edit-outline" label={t('detail.readAgain')} onPress={readAgain} />
    ) : (
        (stepWaits || steps.length > 0 || issueQr) && <NextActions stepWaits={stepWaits} steps={steps} issueQr={issueQr} />
    );

    return (
        <>
            <Frame
                title={t('detail.title', {number})}
                eventId={event.id}
                scrollRef={pageRef}
                footer={footer}
                action={menu.length > 0 && <IconAction icon="dots-vertical" label={t('menu.title')} onPress={() => setMenuOpen(true)} />}
            >
                <Section>
                    <View style={styles.head}>
                        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
                            {title}
                        </Text>
                        <Text variant="title" aria-label={t('points', {count: points, amount: format.number(points)})}>
                            {format.number(points)}
                            <Text variant="caption">{` ${t('pointsShort')}`}</Text>
                        </Text>
                    </View>
                    <View style={sheet.wrapping}>
                        <StatusChip status={status} />
                        {faction && <FactionTag faction={faction} />}
                        {progress.total > 0 && <Badge icon="checkbox-marked-circle-outline" label={t('progress', progress)} />}
                    </View>
                    <MissionSteps status={status} />
                    <MissionTimes mission={mission} event={event} />
                    <MissionNotices mission={mission} event={event} faction={faction} />
                </Section>
                <Section title={t('field.briefing')}>
                    <Text selectable tone={briefing ? 'text' : 'secondary'}>
                        {briefing || t('detail.noBriefing')}
                    </Text>
                </Section>
                {staffNote ? (
                    <Section title={t('field.staffNote')}>
                        <Text selectable>{staffNote}</Text>
                    </Section>
                ) : null}
                {mission.contest ? <MissionRivals mission={mission} /> : null}
                <MissionObjectives
                    mission={mission}
                    event={event}
                    faction={faction}
                    checkpointToCheck={checkpointToCheck}
                    onVerify={(checkpointId) => navigation.navigate('Verify', {eventId: event.id, checkpointId})}
                    onScrollTo={scrollTo}
                />
                {mission.statusHistory.length > 0 && (
                    <Section title={t('history.title')}>
                        <MissionHistory mission={mission} event={event} />
                    </Section>
                )}
            </Frame>
            <Dialog flush visible={menuOpen} title={t('detail.title', {number})} onClose={() => setMenuOpen(false)}>
                {menu.map(({key, label, onPress, ...look}) => (
                    <Row key={key} title={label} onPress={() => choose(onPress)} {...look} />
                ))}
            </Dialog>
            {question && <Confirm {...question} />}
            {repeatQuestion && <RepeatDialog {...repeatQuestion} />}
            {reasonQuestion && <ReasonDialog {...reasonQuestion} />}
        </>
    );
};

/** A mission inside a `Frame`, which is Screen or takes its props. */
export const FramedMission = ({eventId, missionId, Frame}) => {
    const {event, factionsById, load, reload} = useEventMissions(eventId);
    const mission = useSelector((state) => selectMission(state, eventId, missionId));

    return event && mission ? (
        <MissionDetail key={missionId} mission={mission} event={event} faction={factionsById.get(mission.factionId)} Frame={Frame} />
    ) : (
        <MissionGone eventId={eventId} load={load} onRetry={reload} Frame={Frame} />
    );
};

export const MissionDetailScreen = ({route: {params}}) => <FramedMission eventId={params.eventId} missionId={params.missionId} Frame={Screen} />;

const styles = StyleSheet.create({
    head: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
    title: {flexGrow: 1, flexShrink: 1},
    waiting: {flexGrow: 1, minHeight: TOUCH, justifyContent: 'center'},
});
