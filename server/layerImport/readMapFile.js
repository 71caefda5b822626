import {posix} from 'node:path';
import {notAMapFile, nothingToImport, skipReasons, tooManyItemsInFile, tooManyPointsInFile} from '../../rules/problems/layers.js';
import {Problem} from '../../rules/problems/problem.js';
import {LIMITS} from '../../rules/terms.js';
import {decodeText} from '../files/text.js';
import {isZip, unzipBounded, unzipBudget} from '../files/unzip.js';
import {checkItem} from './checkItem.js';
import {cursorOnTarget} from './cursorOnTarget.js';
import {readGeoJson} from './geoJson.js';
import {gpx} from './gpx.js';
import {kml} from './kml.js';
import {readXmlRecords} from './xmlRecords.js';

const XML_FORMATS = new Map(Object.entries({kml, Document: kml, Folder: kml, Placemark: kml, gpx, event: cursorOnTarget}));

const MAP_FILE = /\.(kml|kmz|gpx|geojson|json|cot|zip)$/i;

// What archivers and TAK add, a KMZ's icons, and a shapefile's side files. Listing them as skipped would bury what matters.
const PACKAGING = /(^|\/)(__MACOSX\/|\.|manifest\.xml$|Thumbs\.db$)|\.(png|jpe?g|gif|bmp|svg|ico|dae|xsl|shx|dbf|prj|cpg)$/i;

// A TAK package holds a KMZ, and someone zips that for an e-mail.
const DEEPEST_ZIP = 3;

const MOST_POINTS_IN_A_FILE = 1000000;

const readText = (bytes, onItem, {spendPoints}) => {
    const text = decodeText(bytes).trimStart();

    if (text.startsWith('<')) {
        return readXmlRecords(text, XML_FORMATS, (format, record) =>
            onItem({...format.read(record, spendPoints), ...(record.oversized && {reason: skipReasons.tooManyPoints()})}),
        );
    }
    if (text.startsWith('{') || text.startsWith('[')) {
        return readGeoJson(text, onItem, spendPoints);
    }
    throw text === '' ? nothingToImport() : notAMapFile();
};

const readZip = async (bytes, onItem, budget, depth) => {
    const wanted = (name) => !PACKAGING.test(name);
    const files = await unzipBounded(bytes, {wanted, budget: budget.unzip});

    for (const [name, content] of files) {
        // A link to another file of the same zip loses nothing, since that file is read too.
        const onOwnItem = (item) => (item.href && files.has(posix.join(posix.dirname(name), item.href))) || onItem(item);

        try {
            if (!MAP_FILE.test(name)) {
                throw /\.shp$/i.test(name) ? skipReasons.shapefile() : notAMapFile();
            }
            await readAny(content, onOwnItem, budget, depth + 1);
        } catch (error) {
            if (!(error instanceof Problem) || error.status === 413) {
                throw error;
            }
            onItem({name: posix.basename(name), reason: error});
        }
    }
};

const readAny = (bytes, onItem, budget, depth) => {
    if (!isZip(bytes)) {
        return readText(bytes, onItem, budget);
    }
    if (depth >= DEEPEST_ZIP) {
        throw skipReasons.nestedTooDeep();
    }

    return readZip(bytes, onItem, budget, depth);
};

/**
 * Reads GeoJSON, KML, KMZ, GPX or a TAK data package, told apart by content since phones often lose a file's ending.
 * Gives `{shapes: [{name, geometry, properties}], skipped: [{name, reason}]}`, where a reason is a Problem.
 */
export const readMapFile = async (bytes) => {
    const shapes = [];
    const skipped = [];
    let points = 0;

    // A small zip can unpack to more points than memory holds, so each reader reports them as it goes.
    const spendPoints = (count) => {
        points += count;
        if (points > MOST_POINTS_IN_A_FILE) {
            throw tooManyPointsInFile({limit: MOST_POINTS_IN_A_FILE});
        }
    };

    const onItem = (item) => {
        const checked = checkItem(item);

        if ((checked.reason ? skipped : shapes).push(checked) > LIMITS.layerFeatures) {
            throw tooManyItemsInFile();
        }
    };

    await readAny(bytes, onItem, {unzip: unzipBudget(), spendPoints}, 0);
    if (shapes.length + skipped.length === 0) {
        throw nothingToImport();
    }

    return {shapes, skipped};
};
