// On which layer an imported shape goes, and who sees it.
import {startingVisibility} from '../../rules/schemas/layers.js';

/** Who sees a feature by the file's own word, as in our export. One meant for a faction that this event lacks goes to staff. */
const ownAudience = ({visibility, factionId, factionName}, factions) => {
    const faction = factions.find(({id}) => id === factionId) ?? factions.find(({name}) => name === factionName);
    const meant = visibility ?? (factionName && 'faction');

    return meant && {visibility: meant === 'faction' && !faction ? 'staff' : meant, factionId: faction?.id ?? null};
};

/** What the request chose wins over what the file says. Where neither names an audience, a headquarters by either's word is kept from everyone. */
const chooseAudience = (layer, properties, choice, factions) => {
    const {factionId = null} = choice;
    const visibility = choice.visibility ?? startingVisibility({layer: properties.layer === 'hq' ? 'hq' : layer, factionId});

    return (!choice.visibility && !factionId && ownAudience(properties, factions)) || {visibility, factionId};
};

/** A shape's row. `folderLayer` is the layer that the request gave its folder. What the file hides is for staff, whatever was chosen. */
export const placeShape = ({name, geometry, properties}, {choice, folderLayer, factions}) => {
    const {kind = null, color = null, description, folder, pictureId = null, opacityPercent = null} = properties;
    const layer = pictureId ? 'terrain' : (folderLayer ?? choice.layer ?? properties.layer ?? 'terrain');
    const audience = chooseAudience(layer, properties, choice, factions);
    // "Everyone" was chosen for the whole file, and not for the one folder of headquarters in it.
    const isSecretFolder = folderLayer === 'hq' && choice.layer !== 'hq' && audience.visibility === 'everyone';

    return {
        ...{layer, name, geometry, kind, color, description: description || null, folder: folder || null, pictureId, opacityPercent},
        ...audience,
        ...(isSecretFolder && {visibility: startingVisibility({layer: 'hq', factionId: audience.factionId})}),
        ...(properties.hidden && {visibility: 'staff'}),
    };
};
