import {MEGABYTE} from '../terms.js';
import {defineProblems} from './problem.js';

const status = 400;

/** Why an event's own map was not built. Most are named after the `kind` of a MapError. */
export const eventMapProblems = defineProblems({
    mapUnreadable: {
        status,
        en: () => 'This file is not a map that can be read. Use the .osm file of OpenStreetMap’s Export button, an .osm.pbf extract or a PMTiles file.',
        de: () => 'Diese Datei ist keine lesbare Karte. Nimm die .osm-Datei aus dem Export von OpenStreetMap, einen .osm.pbf-Auszug oder eine PMTiles-Datei.',
    },
    mapPacked: {
        status,
        en: () => 'This file is packed. Unpack it, and choose the .osm, .osm.pbf or PMTiles file inside.',
        de: () => 'Diese Datei ist gepackt. Entpacke sie und wähle die .osm-, .osm.pbf- oder PMTiles-Datei darin.',
    },
    mapCutOff: {
        status,
        en: () => 'The file is cut off or damaged. Download it again.',
        de: () => 'Die Datei ist unvollständig oder beschädigt. Lade sie noch einmal herunter.',
    },
    mapOtherSchema: {
        status,
        en: () => 'This PMTiles file does not hold a Protomaps v4 vector map. Use a current Protomaps archive, or an OpenStreetMap file.',
        de: () => 'Diese PMTiles-Datei enthält keine Vektorkarte nach Protomaps v4. Nimm ein aktuelles Protomaps-Archiv oder eine OpenStreetMap-Datei.',
    },
    mapOutside: {
        status,
        en: ({covered}) => `The map data does not cover this place. It covers ${covered} (west, south, east, north).`,
        de: ({covered}) => `Die Kartendaten decken diesen Ort nicht ab. Sie umfassen ${covered} (West, Süd, Ost, Nord).`,
    },
    mapEmpty: {
        status,
        en: () => 'The map data has nothing to draw at this place. Check the place, and that the file is for this area.',
        de: () => 'Die Kartendaten enthalten an diesem Ort nichts. Prüfe den Ort und ob die Datei zu diesem Gebiet gehört.',
    },
    mapTooDetailed: {
        status: 413,
        en: () => 'The map data is too large for this area. Choose a smaller size, or use a smaller file.',
        de: () => 'Die Kartendaten sind für dieses Gebiet zu groß. Wähle eine kleinere Größe oder nimm eine kleinere Datei.',
    },
    mapElevation: {
        status,
        en: () => 'The elevation file is cut off, or not an SRTM .hgt file under its original name, such as N42E001.hgt.zip.',
        de: () => 'Die Höhendatei ist unvollständig oder keine SRTM-.hgt-Datei mit ihrem ursprünglichen Namen, etwa N42E001.hgt.zip.',
    },
    mapElevationElsewhere: {
        status,
        en: ({missing}) => `The elevation file is for another area. This one needs ${missing}.`,
        de: ({missing}) => `Die Höhendatei gehört zu einem anderen Gebiet. Dieses braucht ${missing}.`,
    },
    mapAreaTooLarge: {
        status: 413,
        field: 'bbox',
        en: ({km}) => `An event’s map covers at most ${km} × ${km} km. Give the place of your field, and a size within that.`,
        de: ({km}) => `Die Karte eines Events umfasst höchstens ${km} × ${km} km. Gib den Ort deines Spielfelds und eine passende Größe an.`,
    },
    mapUploadTooLarge: {
        status: 413,
        field: 'file',
        en: ({bytes}) => `A map’s files may have ${bytes / MEGABYTE} MB together. Use the extract of a smaller region.`,
        de: ({bytes}) => `Die Dateien einer Karte dürfen zusammen ${bytes / MEGABYTE} MB haben. Nimm den Auszug einer kleineren Region.`,
    },
    mapUploadBroken: {
        status,
        field: 'file',
        en: () => 'The upload broke off, or is not one map file with up to four elevation files. Send it again.',
        de: () => 'Das Hochladen brach ab, oder es war nicht eine Kartendatei mit bis zu vier Höhendateien. Sende sie noch einmal.',
    },
    mapFileNeeded: {
        status,
        field: 'file',
        en: () => 'Choose a map file. This server has no map data of its own to build from.',
        de: () => 'Wähle eine Kartendatei. Dieser Server hat keine eigenen Kartendaten, aus denen er bauen könnte.',
    },
    mapBoxNeeded: {
        status,
        field: 'bbox',
        en: () => 'Give the place of your field.',
        de: () => 'Gib den Ort deines Spielfelds an.',
    },
    mapSourceFailed: {
        status: 502,
        en: () => 'The server’s map data could not be read. Upload a file, or tell whoever runs the server.',
        de: () => 'Die Kartendaten des Servers waren nicht lesbar. Lade eine Datei hoch oder melde es dem Betreiber des Servers.',
    },
    mapBeingBuilt: {
        status: 409,
        en: () => 'A map is already being built for this event or for you. Wait for it, or cancel it.',
        de: () => 'Für dieses Event oder für dich wird schon eine Karte gebaut. Warte darauf oder brich sie ab.',
    },
    mapInterrupted: {
        status: 500,
        en: () => 'The server stopped while it built the map. Start it again.',
        de: () => 'Der Server wurde beim Bau der Karte unterbrochen. Starte ihn noch einmal.',
    },
});
