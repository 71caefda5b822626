import {randomUUID} from 'node:crypto';
import {layerFeatures} from '../../rules/collections/layerFeatures.js';
import {importWarnings, pictureNeedsPlace, tooManyPictures} from '../../rules/problems/layers.js';
import {LIMITS} from '../../rules/terms.js';
import {requireRoomFor} from '../collections/limits.js';
import {textFor, textPages} from '../collections/records.js';
import {groupIntoPages, idsOf, STEP_SIZE, writePages} from '../database/pages.js';
import {insertRows} from '../database/queries.js';
import {keepEdits} from '../layerImport/edits.js';
import {placeShape} from '../layerImport/placement.js';
import {readUploadedMap} from '../layerImport/readUploadedMap.js';
import {countRecognised, createInheritance, loadEarlier, sourceOf} from '../layerImport/replacing.js';
import {loadEventPlace} from './eventPlace.js';
import {loadFactions, requireFaction} from './factions.js';
import {layersTarget, removeFeatures} from './layers.js';
import {chargePictures, storePicture} from './pictures.js';
import {readInEvent} from './scope.js';
import {writeInSteps} from './steps.js';
import {chargeStorage, requireStorage, sizeOfRows} from './storage.js';

const sumOf = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

const folderOf = ({properties}) => properties.folder ?? '';

/** The file's folders in its own order. What lies in none is the folder with no name. */
const listFolders = (shapes) => {
    const counts = new Map();

    shapes.forEach((shape) => counts.set(folderOf(shape), (counts.get(folderOf(shape)) ?? 0) + 1));

    return [...counts].map(([name, count]) => ({name, count}));
};

const listWarnings = (shapes, language) =>
    Object.entries({hiddenInFile: 'hidden', swappedPlaces: 'isSwapped', farPlaces: 'isFar', descriptionShortened: 'isShortened'})
        .map(([code, mark]) => ({code, names: shapes.filter(({properties}) => properties[mark]).map(({name}) => name)}))
        .filter(({names}) => names.length > 0)
        .map(({code, names}) => ({code, count: names.length, message: importWarnings[code]({names}).describe(language)}));

const placeRows = (shapes, choice, factions, replaced) => {
    const folderLayers = new Map(listFolders(shapes).map(({name}, index) => [name, choice.folders?.[index]]));
    const kept = shapes.map((shape) => ({shape, folderLayer: folderLayers.get(folderOf(shape))})).filter(({folderLayer}) => folderLayer !== 'none');
    const rows = kept.map(({shape, folderLayer}) => placeShape(shape, {choice, folderLayer, factions}));

    if (replaced.length === 0) {
        return rows;
    }

    const inherit = createInheritance(replaced, rows);

    return rows.map((row, index) => {
        const {layer, kind, ...audience} = inherit(row);
        const {shape, folderLayer} = kept[index];
        const keepsLayer = layer && !folderLayer && !shape.properties.layer;

        return {...row, ...audience, layer: keepsLayer ? layer : row.layer, kind: row.kind ?? kind ?? null};
    });
};

const requireRoomForPictures = async ({trx, event}, added) => {
    const stored = trx.selectFrom(layerFeatures.table).select('id').where('eventId', '=', event.id).where('pictureId', 'is not', null);

    if (added > 0 && (await stored.execute()).length + added > LIMITS.pictures) {
        throw tooManyPictures();
    }
};

/** `planned` has `{row, bytes}` for each shape, if all of them fit in beside what stays. `replaced` is what goes. */
const planImport = async (scope, {shapes, sourceFile}, choice, earlier) => {
    const {trx, event} = scope;
    const {rows, replaced} = keepEdits(earlier, placeRows(shapes, choice, await loadFactions(trx, event.id), earlier));
    const planned = rows.map((row) => ({row: {eventId: event.id, sourceFile, ...row}, bytes: row.geometry.length + Buffer.byteLength(row.description ?? '')}));
    const bytes = sumOf(planned.map((item) => item.bytes)) - sumOf(replaced.map((old) => old.bytes));
    const countPictures = (features) => features.filter(({pictureId}) => pictureId).length;

    if (choice.factionId) {
        await requireFaction(scope, choice.factionId);
    }
    await requireRoomFor(scope, layerFeatures, {count: rows.length - replaced.length, bytes});
    await requireRoomForPictures(scope, countPictures(rows) - countPictures(replaced));
    await requireStorage(scope, bytes);

    return {planned, replaced};
};

