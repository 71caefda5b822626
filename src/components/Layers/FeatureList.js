import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {FeatureRow} from './FeatureRow';
import {Heading} from '../Heading/Heading';
import {IconAction} from '../IconAction/IconAction';
import {SearchField} from '../SearchField/SearchField';
import {Text} from '../Text/Text';

const SEARCH_FROM = 9;

/** `shown` of `total` features, with a search once there are many. `empty` stands in when there are none at all. */
export const FeatureList = ({shown, total, factions, query, expanded, empty, onQuery, onExpand, onSelect}) => {
    const {t} = useTranslation('layers');
    const {sheet} = useTheme();

    if (total === 0) {
        return empty;
    }

    return (
        <>
            <Heading text={t(shown.length < total ? 'countShown' : 'count', {count: total, shown: shown.length})} />
            {(total >= SEARCH_FROM || query !== '') && (
                <View style={[sheet.inline, styles.tools]}>
                    <SearchField label={t('search')} value={query} onChange={onQuery} onFocus={() => onExpand(true)} style={sheet.grow} />
                    <IconAction
                        icon={expanded ? 'chevron-down' : 'chevron-up'}
                        label={t(expanded ? 'moreMap' : 'moreList')}
                        onPress={() => onExpand(!expanded)}
                    />
                </View>
            )}
            <FlatList
                data={shown}
                windowSize={5}
                keyboardShouldPersistTaps="handled"
                renderItem={({item}) => <FeatureRow feature={item} factions={factions} onPress={() => onSelect(item)} />}
                ListEmptyComponent={
                    <Text tone="secondary" center style={sheet.padded}>
                        {t('noMatch')}
                    </Text>
                }
            />
        </>
    );
};

const styles = StyleSheet.create({
    tools: {paddingLeft: 16, paddingRight: 8, paddingVertical: 8},
});
