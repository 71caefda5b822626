import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {TEXT_LIMITS, TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

const LOOKS = {
    help: {icon: 'lifebuoy', tone: 'danger'},
    bounds: {icon: 'map-marker-alert-outline', tone: 'warning'},
    declined: {icon: 'close-octagon-outline', tone: 'danger'},
    failed: {icon: 'map-marker-remove-outline', tone: 'danger'},
    overdue: {icon: 'clock-alert-outline', tone: 'danger'},
    unread: {icon: 'eye-off-outline', tone: 'warning'},
    unanswered: {icon: 'message-reply-outline', tone: 'info'},
};

/** The column's title with its count. While a mission covers the list, `onUnfold` brings it back. */
export const AttentionTitle = ({count, onUnfold}) => {
    const {t} = useTranslation('desk');
    const styles = useThemedSheet(describeStyles);
    const title = count > 0 ? `${t('attention')} · ${count}` : t('attention');
    const Frame = onUnfold ? Tappable : View;
    const meaning = onUnfold ? {label: title, 'aria-expanded': false, onPress: onUnfold} : {accessible: true, role: 'heading', 'aria-level': 2};

    return (
        <Frame style={styles.title} {...meaning}>
            <Text variant="label" tone={count > 0 ? 'accent' : 'secondary'} numberOfLines={1} limit={TEXT_LIMITS.pinned} style={styles.words}>
                {title}
            </Text>
            {onUnfold ? <Icon name="chevron-down" tone="secondary" /> : null}
        </Frame>
    );
};

export const GroupHeading = ({kind, count}) => {
    const {t} = useTranslation('desk');
    const styles = useThemedSheet(describeStyles);
    const {icon, tone} = LOOKS[kind];

    return (
        <View style={styles.group}>
            <Icon name={icon} size={20} tone={tone} />
            <Text role="heading" aria-level={3} variant="label" tone={tone} style={styles.words}>
                {`${t(`kind.${kind}`)} · ${count}`}
            </Text>
        </View>
    );
};

const describeStyles = (palette) => {
    const line = {flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16, borderBottomWidth: 0.5};

    return {
        title: {...line, minHeight: TOUCH + 1, borderColor: palette.outline},
        group: {...line, paddingVertical: 6, backgroundColor: palette.panel, borderColor: palette.hairline},
        words: {flex: 1},
    };
};