const storePage = async (scope, page, pictures) => {
    const rows = page.map(({row}) => ({id: randomUUID(), ...row}));
    const ids = idsOf(rows);

    for (const picture of pictures.filter(({id}) => rows.some(({pictureId}) => pictureId === id))) {
        await storePicture(scope, picture);
    }
    await chargePictures(scope, rows);
    await chargeStorage(scope, sizeOfRows(rows));
    await insertRows(scope.trx, layerFeatures.table, rows);
    await scope.noteUndo({table: layerFeatures.table, ids});
    scope.publish({type: 'bulk'});

    return ids;
};

const previewImport = async ({db, settings}, {event, membership}, file, choice) => {
    const earlier = await loadEarlier(db, event.id, file.sourceFile);
    const scope = {trx: db, event, limits: settings.limits};
    const plan = (replaced) => planImport(scope, file, choice, replaced);
    // A file that fits only in place of its earlier self must still get as far as that offer.
    const {planned} = await plan(choice.replace ? earlier : []).catch((error) => (earlier.length > 0 ? plan(earlier) : Promise.reject(error)));

    return {
        pages: writePages(planned, ({row}) => textFor(layerFeatures, membership, row)),
        rest: {
            earlier: {count: earlier.length, recognised: earlier.length && countRecognised(earlier, file.shapes)},
            pictures: Object.fromEntries(file.pictures.map(({id, bytes}) => [id, bytes.toString('base64')])),
            unplacedPicture: file.unplacedPicture,
        },
    };
};

const saveImport = async (context, actor, {event, membership}, file, choice) => {
    if (file.unplacedPicture) {
        throw pictureNeedsPlace();
    }

    const written = await writeInSteps(context, actor, layersTarget(event.id), async (step) => {
        // A file with nothing to import must not wipe what an earlier one brought.
        const earlier = choice.replace && file.shapes.length > 0 ? await step(({trx}) => loadEarlier(trx, event.id, file.sourceFile)) : [];
        const {planned, replaced} = await step((scope) => planImport(scope, file, choice, earlier));
        const storedIds = [];

        for (const page of groupIntoPages(planned, STEP_SIZE)) {
            storedIds.push(...(await step((scope) => storePage(scope, page, file.pictures))));
        }

        return async (scope) => {
            await removeFeatures(scope, idsOf(replaced));

            return {ids: storedIds};
        };
    });

    // The repeat of an import from release 0.1.0 finds whole features.
    return {pages: textPages(context.db, layerFeatures, membership, written.ids ?? idsOf(written.features))};
};

/**
 * Gives the answer for `sendPages`. `readUpload` is called only once the actor may import.
 * The file is read before the write begins, so that it holds up no other.
 */
export const importLayerFeatures = async (context, actor, eventId, {preview, corners, swap, ...choice}, readUpload) => {
    const {language} = actor;
    const access = await readInEvent(context, actor, layersTarget(eventId));
    const upload = await readUpload();
    const near = await loadEventPlace(context.db, access.event.id);
    const file = {...(await readUploadedMap(context.workers, upload, {corners, near, swap, language})), sourceFile: sourceOf(upload.name)};
    const {shapes, skipped} = file;
    const {pages, rest} = await (preview === 'true' ? previewImport(context, access, file, choice) : saveImport(context, actor, access, file, choice));
    const hasOwnSettings = shapes.some(({properties}) => properties.layer || properties.visibility || properties.factionName);

    return {field: 'features', pages, rest: {skipped, warnings: listWarnings(shapes, language), folders: listFolders(shapes), hasOwnSettings, ...rest}};
};
