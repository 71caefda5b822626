const ORDER_TOKEN = /^[\w-]{22}$/;
const JOIN_CODE = /^[\da-z]{12}$/i;

/** What was scanned or typed, as `{kind: 'order' | 'join', code}`, or null. A join code may stand alone, as the first release printed it, or in its link. */
export const readCode = (text) => {
    const trimmed = text.trim();
    const linked = new URLSearchParams(trimmed.split('#')[1]).get('join');
    const joinCode = (linked ?? trimmed).replace(/[\s-]/g, '');

    if (ORDER_TOKEN.test(trimmed)) {
        return {kind: 'order', code: trimmed};
    }

    return JOIN_CODE.test(joinCode) ? {kind: 'join', code: joinCode} : null;
};
