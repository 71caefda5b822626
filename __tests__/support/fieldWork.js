import {createFakeLocation} from './fakeSensors.js';
import {eventually, FIELD, startPhone} from './phone.js';
import {press} from './touch.js';

export const enterEvent = (phone, event) => press(phone, new RegExp(event.name));

/** A phone that stands on the field with its socket connected. Its receiver, `phone.gps`, outlives a restart, as the system's permission does. */
export const startPhoneOnField = async (server, {clock, ...options}) => {
    const gps = createFakeLocation(clock?.now ?? Date.now);

    gps.moveTo(FIELD);

    const phone = await startPhone(server, {...options, clock, device: {location: gps}});

    await eventually(() => expect(phone.services.realtime.isConnected()).toBe(true));

    return Object.assign(phone, {gps});
};
