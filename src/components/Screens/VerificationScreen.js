import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useNavigation} from '@react-navigation/native';
import {distanceM} from '../../../rules/geo';
import {useFailureNote} from '../Verification/useFailureNote';
import {useFormat} from '../../hooks/useFormat';
import {useMyLocation} from '../../hooks/useMyLocation';
import {useSteadyOrder} from '../Verification/useSteadyOrder';
import {useTheme} from '../../hooks/useTheme';
import {selectQueuedChecks, selectRejectedChecks} from '../../reducers/checks';
import {refreshEvent} from '../../reducers/events';
import {dismissRefusal} from '../../reducers/outbox';
import {selectLoad, selectOnline, selectOpenCheckpoints} from '../../reducers/selectors';
import {CheckBanner} from '../Verification/CheckBanner';
import {EmptyState} from '../EmptyState/EmptyState';
import {LoadState} from '../LoadState/LoadState';
import {LocationNotice} from '../LocationNotice/LocationNotice';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

// The checkpoints come by mission number, which is the order without a fix.
const nearestFirst = (checkpoints, fix) =>
    fix ? checkpoints.map((checkpoint) => ({...checkpoint, awayM: distanceM(fix, checkpoint.objective)})).sort((a, b) => a.awayM - b.awayM) : checkpoints;

export const VerificationScreen = ({eventId, active}) => {
    const {t} = useTranslation('verification');
    const {sheet} = useTheme();
    const format = useFormat();
    const noteOf = useFailureNote();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const load = useSelector((state) => selectLoad(state, eventId));
    const checkpoints = useSelector((state) => selectOpenCheckpoints(state, eventId));
    const queued = useSelector((state) => selectQueuedChecks(state, eventId));
    const rejected = useSelector((state) => selectRejectedChecks(state, eventId));
    const online = useSelector(selectOnline);
    const {fix, state: locationState} = useMyLocation({watch: active});
    const {rows, hold, release} = useSteadyOrder(useMemo(() => nearestFirst(checkpoints, fix), [checkpoints, fix]));

    const renderRow = ({item: {id, mission, objective, lastFailure, awayM}}) => {
        const title = `${mission.number} ${mission.title}`;
        const detail = [objective.label, lastFailure && [t('failedBefore'), noteOf(lastFailure)].filter(Boolean).join(': ')].filter(Boolean).join('\n');
        const distance = awayM === undefined ? null : format.distance(awayM);

        return (
            <Row
                title={title}
                detail={detail}
                aside={distance}
                right={distance && <Text variant="title">{distance}</Text>}
                onPressIn={hold}
                onPressOut={release}
                onPress={() => navigation.navigate('Verify', {eventId, checkpointId: id})}
            />
        );
    };

    // While another tab is in front, location is off by design and not worth a notice.
    const lacksLocation = active && locationState !== 'on';

    const notices = (lacksLocation || queued.length > 0 || rejected.length > 0) && (
        <View style={sheet.padded}>
            <CheckBanner
                queued={queued}
                rejected={rejected}
                online={online}
                onOpenOutbox={() => navigation.navigate('Outbox')}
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
                onScrollBeginDrag={hold}
                onScrollEndDrag={release}
            />
        </LoadState>
    );
};
