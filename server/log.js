import pino from 'pino';

// Addresses carry tokens and positions, and a database error's other fields quote rows, so only these parts are logged.
const serializers = {
    req: (request) => ({method: request.method, route: request.routeOptions?.url}),
    res: (reply) => ({statusCode: reply.statusCode}),
    err: (error) => ({type: error.name, code: error.code, message: error.message, stack: error.stack}),
};

export const createLog = ({logLevel, logStream}) => pino({level: logLevel, serializers, base: undefined}, logStream);
