// What a worker thread runs: see pool.js.

import {once} from 'node:events';
import {MessageChannel} from 'node:worker_threads';
import {Problem} from '../../rules/problems/problem.js';
import {packProblem} from './problems.js';

// A Buffer arrives from another thread as a plain Uint8Array.
const restoreBuffer = (value) => (value instanceof Uint8Array ? Buffer.from(value.buffer, value.byteOffset, value.byteLength) : value);

export default async ({file, input, port}) => {
    const call = async (name, argument) => {
        const {port1: inbox, port2: replyPort} = new MessageChannel();

        port.postMessage({name, argument, replyPort}, [replyPort]);

        const [answer] = await once(inbox, 'message');

        inbox.close();

        return answer;
    };

    try {
        const {default: task} = await import(file);
        const fields = Object.entries(input).map(([name, value]) => [name, restoreBuffer(value)]);

        return {result: await task(Object.fromEntries(fields), call)};
    } catch (error) {
        if (error instanceof Problem) {
            return {problem: packProblem(error)};
        }
        throw error;
    }
};
