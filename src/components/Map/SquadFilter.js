import {useTranslation} from 'react-i18next';
import {Select} from '../Select/Select';
import {useSquads} from './useSquads';

/** A picker and not chips, since a large event has hundreds of squads. It shows nothing where there are none. */
export const SquadFilter = ({eventId, sides, filter, onFilter}) => {
    const {t} = useTranslation('team');
    const squads = useSquads(eventId);
    const [chosen = ''] = filter.squads;

    const options = sides.flatMap((side) =>
        squads.filter(({sideId}) => sideId === side.id).map(({key, name}) => ({value: key, label: sides.length > 1 ? `${side.name} · ${name}` : name})),
    );

    return options.length > 0 || chosen ? (
        <Select
            label={t('onlySquad')}
            options={[{value: '', label: t('common:all')}, ...options]}
            value={chosen}
            onChange={(key) => onFilter({...filter, squads: key ? [key] : []})}
        />
    ) : null;
};
