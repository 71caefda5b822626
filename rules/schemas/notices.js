import * as v from 'valibot';
import {NOTICE_LENGTH, RECENT_NOTICES} from '../notices.js';
import {LAYER_VISIBILITIES} from '../terms.js';
import {says} from '../validation.js';
import {id, requiredText, text, time} from './fields.js';

const NEEDS_FACTION = says({en: 'is required for a notice to one faction', de: 'wird für eine Durchsage an eine Fraktion benötigt'});
const NOT_A_KIND = says({en: 'must be message, ceaseFire or resume', de: 'muss message, ceaseFire oder resume sein'});

const common = {id: v.optional(id), writtenAt: v.optional(time)};
const optionalText = v.nullish(text(NOTICE_LENGTH), '');

const messageFields = {text: requiredText(NOTICE_LENGTH), visibility: v.picklist(LAYER_VISIBILITIES), factionId: v.nullish(id)};

export const NewNotice = v.pipe(
    v.variant(
        'kind',
        [
            v.object({kind: v.literal('message'), ...common, ...messageFields}),
            v.object({kind: v.literal('ceaseFire'), ...common, text: optionalText}),
            v.object({kind: v.literal('resume'), ...common, text: optionalText, ends: id}),
        ],
        NOT_A_KIND,
    ),
    v.forward(
        v.check((notice) => notice.visibility !== 'faction' || Boolean(notice.factionId), NEEDS_FACTION),
        ['factionId'],
    ),
);

export const Acknowledgement = v.object({membershipId: v.optional(id)});

export const Receipt = v.object({noticeId: id});

export const RollCallQuery = v.object({unanswered: v.optional(v.picklist(['true', 'false']))});

export const NoticeCountsQuery = v.object({
    ids: v.pipe(
        v.string(),
        v.transform((ids) => ids.split(',')),
        v.array(id),
        v.maxLength(RECENT_NOTICES),
    ),
});
