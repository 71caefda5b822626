// A reader turns a file into items: `{name, properties}` with a `geometry`, or with the `reason` to skip it. An item may also have
//   complete(properties, geometry)  gives the properties that are known only once the whole upload is read
//   picture                         the bytes of a picture, whose corners the geometry is
//   linksTo                         the path of another file
//   row                             its row in a table

import {posix} from 'node:path';
import {unescape} from 'node:querystring';
import {notAMapFile, nothingToImport, skipReasons, textBeforeMap, tooManyItemsInFile, tooManyPointsInFile} from '../../rules/problems/layers.js';
import {fileProblems} from '../../rules/problems/missionSheet.js';
import {Problem} from '../../rules/problems/problem.js';
import {LIMITS} from '../../rules/terms.js';
import {encodingOf} from '../../tiles/encoding.js';
import {isPicture, isOldWorkbook} from '../files/signatures.js';
import {decodeText} from '../files/text.js';
import {isZip, unzipBounded, unzipBudget} from '../files/unzip.js';
import {checkItem, tidyName} from './checkItem.js';
import {cursorOnTarget} from './cursorOnTarget.js';
import {readGeoJson} from './geoJson.js';
import {gpx} from './gpx.js';
import {kml} from './kml.js';
import {markStrays} from './strays.js';
import {readXmlRecords} from './xmlRecords.js';

const XML_FORMATS = new Map(Object.entries({kml, Document: kml, Folder: kml, Placemark: kml, gpx, event: cursorOnTarget}));

const PICTURE_FILE = /\.(png|jpe?g|gif|webp|tiff?|bmp|svg)$/i;

