import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useNavigation} from '@react-navigation/native';
import {useSystemBack} from '../../hooks/useSystemBack';
import {useTextRoom} from '../../hooks/useTextRoom';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {TOUCH} from '../../Styles';
import {IconAction} from '../IconAction/IconAction';
import {Text} from '../Text/Text';

// The width of an average letter of the title, and what the zones beside it take.
const LETTER_WIDTH = 10.8;
const ZONES_WIDTH = 2 * TOUCH + 16;

export const Header = ({title, subtitle, back = true, onBack, action, control}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {top} = useSafeAreaInsets();
    const styles = useThemedSheet(describeStyles);
    const {width, scale, lineLimit} = useTextRoom();
    const goBack = onBack ?? navigation.goBack;
    const long = title.length * LETTER_WIDTH * Math.min(scale, lineLimit) > width - ZONES_WIDTH - (action ? TOUCH : 0) - (action && control ? TOUCH : 0);

    useSystemBack(back, goBack);

    return (
        <View style={[styles.header, {paddingTop: top + 4}]}>
            <View style={styles.zone}>{back && <IconAction icon="chevron-left" label={t('back')} onPress={goBack} />}</View>
            <View style={styles.titles}>
                <Text role="heading" aria-level={1} variant={long ? 'strong' : 'title'} center numberOfLines={2} limit={lineLimit} style={styles.title}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" center numberOfLines={1} limit={lineLimit}>
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            <View style={styles.zone}>
                {action}
                {control}
            </View>
        </View>
    );
};

const describeStyles = (palette) => ({
    header: {flexDirection: 'row', alignItems: 'center', padding: 4, backgroundColor: palette.panel, borderBottomWidth: 0.5, borderColor: palette.outline},
    zone: {minWidth: TOUCH, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center'},
    titles: {flex: 1, paddingHorizontal: 4},
    title: {fontVariant: ['small-caps']},
});
