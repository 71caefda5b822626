import {join, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import * as v from 'valibot';
import {wholeBetween} from '../rules/schemas/fields.js';
import {MEGABYTE} from '../rules/terms.js';
import {says, validate} from '../rules/validation.js';

/** A mistake of the operator's, which the command line prints without a stack. */
export class SetupError extends Error {}

const rule = (wording) => says({en: wording, de: wording});
const whole = (min, max, fallback) => v.optional(v.pipe(v.string(), v.transform(Number), wholeBetween(min, max)), fallback);
const address = (protocols, fallback) =>
    v.optional(
        v.pipe(
            v.string(),
            v.check((value) => protocols.includes(URL.parse(value)?.protocol.slice(0, -1)), rule(`must be an address that starts with ${protocols[0]}://`)),
        ),
        fallback,
    );
const webAddress = (fallback) => address(['https', 'http'], fallback);
const word = (fallback) => v.optional(v.string(), fallback);
const list = v.pipe(
    word(''),
    v.transform((value) => value.split(/[\s,]+/).filter(Boolean)),
);
const proxyAddress = v.pipe(
    v.string(),
    v.check(
        (value) => ['loopback', 'linklocal', 'uniquelocal'].includes(value) || v.is(v.pipe(v.string(), v.ip()), value.replace(/\/\d{1,3}$/, '')),
        rule('must be an IP address, a CIDR range, loopback, linklocal or uniquelocal'),
    ),
);

const Environment = v.object({
    HOST: word('127.0.0.1'),
    PORT: whole(0, 65535, '3000'),
    DATA_DIR: word('data'),
    TILES_DIR: word(),
    DATABASE_URL: address(['postgres', 'postgresql']),
    NOTICES_PER_EVENT: whole(1, 1000000, '5000'),
    LOG_LEVEL: v.optional(v.picklist(['silent', 'error', 'warn', 'info', 'debug']), 'info'),
    TRUST_PROXY: v.pipe(list, v.array(proxyAddress)),
    SIGN_UPS_PER_MINUTE: whole(1, 1000000, '600'),
    JOINS_PER_MINUTE: whole(1, 1000000, '6000'),
    PRIVACY_POLICY_URL: webAddress(),
    PLAYERS_PER_JOIN_CODE: whole(1, 1000000, '3000'),
    EVENT_LAYERS_MB: whole(1, 1000000, '25'),
    EVENTS_PER_ACCOUNT: whole(1, 1000000, '200'),
    ACCOUNT_STORAGE_MB: whole(1, 1000000000, '2048'),
    HELP_CALLS_PER_HOUR: whole(1, 1000000, '20'),
    CLEAR_ENDED_EVENTS_AFTER_DAYS: whole(0, 36500, '0'),
    MAP_SOURCE: word(),
    MAP_UPLOAD_MB: whole(1, 1000000, '500'),
    MAP_AREA_KM: whole(1, 150, '20'),
    SMTP_URL: address(['smtp', 'smtps']),
    MAIL_FROM: word(),
    S3_BUCKET_URL: webAddress(),
    S3_REGION: word('eu-central-1'),
    S3_ACCESS_KEY_ID: word(),
    S3_SECRET_ACCESS_KEY: word(),
    GOOGLE_IOS_CLIENT_ID: word(),
    GOOGLE_ANDROID_CLIENT_ID: word(),
    GOOGLE_KEYS_URL: webAddress('https://www.googleapis.com/oauth2/v3/certs'),
    APPLE_CLIENT_IDS: list,
    APPLE_URL: webAddress('https://appleid.apple.com'),
    APPLE_TEAM_ID: word(),
    APPLE_KEY_ID: word(),
    APPLE_PRIVATE_KEY: v.optional(v.pipe(v.string(), v.includes('BEGIN PRIVATE KEY', rule('must be the text of the .p8 file')))),
});

const ALL_OR_NONE = [
    ['SMTP_URL', 'MAIL_FROM'],
    ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
    ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
];

const FLAGS = {host: 'HOST', port: 'PORT', data: 'DATA_DIR', tiles: 'TILES_DIR'};

const checkEnvironment = (env, flags) => {
    const flagged = Object.keys(FLAGS).filter((flag) => flags[flag] !== undefined);
    const given = Object.fromEntries([...Object.entries(env), ...flagged.map((flag) => [FLAGS[flag], String(flags[flag])])].filter(([, value]) => value));
    const label = (name) => flagged.filter((flag) => FLAGS[flag] === name).map((flag) => `--${flag}`)[0] ?? name;
    const {value, errors = {}} = validate(Environment, given);
    const mistakes = [
        ...Object.entries(errors).map(([path, wording]) => `${label(path.split('.')[0])} ${wording}.`),
        ...ALL_OR_NONE.flatMap((names) => {
            const present = names.find((name) => given[name]);

            return present ? names.filter((name) => !given[name]).map((name) => `${name} is required when ${present} is set.`) : [];
        }),
    ];

    if (mistakes.length > 0) {
        throw new SetupError(mistakes.join('\n'));
    }

    return value;
};

/** Settings from the environment and the command line's flags, which win. Every mistake is reported at once. */
export const readSettings = (environment = {}, flags = {}) => {
    const env = checkEnvironment(environment, flags);
    const dataDir = resolve(env.DATA_DIR);
    const googleClients = {ios: env.GOOGLE_IOS_CLIENT_ID, android: env.GOOGLE_ANDROID_CLIENT_ID};
    const googleClientIds = Object.values(googleClients).filter(Boolean);

    return {
        host: env.HOST,
        port: env.PORT,
        dataDir,
        tilesDir: resolve(env.TILES_DIR ?? join(dataDir, 'tiles')),
        mapSource: env.MAP_SOURCE ?? null,
        webDir: fileURLToPath(new URL('../dist/web', import.meta.url)),
        databaseUrl: env.DATABASE_URL ?? null,
        demo: false,
        noticesPerEvent: env.NOTICES_PER_EVENT,
        logLevel: env.LOG_LEVEL,
        trustProxy: env.TRUST_PROXY,
        signUpsPerMinute: env.SIGN_UPS_PER_MINUTE,
        joinsPerMinute: env.JOINS_PER_MINUTE,
        privacyPolicyUrl: env.PRIVACY_POLICY_URL,
        playersPerJoinCode: env.PLAYERS_PER_JOIN_CODE,
        limits: {
            helpCallsPerHour: env.HELP_CALLS_PER_HOUR,
            layerBytes: env.EVENT_LAYERS_MB * MEGABYTE,
            eventsPerAccount: env.EVENTS_PER_ACCOUNT,
            accountBytes: env.ACCOUNT_STORAGE_MB * MEGABYTE,
            mapUploadBytes: env.MAP_UPLOAD_MB * MEGABYTE,
            mapKm: env.MAP_AREA_KM,
        },
        clearEndedEventsAfterDays: env.CLEAR_ENDED_EVENTS_AFTER_DAYS,
        mail: env.SMTP_URL ? {url: env.SMTP_URL, from: env.MAIL_FROM} : null,
        s3: env.S3_BUCKET_URL
            ? {bucketUrl: env.S3_BUCKET_URL, region: env.S3_REGION, accessKeyId: env.S3_ACCESS_KEY_ID, secretAccessKey: env.S3_SECRET_ACCESS_KEY}
            : null,
        google: googleClientIds.length > 0 ? {clients: googleClients, clientIds: googleClientIds, keysUrl: env.GOOGLE_KEYS_URL} : null,
        apple:
            env.APPLE_CLIENT_IDS.length > 0
                ? {
                      clientIds: env.APPLE_CLIENT_IDS,
                      url: env.APPLE_URL,
                      keysUrl: new URL('/auth/keys', env.APPLE_URL).href,
                      signingKey: env.APPLE_KEY_ID
                          ? {teamId: env.APPLE_TEAM_ID, keyId: env.APPLE_KEY_ID, pem: env.APPLE_PRIVATE_KEY.replaceAll('\\n', '\n')}
                          : null,
                  }
                : null,
    };
};