// A bracket alone may also begin a table's title.
const JSON_START = /^\s*(\{|\[\s*([[\]{]|$))/;
const MAP_ON_A_LATER_LINE = /^[ \t]*(\{\s*"|<(\?xml|kml|gpx)\b)/m;
const START_LENGTH = 2000;

// What archivers and TAK add, a KMZ's icons, and a shapefile's side files. Listing them as skipped would bury what matters.
const PACKAGING = /(^|\/)(__MACOSX\/|\.|manifest\.xml$|Thumbs\.db$)|\.(ico|dae|xsl|shx|dbf|prj|cpg)$/i;

// A TAK package holds a KMZ, and someone zips that for an e-mail.
const DEEPEST_ZIP = 3;

const MOST_POINTS_IN_A_FILE = 1000000;

// The libraries for tables take longer to load than most map files take to read.
const loadTableReaders = () => import('./table.js');

const textOf = (bytes) => {
    try {
        return decodeText(bytes, encodingOf(bytes));
    } catch (error) {
        // A PDF or a phone's HEIC photo is not helped by another encoding.
        throw bytes.includes(0) ? notAMapFile() : error;
    }
};

const readText = async (bytes, onItem, file) => {
    const text = textOf(bytes);
    const start = text.trimStart().slice(0, START_LENGTH);

    if (start.startsWith('<')) {
        return readXmlRecords(text, XML_FORMATS, (format, record) => {
            const item = format.read(record, file);

            return item && onItem({...item, ...(record.oversized && {reason: skipReasons.tooManyPoints()})});
        });
    }
    if (JSON_START.test(start)) {
        return readGeoJson(text, onItem, file.spendPoints);
    }
    if (!start) {
        throw nothingToImport();
    }
    if (MAP_ON_A_LATER_LINE.test(start)) {
        throw textBeforeMap({text: start.split(/[\r\n]/, 1)[0].slice(0, 40)});
    }

    return (await loadTableReaders()).readCsvTable(text, onItem, file);
};

// Files come from Windows too, which ignores letter case and writes backslashes.
const comparable = (path) => posix.normalize(path.replaceAll('\\', '/')).normalize('NFC').toLowerCase();

/** What a reader knows of its file. `siblings` has the files of the same zip, by comparable path. */
const describeFile = (upload, path, siblings = new Map()) => {
    const resolve = (href) => {
        const [plain, unescaped] = [href, unescape(href)].map((each) => comparable(posix.join(posix.dirname(path), each)));

        return siblings.has(plain) ? plain : unescaped;
    };

    const bytesAt = (href) => (/^data:[^,]*;base64,/.test(href) ? Buffer.from(href.slice(href.indexOf(',') + 1), 'base64') : siblings.get(resolve(href)));

    return {...upload, path, resolve, bytesAt};
};

const readZip = async (bytes, onItem, zip, depth) => {
    const files = await unzipBounded(bytes, {wanted: (name) => !PACKAGING.test(name), budget: zip.unzipBudget});
    const pathOf = (name) => comparable(`${zip.path}/${name}`);
    const siblings = new Map([...files].map(([name, content]) => [pathOf(name), content]));

    if (files.has('xl/workbook.xml') || files.get('mimetype')?.includes('spreadsheet')) {
        return (await loadTableReaders()).readWorkbookTables(bytes, onItem, zip);
    }
    for (const [name, content] of [...files].filter(([each, its]) => !PICTURE_FILE.test(each) && !isPicture(its))) {
        const path = pathOf(name);
        // A link to another file of the same zip loses nothing, since that file is read too.
        const onOwnItem = (item) => onItem({isFollowed: siblings.has(item.linksTo), ...item, paths: [...(item.paths ?? []), path]});

        try {
            if (/\.shp$/i.test(name)) {
                throw skipReasons.shapefile();
            }
            await readAny(content, onOwnItem, describeFile(zip, path, siblings), depth + 1);
        } catch (error) {
            if (!(error instanceof Problem) || error.status === 413) {
                throw error;
            }
            onItem({name: posix.basename(name), reason: error});
        }
    }
};

const readAny = (bytes, onItem, file, depth) => {
    if (isOldWorkbook(bytes)) {
        throw fileProblems.oldWorkbook();
    }
    if (!isZip(bytes)) {
        return readText(bytes, onItem, file);
    }
    if (depth >= DEEPEST_ZIP) {
        throw skipReasons.nestedTooDeep();
    }

    return readZip(bytes, onItem, file, depth);
};

const completed = ({properties, geometry, complete}) => ({...properties, ...complete?.(properties, geometry)});

/** The files that a hidden link leads to, however many links lie between. */
const findHiddenPaths = (links) => {
    const targetsByPath = new Map();
    const hidden = new Set(links.filter((link) => completed(link).hidden).map(({linksTo}) => linksTo));

    for (const {paths, linksTo} of links) {
        paths.forEach((path) => targetsByPath.set(path, (targetsByPath.get(path) ?? new Set()).add(linksTo)));
    }
    // A set's loop also visits what is added during it.
    hidden.forEach((path) => targetsByPath.get(path)?.forEach((target) => hidden.add(target)));

    return hidden;
};

const finishShape = (shape, hiddenPaths) => {
    const {name, geometry, picture, row, paths = []} = shape;
    const {folder, hidden, ...properties} = completed(shape);
    const isHidden = Boolean(hidden) || paths.some((path) => hiddenPaths.has(path));

    return {name, geometry, picture, row, properties: {...properties, folder: tidyName(folder), hidden: isHidden}};
};

/**
 * Reads GeoJSON, KML, KMZ, GPX, a table or a TAK data package, told apart by content since phones often lose a file's ending.
 * Gives `{shapes: [{name, geometry, properties, picture?}], skipped: [{name, reason, row?}]}`, where a reason is a Problem.
 * `near` is a place in the event, which a short grid reference needs. `swap` mends places whose latitude and longitude seem swapped.
 */
export const readMapFile = async (bytes, {near, swap} = {}) => {
    const [shapes, skipped, links] = [[], [], []];
    let points = 0;

    // A small zip can unpack to more points than memory holds, so each reader reports them as it goes.
    const spendPoints = (count) => {
        points += count;
        if (points > MOST_POINTS_IN_A_FILE) {
            throw tooManyPointsInFile({limit: MOST_POINTS_IN_A_FILE});
        }
    };

    const onItem = (item) => {
        const checked = {...item, ...checkItem(item)};
        const {name, reason, row} = checked;
        const count = reason && !item.isFollowed ? skipped.push({name, reason, row}) : (reason ? links : shapes).push(checked);

        if (count > LIMITS.layerFeatures) {
            throw tooManyItemsInFile();
        }
    };

    await readAny(bytes, onItem, describeFile({unzipBudget: unzipBudget(), styles: new Map(), spendPoints, near, swap}, 'upload'), 0);
    if (shapes.length + skipped.length === 0) {
        throw nothingToImport();
    }

    const hiddenPaths = findHiddenPaths(links);
    const finished = shapes.map((shape) => finishShape(shape, hiddenPaths));

    return {shapes: markStrays(finished, {near, swap}), skipped};
};
