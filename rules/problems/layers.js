import {MOST_POINTS_IN_A_SHAPE} from '../schemas/layers.js';
import {LIMITS} from '../terms.js';
import {defineProblems} from './problem.js';

const aboutFile = (wordings) => ({status: 400, field: 'file', ...wordings});

export const {layersKeepChanging} = defineProblems({
    layersKeepChanging: {
        status: 409,
        en: () => 'Someone else kept changing the layers or factions during the import, so nothing was imported. Try again.',
        de: () => 'Jemand anderes hat während des Imports immer wieder Ebenen oder Fraktionen geändert. Es wurde nichts importiert. Versuche es erneut.',
    },
});

export const {tooManyLayerFeatures, tooManyItemsInFile, tooManyPointsInFile, notAMapFile, brokenJson, brokenXml, foreignProjection, nothingToImport} =
    defineProblems({
        tooManyLayerFeatures: {
            status: 409,
            en: () => `An event holds at most ${LIMITS.layerFeatures} layer features. Delete some, or import fewer.`,
            de: () => `Ein Event fasst höchstens ${LIMITS.layerFeatures} Kartenobjekte. Lösche einige oder importiere weniger.`,
        },
        tooManyItemsInFile: {
            status: 413,
            field: 'file',
            en: () => `The file holds more than ${LIMITS.layerFeatures} features, which is the most for an event. Export only the playing area.`,
            de: () => `Die Datei enthält mehr als ${LIMITS.layerFeatures} Objekte, mehr fasst ein Event nicht. Exportiere nur das Spielgebiet.`,
        },
        tooManyPointsInFile: {
            status: 413,
            field: 'file',
            en: ({limit}) => `The file holds more than ${limit} points. Simplify its shapes, or export only the playing area.`,
            de: ({limit}) => `Die Datei enthält mehr als ${limit} Punkte. Vereinfache die Formen oder exportiere nur das Spielgebiet.`,
        },
        notAMapFile: aboutFile({
            en: () =>
                'This is not a GeoJSON, KML, KMZ or GPX file, a TAK data package, a PNG or JPEG picture, or a table whose header names lat and lng, coordinates or WKT. Export it again in one of these formats.',
            de: () =>
                'Das ist keine GeoJSON-, KML-, KMZ- oder GPX-Datei, kein TAK-Datenpaket, kein PNG- oder JPEG-Bild und keine Tabelle mit den Spalten Breite und Länge, Koordinaten oder WKT. Exportiere sie noch einmal in einem dieser Formate.',
        }),
        brokenJson: aboutFile({
            en: ({detail}) => `The file is cut off or not valid JSON (${detail}). Export it again.`,
            de: ({detail}) => `Die Datei ist unvollständig oder kein gültiges JSON (${detail}). Exportiere sie noch einmal.`,
        }),
        brokenXml: aboutFile({
            en: ({line, tag}) => `The file is cut off or not valid XML: <${tag}> is still open at line ${line}. Export it again.`,
            de: ({line, tag}) => `Die Datei ist unvollständig oder kein gültiges XML: <${tag}> ist in Zeile ${line} noch offen. Exportiere sie noch einmal.`,
        }),
        foreignProjection: aboutFile({
            en: ({system}) => `The file uses the coordinate system ${system}. Export it again with WGS 84 (EPSG:4326).`,
            de: ({system}) => `Die Datei verwendet das Koordinatensystem ${system}. Exportiere sie noch einmal mit WGS 84 (EPSG:4326).`,
        }),
        nothingToImport: aboutFile({
            en: () => 'The file holds no points, lines or areas.',
            de: () => 'Die Datei enthält keine Punkte, Linien oder Flächen.',
        }),
    });

export const {textBeforeMap, unclosedQuote} = defineProblems({
    textBeforeMap: aboutFile({
        en: ({text}) => `The file begins with "${text}", which is no part of the map. Delete the lines around the map, or export it again.`,
        de: ({text}) => `Die Datei beginnt mit "${text}", was nicht zur Karte gehört. Lösche die Zeilen um die Karte herum oder exportiere sie neu.`,
    }),
    unclosedQuote: aboutFile({
        en: ({row}) => `The file is cut off, or a quotation mark in row ${row} is not closed. Save it again.`,
        de: ({row}) => `Die Datei ist unvollständig, oder ein Anführungszeichen in Zeile ${row} wird nicht geschlossen. Speichere sie noch einmal.`,
    }),
});

