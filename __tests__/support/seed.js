import {randomUUID} from 'node:crypto';
import {ok} from './client.js';

const DAY_MS = 24 * 60 * 60 * 1000;

export const FIELD = {lat: 47.1, lng: 9.52};

export const eventFields = (fields) => ({
    name: 'Operation Nightfall',
    gameType: 'milsim',
    startsAt: new Date().toISOString(),
    endsAt: new Date(Date.now() + 2 * DAY_MS).toISOString(),
    ...fields,
});

/**
 * An event with the factions `red` and `blue`, and clients that each know their `membership`:
 * `gameMaster`, `helper`, `redGeneral`, `secondRedGeneral`, `blueGeneral` and `redPlayer` (who has an account).
 */
export const seedEvent = async (server, {state = 'active', ...fields} = {}) => {
    // A server in another process can only be signed up at.
    const addAccount = server.addAccount ?? server.signUp;
    const creator = await addAccount('Morgan');
    const {id} = await ok(creator.post('/events', eventFields(fields)));
    const event = await ok(creator.patch(`/events/${id}`, {state}));
    const gameMaster = {...creator, membership: event.membership};
    const red = await ok(gameMaster.post(`/events/${id}/factions`, {name: 'Red', color: '#d32f2f'}));
    const blue = await ok(gameMaster.post(`/events/${id}/factions`, {name: 'Blue', color: '#1976d2'}));
    let lastNumber = 1000;

    const addMember = async (name, role, faction) => {
        const client = await addAccount(name);

        return {...client, membership: await ok(gameMaster.post(`/events/${id}/members`, {email: client.user.email, role, factionId: faction?.id}))};
    };

    const [helper, redGeneral, secondRedGeneral, blueGeneral, redPlayer] = await Promise.all([
        addMember('Hanna', 'orga'),
        addMember('Rhea', 'general', red),
        addMember('Rolf', 'general', red),
        addMember('Bruno', 'general', blue),
        addMember('Pia', 'player', red),
    ]);

    const missionFields = (overrides) => ({
        number: ++lastNumber,
        title: 'Hold the bridge',
        factionId: red.id,
        points: 100,
        briefing: 'Hold until relieved.',
        objectives: [{label: 'Bridge', ...FIELD, requiresCheck: true}],
        ...overrides,
    });

    const checkFields = (checkpoint, overrides) => ({
        checkpointId: checkpoint.id,
        ...FIELD,
        accuracyM: 5,
        result: 'pass',
        note: '',
        capturedAt: new Date().toISOString(),
        ...overrides,
    });

    /** A mission (red, unless `factionId` says otherwise) taken to `status` through the API, as the game master sees it. */
    const addMission = async ({status = 'planned', ...overrides} = {}) => {
        const path = `/missions/${(await ok(gameMaster.post(`/events/${id}/missions`, missionFields(overrides)))).id}`;
        const general = overrides.factionId === blue.id ? blueGeneral : redGeneral;
        const move = (client, to, reason) => ok(client.post(`${path}/transitions`, {to, reason}));
        const steps = {
            planned: () => move(gameMaster, 'offered'),
            offered: () => (status === 'declined' ? move(general, 'declined', 'Too far') : move(general, 'accepted')),
            accepted: () => move(gameMaster, 'inVerification'),
            inVerification: ({checkpoints, objectives}) => {
                const checkpoint = checkpoints.find((each) => each.state === 'open');
                const {lat, lng} = objectives.find((objective) => objective.id === checkpoint.objectiveId);

                return ok(helper.put(`/verifications/${randomUUID()}`, checkFields(checkpoint, {lat, lng})));
            },
            verified: () => move(gameMaster, 'released'),
        };
        let mission = await ok(gameMaster.get(path));

        while (mission.status !== status) {
            await steps[mission.status](mission);
            mission = await ok(gameMaster.get(path));
        }

        return mission;
    };

    /** An anonymous player who has joined by the faction's code. */
    const joinPlayer = async (faction = red, callsign = 'Fox') => {
        const {code} = await ok(gameMaster.post(`/factions/${faction.id}/join-codes`));
        const {token, membershipId} = await ok(server.anonymous.post('/player/join', {code, callsign}));

        return {...server.withToken(token), membership: {id: membershipId}};
    };

    const joinAdmitted = async (faction, callsign) => {
        const player = await joinPlayer(faction, callsign);

        await ok(gameMaster.patch(`/members/${player.membership.id}`, {admitted: true}));

        return player;
    };

    return {
        event,
        red,
        blue,
        gameMaster,
        helper,
        redGeneral,
        secondRedGeneral,
        blueGeneral,
        redPlayer,
        addMember,
        missionFields,
        checkFields,
        addMission,
        joinPlayer,
        joinAdmitted,
    };
};
