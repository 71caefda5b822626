import {randomUUID} from 'node:crypto';
import {layerFeatures} from '../../rules/collections/layerFeatures.js';
import {startingVisibility} from '../../rules/schemas/layers.js';
import {LAYERS, LAYER_VISIBILITIES} from '../../rules/terms.js';
import {requireRoomFor} from '../collections/limits.js';
import {textFor, textPages} from '../collections/records.js';
import {groupIntoPages, idsOf, STEP_SIZE, writePages} from '../database/pages.js';
import {insertRows} from '../database/queries.js';
import {receivePages} from '../workers/pages.js';
import {loadFactions, requireFaction} from './factions.js';
import {layersTarget} from './layers.js';
import {readInEvent} from './scope.js';
import {writeInSteps} from './steps.js';
import {chargeStorage, requireStorage, sizeOfRows} from './storage.js';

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

/** Refuses shapes that do not fit, and gives the function that makes a row of one. */
const planImport = async (scope, shapes, choice) => {
    const {trx, event} = scope;
    const bytes = shapes.reduce((sum, shape) => sum + shape.bytes, 0);

    if (choice.factionId) {
        await requireFaction(scope, choice.factionId);
    }
    await requireRoomFor(scope, layerFeatures, {count: shapes.length, bytes});
    await requireStorage(scope, bytes);

    const factions = await loadFactions(trx, event.id);

    return (shape) => ({eventId: event.id, ...place(shape, choice, factions)});
};

const storePage = async (scope, newRows) => {
    const rows = newRows.map((row) => ({id: randomUUID(), ...row}));
    const ids = idsOf(rows);

    await chargeStorage(scope, sizeOfRows(rows));
    await insertRows(scope.trx, layerFeatures.table, rows);
    await scope.noteUndo({table: layerFeatures.table, ids});
    scope.publish({type: 'bulk'});

    return ids;
};

/**
 * Gives the answer for `sendPages`. `readBytes` is called only once the actor may import.
 * The file is read before the write begins, so that it holds up no other.
 */
export const importLayerFeatures = async (context, actor, eventId, {preview, ...choice}, readBytes) => {
    const {db, settings, workers} = context;
    const {event, membership} = await readInEvent(context, actor, layersTarget(eventId));
    const shapes = [];
    const input = {bytes: await readBytes(), language: actor.language};
    const {skipped} = await workers.run('readMapFile', input, {calls: {shapes: receivePages(shapes)}});
    const hasOwnSettings = shapes.some(({properties}) => ownLayer(properties) || LAYER_VISIBILITIES.includes(properties.visibility));
    const answerWith = (pages) => ({field: 'features', pages, rest: {skipped, hasOwnSettings}});

    if (preview === 'true') {
        const rowOf = await planImport({trx: db, event, limits: settings.limits}, shapes, choice);

        return answerWith(writePages(shapes, (shape) => textFor(layerFeatures, membership, rowOf(shape))));
    }

    const written = await writeInSteps(context, actor, layersTarget(eventId), async (step) => {
        const rowOf = await step((scope) => planImport(scope, shapes, choice));
        const storedIds = [];

        for (const page of groupIntoPages(shapes, STEP_SIZE)) {
            storedIds.push(...(await step((scope) => storePage(scope, page.map(rowOf)))));
        }

        return () => ({ids: storedIds});
    });

    // The repeat of an import from release 0.1.0 finds whole features.
    return answerWith(textPages(db, layerFeatures, membership, written.ids ?? idsOf(written.features)));
};
