import {eventPlaceOf} from '../../rules/places/middle.js';

// A few small records tell where an event is as well as all of them would.
const SAMPLE_ROWS = 25;
const LONGEST_GEOMETRY = 100000;

/** Roughly where an event is played, or undefined while it has neither features nor objectives. */
export const loadEventPlace = async (db, eventId) => {
    const sampleOf = (table, columns) => db.selectFrom(table).select(columns).where('eventId', '=', eventId).limit(SAMPLE_ROWS);
    const anyFeatures = sampleOf('layerFeatures', ['layer', 'geometry']).where((eb) => eb(eb.fn('octet_length', ['geometry']), '<', LONGEST_GEOMETRY));
    const features = [...(await anyFeatures.where('layer', '=', 'field').execute()), ...(await anyFeatures.execute())];
    const missions = await sampleOf('missions', ['objectives']).where('objectives', '!=', '[]').orderBy('number').execute();

    return eventPlaceOf(
        features.map(({layer, geometry}) => ({geometry: JSON.parse(geometry), properties: {layer}})),
        missions.flatMap(({objectives}) => JSON.parse(objectives)),
    );
};
