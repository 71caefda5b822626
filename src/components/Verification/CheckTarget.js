import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatCoordinates} from '../../../rules/coordinates';
import {useFailureNote} from './useFailureNote';
import {useFormat} from '../../hooks/useFormat';
import {useMyLocation} from '../../hooks/useMyLocation';
import {Badge} from '../Badge/Badge';
import {FactionTag} from '../FactionTag/FactionTag';
import {LocationNotice} from '../LocationNotice/LocationNotice';
import {MapView} from '../MapView/MapView';
import {Notice} from '../Notice/Notice';
import {RangeNotice} from './RangeNotice';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

/** Where a checkpoint is, and how near the user stands. A contested one has no `faction`. */
export const CheckTarget = ({checkpoint: {mission, objective, lastFailure, early}, faction, contested}) => {
    const {t} = useTranslation('verification');
    const format = useFormat();
    const noteOf = useFailureNote();
    const {fix, state} = useMyLocation({watch: true});
    const color = faction?.color;
    const number = contested ? undefined : mission.number;
    const objectives = useMemo(() => [{...objective, number, status: mission.status, color}], [objective, number, mission, color]);

    return (
        <>
            <MapView eventId={mission.eventId} objectives={objectives} me={fix} fit="objectives" style={styles.map} />
            <Section>
                <View>
                    <View style={styles.head}>
                        <Text variant="title" style={styles.label}>
                            {objective.label}
                        </Text>
                        {faction && <FactionTag faction={faction} />}
                        {contested && <Badge icon="sword-cross" tone="accent" label={t('timetable:contested')} />}
                    </View>
                    <Text variant="caption">{t('target', {coordinates: formatCoordinates(objective), radius: format.distance(objective.radiusM)})}</Text>
                </View>
                <LocationNotice state={state} />
                {fix && <RangeNotice objective={objective} fix={fix} />}
                {!fix && state === 'on' && <Notice icon="crosshairs-gps" text={t('searching')} />}
                {mission.contest && !contested ? <Notice icon="sword-cross" text={t('holder.onlySide')} /> : null}
                {early && <Notice icon="clock-outline" text={t('early.explain')} />}
                {lastFailure && <Notice icon="history" title={t('failedBefore')} text={noteOf(lastFailure)} />}
            </Section>
        </>
    );
};

const styles = StyleSheet.create({
    map: {height: 200},
    head: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
    label: {flexShrink: 1},
});
