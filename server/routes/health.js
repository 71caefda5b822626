import {sql} from 'kysely';
import {route} from '../http/route.js';
import {timestamp} from '../services/time.js';

export default async (app, {context}) => {
    const {db, clock, settings} = context;

    app.get('/health', route("The server's state, its time and its ways to sign in", {access: 'public'}), async (_request, reply) => {
        const ok = await sql`select 1`.execute(db).then(
            () => true,
            () => false,
        );

        reply.code(ok ? 200 : 503).header('cache-control', 'no-store');

        return {
            ok,
            time: timestamp(clock),
            signIn: {apple: Boolean(settings.apple), google: settings.google?.clients ?? false, mail: Boolean(settings.mail)},
            privacyPolicyUrl: settings.privacyPolicyUrl,
            demo: Boolean(settings.demo),
        };
    });
};
