import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isStaff} from '../../../rules/access';
import {useTheme} from '../../hooks/useTheme';
import {hasTimes} from '../../utils/timetableRows';
import {Chip} from '../Chip/Chip';
import {LoadState} from '../LoadState/LoadState';
import {MissionList} from '../Missions/MissionList';
import {Timetable} from '../Missions/Timetable';
import {useEventMissions} from '../Missions/useEventMissions';

const VIEW_ICONS = {list: 'format-list-bulleted', timetable: 'timetable'};

export const MissionsScreen = ({eventId}) => {
    const {t} = useTranslation('timetable');
    const {sheet} = useTheme();
    const {event, factions, missions, load, reload} = useEventMissions(eventId);
    const [view, setView] = useState('list');
    // Factions come with the first page of missions. The time of the last fetch is known before the cached records are read.
    const stored = factions.length > 0 || (Boolean(load.fetchedAt) && !load.loading);
    const hasTimetable = Boolean(event) && isStaff(event.membership) && missions.some(hasTimes);

    return (
        <LoadState load={load} ready={Boolean(event && (stored || event.waiting))} onRetry={reload}>
            {hasTimetable && (
                <View role="radiogroup" aria-label={t('view.title')} style={[sheet.column, sheet.inline, styles.views]}>
                    {Object.entries(VIEW_ICONS).map(([key, icon]) => (
                        <View key={key} style={sheet.grow}>
                            <Chip role="radio" icon={icon} label={t(`view.${key}`)} selected={key === view} onPress={() => setView(key)} />
                        </View>
                    ))}
                </View>
            )}
            {hasTimetable && view === 'timetable' ? <Timetable eventId={eventId} onMissing={() => setView('list')} /> : <MissionList eventId={eventId} />}
        </LoadState>
    );
};

const styles = StyleSheet.create({
    views: {paddingHorizontal: 12, paddingTop: 8, paddingBottom: 4},
});
