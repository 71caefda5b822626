import {lockRow} from './queries.js';

const ROWS_PER_UPSERT = 200;

const sharersIn = (db, eventId) => db.selectFrom('memberships').where('memberships.eventId', '=', eventId).where('sharingSince', 'is not', null);

/** The event's memberships whose sharing is on, or one of them, each with its stored position or nulls. */
export const loadSharers = (db, eventId, membershipId) =>
    sharersIn(db, eventId)
        .leftJoin('positions', 'positions.membershipId', 'memberships.id')
        .select(['id', 'userId', 'callsign', 'role', 'rank', 'specialRole', 'factionId', 'sharingSince', 'lat', 'lng', 'accuracyM', 'recordedAt'])
        .$if(membershipId !== undefined, (query) => query.where('id', '=', membershipId))
        .execute();

const upsert = (trx, rows) =>
    trx
        .insertInto('positions')
        .values(rows)
        .onConflict((conflict) =>
            conflict
                .column('membershipId')
                .doUpdateSet((eb) => Object.fromEntries(['lat', 'lng', 'accuracyM', 'recordedAt'].map((column) => [column, eb.ref(`excluded.${column}`)])))
                .whereRef('excluded.recordedAt', '>=', 'positions.recordedAt'),
        )
        .execute();

/** Stores each `{membershipId, sharingSince, fix}` unless that spell of sharing has ended, so that a cleared position never comes back. */
export const savePositions = ({db, settings}, eventId, positions) =>
    db.transaction().execute(async (trx) => {
        await lockRow(trx, 'events', eventId);

        // A sign-out clears without the event's lock. Its row is skipped, since waiting for it could deadlock.
        const sharers = await sharersIn(trx, eventId)
            .select(['id', 'sharingSince'])
            .$if(Boolean(settings.databaseUrl), (query) => query.forShare().skipLocked())
            .execute();
        const spells = new Map(sharers.map(({id, sharingSince}) => [id, sharingSince]));
        const rows = positions
            .filter(({membershipId, sharingSince}) => spells.get(membershipId) === sharingSince)
            .map(({membershipId, fix: {lat, lng, accuracyM, recordedAt}}) => ({membershipId, eventId, lat, lng, accuracyM, recordedAt}));

        for (let start = 0; start < rows.length; start += ROWS_PER_UPSERT) {
            await upsert(trx, rows.slice(start, start + ROWS_PER_UPSERT));
        }
    });
