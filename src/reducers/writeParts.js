import {collectionNamed} from '../../rules/collections/index';
import {outcomeOf} from './outcome';
import {selectRecord} from './selectors';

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

/**
 * The thunks `{create, update, remove}` of a declared collection, whose kinds are `create<Noun>`, `update<Noun>` and `delete<Noun>`.
 * They take `eventId`, the fields and, to name a record, the declaration's `idField`. `adjust(item)` gives what differs, such as `urgent`.
 */
export const plainWrites = (collection, noun, adjust = () => ({})) => {
    const {path, messages} = collectionNamed(collection);

    const complete = (item, eventId, state) => {
        const known = selectRecord(state, eventId, collection, item.targetId);
        const {name, text, note} = item.request.data ?? {};
        const label = name ?? (known?.properties ?? known)?.name ?? '';
        const plain = {...item, ...contentOrder(eventId, item.targetId), eventId, label, typed: words(text, note)};

        return {...plain, ...adjust(plain)};
    };

    return {
        create: write(`create${noun}`, ({eventId, ...fields}, state, {newId}) =>
            complete(creation(collection, `/events/${eventId}/${path}`, {...fields, id: fields.id ?? newId()}), eventId, state),
        ),
        update: write(`update${noun}`, ({eventId, [messages.idField]: id, ...fields}, state) => complete(edit(collection, path, id, fields), eventId, state)),
        remove: write(`delete${noun}`, ({eventId, [messages.idField]: id}, state) => complete(removal(collection, path, id), eventId, state)),
    };
};
