import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useTheme} from '../../hooks/useTheme';
import {Chip} from '../Chip/Chip';
import {SearchField} from '../SearchField/SearchField';
import {Section} from '../Section/Section';
import {Select} from '../Select/Select';
import {Text} from '../Text/Text';

const SEARCH_FROM = 9;

export const TeamFilters = ({team, group, factions, filter, onGroup, onFilter}) => {
    const {t} = useTranslation('team');
    const {sheet} = useTheme();
    const format = useFormat();
    const control = (name) => ({value: filter[name], onChange: (value) => onFilter({...filter, [name]: value})});
    const factionOptions = [{value: '', label: t('common:all')}, ...factions.map(({id, name}) => ({value: id, label: name}))];
    const canNarrow = team.players.length >= SEARCH_FROM || Boolean(filter.query || filter.factionId);

    return (
        <Section>
            <View role="radiogroup" aria-label={t('show')} style={sheet.wrapping}>
                {['waiting', 'admitted'].map((name) => (
                    <Chip
                        key={name}
                        role="radio"
                        label={t(name, {number: format.number(team[name].length)})}
                        selected={name === group}
                        onPress={() => onGroup(name)}
                    />
                ))}
            </View>
            <Text variant="caption">{t(group === 'waiting' ? 'explain' : 'selectHint')}</Text>
            {canNarrow && <SearchField label={t('search')} {...control('query')} />}
            {canNarrow && factions.length > 1 && <Select label={t('common:faction')} options={factionOptions} {...control('factionId')} />}
        </Section>
    );
};
