import {readFileSync} from 'node:fs';
import {toJsonSchema} from '@valibot/to-json-schema';

const {version} = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));

const PROBLEM = {
    description: 'A refusal, worded in the language of Accept-Language',
    type: 'object',
    required: ['code', 'message'],
    properties: {code: {type: 'string'}, message: {type: 'string'}, field: {type: 'string'}},
};

const BINARY = {type: 'string', format: 'binary'};

const describe = (schema) => {
    const {$schema, ...described} = toJsonSchema(schema, {errorMode: 'ignore', typeMode: 'input'});

    return described;
};

const describeUpload = (type) => ({consumes: [type], body: type === 'multipart/form-data' ? {type: 'object', properties: {file: BINARY}} : BINARY});

const describeRoute = ({schema = {}, url, route}) => {
    const {access = 'account', status = 200, consumes, produces} = route.config ?? {};
    const parts = ['body', 'querystring', 'params'].filter((part) => schema[part]).map((part) => [part, describe(schema[part])]);
    const takesKey = access !== 'public' && route.method !== 'GET';
    const success = produces ? {content: {[produces]: {schema: BINARY}}} : {type: status === 204 ? 'null' : undefined};

    return {
        url,
        schema: {
            summary: schema.summary,
            hide: !url.startsWith('/api/'),
            security: access === 'public' ? [] : [{bearer: []}],
            ...Object.fromEntries(parts),
            ...(consumes && describeUpload(consumes)),
            ...(takesKey && {headers: {type: 'object', properties: {'Idempotency-Key': {type: 'string', maxLength: 200}}}}),
            response: {[status]: {description: 'Success', ...success}, '4xx': PROBLEM},
        },
    };
};

export const OPENAPI_OPTIONS = {
    openapi: {
        openapi: '3.1.0',
        info: {title: 'Tactical Event Companion', version},
        components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform: describeRoute,
};
