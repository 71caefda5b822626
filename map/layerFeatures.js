// The event's layer features as GeoJSON for the style. Pictures have sources of their own: see pictures.js.
import {looksOf, middleOf, partsOf} from '../rules/map/featureLooks.js';
import {LINE_LOOKS} from '../rules/map/palette.js';
import {feature, point} from './geojson.js';
import {imageId} from './images.js';
import {faded} from './style/expressions.js';

const iconOf = (look, kind, color) => (look === 'zone' ? imageId('zone', kind) : imageId(look === 'hq' ? 'headquarters' : 'spot', color));

const drawLayerFeature = ({id, geometry: whole, properties: details}, {factionColors}, palette) => {
    const {name, kind} = details;
    const {look, color, tintOpacity, ink, casing} = looksOf(details, factionColors, palette);
    const properties = {
        ...{id, layer: look, name, color, ink, tint: faded(color, tintOpacity), width: LINE_LOOKS.terrain.width},
        ...(casing && {casing}),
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
