import {idParams} from '../../rules/schemas/fields.js';
import {Acknowledgement, NewNotice, NoticeCountsQuery, RollCallQuery} from '../../rules/schemas/notices.js';
import {route} from '../http/route.js';
import {callCeaseFire, endCeaseFire} from '../services/ceaseFire.js';
import {reportReceipt, tickOff} from '../services/noticeReceipts.js';
import {sendMessage} from '../services/notices.js';
import {countReceipts, readRollCall} from '../services/rollCall.js';

const SENDERS = {message: sendMessage, ceaseFire: callCeaseFire, resume: endCeaseFire};

export default async (app, {context}) => {
    const ofOneNotice = {params: idParams, access: 'player'};

    app.post('/events/:id/notices', route('Send a message, or call or end a cease-fire', {body: NewNotice, status: 201}), ({actor, params, body}) =>
        SENDERS[body.kind](context, actor, params.id, body),
    );

    app.get('/events/:id/notice-counts', route('How many have each of some notices', {query: NoticeCountsQuery}), ({actor, params, query}) =>
        countReceipts(context, actor, params.id, query.ids),
    );

    app.post('/notices/:id/delivered', route('Report that this device has a notice', ofOneNotice), ({actor, params}) =>
        reportReceipt(context, actor, params.id, 'delivered'),
    );

    app.post(
        '/notices/:id/acknowledge',
        route('Acknowledge a notice, or tick someone off', {...ofOneNotice, body: Acknowledgement}),
        ({actor, params, body}) =>
            body.membershipId ? tickOff(context, actor, params.id, body.membershipId) : reportReceipt(context, actor, params.id, 'acknowledged'),
    );

    app.get('/notices/:id/roll-call', route('Who has a notice', {query: RollCallQuery}), ({actor, params, query}) =>
        readRollCall(context, actor, params.id, query),
    );
};
