import * as v from 'valibot';
import {LIMITS} from '../terms.js';
import {says} from '../validation.js';
import {id, wholeBetween} from './fields.js';

const MAX_TILE_ZOOM = 22;

const NOT_A_BOX = says({
    en: 'must be west,south,east,north in degrees, such as 1.47,42.53,1.5,42.55',
    de: 'muss West,Süd,Ost,Nord in Grad sein, etwa 1.47,42.53,1.5,42.55',
});

const whole = (max) => v.pipe(v.string(), v.nonEmpty(), v.transform(Number), wholeBetween(0, max));

const isBox = ([west, south, east, north, ...rest]) =>
    rest.length === 0 && west >= -180 && west < east && east <= 180 && south >= -90 && south < north && north <= 90;

const isInWorld = (axis) =>
    v.forward(
        v.check((tile) => tile[axis] < 2 ** tile.z, says({en: 'lies outside the world at this zoom', de: 'liegt bei dieser Zoomstufe außerhalb der Welt'})),
        [axis],
    );

const bbox = v.pipe(
    v.string(),
    v.transform((text) => text.split(',').map((part) => (part.trim() ? Number(part) : NaN))),
    v.check(isBox, NOT_A_BOX),
);

export const MapChoice = v.object({eventId: v.optional(id)});

export const EventMapQuery = v.object({bbox: v.optional(bbox)});

export const EventMapRemoval = v.object({only: v.optional(v.literal('build'))});

export const TileAddress = v.pipe(
    v.object({z: whole(MAX_TILE_ZOOM), x: whole(2 ** MAX_TILE_ZOOM), y: whole(2 ** MAX_TILE_ZOOM)}),
    isInWorld('x'),
    isInWorld('y'),
);

export const RegionQuery = v.pipe(
    v.object({
        ...MapChoice.entries,
        bbox,
        minZoom: v.optional(whole(LIMITS.regionZoom), '0'),
        maxZoom: v.optional(whole(LIMITS.regionZoom), String(LIMITS.regionZoom)),
    }),
    v.forward(
        v.check(({minZoom, maxZoom}) => minZoom <= maxZoom, says({en: 'must not be above maxZoom', de: 'darf nicht über maxZoom liegen'})),
        ['minZoom'],
    ),
);
