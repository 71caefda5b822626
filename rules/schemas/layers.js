import * as v from 'valibot';
import {positionsOf} from '../geo.js';
import {LAYERS, LAYER_VISIBILITIES, LIMITS, ZONE_KINDS} from '../terms.js';
import {says} from '../validation.js';
import {color, id, lat, lng, text, wholeBetween} from './fields.js';

export const MOST_POINTS_IN_A_SHAPE = 200000;

export const LEAST_OPACITY_PERCENT = 10;

export const TOO_MANY_POINTS = says({
    en: `must have at most ${MOST_POINTS_IN_A_SHAPE} points`,
    de: `darf höchstens ${MOST_POINTS_IN_A_SHAPE} Punkte haben`,
});
const OPEN_RING = says({en: 'must end at the point where it starts', de: 'muss am Anfangspunkt enden'});
const NOT_A_SHAPE = says({
    en: 'must be a GeoJSON geometry, such as Point, LineString or Polygon',
    de: 'muss eine GeoJSON-Geometrie wie Point, LineString oder Polygon sein',
});
const NEEDS_FACTION = says({en: 'is required when one faction sees it', de: 'wird benötigt, wenn eine Fraktion es sieht'});

export const isClosed = (ring) => ring[0]?.[0] === ring.at(-1)?.[0] && ring[0]?.[1] === ring.at(-1)?.[1];

const atLeast = (count, item) => v.pipe(v.array(item), v.minLength(count));

const position = v.pipe(v.tupleWithRest([lng, lat], v.pipe(v.number(), v.finite())), v.maxLength(4));
const line = atLeast(2, position);
const polygon = atLeast(1, v.pipe(atLeast(4, position), v.check(isClosed, OPEN_RING)));

const SHAPES = Object.entries({
    Point: position,
    LineString: line,
    Polygon: polygon,
    MultiPoint: atLeast(1, position),
    MultiLineString: atLeast(1, line),
    MultiPolygon: atLeast(1, polygon),
}).map(([type, coordinates]) => v.object({type: v.literal(type), coordinates}));

const collection = v.object({type: v.literal('GeometryCollection'), geometries: atLeast(1, v.variant('type', SHAPES, NOT_A_SHAPE))});

export const geometry = v.pipe(
    v.variant('type', [...SHAPES, collection], NOT_A_SHAPE),
    v.check((shape) => positionsOf(shape).length <= MOST_POINTS_IN_A_SHAPE, TOO_MANY_POINTS),
);

const layer = v.picklist(LAYERS);
const visibility = v.optional(v.picklist(LAYER_VISIBILITIES));
const factionId = v.nullish(id);
const name = text(LIMITS.nameLength);

// An emptied field is stored as null, like one that was never filled.
const textOrNull = (maxLength) =>
    v.nullish(
        v.pipe(
            text(maxLength),
            v.transform((value) => value || null),
        ),
    );

const details = {
    kind: v.nullish(v.picklist(ZONE_KINDS)),
    color: v.nullish(color),
    description: textOrNull(LIMITS.noteLength),
    folder: textOrNull(LIMITS.nameLength),
};

const withFactionWhereNeeded = (entries) =>
    v.pipe(
        v.object(entries),
        v.forward(
            v.check((fields) => fields.visibility !== 'faction' || Boolean(fields.factionId), NEEDS_FACTION),
            ['factionId'],
        ),
    );

export const NewLayerFeature = withFactionWhereNeeded({id: v.optional(id), layer, name: v.optional(name, ''), geometry, visibility, factionId, ...details});

export const Audience = withFactionWhereNeeded({visibility, factionId});

export const LayerFeatureChange = v.partial(
    v.object({layer, name, geometry, visibility, factionId, ...details, opacityPercent: wholeBetween(LEAST_OPACITY_PERCENT, 100)}),
);

export const LayerFeatureIds = v.object({featureIds: v.pipe(v.array(id), v.maxLength(LIMITS.layerFeatures))});

const FOLDER_CHOICE = new RegExp(`^\\d{1,5}:(${[...LAYERS, 'none'].join('|')})$`);
const NOT_FOLDERS = says({en: 'must be a list such as 0:field,2:none', de: 'muss eine Liste wie 0:field,2:none sein'});
const NOT_CORNERS = says({en: 'must be four corners, each as longitude,latitude', de: 'muss vier Ecken haben, jede als Länge,Breite'});

const listOf = (item) =>
    v.pipe(
        v.string(),
        v.transform((list) => list.split(',')),
        v.array(item),
    );

/** By the index of a folder in the preview, its layer, or 'none' to leave it out. */
const folders = v.pipe(
    listOf(v.pipe(v.string(), v.regex(FOLDER_CHOICE, NOT_FOLDERS))),
    v.transform((choices) => Object.fromEntries(choices.map((choice) => choice.split(':')))),
);

const corners = v.pipe(
    listOf(v.pipe(v.string(), v.nonEmpty(NOT_CORNERS), v.transform(Number))),
    v.length(8, NOT_CORNERS),
    v.transform((numbers) => [0, 2, 4, 6].map((at) => numbers.slice(at, at + 2))),
    v.array(v.tuple([lng, lat])),
);

const trueOrFalse = v.picklist(['true', 'false']);

const switchedOn = v.pipe(
    trueOrFalse,
    v.transform((word) => word === 'true'),
);

export const LayerImportQuery = withFactionWhereNeeded({
    ...{layer: v.optional(layer), visibility, factionId, folders: v.optional(folders), corners: v.optional(corners)},
    replace: v.optional(switchedOn),
    swap: v.optional(switchedOn),
    preview: v.optional(trueOrFalse),
});

/** Who sees a feature when nobody has said. A headquarters is a secret, so it never starts as visible to everyone. */
export const startingVisibility = (fields) => {
    if (fields.factionId) {
        return 'faction';
    }

    return fields.layer === 'hq' ? 'staff' : 'everyone';
};
