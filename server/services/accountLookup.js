// Finding an account by its address. Anyone can be a game master, so this is counted, or it would test whole lists.

import {eventProblems as problems} from '../../rules/problems/events.js';
import {findRow} from '../database/queries.js';

const LOOKUPS = 100;
const ADDITIONS = 1000;

const findAccount = async ({attempts}, db, actor, email, {countsIfFound}) => {
    const user = await findRow(db, 'users', {email});

    attempts.probe(['lookup', actor.userId], {limit: LOOKUPS, counts: countsIfFound || !user});
    if (!user) {
        throw problems.noSuchAccount();
    }

    return user;
};

export const findAccountToShow = (context, actor, email) => findAccount(context, context.db, actor, email, {countsIfFound: true});

/** Has more room than a look-up, for scripts that enter a whole staff list. Whoever is added sees it. */
export const findAccountToAdd = (context, trx, actor, email) => {
    context.attempts.count(['addition', actor.userId], ADDITIONS);

    return findAccount(context, trx, actor, email, {countsIfFound: false});
};
