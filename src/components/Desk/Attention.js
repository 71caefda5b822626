import {use, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {DeskContext} from '../../contexts/DeskContext';
import {useTheme} from '../../hooks/useTheme';
import {EmptyState} from '../EmptyState/EmptyState';
import {HelpCallRow} from '../Help/HelpCallRow';
import {OutOfBoundsRow} from '../Help/OutOfBoundsRow';
import {LoadState} from '../LoadState/LoadState';
import {Notice} from '../Notice/Notice';
import {Row} from '../Row/Row';
import {AttentionTitle, GroupHeading} from './AttentionHeadings';
import {AttentionMissionRow} from './AttentionMissionRow';
import {useAttention} from './useAttention';

// So that a long group does not bury the next. Calls for help are never cut short.
const FIRST_FEW = 3;

const linesOf = ({kind, items}, unfolded) => {
    const folds = kind !== 'help' && items.length > FIRST_FEW + 1;
    const shown = folds && !unfolded ? items.slice(0, FIRST_FEW) : items;

    return [
        {key: kind, part: 'heading', kind, count: items.length},
        ...shown.map((item) => ({key: `${kind} ${item.id ?? item.membershipId}`, part: 'item', kind, item})),
        ...(folds ? [{key: `${kind} more`, part: 'more', kind, count: items.length}] : []),
    ];
};

const renderHeading = ({kind, count}) => <GroupHeading kind={kind} count={count} />;

/** The desk's first column. Each line leads to its thing. While a mission is open there, only the title and the count stay in view. */
export const Attention = ({eventId}) => {
    const {t} = useTranslation('desk');
    const {sheet} = useTheme();
    const navigation = useNavigation();
    const {wide, mapRef, chosenId, choose, close} = use(DeskContext);
    const {groups, boundsUnknown, factionsById, userId, now, load, reload} = useAttention(eventId, wide);
    const [unfolded, setUnfolded] = useState({});
    const count = groups.reduce((sum, {items}) => sum + items.length, 0);

    const renderThing = ({kind, item}) => {
        const faction = factionsById.get(item.factionId);

        if (kind === 'help') {
            return <HelpCallRow call={item} userId={userId} now={now} onPress={() => navigation.navigate('HelpCall', {eventId, helpCallId: item.id})} />;
        }
        if (kind === 'bounds') {
            return <OutOfBoundsRow row={item} faction={faction} now={now} onPress={(person) => mapRef.current.showPerson(person)} />;
        }

        return <AttentionMissionRow kind={kind} mission={item} faction={faction} now={now} onPress={() => choose(item.id)} />;
    };

    const renderMore = ({kind, count: all}) => (
        <Row
            tone="accent"
            icon={unfolded[kind] ? 'chevron-up' : 'chevron-down'}
            title={unfolded[kind] ? t('showFewer') : t('showAll', {all})}
            aside={t(`kind.${kind}`)}
            onPress={() => setUnfolded({...unfolded, [kind]: !unfolded[kind]})}
        />
    );

    const renderers = {heading: renderHeading, item: renderThing, more: renderMore};

    const empty = (
        <LoadState load={load} onRetry={reload}>
            <EmptyState icon="check-circle-outline" text={t('empty')} detail={t('emptyDetail')} />
        </LoadState>
    );

    return (
        <View role="region" aria-label={t('attention')} style={[!chosenId && sheet.grow, !wide && styles.gone]}>
            <AttentionTitle count={count} onUnfold={chosenId ? close : null} />
            <FlatList
                data={groups.flatMap((group) => linesOf(group, unfolded[group.kind]))}
                renderItem={({item}) => renderers[item.part](item)}
                ListHeaderComponent={boundsUnknown ? <Notice tone="warning" text={t('boundsUnknown')} style={styles.notice} /> : null}
                ListEmptyComponent={empty}
                initialNumToRender={20}
                windowSize={7}
                style={chosenId && styles.gone}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    gone: {display: 'none'},
    notice: {margin: 12},
});
