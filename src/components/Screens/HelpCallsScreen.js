import {FlatList} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useMyLocation} from '../../hooks/useMyLocation';
import {useNow} from '../../hooks/useNow';
import {useTheme} from '../../hooks/useTheme';
import {EmptyState} from '../EmptyState/EmptyState';
import {HelpCallRow} from '../Help/HelpCallRow';
import {useHelpCalls} from '../Help/useHelpCalls';
import {Screen} from '../Screen/Screen';

/** An event's calls, or with no `eventId` those of all events that are not closed. */
export const HelpCallsScreen = ({navigation, route}) => {
    const {eventId} = route.params ?? {};
    const {t} = useTranslation('help');
    const {sheet} = useTheme();
    const now = useNow(5000);
    const {calls, unclosed, userId} = useHelpCalls(eventId);
    const {fix} = useMyLocation({watch: unclosed.length > 0});
    const open = (call) => navigation.navigate('HelpCall', {eventId: call.eventId, helpCallId: call.id});

    return (
        <Screen title={t('list.title')} eventId={eventId} scroll={false}>
            <FlatList
                data={eventId ? calls : unclosed}
                contentContainerStyle={sheet.column}
                renderItem={({item}) => <HelpCallRow call={item} userId={userId} now={now} me={fix} showEvent={!eventId} onPress={open} />}
                ListEmptyComponent={<EmptyState icon="lifebuoy" text={t('list.empty')} detail={t('list.emptyHint')} />}
            />
        </Screen>
    );
};
