import {useTranslation} from 'react-i18next';
import {ROLES} from '../../../rules/terms';
import {useChoices} from '../../hooks/useChoices';
import {Pair} from '../Pair/Pair';
import {SearchField} from '../SearchField/SearchField';
import {Section} from '../Section/Section';
import {Select} from '../Select/Select';

export const MemberFilters = ({filter, sides, onChange}) => {
    const {t} = useTranslation('events');
    const choices = useChoices();
    const all = {value: '', label: t('common:all')};
    const control = (name) => ({value: filter[name], onChange: (value) => onChange({...filter, [name]: value})});

    return (
        <Section>
            <SearchField label={t('members.search')} {...control('query')} />
            <Pair>
                {sides.length > 1 && (
                    <Select label={t('common:faction')} options={[all, ...sides.map(({id, name}) => ({value: id, label: name}))]} {...control('sideId')} />
                )}
                <Select label={t('members.role')} options={[all, ...choices('role', ROLES)]} {...control('role')} />
            </Pair>
        </Section>
    );
};
