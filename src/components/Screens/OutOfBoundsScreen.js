import {FlatList} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useTheme} from '../../hooks/useTheme';
import {selectFactions, selectLayerFeatures} from '../../reducers/selectors';
import {EmptyState} from '../EmptyState/EmptyState';
import {OutOfBoundsRow} from '../Help/OutOfBoundsRow';
import {hasBounds, useOutOfBounds} from '../Help/useOutOfBounds';
import {LoadState} from '../LoadState/LoadState';
import {Notice} from '../Notice/Notice';
import {Screen} from '../Screen/Screen';
import {Section} from '../Section/Section';
import {Text} from '../Text/Text';

export const OutOfBoundsScreen = ({navigation, route}) => {
    const {eventId} = route.params;
    const {t} = useTranslation('help');
    const {sheet} = useTheme();
    const format = useFormat();
    const now = useNow(5000);
    const factions = useSelector((state) => selectFactions(state, eventId));
    const features = useSelector((state) => selectLayerFeatures(state, eventId));
    const {rows, load, retry} = useOutOfBounds(eventId);
    const show = (person) => navigation.navigate('PersonMap', {eventId, person});

    const renderRow = ({item}) => <OutOfBoundsRow row={item} faction={factions.find(({id}) => id === item.factionId)} now={now} onPress={show} />;

    const header = (
        <Section>
            {load.problem && load.fetchedAt ? <Notice tone="warning" text={t('bounds.old', {time: format.time(load.fetchedAt)})} /> : null}
            <Text variant="caption">{t('bounds.hint')}</Text>
        </Section>
    );

    const empty = hasBounds(features) ? (
        <EmptyState icon="map-marker-check-outline" text={t('bounds.empty')} />
    ) : (
        <EmptyState icon="vector-polygon" text={t('bounds.noField')} detail={t('bounds.noFieldHint')} />
    );

    return (
        <Screen title={t('bounds.title')} eventId={eventId} scroll={false}>
            <LoadState load={load} onRetry={retry}>
                <FlatList
                    data={rows}
                    keyExtractor={({membershipId}) => membershipId}
                    contentContainerStyle={sheet.column}
                    renderItem={renderRow}
                    ListHeaderComponent={header}
                    ListEmptyComponent={empty}
                />
            </LoadState>
        </Screen>
    );
};
