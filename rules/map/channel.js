const REPLY_TIMEOUT_MS = 20000;

const read = (text) => {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
};

/**
 * One end of the link between the app and the map page. Messages are JSON text, `{type, id?, data}`, and are never run as code.
 * A message with an id is a question: its handler gets an abort signal, and what it returns goes back as the reply.
 */
export const createChannel = ({post, handlers}) => {
    const handlerOf = new Map(Object.entries(handlers));
    const asked = new Map();
    const answering = new Map();
    let lastId = 0;

    const write = (message) => post(JSON.stringify(message));

    const answer = async (id, handler, data) => {
        const controller = new AbortController();

        answering.set(id, controller);

        const reply = await new Promise((resolve) => resolve(handler(data, controller.signal))).then(
            (result) => ({data: result}),
            (error) => ({error: error?.message || 'failed'}),
        );

        if (!controller.signal.aborted) {
            answering.delete(id);
            write({type: 'reply', id, ...reply});
        }
    };

    const stopAnswering = (id) => {
        answering.get(id)?.abort();
        answering.delete(id);
    };

    const receive = (text) => {
        const {type, id, data, error} = read(text) ?? {};
        const handler = handlerOf.get(type);

        if (type === 'reply') {
            asked.get(id)?.(typeof error === 'string' ? new Error(error) : null, data);
        } else if (type === 'cancel') {
            stopAnswering(id);
        } else if (handler && id !== undefined) {
            answer(id, handler, data);
        } else {
            handler?.(data);
        }
    };

    const ask = (type, data, {signal, timeoutMs = REPLY_TIMEOUT_MS} = {}) =>
        new Promise((resolve, reject) => {
            const id = ++lastId;

            const giveUp = (name) => {
                if (asked.has(id)) {
                    asked.get(id)(Object.assign(new Error(`No reply to ${type}`), {name}));
                    write({type: 'cancel', id});
                }
            };

            const timer = setTimeout(() => giveUp('TimeoutError'), timeoutMs);

            asked.set(id, (error, result) => {
                clearTimeout(timer);
                asked.delete(id);

                return error ? reject(error) : resolve(result);
            });
            signal?.addEventListener('abort', () => giveUp('AbortError'));
            write({type, id, data});
        });

    /** Drops everything under way, as when the other end has gone. */
    const reset = () => {
        [...answering.keys()].forEach(stopAnswering);
        [...asked.values()].forEach((settle) => settle(Object.assign(new Error('The map page has gone'), {name: 'AbortError'})));
    };

    return {receive, ask, reset, send: (type, data) => write({type, data})};
};
