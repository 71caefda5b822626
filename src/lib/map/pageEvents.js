import * as v from 'valibot';

const Finite = v.pipe(v.number(), v.finite());
const Place = v.object({lat: Finite, lng: Finite});
const Ids = v.array(v.union([v.string(), v.number()]));

// It becomes part of a path.
export const PictureId = v.pipe(v.string(), v.hexadecimal());

/** What the map page may tell the app. The page handles data from files and other people, so the app drops anything else. */
export const PAGE_EVENTS = {
    shown: v.unknown(),
    followEnded: v.unknown(),
    escape: v.unknown(),
    press: v.object({place: Place, membershipIds: Ids, objectiveIds: Ids, featureIds: Ids, markIds: v.optional(Ids)}),
    objectiveMoved: v.object({id: Ids.item, ...Place.entries}),
    camera: v.object({center: Place, zoom: Finite, bearing: Finite, bbox: v.pipe(v.array(Finite), v.length(4)), touched: v.boolean(), fallback: Finite}),
    drawing: v.object({geometry: v.nullable(v.looseObject({type: v.string()})), finished: v.boolean()}),
};
