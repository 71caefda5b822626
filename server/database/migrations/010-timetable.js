// The timetable and contests, an event's time zone, and a count of revisions that a mission's faction has to itself.

import timeZoneAt from '@photostructure/tz-lookup';
import {sql} from 'kysely';

const withDefault = (value) => (column) => column.notNull().defaultTo(value);

const COLUMNS = [
    ['events', 'timeZone', 'text', withDefault('UTC')],
    ['missions', 'offerAt', 'text'],
    ['missions', 'dueAt', 'text'],
    ['missions', 'verifyWhen', 'text', withDefault('manual')],
    ['missions', 'contest', 'text'],
    ['missions', 'scheduledByUserId', 'text', (column) => column.references('users.id').onDelete('set null')],
    ['missions', 'scheduledByName', 'text'],
    ['missions', 'orderEditedInRevision', 'integer', withDefault(0)],
    ['missions', 'factionRevision', 'integer', withDefault(1)],
    ['missions', 'factionUpdatedAt', 'text'],
    ['missions', 'answerFromRevision', 'integer', withDefault(0)],
    ['missions', 'staffNote', 'text', withDefault('')],
    ['missionLog', 'byTimetable', 'integer', withDefault(0)],
    ['missionLog', 'values', 'text'],
];

// A faction goes on from the revision that its devices hold. It has never seen a planned mission.
const startFactionRevisions = async (db) => {
    await sql`update missions set "orderEditedInRevision" = "editedInRevision"`.execute(db);
    await sql`
        update missions set
            "factionRevision" = revision,
            "factionUpdatedAt" = "updatedAt",
            "answerFromRevision" = case when "editedInRevision" > "offeredInRevision" then "editedInRevision" else "offeredInRevision" end
        where status != 'planned'`.execute(db);
    await db.schema.alterTable('missions').dropColumn('offeredInRevision').execute();
};

// Nobody was asked for a zone, so an event gets that of its objectives, or else the server's.
const guessTimeZones = async (db) => {
    for (const {id} of await db.selectFrom('events').select('id').execute()) {
        const placed = db.selectFrom('missions').select('objectives').where('eventId', '=', id).where('objectives', '!=', '[]');
        const [place] = JSON.parse((await placed.limit(1).executeTakeFirst())?.objectives ?? '[]');
        const timeZone = place ? timeZoneAt(place.lat, place.lng) : Intl.DateTimeFormat().resolvedOptions().timeZone;

        await db.updateTable('events').set({timeZone}).where('id', '=', id).execute();
    }
};

export const up = async (db) => {
    for (const [table, ...column] of COLUMNS) {
        await db.schema
            .alterTable(table)
            .addColumn(...column)
            .execute();
    }

    const index = (name, columns) => db.schema.createIndex(`missions_${name}`).on('missions').columns(columns).execute();

    await index('timetable', ['eventId', 'status', 'verifyWhen', 'offerAt', 'dueAt', 'calledOffAt']);
    await index('contest', ['eventId', 'contest']);
    await index('scheduledByUserId', ['scheduledByUserId']);
    await startFactionRevisions(db);
    await guessTimeZones(db);
};
