import {randomUUID} from 'node:crypto';
import {layerFeatures} from '../../rules/collections/layerFeatures.js';
import {startingVisibility} from '../../rules/schemas/layers.js';
import {LAYERS, LAYER_VISIBILITIES} from '../../rules/terms.js';
import {requireRoom, requireRoomFor} from '../collections/limits.js';
import {asColumns} from '../collections/records.js';
import {insertRows} from '../database/queries.js';
import {loadFactions, requireFaction} from './factions.js';
import {asFeature, layersTarget} from './layers.js';
import {readInEvent, writeInEvent} from './scope.js';

const ownLayer = ({layer}) => (LAYERS.includes(layer) ? layer : null);

/** Who sees a feature by the file's own word, as in our export. One meant for a faction that this event lacks goes to staff. */
const ownAudience = ({visibility, factionId, factionName}, factions) => {
    if (!LAYER_VISIBILITIES.includes(visibility)) {
        return null;
    }

    const faction = factions.find(({id}) => id === factionId) ?? factions.find(({name}) => name === factionName);

    return {visibility: visibility === 'faction' && !faction ? 'staff' : visibility, factionId: faction?.id ?? null};
};

/** What the request chose wins over what the file says. Where neither names an audience, a headquarters by either's word is kept from everyone. */
const place = ({name, geometry, properties}, choice, factions) => {
    const layer = choice.layer ?? ownLayer(properties) ?? 'terrain';
    const {factionId = null} = choice;
    const visibility = choice.visibility ?? startingVisibility({layer: ownLayer(properties) === 'hq' ? 'hq' : layer, factionId});
    const chosen = choice.visibility || factionId;

    return {layer, name, geometry, ...((!chosen && ownAudience(properties, factions)) || {visibility, factionId})};
};

const planImport = async (db, event, {shapes}, choice) => {
    if (choice.factionId) {
        await requireFaction({trx: db, event}, choice.factionId);
    }
    await requireRoomFor(db, layerFeatures, event.id, shapes.length);

    const factions = await loadFactions(db, event.id);

    return shapes.map((shape) => ({eventId: event.id, ...place(shape, choice, factions)}));
};

/** `readBytes` is called only once the actor may import. The file is read outside the transaction, so that it holds up no other write. */
export const importLayerFeatures = async (context, actor, eventId, {preview, ...choice}, readBytes) => {
    const {event} = await readInEvent(context, actor, layersTarget(eventId));
    const file = await context.workers.run('readMapFile', {bytes: await readBytes(), language: actor.language});

    const answer = (planned) => ({
        features: planned.map(asFeature),
        skipped: file.skipped,
        hasOwnSettings: file.shapes.some(({properties}) => ownLayer(properties) || LAYER_VISIBILITIES.includes(properties.visibility)),
    });

    if (preview === 'true') {
        return answer(await planImport(context.db, event, file, choice));
    }

    return writeInEvent(context, actor, layersTarget(eventId), async (scope) => {
        const {trx, publish} = scope;
        const planned = (await planImport(trx, event, file, choice)).map((fields) => ({id: randomUUID(), ...fields}));
        const rows = planned.map((fields) => asColumns(layerFeatures, fields));

        await requireRoom(scope, layerFeatures, {rows});
        await insertRows(trx, 'layerFeatures', rows);
        publish({type: 'bulk'});

        return answer(planned);
    });
};