const megapixels = (pixels) => Math.ceil(pixels / 1000000);

export const {brokenPicture, pictureTooLarge, pictureTooLong, pictureTooHeavy, tooManyPictures, pictureNeedsPlace, notForAPicture} = defineProblems({
    brokenPicture: aboutFile({
        en: () => 'The picture is cut off, or of a kind that cannot be read. Save it again as PNG or JPEG.',
        de: () => 'Das Bild ist unvollständig oder nicht lesbar. Speichere es noch einmal als PNG oder JPEG.',
    }),
    pictureTooLarge: {
        status: 413,
        field: 'file',
        en: ({pixels}) => `The file holds ${megapixels(pixels)} megapixels, and ${megapixels(LIMITS.picturePixels)} is the most. Save the picture smaller.`,
        de: ({pixels}) => `Die Datei enthält ${megapixels(pixels)} Megapixel, erlaubt sind ${megapixels(LIMITS.picturePixels)}. Speichere das Bild kleiner.`,
    },
    pictureTooLong: {
        status: 413,
        field: 'file',
        en: ({limit}) => `The picture has an edge of more than ${limit} pixels. Save it smaller.`,
        de: ({limit}) => `Das Bild hat eine Kante von mehr als ${limit} Pixeln. Speichere es kleiner.`,
    },
    pictureTooHeavy: {
        status: 413,
        field: 'file',
        en: ({limit}) =>
            `Above ${megapixels(limit)} megapixels, a picture must be an ordinary JPEG or PNG: not progressive, interlaced or 16-bit. Save it so, or smaller.`,
        de: ({limit}) =>
            `Über ${megapixels(limit)} Megapixel muss ein Bild ein gewöhnliches JPEG oder PNG sein: nicht progressiv, interlaced oder mit 16 Bit. Speichere es so oder kleiner.`,
    },
    tooManyPictures: {
        status: 413,
        field: 'file',
        en: () => `An event holds at most ${LIMITS.pictures} pictures. Delete some, or export the map as one picture.`,
        de: () => `Ein Event fasst höchstens ${LIMITS.pictures} Bilder. Lösche einige oder exportiere die Karte als ein Bild.`,
    },
    pictureNeedsPlace: {
        status: 400,
        field: 'corners',
        en: () => 'A plain picture needs its four corners on the map.',
        de: () => 'Ein einfaches Bild braucht seine vier Ecken auf der Karte.',
    },
    notForAPicture: {
        status: 400,
        en: () => 'A picture has four corners, stays on the terrain layer, and is no zone.',
        de: () => 'Ein Bild hat vier Ecken, bleibt auf der Ebene Gelände und ist keine Zone.',
    },
});

const NAMES_SHOWN = 3;

// The count, and the first few names.
const some = (names) => {
    const shown = names.filter(Boolean).slice(0, NAMES_SHOWN);

    return shown.length === names.length ? shown.join(', ') : `${[...shown, '…'].join(', ')} (${names.length})`;
};

/** What an import does that its user may not expect. */
export const importWarnings = defineProblems({
    hiddenInFile: {
        en: ({names}) => `Hidden in the file, so only staff will see: ${some(names)}`,
        de: ({names}) => `In der Datei ausgeblendet, deshalb nur für die Orga sichtbar: ${some(names)}`,
    },
    swappedPlaces: {
        en: ({names}) => `Far from the rest, and latitude and longitude seem to be swapped: ${some(names)}`,
        de: ({names}) => `Weit vom Rest entfernt, und Breite und Länge scheinen vertauscht zu sein: ${some(names)}`,
    },
    farPlaces: {
        en: ({names}) => `Far from the rest, so check the coordinates: ${some(names)}`,
        de: ({names}) => `Weit vom Rest entfernt, prüfe die Koordinaten: ${some(names)}`,
    },
    descriptionShortened: {
        en: ({names}) => `Description cut to ${LIMITS.noteLength} characters: ${some(names)}`,
        de: ({names}) => `Beschreibung auf ${LIMITS.noteLength} Zeichen gekürzt: ${some(names)}`,
    },
});

