// Lets an event's layer features be counted, measured and picked by layer without reading them, which can be 50 MB.

import {sql} from 'kysely';

export const up = async (db) => {
    const columns = sql`"eventId", id, layer, octet_length(geometry), octet_length(description)`;

    await sql`create index "layerFeatures_sizes" on "layerFeatures" (${columns})`.execute(db);
    await db.schema.dropIndex('layerFeatures_eventId').execute();
};
