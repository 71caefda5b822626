import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {rivalsOf} from '../../../rules/contests';
import {isUnderWay} from '../../../rules/missionList';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {isOver} from '../../utils/rounds';
import {Countdown} from '../Countdown/Countdown';
import {useMissionLinks} from './useMissionLinks';
import {FactionTag} from '../FactionTag/FactionTag';
import {Heading} from '../Heading/Heading';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';
import {STATUS_LOOKS} from '../../utils/statusLooks';
import {callOffKind} from '../../../rules/contests';
import {useEventMissions} from './useEventMissions';

/** A mission's times, as far as the reader gets them. It shows nothing for one that has none. */
export const MissionTimes = ({mission, event}) => {
    const {t} = useTranslation('timetable');
    const {sheet} = useTheme();
    const format = useFormat();
    const {status, offerAt, dueAt, verifyWhen = 'manual'} = mission;
    const waitsForOffer = status === 'planned' && offerAt;

    const facts = [
        waitsForOffer && t('offer.at', {time: format.time(offerAt, event)}),
        dueAt && t('due.at', {time: format.time(dueAt, event)}),
        verifyWhen !== 'manual' && status !== 'inVerification' && !isOver(mission) && t(`verifyStarts.${verifyWhen}`),
    ].filter(Boolean);

    return (
        facts.length > 0 && (
            <View style={sheet.wrapping}>
                {event.state === 'active' && waitsForOffer && <Countdown large kind="offer" time={offerAt} />}
                {event.state !== 'ended' && dueAt && isUnderWay(mission) && <Countdown large time={dueAt} />}
                <Text tone="secondary">{facts.join(' · ')}</Text>
            </View>
        )
    );
};

/** For staff: the other factions' missions in the same contest. */
export const MissionRivals = ({mission}) => {
    const {t} = useTranslation('timetable');
    const {eventId} = mission;
    const {switchTo} = useMissionLinks(eventId);
    const {missions, factionsById} = useEventMissions(eventId);

    const rivalRow = (rival) => {
        const faction = factionsById.get(rival.factionId);
        const badge = rival.calledOff
            ? {label: t(`missions:mark.${callOffKind(rival.calledOff)}`), icon: 'cancel', tone: 'danger'}
            : {label: t(`common:status.${rival.status}`), ...STATUS_LOOKS[rival.status]};

        return (
            <Row
                key={rival.id}
                left={faction && <FactionTag faction={faction} />}
                title={String(rival.number)}
                label={[faction?.name, rival.number, badge.label].join(', ')}
                badge={badge}
                onPress={() => switchTo(rival.id)}
            />
        );
    };

    const rivals = rivalsOf(mission, missions);

    return (
        <>
            <Heading text={t('missions:field.contest')} />
            <Row icon="sword-cross" title={mission.contest} detail={t(rivals.length > 0 ? 'contest.explain' : 'contest.noRivals')} />
            {rivals.map(rivalRow)}
        </>
    );
};
