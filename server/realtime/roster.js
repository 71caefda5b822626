import {viewpointOf} from '../../rules/collections/audience.js';
import {linkOf} from './link.js';

const placeOf = ({membership}) => membership && `${membership.eventId} ${viewpointOf(membership)}`;

/** Sends the messages of `paced` collections, such as the members, at each link's pace. Thousands join within a minute, and mission events must not queue behind them. */
export const createRoster = ({emitTo}) => {
    const backlogs = new Map();

    const send = (connections, name, payload) => {
        const bytes = Buffer.byteLength(JSON.stringify([name, payload]));

        emitTo(connections, name, payload);
        connections.forEach(({socket}) => linkOf(socket).count(bytes));
    };

    // What is owed was shaped for the event, role and faction of that time.
    const owedTo = (connection) => {
        if (backlogs.get(connection)?.place !== placeOf(connection)) {
            backlogs.delete(connection);
        }

        return backlogs.get(connection)?.messages;
    };

    const owe = (connection, recordId, message) => {
        const messages = owedTo(connection) ?? new Map();

        backlogs.set(connection, {place: placeOf(connection), messages: messages.set(recordId, message)});
    };

    const catchUp = (connection) => {
        const messages = owedTo(connection) ?? [];

        for (const [recordId, message] of messages) {
            if (!linkOf(connection.socket).hasRoom()) {
                return;
            }
            messages.delete(recordId);
            send([connection], ...message);
        }
        backlogs.delete(connection);
    };

    return {
        tell: (connections, recordId, ...message) => {
            const keepingUp = [];

            for (const connection of connections) {
                if (!owedTo(connection) && linkOf(connection.socket).hasRoom()) {
                    keepingUp.push(connection);
                } else {
                    owe(connection, recordId, message);
                }
            }
            send(keepingUp, ...message);
        },
        /** Has the connections refetch everything, after which older news of members would only mislead. */
        markStale: (connections, eventId) => {
            connections.forEach((connection) => backlogs.delete(connection));
            emitTo(connections, 'event:stale', {eventId});
        },
        tick: () => [...backlogs.keys()].forEach(catchUp),
    };
};
