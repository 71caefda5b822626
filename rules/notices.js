import {isStaff} from './access.js';
import {lineFor} from './collections/audience.js';
import {notices} from './collections/notices.js';

export const NOTICE_LENGTH = 500;

// A device reports only its newest notices as delivered, and counts are asked for this many at a time.
export const RECENT_NOTICES = 30;

/** Whether the member is on the notice's roll call. Staff read a faction's notices, but are not among those it is for. */
export const isAddressedTo = (notice, membership) => Boolean(lineFor(notices, membership, notice)) && !(notice.visibility === 'faction' && isStaff(membership));

/** An event's `ceaseFire` and `ceaseFireChangedAt` once a notice of the kind `ceaseFire` or `resume` has taken effect. */
export const ceaseFireStateAfter = ({id, kind, createdAt}) => ({
    ceaseFire: kind === 'ceaseFire' ? {noticeId: id, since: createdAt} : null,
    ceaseFireChangedAt: createdAt,
});

/** Of two such states, or events, the later. An answer that was already on its way must not lift a cease-fire that overtook it. */
export const laterCeaseFireState = (known, incoming) => ((known?.ceaseFireChangedAt ?? '') > (incoming?.ceaseFireChangedAt ?? '') ? known : incoming);
