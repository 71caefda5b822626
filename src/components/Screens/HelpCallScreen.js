import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {boxAround} from '../../../rules/boxes';
import {useMyLocation} from '../../hooks/useMyLocation';
import {useTheme} from '../../hooks/useTheme';
import {useToast} from '../../hooks/useToast';
import {refreshEvent} from '../../reducers/events';
import {selectOpenEventId} from '../../reducers/selectors';
import {EmptyState} from '../EmptyState/EmptyState';
import {HelpCallActions} from '../Help/HelpCallActions';
import {HelpCallDetails} from '../Help/HelpCallDetails';
import {hasPlace, markOf, titleOf} from '../Help/helpLooks';
import {useHelpCalls} from '../Help/useHelpCalls';
import {MapView} from '../MapView/MapView';
import {MapWithPanel} from '../MapWithPanel/MapWithPanel';
import {PageScroll} from '../PageScroll/PageScroll';
import {Screen} from '../Screen/Screen';

const MARGIN_M = 120;

// The view takes in the user's first fix, and then holds still while they walk.
const CallMap = ({call, me}) => {
    const {t} = useTranslation('help');
    const {sheet} = useTheme();
    const [start, setStart] = useState(me);

    if (me && !start) {
        setStart(me);
    }

    const fit = boxAround(start ? [call, start] : [call], MARGIN_M);
    const marks = [{...markOf(t, call), destination: true}];

    return <MapView explainFeatures eventId={call.eventId} marks={marks} me={me} fit={fit} style={sheet.grow} />;
};

/** One call, for staff: where it is, the way there, and who has it. It may belong to another event than the open one. */
export const HelpCallScreen = ({navigation, route}) => {
    const {eventId, helpCallId} = route.params;
    const {t} = useTranslation('help');
    const {sheet} = useTheme();
    const dispatch = useDispatch();
    const toast = useToast();
    const isOpenEvent = useSelector(selectOpenEventId) === eventId;
    const {calls, userId} = useHelpCalls(eventId);
    const call = calls.find(({id}) => id === helpCallId);
    const isOnMap = Boolean(call) && hasPlace(call);
    const {fix, request} = useMyLocation({watch: isOnMap});

    useEffect(() => {
        if (!isOpenEvent) {
            dispatch(refreshEvent(eventId));
        }
    }, [dispatch, eventId, isOpenEvent]);

    if (!call) {
        return (
            <Screen title={t('list.title')} eventId={eventId}>
                <EmptyState icon="lifebuoy" text={t('detail.gone')} action={{label: t('common:back'), onPress: navigation.goBack}} />
            </Screen>
        );
    }

    const locate = async () => (await request()) || toast(t('map:noFix'), {tone: 'warning'});
    const find = () => navigation.navigate('PersonMap', {eventId, person: {membershipId: call.membershipId, callsign: call.callsign}});
    const isOver = (call.waitingTo ?? call.state) === 'closed';

    const details = (
        <PageScroll contentContainerStyle={[sheet.column, sheet.padded]}>
            <HelpCallDetails call={call} userId={userId} me={fix} onLocate={locate} onFind={isOpenEvent ? find : undefined} />
        </PageScroll>
    );

    return (
        <Screen
            title={titleOf(t, call)}
            subtitle={call.eventName}
            eventId={eventId}
            scroll={false}
            footer={!isOver && <HelpCallActions call={call} userId={userId} />}
        >
            {isOnMap ? (
                <MapWithPanel size="content" map={<CallMap call={call} me={fix} />}>
                    {details}
                </MapWithPanel>
            ) : (
                details
            )}
        </Screen>
    );
};
