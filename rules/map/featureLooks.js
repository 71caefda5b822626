// How an event's layer features look, on the screen and on paper.
import {contrast} from '../color.js';
import {boundsOf, positionsOf} from '../geo.js';

const TINTS = {terrain: 0.16, field: 0, hq: 0.12, zone: 0.16};
const READABLE_CONTRAST = 4.5;
const VISIBLE_CONTRAST = 2.5;

/** Where a shape's name and sign stand. */
export const middleOf = (geometry) => {
    const positions = positionsOf(geometry);
    const [west, south, east, north] = boundsOf(geometry.type.endsWith('LineString') ? [positions[positions.length >> 1]] : positions);

    return {lng: (west + east) / 2, lat: (south + north) / 2};
};

export const partsOf = (geometry) => (geometry.geometries ? geometry.geometries.flatMap(partsOf) : [geometry]);

/** `look` is the feature's layer or `zone`, `ink` the colour of its name, and `casing` that of a rim where its own is too faint. */
export const looksOf = ({layer, factionId, kind, color: ownColor}, factionColors, palette) => {
    // A zone looks the same on every layer.
    const look = kind ? 'zone' : layer;
    const factionColor = (layer === 'hq' || kind === 'respawn') && factionColors[factionId];
    const color = ownColor || factionColor || palette[kind ?? layer];
    const standsOut = contrast(color, palette.halo);

    return {
        look,
        color,
        tintOpacity: TINTS[look],
        ink: standsOut >= READABLE_CONTRAST ? color : palette.ink,
        casing: standsOut < VISIBLE_CONTRAST ? palette.softInk : null,
    };
};
