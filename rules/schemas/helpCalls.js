import * as v from 'valibot';
import {says} from '../validation.js';
import {accuracyM, id, instant, lat, lng, text} from './fields.js';

export const HELP_KINDS = ['injury', 'lost', 'marshal'];
export const HELP_STATES = ['open', 'taken', 'closed'];
export const HELP_NOTE_LENGTH = 500;

const BOTH_OR_NEITHER = says({en: 'must be sent together with lng', de: 'muss zusammen mit lng gesendet werden'});

const isGiven = (value) => typeof value === 'number';

/** `calledAt` is when the call was made and `recordedAt` when its fix was taken, both on the server's clock. */
export const NewHelpCall = v.pipe(
    v.object({
        id: v.optional(id),
        kind: v.picklist(HELP_KINDS),
        note: v.optional(text(HELP_NOTE_LENGTH)),
        lat: v.nullish(lat),
        lng: v.nullish(lng),
        accuracyM: v.nullish(accuracyM),
        recordedAt: v.nullish(instant),
        calledAt: v.nullish(instant),
    }),
    v.forward(
        v.check((call) => isGiven(call.lat) === isGiven(call.lng), BOTH_OR_NEITHER),
        ['lat'],
    ),
);

export const HelpNote = v.object({note: text(HELP_NOTE_LENGTH)});

export const HelpCallChange = v.object({state: v.picklist(HELP_STATES)});
