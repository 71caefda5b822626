import {button, element, factionTag, form, labelled, notice, secondary, section} from './elements.js';
import {canStore, recall} from './memory.js';
import {redeem} from './orders.js';
import {scanButton} from './scanner.js';
import {startSharing, stopSharing} from './sharing.js';
import {t} from './words.js';

const ORDER_TOKEN = /^[\w-]{22}$/;

/** Outlives the view, so that sharing can report into it without redrawing what the player is typing. */
export const sharingStatus = notice('');

const readOnly = (label, value) => labelled(label, element('input', {value, readOnly: true, onfocus: ({target}) => target.select()}));

const trackerHelp = ({token}) =>
    section(
        t('tracker.title'),
        element('p', null, t('tracker.explain')),
        readOnly(t('tracker.url'), `${location.origin}/api/v1/osmand`),
        readOnly(t('tracker.id'), token),
        secondary(t('tracker.interval')),
    );

const sharingPart = (go, membership) =>
    section(
        t('sharing.title'),
        element('p', null, element('strong', null, membership.callsign), ` · ${membership.eventName}`),
        factionTag(membership.faction),
        sharingStatus,
        // Until the server has heard "off", a tracker app is still shown, so the stop must not look done.
        membership.sharing
            ? button(t(membership.sharing === 'on' ? 'sharing.stop' : 'sharing.stopAgain'), stopSharing)
            : form(t('sharing.start'), () => startSharing().then(go.home), element('p', null, t('sharing.consent'))),
    );

export const homeView = (go) => {
    const {orders, membership} = recall();
    const code = element('input', {required: true, autocapitalize: 'none', autocomplete: 'off', spellcheck: false});

    const open = async () => {
        const text = code.value.trim();

        if (!ORDER_TOKEN.test(text)) {
            return go.join(text);
        }

        const kept = orders.find(({token}) => token === text);

        return go.order(await redeem(text).catch((error) => (kept && !error.status ? kept : Promise.reject(error))));
    };

    const typing = form(t('open'), open, labelled(t('code'), code));

    const useScanned = (text) => {
        code.value = text;
        typing.requestSubmit();
    };

    return [
        element('h1', null, t('title')),
        membership && sharingPart(go, membership),
        section(
            membership ? t('nextCode') : null,
            !membership && sharingStatus,
            !canStore() && notice(t('notStored')),
            window.isSecureContext ? [!membership && secondary(t('intro')), ...scanButton(useScanned)].filter(Boolean) : notice(t('insecure')),
            typing,
        ),
        orders.length > 0 &&
            section(
                t('order.list'),
                orders.map((order) => button(`${order.number} ${order.title}`, () => go.order(order))),
            ),
        membership?.sharing === 'on' && trackerHelp(membership),
    ];
};
