import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {startingVisibility} from '../../../rules/schemas/layers';
import {LAYERS} from '../../../rules/terms';
import {Choice} from '../Choice/Choice';

/** A feature's layer, its faction, and who sees it. A change of the first two may narrow the third, but never widens it beyond what was stored or picked. */
export const LayerFields = ({values: {layer, factionId, visibility}, factions, hasLayer = true, onChange}) => {
    const {t} = useTranslation('layers');
    const [widest, setWidest] = useState(visibility);
    const faction = factions.find(({id}) => id === factionId);

    const chooseLayer = (chosen) =>
        onChange({layer: chosen, visibility: chosen === 'hq' && visibility === 'everyone' ? startingVisibility({layer: chosen, factionId}) : visibility});

    const chooseFaction = (chosen) => {
        if (chosen) {
            onChange({factionId: chosen, visibility: factionId || widest === 'staff' ? visibility : 'faction'});
        } else {
            onChange({factionId: null, visibility: visibility === 'faction' ? 'staff' : visibility});
        }
    };

    const chooseVisibility = (chosen) => {
        setWidest(chosen);
        onChange({visibility: chosen});
    };

    const audiences = ['everyone', ...(faction ? ['faction'] : []), 'staff'];

    return (
        <>
            {hasLayer && (
                <Choice label={t('layer')} options={LAYERS.map((value) => ({value, label: t(`common:layer.${value}`)}))} value={layer} onChange={chooseLayer} />
            )}
            {factions.length > 0 && (
                <Choice
                    label={t('common:faction')}
                    options={[{value: null, label: t('noFaction')}, ...factions.map(({id, name, color}) => ({value: id, label: name, color}))]}
                    value={factionId}
                    onChange={chooseFaction}
                />
            )}
            <Choice
                label={t('visibility')}
                hint={t(`audienceHint.${visibility}`, {faction: faction?.name})}
                options={audiences.map((value) => ({value, label: t(`audience.${value}`, {faction: faction?.name})}))}
                value={visibility}
                onChange={chooseVisibility}
            />
        </>
    );
};
