import {sql} from 'kysely';
import {purgeDeletedRows} from './index.js';
import {lockRow, toInserted} from './queries.js';

const FIX_COLUMNS = ['lat', 'lng', 'accuracyM', 'recordedAt'];

/** The event's memberships whose sharing is on, or one of them, each with its stored position or nulls. */
export const loadSharers = (db, eventId, membershipId) =>
    db
        .selectFrom('memberships')
        .innerJoin('events', 'events.id', 'memberships.eventId')
        .leftJoin('positions', 'positions.membershipId', 'memberships.id')
        .select(['memberships.id', 'events.endsAt', 'userId', 'callsign', 'role', 'rank', 'specialRole', 'factionId', 'sharingSince', ...FIX_COLUMNS])
        .where('memberships.eventId', '=', eventId)
        .$if(Boolean(membershipId), (query) => query.where('memberships.id', '=', membershipId))
        .where('sharingSince', 'is not', null)
        .execute();

const item = (index, type) => sql.raw(`cast(report.value ->> ${index} as ${type})`);

/**
 * Stores each `{membershipId, sharingSince, fix}` unless that period of sharing has ended, so that a cleared position never comes back.
 * They travel as one JSON parameter, since building a statement with thousands of them costs more than running it.
 */
export const savePositions = ({db, settings}, eventId, reports) => {
    const isPostgres = Boolean(settings.databaseUrl);
    const json = JSON.stringify(reports.map(({membershipId, sharingSince, fix}) => [membershipId, sharingSince, ...FIX_COLUMNS.map((column) => fix[column])]));
    const source = isPostgres ? sql`json_array_elements(${json}::json)` : sql`json_each(${json})`;

    const stillSharing = db
        .selectFrom(source.as('report'))
        .innerJoin('memberships', (join) => join.on('memberships.id', '=', item(0, 'text')))
        .select(['memberships.id', 'eventId', item(2, 'double precision'), item(3, 'double precision'), item(4, 'double precision'), item(5, 'bigint')])
        .where('sharingSince', '=', item(1, 'bigint'))
        // A sign-out clears without the event's lock. Its row is skipped, since waiting for it could deadlock.
        .$if(isPostgres, (query) => query.forShare('memberships').skipLocked());

    return db.transaction().execute(async (trx) => {
        await lockRow(trx, 'events', eventId);
        await trx
            .insertInto('positions')
            .columns(['membershipId', 'eventId', ...FIX_COLUMNS])
            .expression(stillSharing)
            .onConflict((conflict) =>
                conflict.column('membershipId').doUpdateSet(toInserted(FIX_COLUMNS)).whereRef('excluded.recordedAt', '>=', 'positions.recordedAt'),
            )
            .execute();
    });
};

/**
 * Leaves no earlier fix in the database's files. PostgreSQL keeps old rows until their table is written anew.
 * It does not wait for a reader such as a backup. The next purge makes up for it.
 */
export const purgeOldPositions = (context) =>
    context.settings.databaseUrl ? sql`vacuum (full, skip_locked) positions`.execute(context.db) : purgeDeletedRows(context);
