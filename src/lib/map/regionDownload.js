import {LIMITS} from '../../../rules/terms';
import {openArchiveFile} from './tileArchive';

// A piece is held in memory until it is written, and is lost if the link drops. So pieces follow the link's speed.
const SMALLEST_PIECE = 64 * 1024;
const FIRST_PIECE = 256 * 1024;
const LARGEST_PIECE = 4 * 1024 * 1024;
const PIECE_MS = 3000;

const MOST_FRESH_STARTS = 3;
const RANGE_NOT_SATISFIABLE = 416;

export const regionProblem = (code) => Object.assign(new Error(`Offline region: ${code}`), {kind: 'region', code});

/** Any failure of a region as `{code, message?, passes?}`, fit to store. One that `passes` needs only time or a better connection. */
export const problemOf = ({kind, code, status, message}) => {
    if (kind === 'offline' || kind === 'timeout') {
        return {code: kind, passes: true};
    }
    if (kind === 'refused') {
        return {code: kind, message, passes: status >= 500 || status === 401 || status === 429};
    }
    if (kind === 'region') {
        return {code};
    }

    return {code: code === 'ENOSPC' ? 'diskFull' : 'storage'};
};

export const regionQuery = ({bbox, minZoom, maxZoom, eventId}) => ({bbox: bbox.join(), minZoom, maxZoom, eventId});

const nextPieceSize = (size, tookMs) => Math.round(Math.max(SMALLEST_PIECE, Math.min(LARGEST_PIECE, size * 4, (size * PIECE_MS) / Math.max(tookMs, 1))));

/** The piece at `offset`, or null when the archive is no longer that long. */
const fetchPiece = async ({api, region, offset, length, signal, onProgress}) => {
    let response;

    try {
        response = await api.raw({
            url: '/regions/archive',
            params: regionQuery(region),
            // With If-Range a changed archive would come whole, into memory. The caller compares ETags instead.
            headers: {Range: `bytes=${offset}-${offset + length - 1}`},
            responseType: 'arraybuffer',
            signal,
            onProgress,
        });
    } catch (error) {
        if (error.status === RANGE_NOT_SATISFIABLE) {
            return null;
        }
        throw error;
    }

    const bytes = new Uint8Array(response.data);
    const [, start = 0, total = bytes.length] = /^bytes (\d+)-\d+\/(\d+)$/.exec(response.headers['content-range'] ?? '') ?? [];

    // A proxy may drop the Range header, and the archive then comes whole.
    return {bytes, start: Number(start), sizeBytes: Number(total), etag: response.headers.etag};
};

export const checkRoom = async (files, sizeBytes) => {
    if (sizeBytes > LIMITS.regionBytes) {
        throw regionProblem('tooLarge');
    }
    if (sizeBytes > (await files.freeBytes())) {
        throw regionProblem('diskFull');
    }
};

const describeWhole = async (files, path, sizeBytes) => {
    const stored = await openArchiveFile(files, path, sizeBytes)
        .describe()
        .catch(() => null);

    if (!stored || stored.sizeBytes > sizeBytes || (await files.size(path)) !== sizeBytes) {
        await files.remove(path);
        throw regionProblem('damaged');
    }

    return stored;
};

/**
 * Fills the file at `path` with the region's archive, going on from where an earlier try stopped, and gives the whole archive's description.
 * `onStart({etag, sizeBytes})` must store its values before it resolves: they say which archive the file's bytes belong to.
 */
export const downloadRegion = async ({api, files, clock, region, path, signal, onStart, onProgress}) => {
    let {etag, sizeBytes} = region;
    let received = etag ? ((await files.size(path)) ?? 0) : 0;
    let length = FIRST_PIECE;
    let freshStarts = 0;

    while (received === 0 || received < sizeBytes) {
        const offset = received;
        const askedAt = clock.now();

        onProgress(offset);

        const piece = await fetchPiece({api, region, offset, length, signal, onProgress: ({loaded}) => onProgress(offset + loaded)});

        length = nextPieceSize(length, clock.now() - askedAt);
        if (!piece || piece.bytes.length === 0 || piece.start !== offset || (offset > 0 && (piece.etag !== etag || piece.sizeBytes !== sizeBytes))) {
            if (++freshStarts > MOST_FRESH_STARTS) {
                throw regionProblem('damaged');
            }
            received = 0;
            continue;
        }
        if (offset === 0) {
            ({etag, sizeBytes} = piece);
            await files.remove(path);
            await checkRoom(files, sizeBytes);
            await onStart({etag, sizeBytes});
        }
        await files.append(path, piece.bytes);
        received += piece.bytes.length;
    }

    return describeWhole(files, path, sizeBytes);
};
