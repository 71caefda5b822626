// Keeps some of an event's collections equal to the server's, by live messages and by catching up (see src/utils/eventContent.js).
// It never holds what was fetched for another faction, or for an admission that has been taken back.
import {createSingleFlight} from '../../../src/lib/scheduling.js';
import {applyLiveChanges, applyPage, changeFromMessage, NO_CONTENT, reuseIfEqual} from '../../../src/utils/eventContent.js';

/** What decides which records a player gets. */
export const accessOf = (event) => event && [event.membership.id, event.membership.factionId, event.membership.admitted].join();

export const createFollower = ({store, api, realtime, eventId, onClose}, {collections, takeEvent, onChange}) => {
    const names = collections.map(({name}) => name);
    const flights = createSingleFlight();
    let content = NO_CONTENT;

    const setContent = (next) => {
        content = next;
        onChange(content);
    };

    /** True if nothing more waits. */
    const fetchPage = async () => {
        const {cursor, unconfirmed} = content;
        const eventWhenAsked = store.get().event;
        // With a cursor, the answer would leave the event itself out.
        const page = await api.request({url: `/events/${eventId}/changes`, params: {since: eventWhenAsked && cursor, collections: names.join()}});
        const [fetchedEvent] = page.changed.events ?? [];
        const {event} = store.get();
        const wasOvertaken = fetchedEvent && event !== eventWhenAsked && reuseIfEqual(event, fetchedEvent) !== event;

        if (wasOvertaken || (!fetchedEvent && accessOf(event) !== accessOf(eventWhenAsked))) {
            return false;
        }
        if (fetchedEvent) {
            takeEvent(fetchedEvent);
        }
        if (!page.reset && content.cursor !== cursor) {
            return false;
        }

        setContent(applyPage(content, page, {collections: names, unconfirmed}));

        return !page.more;
    };

    const fetchAll = async () => (await fetchPage()) || fetchAll();

    for (const collection of collections) {
        for (const name of [collection.messages.update, collection.messages.remove]) {
            onClose(realtime.on(name, (payload) => setContent(applyLiveChanges(content, [changeFromMessage(collection, name, payload)]))));
        }
    }

    return {
        setContent,
        /** Resolves to whether it got through. */
        catchUp: () => flights.run('all', fetchAll).catch(() => false),
    };
};
