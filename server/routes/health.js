import {languageOf} from '../http/errors.js';
import {route} from '../http/route.js';
import {timestamp} from '../services/time.js';

export default async (app, {context}) => {
    const {clock, health, settings} = context;

    app.get('/health', route("The server's state, its time and its ways to sign in", {access: 'public'}), async (request, reply) => {
        const problem = await health.findProblem();

        reply.code(problem ? 503 : 200).header('cache-control', 'no-store');

        return {
            ok: !problem,
            ...problem?.toBody(languageOf(request)),
            time: timestamp(clock),
            signIn: {apple: Boolean(settings.apple), google: settings.google?.clients ?? false, mail: Boolean(settings.mail)},
            privacyPolicyUrl: settings.privacyPolicyUrl,
            demo: Boolean(settings.demo),
        };
    });
};
