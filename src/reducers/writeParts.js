import {outcomeOf} from './outcome';

// Names that order the writes of one event. A write waits while an earlier one marks a name that it comes after.
export const lane = (eventId, name) => `${eventId}/${name}`;

export const eventOrder = (eventId) => ({marks: [eventId], after: [eventId, lane(eventId, 'content')]});

export const contentOrder = (eventId, ...names) => ({
    marks: [lane(eventId, 'content'), ...names],
    after: [eventId, lane(eventId, 'factions'), ...names],
});

export const byId = (list, id) => list.find((record) => record.id === id);

export const words = (...texts) => texts.filter(Boolean).join('\n\n');

/** Makes a thunk from a function that describes the outbox item. */
export const write = (kind, describe) => (input) => async (_dispatch, getState, services) => {
    const item = {kind, eventId: input.eventId, label: '', typed: '', marks: [], after: [], ...describe(input, getState(), services)};
    const stored = await outcomeOf(() => services.account.outbox.add(item), services);

    return stored.state === 'sent' ? {...stored.result, id: item.createdId ?? item.targetId} : stored;
};

export const creation = (collection, url, data) => ({collection, effect: 'create', targetId: data.id, request: {method: 'POST', url, data}});

export const edit = (collection, path, id, data) => ({collection, effect: 'edit', targetId: id, request: {method: 'PATCH', url: `/${path}/${id}`, data}});

export const removal = (collection, path, id) => ({collection, effect: 'remove', targetId: id, request: {method: 'DELETE', url: `/${path}/${id}`}});
