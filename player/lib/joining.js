import {isPassing, newKey} from './api.js';
import {NO_MEMBERSHIP} from './store.js';
import {t} from './words.js';

export const createJoining = ({store, api}) => {
    // Consent was given for one event. Once the new membership has replaced the token, nothing could stop that sharing.
    const stopSharingIn = async ({eventId}) => {
        store.saveMembership({sharing: 'stopping'});
        await api.request({method: 'PUT', url: `/events/${eventId}/sharing`, data: {on: false}}).catch((error) => isPassing(error) && Promise.reject(error));
    };

    return {
        /** Finds out where a code leads, without joining yet. */
        async lookUp(code) {
            store.save({invitation: {...(await api.request({method: 'POST', url: '/player/look-up', data: {code}, token: null})), code}});
        },

        async join({share, ...details}) {
            const {invitation, membership: earlier} = store.get();
            // Kept until the join is answered, so that another try, also after a reload, makes no second player.
            const joinKey = store.get().joinKey ?? newKey();

            store.save({joinKey});
            if (earlier?.sharing && earlier.eventId !== invitation.eventId) {
                await stopSharingIn(earlier);
            }

            const data = {code: invitation.code, ...details};
            const joined = await api.request({method: 'POST', url: '/player/join', data, headers: {'idempotency-key': joinKey}});
            const {membership} = store.get();
            const kept = joined.membershipId === membership?.membershipId ? membership : null;

            store.save({
                ...(!kept && NO_MEMBERSHIP),
                membership: {...kept, ...joined, ...details, ...(share && {sharing: 'starting'})},
                joinKey: null,
                invitation: null,
            });
        },

        /** Only on a demo server. Anywhere else, a link could swap a player's membership for one that its maker holds. */
        async enterDemo(token, eventId) {
            if (!(await api.request({url: '/health', token: null})).demo) {
                throw new Error(t('code.invalid'));
            }

            const event = await api.request({url: `/events/${encodeURIComponent(eventId)}`, token});
            const {id: membershipId, callsign} = event.membership;

            store.save({...NO_MEMBERSHIP, event, membership: {token, membershipId, eventId, eventName: event.name, callsign}});
        },
    };
};
