import {sharingLapsesAt} from '../../../rules/positions';

/**
 * The one decision on when location is collected and sent.
 * `shared` is the event whose toggle is on, as `{id, state, endsAt, since, confirmed}`; `confirmed` means that the server knows.
 * `watchers` counts the screens that show the user their own position. `since` and `now` are on the server's clock.
 */
export const planLocation = ({consent, permission, mode, shared, onScreen, watchers, now}) => {
    const allowed = consent && (permission === 'granted' || permission === 'approximate');
    const lapsesAt = shared && sharingLapsesAt(shared.endsAt, shared.since);
    const expired = shared !== null && now >= lapsesAt;
    const sharing = allowed && mode !== 'off' && shared !== null && shared.state !== 'ended' && !expired;
    const background = sharing && mode === 'background' && shared.state === 'active';

    return {
        allowed,
        expired,
        foreground: allowed && onScreen && (sharing || watchers > 0),
        backgroundUntil: background ? lapsesAt : null,
        sendTo: sharing && shared.confirmed && (onScreen || background) ? shared.id : null,
    };
};
