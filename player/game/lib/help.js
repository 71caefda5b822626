// The player's call for help, saved as `helpCall`, so that a reload loses none. It waits behind no other request, and is repeated until the server has it.
//
//   status    'unsent', 'sent', 'withdrawing' until the server has heard that, or 'closed' by staff
//   fields    what is sent; a repeat with the same `id` never opens a second call
//   received  what the server last said of it
import {v4 as uuid} from 'uuid';
import {distanceM} from '../../../rules/geo.js';
import {createSingleFlight} from '../../../src/lib/scheduling.js';
import {keepTrying} from '../../lib/page.js';
import {t} from '../../lib/words.js';

const RETRY_MS = 4000;
const RESEND_AFTER_M = 25;

const TONES = {unsent: 'danger', withdrawing: 'warning', open: 'warning', taken: 'success', closed: 'info'};

/** `{step, tone, headline}` of the call, or null if there is none. */
export const describeHelpCall = ({helpCall}) => {
    const step = helpCall?.status === 'sent' ? helpCall.received.state : helpCall?.status;

    return step ? {step, tone: TONES[step], headline: t(`help.steps.${step}`, {name: helpCall.received?.takenByName ?? t('common:role.orga')})} : null;
};

const isUnderWay = (call) => call?.status === 'unsent' || call?.status === 'sent';

export const createHelp = ({store, api, clock, realtime, locating, eventId, onClose}) => {
    const flights = createSingleFlight();

    const held = () => store.get().helpCall;

    const change = (parts) => store.save({helpCall: {...held(), ...parts}});

    const asReceived = ({id, kind, state, revision, takenByName}) => ({id, kind, state, revision, takenByName});

    const takeRecord = (record) => {
        const call = held();
        const isClosed = record.state === 'closed';
        const isSame = [call?.received?.id, call?.fields?.id].includes(record.id);

        if (isSame && !(call.received?.id === record.id && call.received.revision > record.revision)) {
            const ending = record.withdrawn ? null : {status: 'closed', received: asReceived(record)};

            store.save({helpCall: isClosed && call.status === 'sent' ? ending : {...call, received: asReceived(record)}});
        } else if (!isClosed && !isSame && (!call || call.status === 'closed')) {
            // A tracker app's alarm button has made it.
            store.save({helpCall: {status: 'sent', received: asReceived(record)}});
        }
    };

    const notePosition = () => {
        const {fix, helpCall: call} = store.get();
        const isNews = fix && (!call?.position || distanceM(call.position, fix) > RESEND_AFTER_M);

        if (isUnderWay(call) && call.withPosition && isNews) {
            change({position: {...fix, recordedAt: new Date(fix.recordedAt + clock.offsetMs()).toISOString()}, isPositionSent: false});
        }
    };

    const send = async ({fields, position}) => {
        const record = await api.request({method: 'POST', url: `/events/${eventId}/help-calls`, data: {...fields, ...position}});
        const call = held();

        if (call?.fields?.id === fields.id) {
            const isLatest = call.status === 'unsent' && call.fields === fields;
            const received = call.received?.id === record.id ? call.received : asReceived(record);

            change({received, isPositionSent: Boolean(position) && call.position === position, ...(isLatest && {status: 'sent', refusal: null})});
            // The socket may have brought something newer meanwhile.
            [record, store.get().tables.helpCalls?.[record.id]].filter(Boolean).forEach(takeRecord);
        }
    };

    // A call whose answer was lost may be on the server all the same.
    const withdraw = async ({fields, received}) => {
        const request = {method: 'PATCH', url: `/help-calls/${received?.id ?? fields.id}`, data: {state: 'closed'}};

        await api.request(request).catch((error) => error.status === 404 || Promise.reject(error));
        if (held()?.status === 'withdrawing') {
            store.save({helpCall: null});
        }
    };

    const step = async () => {
        const call = held();

        if (call?.status === 'withdrawing') {
            await withdraw(call);
        } else if (call?.status === 'unsent' || (call?.status === 'sent' && call.position && !call.isPositionSent)) {
            await send(call);
        }
    };

    const settle = () => flights.run('call', step).catch(({status, message}) => status && held() && change({refusal: message}));

    const handleFix = () => {
        notePosition();

        return held()?.isPositionSent === false && settle();
    };

    const update = (parts) => {
        change(parts);
        notePosition();
        settle();
    };

    onClose(
        store.watch(
            ({tables}) => tables.helpCalls,
            (records = {}) => Object.values(records).forEach(takeRecord),
        ),
        store.watch(
            ({helpCall}) => isUnderWay(helpCall),
            (underWay) => locating.want('call', underWay),
        ),
        store.watch(({fix}) => fix, handleFix),
        realtime.on('connect', settle),
        keepTrying(RETRY_MS, () => flights.underWay('call') ?? settle()),
        () => locating.want('call', false),
    );

    return {
        call({kind, withPosition}) {
            store.save({helpCall: null});
            update({status: 'unsent', withPosition, fields: {id: uuid(), kind, calledAt: new Date(clock.serverNow()).toISOString()}});
        },
        addNote: (note) => update({status: 'unsent', fields: {...held().fields, note}}),
        withdraw: () => update({status: 'withdrawing'}),
        dismiss: () => store.save({helpCall: null}),
    };
};
