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
import {idsOf, textBytes} from '../database/pages.js';
import {findRow, insertRows} from '../database/queries.js';
import {streamRows} from '../database/stream.js';
import {servePages} from '../workers/pages.js';
import {loadFactions} from './factions.js';
import {provideJoinCode} from './joinCodes.js';
import {newToken} from './qrTokens.js';
import {readInEvent} from './scope.js';
import {writeInSteps} from './steps.js';
import {timestamp} from './time.js';

// About 300 dots an inch across a sheet.
const PICTURE_EDGE = 2200;

const SHORT_COLUMNS = ['id', 'number', 'title', 'factionId', 'points', 'status', 'offerAt', 'dueAt', 'contest'];

const LONG_COLUMNS = {posters: [], orders: ['briefing', 'objectives'], timetable: ['staffNote'], checkpoints: ['objectives'], map: ['objectives']};

const selectPrinted = (db, {eventId, factionId}) =>
    db
        .selectFrom('missions')
        .where((eb) => eb.and({eventId, factionId}))
        .where('calledOffAt', 'is', null);

const measureMissions = async (db, printed, columns) => {
    const {bytes} = await selectPrinted(db, printed)
        .select(db.fn.sum(textBytes(columns)).as('bytes'))
        .executeTakeFirst();

    return Number(bytes);
};

const selectFeatures = (db, eventId) => db.selectFrom(layerFeatures.table).selectAll().where('eventId', '=', eventId).orderBy('id');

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
const provideJoinCodes = async (scope, {factionId}) => {
    const codes = new Map();

    for (const id of idsOf(await loadFactions(scope.trx, scope.event.id)).filter((each) => !factionId || each === factionId)) {
        codes.set(id, await provideJoinCode(scope, id));
    }

    return codes;
};

/** The missions that still have to be played, each with its `token` if it has one. */
const loadTokens = async ({trx}, printed) => {
    const rows = await selectPrinted(trx, printed)
        .select((eb) => {
            const tokens = eb.selectFrom('qrTokens').whereRef('missionId', '=', 'missions.id');
            const oldest = tokens.select('token').where('revoked', '=', 0).orderBy('qrTokens.createdAt').orderBy('qrTokens.id').limit(1);

            return ['id', 'status', oldest.as('token'), tokens.select(eb.fn.countAll().as('count')).as('count')];
        })
        .execute();
    const missions = rows.filter((mission) => !isScored(mission));

    if (missions.some(({token, count}) => !token && count >= LIMITS.tokens)) {
        throw codeProblems.tooManyTokens();
    }

    return missions;
};

// Without the caller's idempotency key, under which the codes would be stored. A code that a failed print leaves behind does no harm.
const provideCodes = (context, actor, printed, parts) =>
    writeInSteps(context, {...actor, key: undefined}, {eventId: printed.eventId, action: 'issueCodes'}, async (step) => {
        const missions = parts.includes('orders') ? await step((scope) => loadTokens(scope, printed)) : [];
        const joinCodes = parts.includes('posters') && (await step((scope) => provideJoinCodes(scope, printed)));
        const lacking = missions.filter(({token}) => !token);
        const made = await step((scope) => lacking.map(({id}) => ({id: randomUUID(), ...newToken(scope, id)})));
        const tokens = new Map([...missions.map(({id, token}) => [id, token]), ...made.map(({missionId, token}) => [missionId, token])]);

        return async ({trx}) => {
            await insertRows(trx, 'qrTokens', made);

            return {joinCodes, tokens};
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
    const printed = {eventId: event.id, factionId};

    if (factionId && factions.length === 0) {
        throw eventProblems.unknownFaction();
    }
    if ((await measureMissions(db, printed, columns)) > LIMITS.printBytes) {
        throw printProblems.tooMuchToPrint();
    }

    const codes = parts.some((part) => PARTS_WITH_CODES.includes(part)) && (await provideCodes(context, actor, printed, parts));
    const library = await maps.libraryFor(event);
    const input = {event: eventFor(membership, event), factions, allFactions, parts, paper, address, ...codes};
    const selectMissions = (reader) =>
        selectPrinted(reader, printed)
            .select([...SHORT_COLUMNS, ...columns])
            .orderBy('number');

    return workers.run(
        'drawPrintPack',
        {...input, language: actor.language, printedAt: timestamp(clock), archives: (await library.coverage()).archives},
        {
            calls: {
                missions: servePages(() => streamRows(context, selectMissions)),
                features: servePages(() => streamRows(context, (reader) => selectFeatures(reader, event.id))),
                picture: (id) => loadPicture(db, id),
                tile: async (tile) => (await library.tile(tile)).bytes,
            },
        },
    );
};