/** Why an import leaves one item of a file out. */
export const skipReasons = defineProblems({
    link: {
        en: () =>
            'This is only a link to another map, and links are never fetched. Export the map again with its data: in Google My Maps, untick "Keep data up to date with network link KML"; in Google Earth, save the places inside the link.',
        de: () =>
            'Das ist nur ein Link auf eine andere Karte, und Links werden nie abgerufen. Exportiere die Karte noch einmal mit ihren Daten: Wähle in Google My Maps die Option mit dem Netzwerklink ab, oder speichere in Google Earth die Orte innerhalb des Links.',
    },
    picture: {
        en: () => 'This picture is fixed to the screen or a camera. Only pictures that lie on the ground are imported.',
        de: () => 'Dieses Bild hängt am Bildschirm oder an einer Kamera. Importiert werden nur Bilder, die am Boden liegen.',
    },
    pictureMissing: {
        en: () => 'Its picture is not inside the file, and links are never fetched. Save the map as KMZ, or import the PNG or JPEG by itself.',
        de: () => 'Das Bild steckt nicht in der Datei, und Links werden nie abgerufen. Speichere die Karte als KMZ oder importiere das PNG oder JPEG einzeln.',
    },
    wktTooLong: {
        en: ({limit}) => `It has more than ${limit} points, the most for a table's cell. Import it as GeoJSON or KML.`,
        de: ({limit}) => `Es hat mehr als ${limit} Punkte, mehr fasst eine Tabellenzelle nicht. Importiere es als GeoJSON oder KML.`,
    },
    notWkt: {
        en: () => 'Its shape is not WKT, such as POINT (1.49126 42.53591).',
        de: () => 'Die Form ist kein WKT wie POINT (1.49126 42.53591).',
    },
    otherShape: {
        en: () => 'This kind of shape is not supported. Only points, lines and areas are imported.',
        de: () => 'Diese Art von Form wird nicht unterstützt. Importiert werden nur Punkte, Linien und Flächen.',
    },
    noGeometry: {en: () => 'It has no coordinates.', de: () => 'Es hat keine Koordinaten.'},
    tooFewPoints: {
        en: () => 'It has too few points: a line or track needs two, and an area three.',
        de: () => 'Es hat zu wenige Punkte: Eine Linie oder ein Track braucht zwei, eine Fläche drei.',
    },
    tooManyPoints: {
        en: () => `It has more than ${MOST_POINTS_IN_A_SHAPE} points. Simplify or split it.`,
        de: () => `Es hat mehr als ${MOST_POINTS_IN_A_SHAPE} Punkte. Vereinfache oder teile es.`,
    },
    offTheGlobe: {
        en: () => 'Its coordinates are not a longitude and then a latitude, in degrees. Export it again with WGS 84 (EPSG:4326).',
        de: () => 'Seine Koordinaten sind nicht Länge und dann Breite in Grad. Exportiere es noch einmal mit WGS 84 (EPSG:4326).',
    },
    badCoordinates: {
        en: () => 'Its coordinates cannot be read. They must be numbers with a decimal point.',
        de: () => 'Seine Koordinaten sind nicht lesbar. Es müssen Zahlen mit Dezimalpunkt sein.',
    },
    shapefile: {
        en: () => 'Shapefiles are not read. Convert it to GeoJSON with WGS 84, for example in QGIS.',
        de: () => 'Shapefiles werden nicht gelesen. Wandle es in GeoJSON mit WGS 84 um, zum Beispiel in QGIS.',
    },
    nestedTooDeep: {
        en: () => 'It is packed inside too many other zip files. Unpack it, and import it by itself.',
        de: () => 'Es steckt in zu vielen anderen Zip-Dateien. Entpacke es und importiere es einzeln.',
    },
});
