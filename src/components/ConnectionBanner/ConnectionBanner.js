import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {useConnection} from '../../hooks/useConnection';
import {useFormat} from '../../hooks/useFormat';
import {useSlow} from '../../hooks/useSlow';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {TEXT_LIMITS, TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

/** Says when the data is old and when writes wait or were refused, and leads to the outbox. */
export const ConnectionBanner = ({eventId}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const format = useFormat();
    const styles = useThemedSheet(describeStyles);
    const {online, fetchedAt, partlyLoaded, waiting, refused} = useConnection(eventId);
    const stuck = useSlow(waiting > 0);
    const loadsSlowly = useSlow(partlyLoaded);

    const text = [
        !online && (fetchedAt ? t('offlineSince', {time: format.time(fetchedAt)}) : t('offline')),
        loadsSlowly && t('sync:partlyLoaded'),
        waiting > 0 && (stuck || !online) && t('waitingCount', {count: waiting}),
        refused > 0 && t('refusedCount', {count: refused}),
    ]
        .filter(Boolean)
        .join(' · ');

    const tone = refused > 0 ? 'danger' : 'warning';

    return text ? (
        <Tappable label={text} onPress={() => navigation.navigate('Outbox')} style={styles.banner}>
            <Icon name={refused > 0 ? 'alert-circle-outline' : online ? 'cloud-upload-outline' : 'cloud-off-outline'} size={20} tone={tone} />
            <Text variant="caption" tone={tone} limit={TEXT_LIMITS.pinned} style={styles.text}>
                {text}
            </Text>
            <Icon name="chevron-right" size={20} tone={tone} />
        </Tappable>
    ) : null;
};

const describeStyles = (palette) => ({
    banner: {minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16, borderBottomWidth: 0.5, borderColor: palette.outline},
    text: {flex: 1, fontWeight: 'bold'},
});
