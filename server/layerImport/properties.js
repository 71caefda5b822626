// What a feature's named values say about it: GeoJSON's properties, a table's cells, or KML's extended data.
import {LAYERS, LAYER_VISIBILITIES, ZONE_KINDS} from '../../rules/terms.js';
import {colorOfShape, cssColor} from './colors.js';
import {textOfHtml} from './htmlText.js';

// GDAL writes -1 where a KML file did not say.
const YES = ['true', '1', '-1', 'yes', 'y', 'x', 'ja', 'wahr', 'visible', 'public', 'all', 'alle', 'sichtbar'];

// Simplestyle's defaults, which editors write on every feature.
const DEFAULT_GREYS = ['#555555', '#7e7e7e'];

const lettersOf = (text) => text?.toLowerCase().replace(/[\s_-]|zone$|area$/g, '');

const KINDS_BY_LETTERS = new Map(ZONE_KINDS.map((kind) => [lettersOf(kind), kind]));

/** Gives `valueAt(...keys)`: the first text, number or boolean under one of the keys, in any letter case, as text. */
export const readValues = (properties) => {
    const isPlain = (value) => ['number', 'boolean'].includes(typeof value) || (typeof value === 'string' && value.trim() !== '');
    const entries = Object.entries(typeof properties === 'object' ? (properties ?? {}) : {})
        // togeojson wraps a description that is HTML.
        .map(([key, value]) => [key.toLowerCase(), value?.['@type'] === 'html' ? value.value : value])
        .filter(([, value]) => isPlain(value));
    const values = new Map(entries.reverse());

    return (...keys) => values.get(keys.find((key) => values.has(key)))?.toString();
};

const wordOf = (text) => text?.trim().toLowerCase();

/** A word for the visibility that we do not know may well mean "secret", so it hides. */
export const isHidden = (valueAt) => {
    const shown = [valueAt('visibility'), valueAt('visible'), valueAt('displayonload')].filter(Boolean).map(wordOf);

    return shown.some((word) => !YES.includes(word) && !LAYER_VISIBILITIES.includes(word)) || YES.includes(wordOf(valueAt('hidden')));
};

export const colorIn = (valueAt, geometry) => {
    const colorAt = (...keys) => keys.map((key) => cssColor(valueAt(key))).find((color) => color && !DEFAULT_GREYS.includes(color));
    const fill = Number(valueAt('fill-opacity', 'fillopacity')) === 0 ? undefined : colorAt('fill', 'fillcolor');
    const styled = colorOfShape(geometry, {marker: colorAt('marker-color', 'icon-color'), line: colorAt('stroke'), fill});

    return styled ?? cssColor(valueAt('color', 'colour'));
};

/** `{name, properties}` for an item. */
export const describeItem = (valueAt, geometry, {isPlainText = false} = {}) => {
    const [layer, visibility] = [valueAt('layer'), valueAt('visibility')].map(wordOf);
    const isOurExport = LAYERS.includes(layer) && LAYER_VISIBILITIES.includes(visibility);
    const description = valueAt('description', 'desc', 'remarks', 'notes', 'comment', 'cmt');

    return {
        name: valueAt('name', 'title', 'label', 'callsign'),
        properties: {
            layer: LAYERS.find((known) => known === layer),
            visibility: LAYER_VISIBILITIES.find((known) => known === visibility),
            factionId: wordOf(valueAt('factionid')),
            factionName: valueAt('factionname'),
            kind: KINDS_BY_LETTERS.get(lettersOf(valueAt('kind'))),
            folder: valueAt('folder'),
            description: isOurExport || isPlainText ? description : textOfHtml(description),
            color: colorIn(valueAt, geometry),
            hidden: isHidden(valueAt),
        },
    };
};
