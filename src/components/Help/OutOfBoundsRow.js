import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {FactionTag} from '../FactionTag/FactionTag';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

const LOOKS = {noGo: {icon: 'cancel', tone: 'danger'}, outside: {icon: 'map-marker-alert-outline', tone: 'warning'}};

/** One of `useOutOfBounds`' rows. `onPress` gets `{membershipId, callsign, lat, lng}`. */
export const OutOfBoundsRow = ({row, faction, now, onPress}) => {
    const {t} = useTranslation('help');
    const format = useFormat();
    const {membershipId, callsign, lat, lng, reason, since, recordedAt} = row;
    const lengthSince = (time) => ({duration: format.duration(now - Date.parse(time))});
    const lastFix = t('bounds.lastFix', lengthSince(recordedAt));

    return (
        <Row
            {...LOOKS[reason]}
            title={callsign}
            detail={t(`bounds.${reason}`, lengthSince(since))}
            aside={[lastFix, faction?.name].filter(Boolean).join(', ')}
            onPress={() => onPress({membershipId, callsign, lat, lng})}
        >
            <View style={styles.facts}>
                {faction && <FactionTag faction={faction} />}
                <Text variant="caption">{lastFix}</Text>
            </View>
        </Row>
    );
};

const styles = StyleSheet.create({
    facts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2, paddingTop: 2},
});
