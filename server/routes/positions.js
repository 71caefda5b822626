import {Position, Sharing} from '../../rules/schemas/positions.js';
import {route} from '../http/route.js';
import {listPositions, reportPosition} from '../services/positions.js';
import {setSharing} from '../services/sharing.js';

export default async (app, {context}) => {
    app.put('/events/:id/sharing', route('Switch location sharing on or off', {body: Sharing, access: 'player'}), ({actor, params, body}) =>
        setSharing(context, actor, params.id, body),
    );

    app.put('/events/:id/position', route('Send a position', {body: Position, access: 'player', status: 204}), async ({actor, params, body}) =>
        reportPosition(context, actor, params.id, body),
    );

    app.get('/events/:id/positions', route('The latest positions that the caller may see', {access: 'player'}), ({actor, params}) =>
        listPositions(context, actor, params.id),
    );
};
