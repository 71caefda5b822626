import {generalProblems as problems} from '../../rules/problems/general.js';
import {pickLanguage, Problem} from '../../rules/problems/problem.js';
import {LIMITS} from '../../rules/terms.js';

export const isDiskFullError = ({code}) => ['ENOSPC', 'SQLITE_FULL', '53100'].includes(code);

// Kysely's words to a request that outlived its client and the server's shutdown, which is no fault.
const DATABASE_CLOSED = 'driver has already been destroyed';

export const languageOf = (request) => pickLanguage(request.headers['accept-language']);

/** Any thrown thing as a refusal. A fault of the server's own is logged, and its details stay inside. */
export const asProblem = (error, log, byteLimit = LIMITS.importBytes) => {
    if (error instanceof Problem) {
        return error;
    }
    if (error.statusCode === 413) {
        return problems.tooLarge({megabytes: Math.round(byteLimit / 1024 / 1024)});
    }
    if (error.statusCode === 403 || error.statusCode === 404) {
        return problems.notFound();
    }
    if (error.statusCode >= 400 && error.statusCode < 500) {
        return problems.unreadableRequest();
    }
    if (error.message !== DATABASE_CLOSED) {
        log.error({err: error}, 'A request failed');
    }

    return isDiskFullError(error) ? problems.storageFull() : problems.serverFault();
};

export const sendProblem = (error, request, reply) => {
    const problem = asProblem(error, request.log, error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? request.routeOptions.bodyLimit : undefined);

    if (problem.status === 429 && problem.details.seconds) {
        reply.header('retry-after', problem.details.seconds);
    }

    return reply
        .code(problem.status)
        .type('application/json')
        .send(problem.toBody(languageOf(request)));
};
