// Gathers what the print pack needs, and has a worker thread draw it.
//
// Paper outlives the request, so a pack uses the codes that exist: a faction's active join code, and a mission's oldest token
// that is not revoked. It makes only those that are missing.

import {randomUUID} from 'node:crypto';
import {eventFor} from '../../rules/collections/events.js';
import {layerFeatures} from '../../rules/collections/layerFeatures.js';
import {PARTS_WITH_CODES, printableParts} from '../../rules/print.js';
import {codeProblems} from '../../rules/problems/codes.js';
import {eventProblems} from '../../rules/problems/events.js';
import {printProblems} from '../../rules/problems/print.js';
import {LIMITS} from '../../rules/terms.js';
import {isScored} from '../../rules/workflow.js';
import {loadRecords, pagesOfEvent} from '../collections/records.js';
import {idsOf, splitIntoPages, textBytes} from '../database/pages.js';
import {findRow, insertRows} from '../database/queries.js';
import {servePages} from '../workers/pages.js';
import {loadFactions} from './factions.js';
import {provideJoinCode} from './joinCodes.js';
import {newToken} from './qrTokens.js';
import {readInEvent, writeInEvent} from './scope.js';
import {timestamp} from './time.js';

// About 300 dots an inch across a sheet.
const PICTURE_EDGE = 2200;

const SHORT_COLUMNS = ['id', 'number', 'title', 'factionId', 'points', 'status', 'offerAt', 'dueAt', 'contest'];

const LONG_COLUMNS = {posters: [], orders: ['briefing', 'objectives'], timetable: ['staffNote'], checkpoints: ['objectives'], map: ['objectives']};

/** `{id, bytes}` of the missions to print, by number. */
const loadMissionSizes = async (db, {event, factions, columns}) => {
    const factionIds = new Set(factions.map(({id}) => id));
    const rows = await db
        .selectFrom('missions')
        .select(['id', 'factionId', textBytes(columns).as('bytes')])
        .where('eventId', '=', event.id)
        .where('calledOffAt', 'is', null)
        .orderBy('number')
        .execute();

    return rows.filter(({factionId}) => factionIds.has(factionId));
};

const missionPages = async function* (db, sizes, columns) {
    for await (const ids of splitIntoPages(sizes)) {
        yield await db
            .selectFrom('missions')
            .select([...SHORT_COLUMNS, ...columns])
            .where('id', 'in', ids)
            .orderBy('number')
            .execute();
    }
};

const featurePages = async function* (db, eventId) {
    for await (const ids of pagesOfEvent(db, layerFeatures, eventId)) {
        yield [...(await loadRecords(db, layerFeatures, eventId, ids)).values()];
    }
};

/** A picture of the site in a format that a PDF can hold. */
const loadPicture = async (db, id) => {
    const stored = await findRow(db, 'pictures', {id});

    if (!stored) {
        return null;
    }

    const {default: sharp} = await import('sharp');
    const image = sharp(stored.bytes).resize({width: PICTURE_EDGE, height: PICTURE_EDGE, fit: 'inside', withoutEnlargement: true});
    const format = (await image.metadata()).hasAlpha ? 'png' : 'jpeg';

    return {type: `image/${format}`, bytes: await image.toFormat(format).toBuffer()};
};

/** Join codes by faction id. */
const provideJoinCodes = async (scope, isPrinted) => {
    const codes = new Map();

    for (const id of idsOf(await loadFactions(scope.trx, scope.event.id)).filter(isPrinted)) {
        codes.set(id, await provideJoinCode(scope, id));
    }

    return codes;
};

/** Tokens by mission id, for the missions that still have to be played. */
const provideTokens = async (scope, isPrinted) => {
    const {trx, event} = scope;
    const rows = await trx
        .selectFrom('missions')
        .select((eb) => {
            const tokens = eb.selectFrom('qrTokens').whereRef('missionId', '=', 'missions.id');
            const oldest = tokens.select('token').where('revoked', '=', 0).orderBy('qrTokens.createdAt').orderBy('qrTokens.id').limit(1);

            return ['id', 'factionId', 'status', oldest.as('token'), tokens.select(eb.fn.countAll().as('count')).as('count')];
        })
        .where('eventId', '=', event.id)
        .where('calledOffAt', 'is', null)
        .execute();
    const missions = rows.filter((mission) => isPrinted(mission.factionId) && !isScored(mission));
    const lacking = missions.filter(({token}) => !token);
    const made = lacking.map(({id}) => ({id: randomUUID(), ...newToken(scope, id)}));

    if (lacking.some(({count}) => count >= LIMITS.tokens)) {
        throw codeProblems.tooManyTokens();
    }
    await insertRows(trx, 'qrTokens', made);

    return new Map([...missions.map(({id, token}) => [id, token]), ...made.map(({missionId, token}) => [missionId, token])]);
};

// Without the caller's idempotency key, under which the codes would be stored.
const provideCodes = (context, actor, {event, factions, parts}) =>
    writeInEvent(context, {...actor, key: undefined}, {eventId: event.id, action: 'issueCodes'}, async (scope) => {
        const isPrinted = (factionId) => factions.some(({id}) => id === factionId);

        return {
            joinCodes: parts.includes('posters') && (await provideJoinCodes(scope, isPrinted)),
            tokens: parts.includes('orders') && (await provideTokens(scope, isPrinted)),
        };
    });

/** The pack as the bytes of a PDF. With `factionId` it leaves out the other factions and their missions. */
export const printPack = async (context, actor, eventId, {paper, address, factionId, parts: ticked}) => {
    const {db, clock, maps, workers} = context;
    const {event, membership} = await readInEvent(context, actor, {eventId, kind: 'codes'});
    const parts = ticked ?? printableParts(event);
    const allFactions = await loadFactions(db, event.id);
    const factions = allFactions.filter(({id}) => !factionId || id === factionId);
    const columns = [...new Set(parts.flatMap((part) => LONG_COLUMNS[part]))];
    const sizes = await loadMissionSizes(db, {event, factions, columns});

    if (factionId && factions.length === 0) {
        throw eventProblems.unknownFaction();
    }
    if (sizes.reduce((sum, {bytes}) => sum + bytes, 0) > LIMITS.printBytes) {
        throw printProblems.tooMuchToPrint();
    }

    const codes = parts.some((part) => PARTS_WITH_CODES.includes(part)) && (await provideCodes(context, actor, {event, factions, parts}));
    const library = await maps.libraryFor(event);
    const input = {event: eventFor(membership, event), factions, allFactions, parts, paper, address, ...codes};

    return workers.run(
        'drawPrintPack',
        {...input, language: actor.language, printedAt: timestamp(clock), archives: (await library.coverage()).archives},
        {
            calls: {
                missions: servePages(() => missionPages(db, sizes, columns)),
                features: servePages(() => featurePages(db, event.id)),
                picture: (id) => loadPicture(db, id),
                tile: async (tile) => (await library.tile(tile)).bytes,
            },
        },
    );
};
