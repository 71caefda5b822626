import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {TEXT_LIMITS, TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';
import {badgeOf, KIND_ICONS, OWN_TONES, titleOf} from './helpLooks';
import {useHelpCalls} from './useHelpCalls';
import {useOwnCall} from './useOwnCall';

const Band = ({icon, tone, title, detail, onPress}) => {
    const styles = useThemedSheet(describeStyles);

    return (
        <Tappable label={`${title}, ${detail}`} onPress={onPress} style={[styles.band, styles[tone]]}>
            <Icon name={icon} tone="page" />
            <View style={styles.texts}>
                <Text variant="strong" tone="page" numberOfLines={1} limit={TEXT_LIMITS.pinned}>
                    {title}
                </Text>
                <Text variant="caption" tone="page" numberOfLines={2} limit={TEXT_LIMITS.pinned}>
                    {detail}
                </Text>
            </View>
            <Icon name="chevron-right" tone="page" />
        </Tappable>
    );
};

const CallsBand = ({calls, userId, eventId}) => {
    const {t} = useTranslation('help');
    const navigation = useNavigation();
    const format = useFormat();
    const now = useNow(5000);
    const [call] = calls;
    const isOne = calls.length === 1;
    const age = t('ago', {duration: format.duration(now - Date.parse(call.calledAt))});
    const detail = [isOne ? badgeOf(t, call, userId).label : titleOf(t, call), age, call.eventId !== eventId && call.eventName];
    const open = () => navigation.navigate(...(isOne ? ['HelpCall', {eventId: call.eventId, helpCallId: call.id}] : ['HelpCalls', {}]));

    return (
        <Band
            icon={KIND_ICONS[call.kind]}
            tone={call.state === 'open' ? 'danger' : 'info'}
            title={isOne ? t('band.one', {title: titleOf(t, call)}) : t('band.several', {count: calls.length})}
            detail={detail.filter(Boolean).join(' · ')}
            onPress={open}
        />
    );
};

const OwnBand = ({eventId}) => {
    const {t} = useTranslation('help');
    const navigation = useNavigation();
    const {status, isStanding, call, unsent} = useOwnCall(eventId);
    const open = () => navigation.navigate('OwnHelpCall', {eventId});
    const detail = [t(`own.${status}.title`, {name: call.takenByName}), unsent && status !== 'unsent' && t('own.changeUnsent')];

    return isStanding ? (
        <Band icon={KIND_ICONS[call.kind]} tone={OWN_TONES[status]} title={t('own.title')} detail={detail.filter(Boolean).join(' · ')} onPress={open} />
    ) : null;
};

/** Under every header: the calls that nobody has taken or that the user has, in any event, and the user's own. A screen leaves out what it shows itself. */
export const HelpBands = ({eventId, route}) => {
    const {unclosed, userId} = useHelpCalls();
    const isShown = (call) => (route.name === 'HelpCalls' ? !route.params?.eventId || call.eventId === eventId : call.id === route.params?.helpCallId);
    const calls = unclosed.filter((call) => !call.isOwn && (call.state === 'open' || call.takenByUserId === userId) && !isShown(call));

    return (
        <>
            {calls.length > 0 && <CallsBand calls={calls} userId={userId} eventId={eventId} />}
            {eventId && route.name !== 'OwnHelpCall' ? <OwnBand eventId={eventId} /> : null}
        </>
    );
};

const describeStyles = (palette) => ({
    band: {
        minHeight: TOUCH,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 16,
        paddingVertical: 6,
        borderTopWidth: 1,
        borderColor: palette.page,
    },
    texts: {flex: 1},
    ...Object.fromEntries(['danger', 'warning', 'info', 'success'].map((tone) => [tone, {backgroundColor: palette[tone]}])),
});
