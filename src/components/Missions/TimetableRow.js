import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useTextRoom} from '../../hooks/useTextRoom';
import {useTheme} from '../../hooks/useTheme';
import {sized} from '../../Styles';
import {nextTimeOf} from '../../utils/timetableRows';
import {Countdown} from '../Countdown/Countdown';
import {FactionTag} from '../FactionTag/FactionTag';
import {Mark} from '../Mark/Mark';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';
import {StatusChip} from './StatusChip';

/** `missed` is for an offer whose due time has passed, which the timetable leaves to a game master. */
export const TimetableRow = memo(({ref, mission, faction, event, missed, chosen, onPress}) => {
    const {t} = useTranslation('timetable');
    const {sheet} = useTheme();
    const format = useFormat();
    const {scale} = useTextRoom();
    const {status, offerAt, contest} = mission;
    const time = nextTimeOf(mission);
    const shownTime = time ? format.time(time, event) : '–';
    const title = `${mission.number} ${mission.title}`;
    const needsOffer = missed || status === 'declined' || (status === 'planned' && !offerAt);
    const marks = [
        contest && {icon: 'sword-cross', tone: 'secondary', label: t('contested')},
        needsOffer && {icon: 'hand-back-right-outline', tone: 'warning', label: t('view.byHand')},
    ].filter(Boolean);

    return (
        <Row
            ref={ref}
            aria-current={chosen}
            style={chosen && sheet.chosen}
            title={title}
            label={[time && shownTime, title, faction?.name, t(`common:status.${status}`), ...marks.map(({label}) => label)].filter(Boolean).join(', ')}
            left={
                <Text variant="strong" style={[styles.time, {width: sized(56) * scale}]}>
                    {shownTime}
                </Text>
            }
            onPress={() => onPress(mission)}
        >
            <View style={styles.facts}>
                {faction && <FactionTag faction={faction} />}
                {status !== 'planned' && <StatusChip status={status} />}
                {marks.map((mark) => (
                    <Mark key={mark.icon} {...mark} />
                ))}
                {time && event.state !== 'ended' && <Countdown kind={status === 'planned' && offerAt ? 'offer' : 'due'} time={time} />}
            </View>
        </Row>
    );
});

const styles = StyleSheet.create({
    time: {fontVariant: ['tabular-nums']},
    facts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4, paddingTop: 2},
});
