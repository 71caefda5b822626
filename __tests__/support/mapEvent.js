import {boxGeometry} from '../../rules/boxes.js';
import {boundsOf, offsetM} from '../../rules/geo.js';
import {LANDMARKS} from '../../tiles/trainingGround/landmarks.js';
import {ok} from './client.js';
import {appear} from './live.js';
import {seedEvent} from './seed.js';

/** A place so many metres from the training ground's village. */
export const at = (east, north) => offsetM(LANDMARKS.village, east, north);

export const positionOf = ({lat, lng}) => [lng, lat];

export const boxAround = (metres, centre = at(0, 0)) => boundsOf([-metres, metres].map((step) => positionOf(offsetM(centre, step, step))));

/** `seedEvent` with a playing field on the training ground. `addPlayer` puts a new player on the map. */
export const seedMapEvent = async (server) => {
    const seeded = await seedEvent(server);
    const {gameMaster, event, red} = seeded;

    const addFeature = (layer, name, geometry, fields) =>
        ok(gameMaster.post(`/events/${event.id}/layers`, {layer, name, geometry, visibility: 'everyone', ...fields}));

    const addPlayer = async (callsign, fix, {faction = red, ...membership} = {}) => {
        const player = await seeded.joinPlayer(faction, callsign);

        if (Object.keys(membership).length > 0) {
            await ok(gameMaster.patch(`/members/${player.membership.id}`, membership));
        }
        await appear(player, event.id, fix);

        return player;
    };

    await addFeature('field', 'Arena', boxGeometry(boxAround(200)));

    return {...seeded, addFeature, addPlayer};
};
