import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatCoordinates, formatGridReference} from '../../../rules/coordinates';
import {useCopy} from '../../hooks/useCopy';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, TOUCH} from '../../Styles';
import {Icon} from '../Icon/Icon';
import {Tappable} from '../Tappable/Tappable';
import {Text} from '../Text/Text';

const Copyable = ({text, label}) => {
    const {palette} = useTheme();
    const copy = useCopy();

    return (
        <Tappable label={label} onPress={() => copy(text)} style={[styles.copyable, {borderColor: palette.hairline}]}>
            <Text variant="caption" tone="text">
                {text}
            </Text>
            <Icon name="content-copy" size={14} tone="accent" />
        </Tappable>
    );
};

/** A place's coordinates and grid reference. A tap copies one. */
export const PlaceReference = ({place}) => {
    const {t} = useTranslation('map');
    const coordinates = formatCoordinates(place);
    const gridReference = formatGridReference(place);

    return (
        <View style={styles.line}>
            <Copyable text={coordinates} label={t('card.copyCoordinates', {text: coordinates})} />
            {gridReference ? <Copyable text={gridReference} label={t('card.copyGridReference', {text: gridReference})} /> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    line: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
    copyable: {
        flexGrow: 1,
        minHeight: TOUCH,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        paddingHorizontal: 4,
        borderWidth: 1,
        borderRadius: RADIUS,
    },
});
