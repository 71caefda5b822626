import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {measureRange} from '../../../rules/checks';
import {formatCoordinates} from '../../../rules/coordinates';
import {useFailureNote} from './useFailureNote';
import {useFormat} from '../../hooks/useFormat';
import {useMyLocation} from '../../hooks/useMyLocation';
import {LocationNotice} from '../LocationNotice/LocationNotice';
import {MapView} from '../MapView/MapView';
import {Notice} from '../Notice/Notice';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

/** Where a checkpoint is, and how near the user stands. */
export const CheckTarget = ({checkpoint: {mission, objective, lastFailure}, color}) => {
    const {t} = useTranslation('verification');
    const format = useFormat();
    const noteOf = useFailureNote();
    const {fix, state} = useMyLocation({watch: true});
    const range = fix && measureRange(objective, fix);
    const objectives = useMemo(() => [{...objective, number: mission.number, status: mission.status, color}], [objective, mission, color]);

    return (
        <>
            <MapView eventId={mission.eventId} objectives={objectives} me={fix} fit="objectives" style={styles.map} />
            <Section>
                <View>
                    <Text variant="title">{objective.label}</Text>
                    <Text variant="caption">{t('target', {coordinates: formatCoordinates(objective), radius: format.distance(objective.radiusM)})}</Text>
                </View>
                <LocationNotice state={state} />
                {range && (
                    <Notice
                        tone={range.inRange ? 'success' : 'warning'}
                        title={t(range.inRange ? 'inRange' : 'outOfRange')}
                        text={t('distanceAndAccuracy', {distance: format.distance(range.distanceM), accuracy: format.distance(fix.accuracyM)})}
                    />
                )}
                {!fix && state === 'on' && <Notice icon="crosshairs-gps" text={t('searching')} />}
                {lastFailure && <Notice icon="history" title={t('failedBefore')} text={noteOf(lastFailure)} />}
            </Section>
        </>
    );
};

const styles = StyleSheet.create({
    map: {height: 200},
});
