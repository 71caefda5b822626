import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {sized, TEXT_LIMITS} from '../../Styles';
import {describeWay} from '../../utils/way';
import {Button} from '../Button/Button';
import {PlaceReference} from '../PlaceReference/PlaceReference';
import {Text} from '../Text/Text';

/** How far a place is from the user and in which direction, large enough to read while walking, and its references for the radio. */
export const WalkTo = ({place, me, onLocate}) => {
    const {t} = useTranslation('map');
    const format = useFormat();

    return (
        <View style={styles.walk}>
            {me ? (
                <View>
                    <Text variant="caption">{t('card.fromMe')}</Text>
                    <Text variant="title" limit={TEXT_LIMITS.pinned} style={styles.way}>
                        {describeWay({t, format}, me, place)}
                    </Text>
                </View>
            ) : (
                <Button variant="quiet" icon="crosshairs-gps" label={t('help:walk.locate')} onPress={onLocate} />
            )}
            <PlaceReference place={place} />
        </View>
    );
};

const styles = StyleSheet.create({
    walk: {gap: 6},
    way: {fontSize: sized(28), lineHeight: sized(34)},
});
