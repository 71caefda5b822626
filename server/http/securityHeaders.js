import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import helmet from '@fastify/helmet';

// Nothing here asks for HTTPS, because a field network often has none.
const PAGE_POLICY = {
    defaultSrc: ["'self'"],
    // The app may be pointed at another organiser's server.
    connectSrc: ["'self'", 'http:', 'https:', 'ws:', 'wss:', 'blob:', 'data:'],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'", 'data:'],
    mediaSrc: ["'self'", 'blob:'],
    workerSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'self'"],
    formAction: ["'self'"],
    frameAncestors: ["'self'"],
};

const MAP_PAGES = ['map.html', 'play/map.html'];

// The map's frame inherits the app's policy, so the hash by which a map page allows its inline script must stand here too.
const mapScriptHashes = async (webDir) => {
    const pages = await Promise.all(MAP_PAGES.map((page) => readFile(join(webDir, page), 'utf8').catch(() => '')));

    return pages.flatMap((page) => page.match(/'sha256-[^']+'/g) ?? []);
};

export const addSecurityHeaders = async (app, webDir) => {
    await app.register(helmet, {
        contentSecurityPolicy: {useDefaults: false, directives: {...PAGE_POLICY, scriptSrc: ["'self'", ...(await mapScriptHashes(webDir))]}},
        strictTransportSecurity: {includeSubDomains: false},
        // Browsers refuse these two over plain HTTP, with an error in the console.
        crossOriginOpenerPolicy: false,
        originAgentCluster: false,
    });
};
