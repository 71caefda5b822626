import {relative, sep} from 'node:path';
import fastifyStatic from '@fastify/static';

// What lies in `assets` has its content's hash in its name. The rest is checked at each load, so that an upgrade shows at once.
const cachingOf = (path) => (path.split(sep).includes('assets') ? 'public, max-age=31536000, immutable' : 'no-cache');

/** Serves the built pages, from the copies that the build has compressed. */
export const servePages = (app, webDir) =>
    app.register(fastifyStatic, {
        root: webDir,
        redirect: true,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (response, path) => {
            response.setHeader('cache-control', cachingOf(relative(webDir, path)));
            response.setHeader('vary', 'accept-encoding');
        },
    });
