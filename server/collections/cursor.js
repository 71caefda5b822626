// A cursor says how far a client has read each of its own feeds, and holds nothing else that could count or name anything.
//
//   owner         a digest of the feeds' epoch and the client's viewpoint
//   eventVersion  grows with the event's own record and the client's membership
//   places        `[read, skipped]` for each feed: the last version read, and the version when the first load began.
//                 A tombstone from before then is for a record that the client never had.

import * as v from 'valibot';

const version = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const Stored = v.pipe(v.string(), v.parseJson(), v.tuple([v.string(), version, v.array(v.tuple([version, version]))]));

export const writeCursor = ({owner, eventVersion, places}) => {
    const pairs = places.map(({read, skipped}) => [read, skipped > read ? skipped : 0]);

    return Buffer.from(JSON.stringify([owner, eventVersion, pairs])).toString('base64url');
};

/** Null for anything that is no cursor. */
export const readCursor = (text = '') => {
    const {success, output} = v.safeParse(Stored, Buffer.from(text, 'base64url').toString());

    return success ? {owner: output[0], eventVersion: output[1], places: output[2].map(([read, skipped]) => ({read, skipped}))} : null;
};
