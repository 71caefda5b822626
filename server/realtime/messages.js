import * as v from 'valibot';
import {viewerIn} from '../../rules/access.js';
import {generalProblems} from '../../rules/problems/general.js';
import {positionProblems as problems} from '../../rules/problems/positions.js';
import {HeldOrders} from '../../rules/schemas/codes.js';
import {id} from '../../rules/schemas/fields.js';
import {Transition} from '../../rules/schemas/missions.js';
import {Receipt} from '../../rules/schemas/notices.js';
import {PositionMessage, Watch} from '../../rules/schemas/positions.js';
import {parse} from '../../rules/validation.js';
import {asProblem} from '../http/errors.js';
import {withIdempotencyKey} from '../services/idempotency.js';
import {reportReceipt} from '../services/noticeReceipts.js';
import {reportPosition} from '../services/positions.js';
import {readHeldOrders} from '../services/scannedOrders.js';
import {readInEvent} from '../services/scope.js';
import {moveMission} from '../services/transitions.js';
import {Allowance} from './allowance.js';

const REFUSE_BEYOND = {burst: 100, perSecond: 10};
const HANG_UP_AFTER_REFUSALS = {burst: 1000, perSecond: 10};

const Response = v.object({missionId: id, ...Transition.entries});

const requireAccount = (actor) => {
    if (!actor.userId) {
        throw generalProblems.playerTokenOnly();
    }
};

export const refusalOf = (error, log, language) => {
    const problem = asProblem(error, log);

    return {ok: false, status: problem.status, ...problem.toBody(language)};
};

/** Gives the function that makes a connection answer the client's messages. */
export const createMessageHandler = (context, {queues, connections, positions, inbox}) => {
    const watch = (connection, payload) => {
        const {eventId, positions: wantsPositions} = parse(Watch, payload);

        const join = async () => {
            const {event, membership} = await readInEvent(context, connection.actor, {eventId, whileBusy: true});

            if (wantsPositions) {
                await positions.open(eventId);
            }
            connections.watch(connection, viewerIn(event, membership), wantsPositions);
        };

        // In the socket's queue as well, so that of two quick wishes for different events the later one holds.
        return queues.run(connection, () => queues.run(eventId, join));
    };

    const report = ({actor}, payload) => {
        const position = parse(PositionMessage, payload);

        return reportPosition(context, actor, position.eventId, position);
    };

    const respond = async ({actor}, payload) => {
        const {missionId, ...transition} = parse(Response, payload);

        requireAccount(actor);

        return {mission: await moveMission(context, withIdempotencyKey(actor, payload.idempotencyKey), missionId, transition)};
    };

    const receipt =
        (state) =>
        ({actor}, payload) =>
            reportReceipt(context, actor, parse(Receipt, payload).noticeId, state);

    const handlers = new Map([
        ['event:watch', watch],
        ['position:update', report],
        ['mission:respond', respond],
        ['notice:delivered', receipt('delivered')],
        ['notice:acknowledge', receipt('acknowledged')],
        ['orders:read', (_connection, payload) => readHeldOrders(context, parse(HeldOrders, payload))],
    ]);

    return (connection) => {
        const {socket, actor} = connection;
        const messages = new Allowance(REFUSE_BEYOND);
        const refusals = new Allowance(HANG_UP_AFTER_REFUSALS);

        const handle = (name, payload) => {
            const now = context.clock.now();

            if (!messages.take(now)) {
                if (!refusals.take(now)) {
                    socket.disconnect(true);
                }
                throw problems.tooManyMessages();
            }
            if (!handlers.has(name)) {
                throw problems.unknownMessage();
            }

            return handlers.get(name)(connection, payload ?? {});
        };

        const answer = async (name, payload, acknowledge) => {
            try {
                // Positions are nearly always handled at once, and are spared the cost of waiting.
                const pending = handle(name, payload);
                const result = pending && (await pending);

                acknowledge?.({ok: true, ...result});
            } catch (error) {
                const refusal = refusalOf(error, context.log, actor.language);

                acknowledge?.(refusal);
            }
        };

        socket.onAny((name, ...values) => {
            const acknowledge = typeof values.at(-1) === 'function' ? values.pop() : null;

            inbox.handleFrom(socket);
            // What was read together with the message that closed the socket is still handed over.
            if (!socket.connected) {
                return;
            }
            if (name === 'position:update' && !acknowledge) {
                inbox.hold(socket, () => answer(name, values[0]));
            } else {
                answer(name, values[0], acknowledge);
            }
        });
    };
};
