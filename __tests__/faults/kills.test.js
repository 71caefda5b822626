import {randomUUID} from 'node:crypto';
import {ok} from '../support/client.js';
import {startServerProcess} from '../support/processes.js';
import {seedEvent} from '../support/seed.js';

const KILLS = 50;

test(`killed ${KILLS} times under writes, the server loses and doubles nothing that it acknowledged`, async () => {
    const server = await startServerProcess();

    try {
        const {event, gameMaster, redGeneral, missionFields} = await seedEvent(server);
        const acknowledged = new Map();
        let onAnswer;
        let cutShort = 0;

        // Like an outbox: a write that got no answer is sent again with the same key.
        const writer = () => {
            let steps = [];

            const planMission = () => {
                const id = randomUUID();

                return [
                    [gameMaster, `/events/${event.id}/missions`, missionFields({id})],
                    [gameMaster, `/missions/${id}/transitions`, {to: 'offered'}],
                    [redGeneral, `/missions/${id}/transitions`, {to: 'accepted'}],
                ].map((step) => [...step, {'idempotency-key': randomUUID()}]);
            };

            return async (startsMore) => {
                while (steps.length > 0 || (startsMore && (steps = planMission()))) {
                    const [client, ...request] = steps[0];
                    const answer = await client.post(...request).catch(() => null);

                    if (!answer) {
                        return cutShort++;
                    }

                    acknowledged.set((await ok(answer)).id, answer.body.revision);
                    steps.shift();
                    onAnswer();
                }
            };
        };

        const writers = [writer(), writer(), writer(), writer()];
        const stored = () => ok(gameMaster.get(`/events/${event.id}/missions`));

        for (let round = 0; round < KILLS; round++) {
            let answersLeft = 2 + ((round * 7) % 19);
            const killed = new Promise((resolve) => (onAnswer = () => --answersLeft === 0 && resolve(server.stop('SIGKILL'))));

            await Promise.all([killed, ...writers.map((write) => write(true))]);
            await server.start();

            const revisions = new Map((await stored()).map(({id, revision}) => [id, revision]));

            expect([...acknowledged].filter(([id, revision]) => !(revisions.get(id) >= revision))).toEqual([]);
        }

        await Promise.all(writers.map((write) => write(false)));

        const missions = await stored();

        expect(cutShort).toBe(KILLS * writers.length);
        expect(missions).toHaveLength(acknowledged.size);
        expect(new Set(missions.map(({statusHistory}) => statusHistory.map(({status}) => status).join()))).toEqual(new Set(['planned,offered,accepted']));
    } finally {
        await server.close();
    }
}, 1500000);
