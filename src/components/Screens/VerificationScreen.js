import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {distanceM} from '../../../rules/geo';
import {useMyLocation} from '../../hooks/useMyLocation';
import {useSteadyOrder} from '../Verification/useSteadyOrder';
import {useTheme} from '../../hooks/useTheme';
import {selectOpenCheckpoints, selectQueuedChecks, selectRejectedChecks} from '../../reducers/checks';
import {refreshEvent} from '../../reducers/events';
import {dismissRefusal, sendAgain} from '../../reducers/outbox';
import {selectFactions, selectLoad, selectOnline} from '../../reducers/selectors';
import {CheckBanner} from '../Verification/CheckBanner';
import {CheckpointRow} from '../Verification/CheckpointRow';
import {EmptyState} from '../EmptyState/EmptyState';
import {LoadState} from '../LoadState/LoadState';
import {LocationNotice} from '../LocationNotice/LocationNotice';
import {PlayAgain} from '../Missions/PlayAgain';
import {QueuedChecks} from '../Verification/QueuedChecks';

// The checkpoints come by mission number, which is the order without a fix.
const nearestFirst = (checkpoints, fix) =>
    fix ? checkpoints.map((checkpoint) => ({...checkpoint, awayM: distanceM(fix, checkpoint.objective)})).sort((a, b) => a.awayM - b.awayM) : checkpoints;

export const VerificationScreen = ({eventId, active}) => {
    const {t} = useTranslation('verification');
    const {sheet} = useTheme();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const load = useSelector((state) => selectLoad(state, eventId));
    const checkpoints = useSelector((state) => selectOpenCheckpoints(state, eventId));
    const queued = useSelector((state) => selectQueuedChecks(state, eventId));
    const rejected = useSelector((state) => selectRejectedChecks(state, eventId));
    const factions = useSelector((state) => selectFactions(state, eventId));
    const [queueOpen, setQueueOpen] = useState(false);
    const online = useSelector(selectOnline);
    const {fix, state: locationState} = useMyLocation({watch: active});
    const {rows, hold, release} = useSteadyOrder(useMemo(() => nearestFirst(checkpoints, fix), [checkpoints, fix]));

    if (queueOpen && queued.length === 0) {
        setQueueOpen(false);
    }

    const verify = (checkpointId) => {
        setQueueOpen(false);
        navigation.navigate('Verify', {eventId, checkpointId});
    };

    const renderRow = ({item}) => <CheckpointRow checkpoint={item} factions={factions} onPressIn={hold} onPressOut={release} onPress={() => verify(item.id)} />;

    // While another tab is in front, location is off by design and not worth a notice.
    const lacksLocation = active && locationState !== 'on';

    const notices = (lacksLocation || queued.length > 0 || rejected.length > 0) && (
        <View style={sheet.padded}>
            <CheckBanner
                queued={queued}
                rejected={rejected}
                online={online}
                onShowQueued={() => setQueueOpen(true)}
                onOpenOutbox={() => navigation.navigate('Outbox')}
                onSendAgain={(id) => dispatch(sendAgain(id))}
                onDismiss={(id) => dispatch(dismissRefusal(id))}
            />
            {lacksLocation && <LocationNotice state={locationState} />}
        </View>
    );

    return (
        <LoadState load={load} onRetry={() => dispatch(refreshEvent(eventId))}>
            <FlatList
                data={rows}
                renderItem={renderRow}
                windowSize={7}
                contentContainerStyle={sheet.column}
                ListHeaderComponent={notices || null}
                ListEmptyComponent={<EmptyState icon="clipboard-check-outline" text={t('empty')} detail={t('emptyDetail')} />}
                ListFooterComponent={<PlayAgain eventId={eventId} />}
                onScrollBeginDrag={hold}
                onScrollEndDrag={release}
            />
            {queueOpen && <QueuedChecks checks={queued} onCheckAgain={verify} onClose={() => setQueueOpen(false)} />}
        </LoadState>
    );
};
