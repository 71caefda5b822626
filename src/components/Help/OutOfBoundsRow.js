import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {FactionTag} from '../FactionTag/FactionTag';
import {Row} from '../Row/Row';

const LOOKS = {noGo: {icon: 'cancel', tone: 'danger'}, outside: {icon: 'map-marker-alert-outline', tone: 'warning'}};

/** One of `useOutOfBounds`' rows. `onPress` gets `{membershipId, callsign, lat, lng}`. */
export const OutOfBoundsRow = ({row, faction, now, onPress}) => {
    const {t} = useTranslation('help');
    const format = useFormat();
    const {membershipId, callsign, lat, lng, reason, since, recordedAt} = row;
    const lengthSince = (time) => ({duration: format.duration(now - Date.parse(time))});

    return (
        <Row
            {...LOOKS[reason]}
            title={callsign}
            detail={`${t(`bounds.${reason}`, lengthSince(since))}\n${t('bounds.lastFix', lengthSince(recordedAt))}`}
            aside={faction?.name}
            onPress={() => onPress({membershipId, callsign, lat, lng})}
        >
            {faction && (
                <View style={styles.faction}>
                    <FactionTag faction={faction} />
                </View>
            )}
        </Row>
    );
};

const styles = StyleSheet.create({
    faction: {flexDirection: 'row', paddingTop: 4},
});
