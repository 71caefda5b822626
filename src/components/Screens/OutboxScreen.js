import {SectionList, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useTheme} from '../../hooks/useTheme';
import {useWrite} from '../../hooks/useWrite';
import {readContent} from '../../reducers/cached';
import {dismissRefusal, sendAgain, sendNow, sendWithoutPhoto, takeBack} from '../../reducers/outbox';
import {selectCacheHealthy, selectEvents, selectOnline, selectOutbox, selectRefusedWrites} from '../../reducers/selectors';
import {Button} from '../Button/Button';
import {EmptyState} from '../EmptyState/EmptyState';
import {Heading} from '../Heading/Heading';
import {Notice} from '../Notice/Notice';
import {OutboxCard} from '../Outbox/OutboxCard';
import {placeToReopen} from '../Outbox/reopening';
import {Screen} from '../Screen/Screen';

export const OutboxScreen = ({navigation}) => {
    const {t} = useTranslation('account');
    const {sheet} = useTheme();
    const dispatch = useDispatch();
    const write = useWrite();
    const online = useSelector(selectOnline);
    const cacheHealthy = useSelector(selectCacheHealthy);
    const waiting = useSelector(selectOutbox);
    const refused = useSelector(selectRefusedWrites);
    const events = useSelector(selectEvents);

    // The write may belong to an event that is not open.
    const reopen = async ({screen, params}) => {
        await (params.eventId && dispatch(readContent(params.eventId)));
        navigation.navigate(screen, params);
    };

    const placeFor = (item) => {
        const place = item.refused ? placeToReopen(item) : null;
        const eventId = place?.params.eventId;

        return !eventId || events.some(({id}) => id === eventId) ? place : null;
    };

    const sections = [
        {title: t('outbox.refused'), data: refused},
        {title: t('common:waiting'), data: waiting},
    ].filter(({data}) => data.length > 0);

    const header = (!online || !cacheHealthy) && (
        <View style={sheet.padded}>
            {!online && <Notice tone="warning" icon="cloud-off-outline" title={t('common:offline')} text={t('outbox.offline')} />}
            {!cacheHealthy && <Notice tone="danger" text={t('sync:problem.cacheNotSaved')} />}
        </View>
    );

    return (
        <Screen
            title={t('outbox.title')}
            scroll={false}
            banner={false}
            footer={waiting.length > 0 && <Button icon="send-outline" label={t('outbox.sendNow')} onPress={() => dispatch(sendNow())} />}
        >
            <SectionList
                sections={sections}
                contentContainerStyle={sheet.column}
                ListHeaderComponent={header || null}
                ListEmptyComponent={<EmptyState icon="cloud-check-outline" text={t('outbox.empty')} />}
                renderSectionHeader={({section}) => <Heading text={section.title} />}
                renderItem={({item}) => (
                    <OutboxCard
                        item={item}
                        place={placeFor(item)}
                        onReopen={reopen}
                        onSendAgain={() => write(sendAgain(item.id))}
                        onDropPhoto={() => write(sendWithoutPhoto(item.id))}
                        onTakeBack={() => write(takeBack(item.id))}
                        onDismiss={() => write(dismissRefusal(item.id))}
                    />
                )}
            />
        </Screen>
    );
};
