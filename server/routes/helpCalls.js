import {HelpCallChange, NewHelpCall} from '../../rules/schemas/helpCalls.js';
import {route} from '../http/route.js';
import {callForHelp, listUnclosedCalls, moveHelpCall} from '../services/helpCalls.js';
import {listOutOfBounds} from '../services/outOfBounds.js';

export default async (app, {context}) => {
    const {spendOn} = context.diskReserve;

    app.post(
        '/events/:id/help-calls',
        route("Call for help, or update the caller's open call", {body: NewHelpCall, access: 'player', status: 201}),
        ({actor, params, body}) => spendOn(() => callForHelp(context, actor, params.id, body)),
    );

    app.patch('/help-calls/:id', route('Take, hand back or close a help call', {body: HelpCallChange, access: 'player'}), ({actor, params, body}) =>
        spendOn(() => moveHelpCall(context, actor, params.id, body)),
    );

    app.get('/me/help-calls', route("The help calls that are not closed, in all the account's events"), ({actor}) => listUnclosedCalls(context, actor));

    app.get('/events/:id/out-of-bounds', route('Who is outside the playing field or in a no-go zone', {access: 'player'}), ({actor, params}) =>
        listOutOfBounds(context, actor, params.id),
    );
};
