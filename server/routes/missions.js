import {MissionChange, NewMission, Opening, Reason, Transition} from '../../rules/schemas/missions.js';
import {route} from '../http/route.js';
import {createMission, deleteMission, getMission, getScores, updateMission} from '../services/missions.js';
import {callOffMission, markOpened, moveMission, reinstateMission} from '../services/transitions.js';

export default async (app, {context}) => {
    app.post('/events/:id/missions', route('Plan a mission', {body: NewMission, status: 201}), ({actor, params, body}) =>
        createMission(context, actor, params.id, body),
    );

    app.get('/events/:id/scores', route("The factions' scores", {access: 'player'}), ({actor, params}) => getScores(context, actor, params.id));

    app.get('/missions/:id', route('One mission', {access: 'player'}), ({actor, params}) => getMission(context, actor, params.id));

    app.patch('/missions/:id', route('Edit a mission', {body: MissionChange}), ({actor, params, body}) => updateMission(context, actor, params.id, body));

    app.delete('/missions/:id', route('Delete a planned mission', {status: 204}), ({actor, params}) => deleteMission(context, actor, params.id));

    app.post('/missions/:id/transitions', route('Move a mission to its next status', {body: Transition}), ({actor, params, body}) =>
        moveMission(context, actor, params.id, body),
    );

    app.post('/missions/:id/opened', route('Note that a general has read the order', {body: Opening}), ({actor, params, body}) =>
        markOpened(context, actor, params.id, body),
    );

    app.post('/missions/:id/call-off', route('Call a mission off', {body: Reason}), ({actor, params, body}) => callOffMission(context, actor, params.id, body));

    app.delete('/missions/:id/call-off', route('Undo calling a mission off'), ({actor, params}) => reinstateMission(context, actor, params.id));
};
