// The event's layer features as GeoJSON for the style. Pictures have sources of their own: see pictures.js.
import {contrast} from '../rules/color.js';
import {boundsOf, positionsOf} from '../rules/geo.js';
import {feature, point} from './geojson.js';
import {imageId} from './images.js';
import {faded} from './style/expressions.js';

const TINTS = {terrain: 0.16, field: 0, hq: 0.12, zone: 0.16};
const READABLE_CONTRAST = 4.5;
const VISIBLE_CONTRAST = 2.5;

const middleOf = (geometry) => {
    const positions = positionsOf(geometry);
    const [west, south, east, north] = boundsOf(geometry.type.endsWith('LineString') ? [positions[positions.length >> 1]] : positions);

    return {lng: (west + east) / 2, lat: (south + north) / 2};
};

const partsOf = (geometry) => (geometry.geometries ? geometry.geometries.flatMap(partsOf) : [geometry]);

const iconOf = (look, kind, color) => (look === 'zone' ? imageId('zone', kind) : imageId(look === 'hq' ? 'headquarters' : 'spot', color));

const drawLayerFeature = ({id, geometry: whole, properties: {layer, name, factionId, kind, color: ownColor}}, {factionColors}, palette) => {
    // A zone looks the same on every layer.
    const look = kind ? 'zone' : layer;
    const factionColor = (layer === 'hq' || kind === 'respawn') && factionColors[factionId];
    const color = ownColor || factionColor || palette[kind ?? layer];
    const standsOut = contrast(color, palette.halo);
    const properties = {
        ...{id, layer: look, name, color, tint: faded(color, TINTS[look])},
        ink: standsOut >= READABLE_CONTRAST ? color : palette.ink,
        ...(standsOut < VISIBLE_CONTRAST && {casing: palette.softInk}),
        ...(kind === 'noGo' && {hatching: imageId('hatching', palette.noGo)}),
    };
    const marked = {...properties, icon: iconOf(look, kind, color)};

    return partsOf(whole).flatMap((geometry) => {
        if (geometry.type.endsWith('Point')) {
            return feature(geometry, marked);
        }
        // An area is named at one point of its own. Left to the renderer, the name would repeat in every tile.
        if (geometry.type.endsWith('Polygon') && look !== 'field') {
            return [feature(geometry, properties), point(middleOf(geometry), look === 'terrain' ? properties : marked)];
        }

        return [feature(geometry, properties), ...(kind ? [point(middleOf(geometry), {...marked, name: ''})] : [])];
    });
};

export const drawFeatures = (scene, palette) =>
    scene.features
        .filter(({properties}) => scene.layers[properties.layer] && !properties.pictureId)
        .flatMap((layerFeature) => drawLayerFeature(layerFeature, scene, palette));
