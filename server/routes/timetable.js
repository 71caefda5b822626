import {Delay, NewMissions} from '../../rules/schemas/missions.js';
import {route} from '../http/route.js';
import {delayTimetable} from '../services/delay.js';
import {createMissions} from '../services/missions.js';

// A briefing is sent once for each faction and round.
const BATCH_BYTES = 4 * 1024 * 1024;

export default async (app, {context}) => {
    app.post(
        '/events/:id/missions/batch',
        route('Plan several missions together, such as a contest or its rounds', {body: NewMissions, bodyLimit: BATCH_BYTES, status: 201}),
        ({actor, params, body}) => createMissions(context, actor, params.id, body),
    );

    app.post('/events/:id/timetable/delay', route('Delay the rest of the timetable', {body: Delay}), ({actor, params, body}) =>
        delayTimetable(context, actor, params.id, body),
    );
};
