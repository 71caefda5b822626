import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {may} from '../../../rules/access';
import {TextLimitContext} from '../../contexts/TextLimitContext';
import {useFormat} from '../../hooks/useFormat';
import {useSlow} from '../../hooks/useSlow';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {RADIUS, TEXT_LIMITS, TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';
import {useCeaseFire} from './useCeaseFire';
import {useNoticeCounts} from './useNoticeCounts';

// Unlike the band of a cease-fire in colour too, so that a glance cannot take it for one.
const NotSent = ({onWithdraw}) => {
    const {t} = useTranslation('safety');
    const styles = useThemedSheet(describeStyles);

    return (
        <View role="alert" style={[styles.band, styles.notSent]}>
            <View style={styles.texts}>
                <Text tone="page">{t('ceaseFire')}</Text>
                <Text variant="title" tone="page">
                    {t('call.notSent')}
                </Text>
            </View>
            <Tappable label={t('call.withdraw')} onPress={onWithdraw} style={styles.withdraw}>
                <Text variant="label" tone="page">
                    {t('call.withdraw')}
                </Text>
            </Tappable>
        </View>
    );
};

const InForce = ({event, ceaseFire: {noticeId, since}, notice, answerWaits, plain}) => {
    const {t} = useTranslation('safety');
    const navigation = useNavigation();
    const format = useFormat();
    const styles = useThemedSheet(describeStyles);
    const hasRollCall = may(event.membership, 'sendNotices');
    const counts = useNoticeCounts(event.id, hasRollCall && !plain ? [noticeId] : [])(noticeId);
    const answerIsStuck = useSlow(answerWaits);
    const title = t('since', {time: format.time(since)});
    const detail = answerIsStuck ? t('answerWaits') : counts ? t('acknowledgedCount', counts) : notice?.text;
    const open = () => navigation.navigate(hasRollCall ? 'RollCall' : 'Notices', {eventId: event.id, noticeId});
    const Frame = plain ? View : Tappable;

    return (
        <Frame style={styles.band} {...(!plain && {label: [title, detail].filter(Boolean).join(', '), onPress: open})}>
            <Icon name="hand-back-right" tone="onAlarm" />
            <View style={styles.texts}>
                <Text variant="strong" tone="onAlarm">
                    {title}
                </Text>
                {detail ? (
                    <Text variant="caption" tone="onAlarm" numberOfLines={2}>
                        {detail}
                    </Text>
                ) : null}
            </View>
            {!plain && <Icon name="chevron-right" tone="onAlarm" />}
        </Frame>
    );
};

/** The cease-fire that stands, which leads to its roll call unless it is `plain`, and the user's own call while it is not sent. */
export const CeaseFireBand = ({eventId, plain = false}) => {
    const status = useCeaseFire(eventId);

    return (
        <TextLimitContext value={TEXT_LIMITS.pinned}>
            {status.unsentCall ? <NotSent onWithdraw={status.withdraw} /> : status.ceaseFire && <InForce {...status} plain={plain} />}
        </TextLimitContext>
    );
};

const describeStyles = (palette) => ({
    band: {minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 6, backgroundColor: palette.alarm},
    notSent: {backgroundColor: palette.warning},
    texts: {flex: 1},
    withdraw: {minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: 10, borderWidth: 1, borderRadius: RADIUS, borderColor: palette.page},
});
