import {eventMapProblems as problems} from '../../../rules/problems/eventMaps.js';
import {Problem} from '../../../rules/problems/problem.js';
import {ARCHIVE_SIGNATURE, fileSource, remoteSource} from '../../../tiles/archive/sources.js';
import {buildMap} from '../../../tiles/build.js';
import {cutMap} from '../../../tiles/cut.js';
import {isUrl, signatureOf} from '../../../tiles/inputFile.js';
import {MapError} from '../../../tiles/mapError.js';
import {checkBox} from '../../eventMaps/checkBox.js';

// XML packs to about a tenth.
const MOST_UNPACKED_TIMES = 4;

// What each stage takes of the progress bar, as `[from, to]`.
const STAGES = {
    Downloading: [0, 0.2],
    Unpacking: [0, 0.1],
    'Reading XML': [0.1, 0.3],
    Searching: [0.3, 0.5],
    'Collecting points': [0.5, 0.65],
    'Tracing contours': [0.65, 0.8],
    'Writing tiles': [0.8, 0.98],
    Cutting: [0, 0.95],
};

const BY_KIND = {
    unreadable: 'mapUnreadable',
    packed: 'mapPacked',
    cutOff: 'mapCutOff',
    otherSchema: 'mapOtherSchema',
    outside: 'mapOutside',
    empty: 'mapEmpty',
    tooDetailed: 'mapTooDetailed',
    elevation: 'mapElevation',
    elevationElsewhere: 'mapElevationElsewhere',
};

// Cutting an archive shares its refusals with offline regions.
const BY_CODE = {noMapData: 'mapEmpty', regionTooLarge: 'mapTooDetailed'};

const FAULTS_OF_THE_FILE = ['mapUnreadable', 'mapPacked', 'mapCutOff', 'mapOtherSchema'];

const archiveAt = async (source) => {
    if (isUrl(source)) {
        return remoteSource(source);
    }

    return (await signatureOf(source)).startsWith(ARCHIVE_SIGNATURE) ? fileSource(source) : null;
};

const createProgress = (call) => {
    let reported = 0;

    return (stage, share) => {
        const [from, to] = STAGES[stage] ?? [0, 0];
        const progress = Math.floor(100 * (from + share * (to - from))) / 100;

        if (progress > reported) {
            reported = progress;
            call('progress', progress);
        }
    };
};

const make = async ({source, dems, bbox, limits, out}, onProgress) => {
    const options = {bbox, out, onProgress, checkBox: (box) => checkBox(box, limits)};
    const archive = await archiveAt(source);

    if (!archive) {
        return buildMap({...options, osm: source, dems, mostUnpackedBytes: MOST_UNPACKED_TIMES * limits.mapUploadBytes});
    }

    const map = await cutMap({...options, source: archive}).catch((error) => {
        // The readers of archives and tiles throw what they like at damaged bytes.
        throw error instanceof MapError || error instanceof Problem || error.syscall ? error : new MapError(error.message, {kind: 'cutOff'});
    });

    return {...map, warningKinds: [...map.warningKinds, ...(dems.length > 0 ? ['elevationUnused'] : [])]};
};

/** `source` is an uploaded file, or with `isOperators` the operator's file or address. */
export default async ({isOperators, ...input}, call) => {
    try {
        return await make(input, createProgress(call));
    } catch (error) {
        const name = error instanceof MapError ? BY_KIND[error.kind] : BY_CODE[error.code];

        if (isOperators && !(error instanceof Problem) && (!name || FAULTS_OF_THE_FILE.includes(name))) {
            // The cause may name a path, or an address with a key in it.
            await call('sourceFailed', error.message.replaceAll(input.source, 'The source'));
            throw problems.mapSourceFailed();
        }
        throw name ? problems[name](error.details) : error;
    }
};
