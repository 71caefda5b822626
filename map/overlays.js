// What the app's scene looks like as GeoJSON, one function for each source of the style.
import {contrast} from '../rules/color.js';
import {boundsOf, positionsOf} from '../rules/geo.js';
import {boxGeometry, circle, feature, point} from './geojson.js';
import {imageId} from './images.js';

const TINTS = {terrain: 0.16, field: 0, hq: 0.2};
const READABLE_CONTRAST = 4.5;

const middleOf = (geometry) => {
    const [west, south, east, north] = boundsOf(positionsOf(geometry));

    return {lng: (west + east) / 2, lat: (south + north) / 2};
};

const partsOf = (geometry) => (geometry.geometries ? geometry.geometries.flatMap(partsOf) : [geometry]);

const drawLayerFeature = ({id, geometry: whole, properties: {layer, name, factionId}}, {factionColors}, palette) => {
    const color = (layer === 'hq' && factionColors[factionId]) || palette[layer];
    const ink = contrast(color, palette.halo) >= READABLE_CONTRAST ? color : palette.ink;
    const properties = {id, layer, name, color, ink, tint: TINTS[layer]};
    const marked = {...properties, icon: imageId(layer === 'hq' ? 'headquarters' : 'spot', color)};

    return partsOf(whole).flatMap((geometry) => {
        if (geometry.type.endsWith('Point')) {
            return feature(geometry, marked);
        }

        // An area is named at one point of its own. Left to the renderer, the name would repeat in every tile.
        const isNamedInside = geometry.type.endsWith('Polygon') && layer !== 'field';

        return [feature(geometry, properties), ...(isNamedInside ? [point(middleOf(geometry), layer === 'hq' ? marked : properties)] : [])];
    });
};

export const drawFeatures = (scene, palette) =>
    scene.features.filter(({properties}) => scene.layers[properties.layer]).flatMap((layerFeature) => drawLayerFeature(layerFeature, scene, palette));

export const drawZones = ({boxes, previewFeatures}, palette) => [
    ...boxes.map((bbox) => feature(boxGeometry(bbox), {color: palette.grid, tint: 0.08, width: 2})),
    ...previewFeatures.map(({geometry}) => feature(geometry, {color: palette.draft, tint: 0.18, width: 2.5, icon: imageId('spot', palette.draft)})),
];

export const drawObjectives = ({objectives}, palette) =>
    objectives.flatMap(({id, label, number, status, radiusM, color = palette.draft, ...place}) => [
        ...(radiusM > 0 ? [circle(place, radiusM, {color, tint: 0.16, width: 1.8})] : []),
        point(place, {id, label: label ?? '', icon: imageId('objective', color, number ?? null, status ?? null)}),
    ]);

export const accuracyCircle = (fix, color) => (fix.accuracyM > 0 ? [circle(fix, fix.accuracyM, {accuracyM: fix.accuracyM, color, tint: 0.14, width: 1})] : []);

export const drawMe = ({me}, palette) => (me ? [...accuracyCircle(me, palette.me), point(me, {icon: imageId('me', palette.me)})] : []);
