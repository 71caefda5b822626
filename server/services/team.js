import {isStaff, sees} from '../../rules/access.js';
import {members} from '../../rules/collections/members.js';
import {generalProblems} from '../../rules/problems/general.js';
import {asColumns} from '../collections/records.js';
import {findRows} from '../database/queries.js';
import {factionTarget} from './factions.js';
import {readInEvent, writeInEvent} from './scope.js';

/** How many players without an account the caller sees, how many of them wait, and how many members have a squad. It spares a phone the whole list. */
export const countTeam = async (context, actor, eventId) => {
    const {event, membership} = await readInEvent(context, actor, {eventId, kind: 'members'});
    const countWhere = (eb, ...conditions) => conditions.reduce((count, condition) => count.filterWhere(...condition), eb.fn.countAll());
    const joinedByCode = ['userId', 'is', null];

    return context.db
        .selectFrom('memberships')
        .select((eb) => [
            countWhere(eb, joinedByCode).as('players'),
            countWhere(eb, joinedByCode, ['admitted', '=', 0]).as('waiting'),
            countWhere(eb, ['squad', 'is not', null]).as('inSquads'),
        ])
        .where('eventId', '=', event.id)
        .$if(!isStaff(membership), (query) => query.where('factionId', '=', membership.factionId))
        .executeTakeFirst();
};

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
        const differs = (player) => Object.keys(columns).some((column) => player[column] !== columns[column]);
        const changingIds = players.filter(differs).map(({id}) => id);

        if (changingIds.length > 0) {
            await trx.updateTable('memberships').set(columns).where('id', 'in', changingIds).execute();
            publish({type: 'team', membershipIds: changingIds});
        }

        return {membershipIds: players.map(({id}) => id)};
    });
