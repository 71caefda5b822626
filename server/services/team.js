import {sees} from '../../rules/access.js';
import {members} from '../../rules/collections/members.js';
import {generalProblems} from '../../rules/problems/general.js';
import {asColumns} from '../collections/records.js';
import {findRows, pagesOfIds} from '../database/queries.js';
import {factionTarget} from './factions.js';
import {writeInEvent} from './scope.js';

const PLAYERS_PER_UPDATE = 500;

/**
 * Sets `admitted` or `squad` on those of the listed players who are in this faction, and answers with their ids.
 * The faction is named so that a write which waited offline cannot admit someone who has changed sides since.
 */
export const changePlayers = (context, actor, factionId, {membershipIds, ...change}) =>
    writeInEvent(context, actor, factionTarget(factionId, {action: 'managePlayers', afterEnd: true}), async (scope) => {
        const {trx, membership, record: faction, publish} = scope;

        if (!sees(membership, 'members', faction.id)) {
            throw generalProblems.notAllowed();
        }

        const listed = new Set(membershipIds);
        const columns = asColumns(members, change);
        const players = (await findRows(trx, 'memberships', {factionId: faction.id, role: 'player'})).filter(({id}) => listed.has(id));
        const changing = players.filter((player) => Object.keys(columns).some((column) => player[column] !== columns[column]));

        for await (const ids of pagesOfIds(changing, PLAYERS_PER_UPDATE)) {
            await trx.updateTable('memberships').set(columns).where('id', 'in', ids).execute();
        }
        if (changing.length > 0) {
            publish({type: 'team', membershipIds: changing.map(({id}) => id)});
        }

        return {membershipIds: players.map(({id}) => id)};
    });
