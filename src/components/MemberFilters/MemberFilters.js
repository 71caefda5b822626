import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {ROLES} from '../../../rules/terms';
import {useChoices} from '../../hooks/useChoices';
import {useTheme} from '../../hooks/useTheme';
import {SearchField} from '../SearchField/SearchField';
import {Section} from '../Section/Section';
import {Select} from '../Select/Select';

export const MemberFilters = ({filter, sides, onChange}) => {
    const {t} = useTranslation('events');
    const {sheet} = useTheme();
    const choices = useChoices();
    const all = {value: '', label: t('common:all')};
    const control = (name) => ({value: filter[name], onChange: (value) => onChange({...filter, [name]: value})});

    return (
        <Section>
            <SearchField label={t('members.search')} {...control('query')} />
            <View style={[sheet.inline, {alignItems: 'flex-start'}]}>
                {sides.length > 1 && (
                    <Select
                        label={t('common:faction')}
                        style={sheet.grow}
                        options={[all, ...sides.map(({id, name}) => ({value: id, label: name}))]}
                        {...control('sideId')}
                    />
                )}
                <Select label={t('members.role')} style={sheet.grow} options={[all, ...choices('role', ROLES)]} {...control('role')} />
            </View>
        </Section>
    );
};
