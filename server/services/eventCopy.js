import {randomUUID} from 'node:crypto';
import {findRows, insertRows} from '../database/queries.js';
import {foundEvent} from './events.js';
import {insertMissions} from './missions.js';
import {writeInEvent} from './scope.js';

const withoutId = ({id, ...fields}) => fields;

/** A new draft with the factions, layer features and missions of another event, and none of its people or history. */
export const copyEvent = (context, actor, eventId, fields) =>
    writeInEvent(context, actor, {eventId, action: 'manageEvent', afterEnd: true}, async (scope) => {
        const {trx, event: original} = scope;
        const originals = (table) => findRows(trx, table, {eventId: original.id});
        const event = await foundEvent(scope, {gameType: original.gameType, orgaColor: original.orgaColor, ...fields});
        const factions = await originals('factions');
        const factionIds = new Map(factions.map(({id}) => [id, randomUUID()]));
        const copyOf = (row) => ({...row, id: randomUUID(), eventId: event.id, factionId: factionIds.get(row.factionId) ?? null});

        await insertRows(
            trx,
            'factions',
            factions.map((faction) => ({...faction, id: factionIds.get(faction.id), eventId: event.id})),
        );
        await insertRows(trx, 'layerFeatures', (await originals('layerFeatures')).map(copyOf));
        await insertMissions(
            {...scope, event},
            (await originals('missions')).map((mission) => ({...copyOf(mission), objectives: JSON.parse(mission.objectives).map(withoutId)})),
        );

        return event;
    });
