import rateLimit from '@fastify/rate-limit';
import {generalProblems as problems} from '../../rules/problems/general.js';
import {parse} from '../../rules/validation.js';
import {modulesIn} from '../modulesIn.js';
import {withIdempotencyKey} from '../services/idempotency.js';
import {authenticate} from '../services/sessions.js';
import {languageOf} from './errors.js';
import {skipUnchanged} from './etags.js';

const ROUTES_FOLDER = new URL('../routes/', import.meta.url);

export const bearerToken = (headers) => /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

const compileValidator =
    ({schema}) =>
    (input) => {
        try {
            return {value: parse(schema, input ?? {})};
        } catch (error) {
            return {error};
        }
    };

// Many clients name a type for a request that has no body: JSON, or a form as curl and axios do.
const acceptEmptyBodies = (app) => {
    const parseJson = app.getDefaultJsonParser('error', 'error');

    app.removeAllContentTypeParsers();
    app.addContentTypeParser('application/json', {parseAs: 'string'}, (request, text, done) => (text === '' ? done(null) : parseJson(request, text, done)));
    app.addContentTypeParser('*', {parseAs: 'string'}, (_request, text, done) => done(text === '' ? null : problems.unreadableRequest()));
};

/** Every file in routes/, behind the token check. The check runs before a body is read. */
export const api = async (app, {context}) => {
    acceptEmptyBodies(app);
    app.setValidatorCompiler(compileValidator);
    app.decorateRequest('actor', null);
    await app.register(rateLimit, {global: false, errorResponseBuilder: (_request, {ttl}) => problems.tooManyAttempts({seconds: Math.ceil(ttl / 1000)})});

    app.addHook('onSend', skipUnchanged);
    app.addHook('onRequest', async (request, reply) => {
        const {access = 'account', status = 200} = request.routeOptions.config;

        reply.code(status).header('cache-control', 'no-store');
        if (access === 'public') {
            return;
        }

        const actor = await authenticate(context, bearerToken(request.headers));

        if (access !== 'player' && !actor.userId) {
            throw problems.playerTokenOnly();
        }
        request.actor = withIdempotencyKey(
            {...actor, address: request.ip, language: languageOf(request)},
            request.headers['idempotency-key'],
            `${request.method} ${request.url}`,
        );
    });

    for (const name of modulesIn(ROUTES_FOLDER)) {
        await app.register((await import(new URL(`${name}.js`, ROUTES_FOLDER).href)).default, {context});
    }
};
