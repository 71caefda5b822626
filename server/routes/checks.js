import {idParams} from '../../rules/schemas/fields.js';
import {Check} from '../../rules/schemas/missions.js';
import {sendList} from '../http/etags.js';
import {route} from '../http/route.js';
import {listChecks, listOpenCheckpoints, submitCheck} from '../services/checks.js';

export default async (app, {context}) => {
    app.get('/events/:id/checkpoints', route("An event's open checkpoints"), async ({actor, params}, reply) =>
        sendList(reply, await listOpenCheckpoints(context, actor, params.id)),
    );

    app.get('/missions/:id/verifications', route('Every check of a mission'), ({actor, params}) => listChecks(context, actor, params.id));

    app.put('/verifications/:id', route('Submit a check', {params: idParams, body: Check}), ({actor, params, body}) =>
        submitCheck(context, actor, params.id, body),
    );
};
