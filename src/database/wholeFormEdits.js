// Release 0.1.0 queued every field of a member's, a faction's or an event's form. Sent as it is, such an edit
// would undo what others have changed meanwhile, such as a change of sides.

const FORM_KINDS = ['updateMember', 'updateFaction', 'updateEvent'];

/** The migration from version 1. It sees one record alone, and so can only mark these edits. */
export const markWholeForm = (data) =>
    FORM_KINDS.includes(data?.kind) && Object.keys(data.request?.data ?? {}).length > 1 ? {...data, isWholeForm: true} : data;

const cacheKeyOf = ({collection, eventId, targetId}) =>
    collection === 'events' ? `cache/events/${targetId}` : `cache/content/${eventId}/${collection}/${targetId}`;

const changesTo = (record, fields) => Object.fromEntries(Object.entries(fields).filter(([field, value]) => value !== record[field]));

/**
 * Cuts each marked edit down to what differs from the record that its form showed: the cached one, with the writes queued before it.
 * So it has to run before anything is fetched. With no such record, the edit is listed as refused with `problem`, for its user to check.
 */
export const trimWholeForms = async (userRecords, outboxRecords, problem) => {
    const items = (await outboxRecords.readAll()).sort((one, other) => one.order - other.order);
    const trimmed = [];

    for (const {isWholeForm, ...item} of items.filter((each) => each.isWholeForm)) {
        const earlier = items.filter(({targetId, order, refused}) => targetId === item.targetId && order < item.order && !refused);
        const cached = await userRecords.read(cacheKeyOf(item));
        const shown = Object.assign({}, cached, ...earlier.map(({request}) => request.data));

        if (cached || earlier.some(({effect}) => effect === 'create')) {
            trimmed.push({...item, request: {...item.request, data: changesTo(shown, item.request.data)}});
        } else {
            trimmed.push({...item, refused: true, problem});
        }
    }
    for (const item of trimmed) {
        await outboxRecords.write(item, {evenOnFullDisk: true});
    }
};
