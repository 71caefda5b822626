import {AccountLookup, MemberChange, NewMember, PlayersChange} from '../../rules/schemas/events.js';
import {route} from '../http/route.js';
import {addMember, lookUpAccount, removeMember, updateMember} from '../services/members.js';
import {changePlayers, countTeam} from '../services/team.js';

export default async (app, {context}) => {
    app.post('/events/:id/members', route('Add an account to the event', {body: NewMember, status: 201}), ({actor, params, body}) =>
        addMember(context, actor, params.id, body),
    );

    app.post('/events/:id/members/lookup', route('Find an account before adding it', {body: AccountLookup}), ({actor, params, body}) =>
        lookUpAccount(context, actor, params.id, body),
    );

    app.patch('/members/:id', route('Change a member', {body: MemberChange}), ({actor, params, body}) => updateMember(context, actor, params.id, body));

    app.get('/events/:id/team', route('How many players there are, and how many wait'), ({actor, params}) => countTeam(context, actor, params.id));

    app.patch('/factions/:id/players', route('Admit players, take that back, or set their squad', {body: PlayersChange}), ({actor, params, body}) =>
        changePlayers(context, actor, params.id, body),
    );

    app.delete('/members/:id', route('Remove a member, or leave', {status: 204}), ({actor, params}) => removeMember(context, actor, params.id));
};
