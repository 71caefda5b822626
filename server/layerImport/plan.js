// What importing the shapes of a file would store, and what to tell the importer about them.

import {importWarnings} from '../../rules/problems/layers.js';
import {keepEdits} from './edits.js';
import {placeShape} from './placement.js';
import {createInheritance, longBytesOf} from './replacing.js';

const sumOf = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

const folderOf = ({properties}) => properties.folder ?? '';

/** The file's folders in its own order. What lies in none is the folder with no name. */
const listFolders = (shapes) => {
    const counts = new Map();

    shapes.forEach((shape) => counts.set(folderOf(shape), (counts.get(folderOf(shape)) ?? 0) + 1));

    return [...counts].map(([name, count]) => ({name, count}));
};

const listWarnings = (shapes, language) =>
    Object.entries({hiddenInFile: 'hidden', swappedPlaces: 'isSwapped', farPlaces: 'isFar', descriptionShortened: 'isShortened'})
        .map(([code, mark]) => ({code, names: shapes.filter(({properties}) => properties[mark]).map(({name}) => name)}))
        .filter(({names}) => names.length > 0)
        .map(({code, names}) => ({code, count: names.length, message: importWarnings[code]({names}).describe(language)}));

const placeRows = (shapes, choice, factions, replaced) => {
    const folderLayers = new Map(listFolders(shapes).map(({name}, index) => [name, choice.folders?.[index]]));
    const kept = shapes.map((shape) => ({shape, folderLayer: folderLayers.get(folderOf(shape))})).filter(({folderLayer}) => folderLayer !== 'none');
    const rows = kept.map(({shape, folderLayer}) => placeShape(shape, {choice, folderLayer, factions}));

    if (replaced.length === 0) {
        return rows;
    }

    const inherit = createInheritance(replaced, rows);

    return rows.map((row, index) => {
        const {layer, kind, ...audience} = inherit(row);
        const {shape, folderLayer} = kept[index];
        const keepsLayer = layer && !folderLayer && !shape.properties.layer;

        return {...row, ...audience, layer: keepsLayer ? layer : row.layer, kind: row.kind ?? kind ?? null};
    });
};

export const describeShapes = (shapes, language) => ({
    warnings: listWarnings(shapes, language),
    folders: listFolders(shapes),
    hasOwnSettings: shapes.some(({properties}) => properties.layer || properties.visibility || properties.factionName),
});

const countPictures = (features) => features.filter(({pictureId}) => pictureId).length;

/** `{planned, replaced, growth}`: `{row, bytes}` for each shape, those of the `earlier` features that go, and how much more the event would hold. */
export const planImport = (shapes, {eventId, sourceFile, choice, factions}, earlier) => {
    const {rows, replaced} = keepEdits(earlier, placeRows(shapes, choice, factions, earlier));
    const planned = rows.map((row) => ({row: Object.assign(row, {eventId, sourceFile}), bytes: longBytesOf(row)}));
    const growth = {
        count: rows.length - replaced.length,
        bytes: sumOf(planned.map(({bytes}) => bytes)) - sumOf(replaced.map(({bytes}) => bytes)),
        pictures: countPictures(rows) - countPictures(replaced),
    };

    return {planned, replaced, growth};
};
