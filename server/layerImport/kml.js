import {geometryOfCorners, turnedBox} from '../../rules/pictureCorners.js';
import {skipReasons} from '../../rules/problems/layers.js';
import {LEAST_OPACITY_PERCENT} from '../../rules/schemas/layers.js';
import {colorOfShape, kmlChannels} from './colors.js';
import {textOfHtml} from './htmlText.js';
import {coordinatesOf, SHAPE_PARTS, shapesIn} from './kmlShapes.js';
import {resolveColors, shareStyle, STYLE_PARTS, STYLE_RECORDS, STYLE_TEXTS, styleOf} from './kmlStyles.js';
import {describeItem, readValues} from './properties.js';
import {childNamed, childrenNamed, textAt} from './xmlRecords.js';

const SIDES = ['west', 'south', 'east', 'north'];
const TEXTS = ['rotation', 'name', 'description', 'Snippet', 'visibility', 'coordinates', 'coord', 'href', 'value', 'SimpleData'];

// Google Earth calls a table's columns Data, and QGIS SimpleData.
const extendedValues = (placemark) => {
    const extended = childNamed(placemark, 'ExtendedData');
    const typed = childrenNamed(childNamed(extended, 'SchemaData'), 'SimpleData').map(({attributes, text}) => [attributes.name, text]);
    const untyped = childrenNamed(extended, 'Data').map((data) => [data.attributes.name, textAt(data, 'value')]);

    return readValues(Object.fromEntries([...typed, ...untyped]));
};

const readPlacemark = (placemark, {spendPoints}) => {
    const geometry = {type: 'GeometryCollection', geometries: shapesIn(placemark, spendPoints)};

    if (geometry.geometries.length === 0 && childNamed(placemark, 'Model')) {
        return {reason: skipReasons.otherShape()};
    }

    return {geometry, ...describeItem(extendedValues(placemark), geometry)};
};

const readLink = (link, file) => {
    const href = textAt(link, 'Link', 'href') ?? textAt(link, 'Url', 'href');

    return {reason: skipReasons.link(), linksTo: href && file.resolve(href)};
};

const readGroundOverlay = (overlay, file) => {
    const bytes = file.bytesAt(textAt(overlay, 'Icon', 'href') ?? '');
    const [box, quad] = [childNamed(overlay, 'LatLonBox'), childNamed(overlay, 'LatLonQuad')];
    const opacityPercent = Math.max(LEAST_OPACITY_PERCENT, Math.round(100 * kmlChannels(textAt(overlay, 'color')).opacity));
    const sides = SIDES.map((side) => Number(textAt(box, side) || NaN));
    const corners = quad ? coordinatesOf(quad, file.spendPoints).slice(0, 4) : turnedBox(sides, Number(textAt(box, 'rotation') || 0));

    if (!bytes) {
        return {reason: skipReasons.pictureMissing()};
    }

    return corners.length === 4 && (box || quad) ? {geometry: geometryOfCorners(corners), picture: bytes, properties: {opacityPercent}} : {};
};

const skipPicture = () => ({reason: skipReasons.picture()});

const READERS = {Placemark: readPlacemark, NetworkLink: readLink, GroundOverlay: readGroundOverlay, ScreenOverlay: skipPicture, PhotoOverlay: skipPicture};

const isSwitchedOff = (element) => ['0', 'false'].includes(textAt(element, 'visibility')?.toLowerCase());

const groupsAround = (group) => (group ? [...groupsAround(group.group), group] : []);

// A folder may say that it is hidden after its content, and a style may follow its use. So both are looked up at the end.
const lookUpLater = (group, style, styles) => (own, geometry) => {
    const groups = groupsAround(group);
    // The outermost document is the file itself.
    const folders = groups.filter(({tag}, depth) => tag === 'Folder' || depth > 0).map((folder) => textAt(folder, 'name'));

    return {
        folder: folders.filter(Boolean).join(' / ') || own.folder,
        hidden: own.hidden || groups.some(isSwitchedOff),
        color: colorOfShape(geometry, resolveColors(style, styles)) ?? own.color,
    };
};

const readRecord = (record, file) => {
    const {name, properties, ...item} = READERS[record.tag](record, file);

    return {
        ...item,
        name: textAt(record, 'name') || name,
        properties: {
            ...properties,
            description: textOfHtml(textAt(record, 'description')) || properties?.description || textAt(record, 'Snippet'),
            hidden: isSwitchedOff(record) || properties?.hidden,
        },
        complete: lookUpLater(record.group, styleOf(record, file), file.styles),
    };
};

export const kml = {
    records: new Set([...Object.keys(READERS), ...STYLE_RECORDS]),
    groups: new Set(['Document', 'Folder']),
    parts: new Set([...SHAPE_PARTS, ...STYLE_PARTS, 'Model', 'Link', 'Url', 'Icon', 'LatLonBox', 'LatLonQuad', 'ExtendedData', 'SchemaData', 'Data']),
    texts: new Set([...STYLE_TEXTS, ...SIDES, ...TEXTS]),
    read: (record, file) => {
        if (!STYLE_RECORDS.includes(record.tag)) {
            return readRecord(record, file);
        }
        shareStyle(record, file);

        return null;
    },
};
