const BACKGROUND_GRACE_MS = 2 * 60 * 60 * 1000;

/**
 * The one decision on when location is collected and sent.
 * `shared` is the event whose toggle is on, as `{id, state, endsAt, confirmed}`; `confirmed` means that the server knows.
 * `watchers` counts the screens that show the user their own position. `now` is the server's time.
 */
export const planLocation = ({consent, permission, mode, shared, onScreen, watchers, now}) => {
    const allowed = consent && (permission === 'granted' || permission === 'approximate');
    const sharing = allowed && mode !== 'off' && shared !== null && shared.state !== 'ended';
    const deadline = sharing && mode === 'background' && shared.state === 'active' ? Date.parse(shared.endsAt) + BACKGROUND_GRACE_MS : null;
    const background = deadline !== null && now < deadline;

    return {
        allowed,
        foreground: allowed && onScreen && (sharing || watchers > 0),
        backgroundUntil: background ? deadline : null,
        backgroundExpired: deadline !== null && !background,
        sendTo: sharing && shared.confirmed && (onScreen || background) ? shared.id : null,
    };
};
