// A file is read and its rows are planned in a worker thread, before the write begins, so that it holds up no other.
// The write then checks that the factions and the features to replace are as they were, and the file is planned again if not.

import {setImmediate} from 'node:timers/promises';
import {factions} from '../../rules/collections/factions.js';
import {layerFeatures} from '../../rules/collections/layerFeatures.js';
import {layersKeepChanging, pictureNeedsPlace, tooManyPictures} from '../../rules/problems/layers.js';
import {Problem} from '../../rules/problems/problem.js';
import {LIMITS} from '../../rules/terms.js';
import {countChanges} from '../collections/heads.js';
import {requireRoomFor} from '../collections/limits.js';
import {textPages} from '../collections/records.js';
import {idsOf} from '../database/pages.js';
import {insertRows} from '../database/queries.js';
import {streamRows} from '../database/stream.js';
import {preparePictures} from '../layerImport/pictures.js';
import {sourceOf} from '../layerImport/replacing.js';
import {servePages} from '../workers/pages.js';
import {packProblem} from '../workers/problems.js';
import {loadEventPlace} from './eventPlace.js';
import {loadFactions, requireFaction} from './factions.js';
import {layersTarget} from './layers.js';
import {chargePictures, storePicture} from './pictures.js';
import {readInEvent} from './scope.js';
import {OutdatedPlan, planUntilCurrent, writeInSteps} from './steps.js';
import {chargeStorage, requireStorage, sizeOfRows} from './storage.js';

const asBuffer = (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

const selectFeatures = (db, eventId) => db.selectFrom(layerFeatures.table).where('eventId', '=', eventId);

const requireRoomForPictures = async ({trx, event}, added) => {
    const stored = selectFeatures(trx, event.id).select('id').where('pictureId', 'is not', null);

    if (added > 0 && (await stored.execute()).length + added > LIMITS.pictures) {
        throw tooManyPictures();
    }
};

const requireFit = async (scope, choice, {count, bytes, pictures}) => {
    if (choice.factionId) {
        await requireFaction(scope, choice.factionId);
    }
    await requireRoomFor(scope, layerFeatures, {count, bytes});
    await requireRoomForPictures(scope, pictures);
    await requireStorage(scope, bytes);
};

const readingScope = ({db, settings}, event) => ({trx: db, event, limits: settings.limits});

const planFile = async (context, {event, membership}, {upload, choice, ...options}) => {
    const {db, workers} = context;
    const sourceFile = sourceOf(upload.name);
    const target = {eventId: event.id, sourceFile, choice, factions: await loadFactions(db, event.id)};
    const selectEarlier = (reader) => selectFeatures(reader, event.id).selectAll().where('sourceFile', '=', sourceFile);
    const pictures = [];
    const pages = [];

    const calls = {
        earlier: servePages(() => streamRows(context, selectEarlier)),
        fits: (growth) =>
            requireFit(readingScope(context, event), choice, growth).then(
                () => true,
                (error) => (error instanceof Problem ? false : Promise.reject(error)),
            ),
        preparePictures: async (originals) => {
            const prepared = await preparePictures(originals.map(({bytes, geometry}) => ({bytes: asBuffer(bytes), geometry})));

            pictures.push(...prepared.filter(({reason}) => !reason));

            return prepared.map(({reason, bytes, ...picture}) => (reason ? {reason: packProblem(reason)} : picture));
        },
        page: (bytes) => pages.push(asBuffer(bytes)),
    };
    const input = {...upload, ...options, target, membership, near: await loadEventPlace(db, event.id)};

    return {...(await workers.run('planLayerImport', input, {calls})), pictures, pages};
};

const oneByOne = async function* (pages) {
    for (const page of pages) {
        yield page;
        await setImmediate();
    }
};

const previewImport = async (context, access, request) => {
    const {growth, pages, pictures, summary, earlier, unplacedPicture} = await planFile(context, access, {...request, isPreview: true});
    const pictureTexts = Object.fromEntries(pictures.map(({id, bytes}) => [id, bytes.toString('base64')]));

    await requireFit(readingScope(context, access.event), request.choice, growth);

    return {pages: oneByOne(pages), rest: {...summary, earlier, unplacedPicture, pictures: pictureTexts}};
};

const storePage = async (scope, rows) => {
    await chargePictures(scope, rows);
    await chargeStorage(scope, sizeOfRows(rows));
    await insertRows(scope.trx, layerFeatures.table, rows);
    await scope.noteUndo({table: layerFeatures.table, ids: idsOf(rows)});
    scope.publish({type: 'bulk'});
};

const storePlan = async (step, {pictures, pictureIds, pages, replacedIds, ids}) => {
    for (const picture of pictures.filter(({id}) => pictureIds.includes(id))) {
        await step((scope) => storePicture(scope, picture));
    }
    for await (const page of oneByOne(pages)) {
        const rows = JSON.parse(page);

        await step((scope) => storePage(scope, rows));
    }

    return async (scope) => {
        await scope.deleteAfterwards(layerFeatures.table, replacedIds);
        scope.publish({type: 'bulk'});

        return {ids};
    };
};

const saveImport = async (context, actor, access, request) => {
    const {event, membership} = access;
    const {choice} = request;
    const countRelevantChanges = (db) => countChanges(db, event.id, choice.replace ? [factions, layerFeatures] : [factions]);
    const changesBefore = await countRelevantChanges(context.db);
    const plan = await planFile(context, access, request);

    if (plan.unplacedPicture) {
        throw pictureNeedsPlace();
    }

    const written = await writeInSteps(context, actor, layersTarget(event.id), async (step) => {
        await step(async (scope) => {
            if ((await countRelevantChanges(scope.trx)) !== changesBefore) {
                throw new OutdatedPlan();
            }
            await requireFit(scope, choice, plan.growth);
        });

        return storePlan(step, plan);
    });

    // The repeat of an import from release 0.1.0 finds whole features.
    return {pages: textPages(context.db, layerFeatures, membership, written.ids ?? idsOf(written.features)), rest: plan.summary};
};

/** Gives the answer for `sendPages`. `readUpload` is called only once the actor may import. */
export const importLayerFeatures = async (context, actor, eventId, {preview, corners, swap, ...choice}, readUpload) => {
    const access = await readInEvent(context, actor, layersTarget(eventId));
    const request = {upload: await readUpload(), choice, corners, swap, language: actor.language};
    const save = () => saveImport(context, actor, access, request);

    return {field: 'features', ...(await (preview === 'true' ? previewImport(context, access, request) : planUntilCurrent(save, layersKeepChanging)))};
};
