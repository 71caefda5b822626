// What a client holds of one event, and the only two ways that it changes. Pure, so that any client can use it.
//
//   tables       `{collection: {id: record}}`, as shown
//   cursor       the place in the server's changes up to which the tables are complete
//   unconfirmed  `{collection: {id: {confirmed}}}`: for each record that a live message touched, what it was at the cursor
//
// Live messages and answers to writes carry no cursor, and may be late or out of order. So they are shown at once, but count only until
// the next catching up: that either brings the record, or proves that it is still what it was at the cursor.
// Whatever arrived in whatever order, a finished catching up therefore leaves exactly what the server has.

export const NO_CONTENT = {tables: {}, unconfirmed: {}, cursor: null};

/** A socket message as `{collection, id, record}`, by its collection's declaration. No record means that it is gone. */
export const changeFromMessage = ({name, messages}, messageName, payload) => {
    if (messageName === messages.remove) {
        return {collection: name, id: payload[messages.idField]};
    }

    const record = messages.field ? payload[messages.field] : payload;

    return {collection: name, id: record.id, record};
};

/** Keeping the object for an equal record spares its row a render and its key a write. */
export const reuseIfEqual = (known, incoming) => (known && incoming && JSON.stringify(known) === JSON.stringify(incoming) ? known : incoming);

// Copies each table once, and only if it changes. Setting `undefined` deletes.
const editTables = (original) => {
    let edited = original;

    return {
        get: (collection, id) => edited[collection]?.[id],
        result: () => edited,

        set(collection, id, value) {
            if (edited[collection]?.[id] === value) {
                return;
            }
            if (edited[collection] === original[collection]) {
                edited = {...edited, [collection]: {...original[collection]}};
            }
            if (value === undefined) {
                delete edited[collection][id];
            } else {
                edited[collection][id] = value;
            }
        },
    };
};

/** Takes in a list of `{collection, id, record}` from the socket or from answers to writes. A revision never goes back by these. */
export const applyLiveChanges = (content, changes) => {
    const tables = editTables(content.tables);
    const unconfirmed = editTables(content.unconfirmed);

    for (const {collection, id, record} of changes) {
        const shown = tables.get(collection, id);

        if (!(shown?.revision > record?.revision)) {
            // Always a new object, by which `applyPage` tells that it came after the request.
            unconfirmed.set(collection, id, {confirmed: shown ?? null, ...unconfirmed.get(collection, id)});
            tables.set(collection, id, reuseIfEqual(shown, record));
        }
    }

    return {...content, tables: tables.result(), unconfirmed: unconfirmed.result()};
};

/**
 * Takes in one answer of `GET /events/:id/changes`, the event itself aside.
 * `asked` is `{collections, unconfirmed}`: the names that were asked for, and the content's `unconfirmed` when the request left.
 */
export const applyPage = (content, {cursor, reset, more, changed, removed}, asked) => {
    const tables = editTables(content.tables);
    const unconfirmed = editTables(content.unconfirmed);

    const cameAfterRequest = (collection, id) => {
        const entry = content.unconfirmed[collection]?.[id];

        return entry !== undefined && entry !== asked.unconfirmed[collection]?.[id];
    };

    const confirm = (collection, id, record) => {
        const shown = tables.get(collection, id);
        const keepsLive = cameAfterRequest(collection, id) && !(record?.revision > shown?.revision);

        unconfirmed.set(collection, id, keepsLive ? {confirmed: record ?? null} : undefined);
        tables.set(collection, id, keepsLive ? shown : reuseIfEqual(shown, record));
    };

    // After a reset the old records stay in sight until the last page shows which are left, so a link that breaks midway empties nothing.
    for (const collection of reset ? Object.keys({...content.tables, ...content.unconfirmed}) : []) {
        for (const id of Object.keys({...content.tables[collection], ...content.unconfirmed[collection]})) {
            if (asked.collections.includes(collection)) {
                unconfirmed.set(collection, id, {confirmed: null});
            } else {
                confirm(collection, id, undefined);
            }
        }
    }

    for (const collection of asked.collections) {
        changed[collection]?.forEach((record) => confirm(collection, record.id, record));
        removed[collection]?.forEach((id) => confirm(collection, id, undefined));

        for (const [id, {confirmed}] of more ? [] : Object.entries(unconfirmed.result()[collection] ?? {})) {
            if (!cameAfterRequest(collection, id)) {
                confirm(collection, id, confirmed ?? undefined);
            }
        }
    }

    return {tables: tables.result(), unconfirmed: unconfirmed.result(), cursor};
};
