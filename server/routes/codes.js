import {HeldOrders, Join, NewInvite, NewToken, Redemption, TypedCode} from '../../rules/schemas/codes.js';
import {bearerToken} from '../http/api.js';
import {perMinute, route} from '../http/route.js';
import {provideFactionCodes} from '../services/factionCodes.js';
import {withIdempotencyKey} from '../services/idempotency.js';
import {createInvite, listInvites, redeemInvite, revokeInvite} from '../services/invites.js';
import {joinFaction, listJoinCodes, lookUpJoinCode, removeJoinedPlayers, replaceJoinCode} from '../services/joinCodes.js';
import {issueToken, listTokens, revokeToken} from '../services/qrTokens.js';
import {readHeldOrders, redeemToken} from '../services/scannedOrders.js';

export default async (app, {context}) => {
    // Counted for each code, so that someone's wrong guesses do not use up the cap of a right one.
    const keyGenerator = ({ip, body}) => `${ip} ${body.code ?? body.token ?? body.orders[0]?.token}`;
    const forPlayers = {access: 'public', config: perMinute(context.settings.joinsPerMinute, {hook: 'preHandler', keyGenerator})};

    app.get('/missions/:id/tokens', route("A mission's QR tokens"), ({actor, params}) => listTokens(context, actor, params.id));

    app.post('/missions/:id/tokens', route('Issue a QR token', {body: NewToken, status: 201}), ({actor, params, body}) =>
        issueToken(context, actor, params.id, body),
    );

    app.delete('/tokens/:id', route('Revoke a QR token', {status: 204}), ({actor, params}) => revokeToken(context, actor, params.id));

    app.post('/player/redeem', route('Read the order behind a QR token', {...forPlayers, body: Redemption}), ({ip, body}) => redeemToken(context, ip, body));

    app.post('/player/orders', route('How the orders behind QR tokens stand', {...forPlayers, body: HeldOrders}), ({body}) => readHeldOrders(context, body));

    app.get('/factions/:id/join-codes', route("A faction's join codes, the active one first"), ({actor, params}) => listJoinCodes(context, actor, params.id));

    app.post('/factions/:id/join-codes', route("Replace a faction's join code", {status: 201}), ({actor, params}) =>
        replaceJoinCode(context, actor, params.id),
    );

    app.delete('/join-codes/:id/members', route('Remove everyone who joined with a code', {status: 204}), ({actor, params}) =>
        removeJoinedPlayers(context, actor, params.id),
    );

    app.post('/player/look-up', route('What a join code is for', {...forPlayers, body: TypedCode}), ({ip, body}) => lookUpJoinCode(context, ip, body));

    app.post('/player/join', route('Join a faction without an account', {...forPlayers, body: Join, status: 201}), ({ip, headers, body}) => {
        const {key} = withIdempotencyKey({}, headers['idempotency-key']);

        return joinFaction(context, ip, {...body, key, token: body.token ?? bearerToken(headers)});
    });

    app.get('/events/:id/invites', route("An event's open invites"), ({actor, params}) => listInvites(context, actor, params.id));

    app.post('/events/:id/invites', route('Make a single-use invite code', {body: NewInvite, status: 201}), ({actor, headers, params, body}) =>
        createInvite(context, {actor, sessionToken: bearerToken(headers)}, params.id, body),
    );

    app.post('/events/:id/codes', route("Each faction's join code and general's invite, made where missing"), ({actor, headers, params}) =>
        provideFactionCodes(context, {actor, sessionToken: bearerToken(headers)}, params.id),
    );

    app.delete('/invites/:id', route('Revoke an invite', {status: 204}), ({actor, params}) => revokeInvite(context, actor, params.id));

    app.post('/invites/redeem', route('Enter an event with an invite code', {body: TypedCode}), ({actor, body}) => redeemInvite(context, actor, body));
};
