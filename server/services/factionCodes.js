// What a game master shows at the gate: each faction's join code, and an invite for the general that it still lacks.
import {findRows} from '../database/queries.js';
import {addInvite, invitesOfSession} from './invites.js';
import {provideJoinCode} from './joinCodes.js';
import {readInEvent, writeInEvent} from './scope.js';

const loadCodes = async ({db, clock}, eventId, sessionToken) => {
    const factions = await findRows(db, 'factions', {eventId});
    const joinCodes = await findRows(db, 'joinCodes', {eventId, active: 1});
    const invites = await invitesOfSession({db, clock}, sessionToken, {eventId, role: 'general'});

    return factions.map(({id}) => ({
        factionId: id,
        joinCode: joinCodes.find(({factionId}) => factionId === id)?.code ?? null,
        invite: invites.find(({factionId}) => factionId === id) ?? null,
    }));
};

/** Makes only what is missing, so asking again shows the same codes. */
export const provideFactionCodes = async (context, {actor, sessionToken}, eventId) => {
    // The write answers with no code, so that none is stored with an idempotency key.
    await writeInEvent(context, actor, {eventId, action: 'issueCodes'}, async (scope) => {
        const {trx, event} = scope;
        const generals = await findRows(trx, 'memberships', {eventId: event.id, role: 'general'});

        for (const {factionId, invite} of await loadCodes({db: trx, clock: context.clock}, event.id, sessionToken)) {
            await provideJoinCode(scope, factionId);
            if (!invite && !generals.some((general) => general.factionId === factionId)) {
                await addInvite(scope, {clock: context.clock, actor, sessionToken}, {role: 'general', factionId});
            }
        }
    });

    const {event} = await readInEvent(context, actor, {eventId, kind: 'codes'});

    return loadCodes(context, event.id, sessionToken);
};
