import {useTranslation} from 'react-i18next';
import {Pair} from '../Pair/Pair';
import {Section} from '../Section/Section';
import {Select} from '../Select/Select';

const KINDS = {status: 'status', edited: 'edited', calledOff: 'calledOff,reinstated', check: 'check', notice: 'notice', helpCall: 'helpCall'};

export const LogFilters = ({factions, missions, filters, onChange}) => {
    const {t} = useTranslation('log');
    const ofFaction = missions.filter(({factionId}) => !filters.factionId || factionId === filters.factionId);

    const select = (field, options, alsoCleared) => (
        <Select
            label={t(`filter.${field}`)}
            options={[{value: '', label: t('common:all')}, ...options]}
            value={filters[field] ?? ''}
            onChange={(value) => onChange({...filters, ...alsoCleared, [field]: value || undefined})}
        />
    );

    const factionOptions = factions.map(({id, name}) => ({value: id, label: name}));
    const kindOptions = Object.entries(KINDS).map(([name, value]) => ({value, label: t(`kind.${name}`)}));
    const missionOptions = ofFaction.map(({id, number, title}) => ({value: id, label: `${number} ${title}`}));

    return (
        <Section>
            <Pair>
                {select('factionId', factionOptions, {missionId: undefined})}
                {select('kind', kindOptions)}
            </Pair>
            {select('missionId', missionOptions)}
        </Section>
    );
};
