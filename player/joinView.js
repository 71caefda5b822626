import {LIMITS, SPECIAL_ROLES} from '../rules/terms.js';
import {button, element, form, labelled, section} from './elements.js';
import {recall, remember} from './memory.js';
import {ask} from './server.js';
import {stopSharing} from './sharing.js';
import {t} from './words.js';

// Kept until the join is answered, so that another try, also after a reload, makes no second player.
const joinKey = () => {
    remember({joinKey: recall().joinKey ?? crypto.getRandomValues(new Uint32Array(4)).join('-')});

    return recall().joinKey;
};

export const joinView = (go, scanned) => {
    const earlier = recall().membership;
    const code = element('input', {value: scanned, required: true, autocapitalize: 'characters', spellcheck: false});
    const callsign = element('input', {value: earlier?.callsign ?? '', required: true, maxLength: LIMITS.callsignLength, spellcheck: false});
    const specialRole = element(
        'select',
        null,
        SPECIAL_ROLES.map((value) => element('option', {value, selected: value === earlier?.specialRole}, t(`specialRole.${value}`))),
    );

    const join = async () => {
        const details = {callsign: callsign.value.trim(), specialRole: specialRole.value};
        const joined = await ask('POST', '/player/join', {code: code.value, ...details}, earlier?.token, {'idempotency-key': joinKey()});
        const same = joined.membershipId === earlier?.membershipId;

        // Consent was given for one event, and does not carry over to another.
        if (earlier?.sharing && !same) {
            await stopSharing();

            // The new membership would replace the token that the stop still needs.
            if (recall().membership?.sharing) {
                throw new Error(t('offline'));
            }
        }

        remember({membership: {...(same && earlier), ...joined, ...details}, joinKey: undefined});
        go.home();
    };

    return [
        element('h1', null, t('join.title')),
        section(
            null,
            form(t('join.submit'), join, labelled(t('join.code'), code), labelled(t('join.callsign'), callsign), labelled(t('join.specialRole'), specialRole)),
            button(t('back'), go.home),
        ),
    ];
};
