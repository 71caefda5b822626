import {Readable} from 'node:stream';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {rangeNotSatisfiable, regionTooLarge} from '../../rules/problems/tiles.js';
import {MapChoice, RegionQuery, TileAddress} from '../../rules/schemas/tiles.js';
import {LIMITS} from '../../rules/terms.js';
import {route} from '../http/route.js';
import {libraryOf} from '../services/eventMaps.js';

const TILE_TYPE = 'application/vnd.mapbox-vector-tile';
const ARCHIVE_TYPE = 'application/vnd.pmtiles';

// Short, because a tile's address stays the same when its map is built again. After that a 304 is cheap.
const TILE_CACHING = 'private, max-age=300';

const gunzip = promisify(zlib.gunzip);

const acceptsGzip = (headers) => /\bgzip\b(?! *; *q=0(\.0*)? *(,|$))/.test(headers['accept-encoding'] ?? '');

/** The one byte range that a request asks for. Null means all of it, which HTTP allows for any other Range header. */
const rangeOf = (headers, etag, size) => {
    const [, from, to] = /^bytes=(\d*)-(\d*)$/.exec(headers.range ?? '') ?? [];

    if (!(from || to) || (from && to && Number(from) > Number(to)) || (headers['if-range'] ?? etag) !== etag) {
        return null;
    }

    return from ? {start: Number(from), end: Math.min(size - 1, to ? Number(to) : size)} : {start: Math.max(0, size - Number(to)), end: size - 1};
};

export default async (app, {context}) => {
    const libraryFor = ({actor, query}) => libraryOf(context, actor, query.eventId);
    const regionFor = async (request) => (await libraryFor(request)).region(request.query);

    app.get('/tiles/coverage', route('The areas that the map covers, most detailed first', {access: 'player', query: MapChoice}), async (request) =>
        (await libraryFor(request)).coverage(),
    );

    app.get(
        '/tiles/:z/:x/:y.mvt',
        route('A vector tile; 204 where there is no data', {access: 'player', params: TileAddress, query: MapChoice, produces: TILE_TYPE, compress: false}),
        async (request, reply) => {
            const {params, headers} = request;
            const {bytes, version} = await (await libraryFor(request)).tile(params);

            // "No data" is not kept, so that a new map shows at once.
            if (!bytes) {
                return reply.code(204).header('cache-control', 'no-cache').send();
            }

            reply.headers({'cache-control': TILE_CACHING, etag: `W/"${version}"`, vary: 'accept-encoding'});
            if (headers['if-none-match']?.includes(`"${version}"`)) {
                return reply.code(304).send();
            }
            reply.type(TILE_TYPE);

            return acceptsGzip(headers) ? reply.header('content-encoding', 'gzip').send(bytes) : gunzip(bytes);
        },
    );

    app.get('/regions/estimate', route('The size of an offline region', {access: 'player', query: RegionQuery}), async (request) => {
        const {sizeBytes, version} = await regionFor(request);

        return {sizeBytes, version};
    });

    app.get(
        '/regions/archive',
        route('An offline region as one PMTiles file, with range requests', {access: 'player', query: RegionQuery, produces: ARCHIVE_TYPE, compress: false}),
        async (request, reply) => {
            const {headers} = request;
            const {sizeBytes, version, read} = await regionFor(request);
            const etag = `"${version}"`;
            const range = rangeOf(headers, etag, sizeBytes);
            const {start, end} = range ?? {start: 0, end: sizeBytes - 1};

            if (sizeBytes > LIMITS.regionBytes) {
                throw regionTooLarge();
            }
            if (start >= sizeBytes) {
                reply.header('content-range', `bytes */${sizeBytes}`);
                throw rangeNotSatisfiable();
            }
            if (range) {
                reply.code(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
            }

            return reply
                .type(ARCHIVE_TYPE)
                .headers({etag, 'accept-ranges': 'bytes', 'content-length': end - start + 1})
                .send(Readable.from(read(start, end), {objectMode: false}));
        },
    );
};
