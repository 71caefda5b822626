import {layerFeatures} from '../../rules/collections/layerFeatures.js';
import {hasFourCorners} from '../../rules/pictureCorners.js';
import {notForAPicture} from '../../rules/problems/layers.js';
import {Audience, startingVisibility} from '../../rules/schemas/layers.js';
import {parse} from '../../rules/validation.js';
import {noteEdit} from '../layerImport/edits.js';
import {groupIntoPages, idsOf} from '../database/pages.js';
import {writeInSteps} from './steps.js';

export const layersTarget = (eventId) => ({eventId, action: layerFeatures.plainWrites.action});

// As a playing field or a zone, a picture's edge would decide who is out of bounds.
const suitsAPicture = ({geometry, layer = 'terrain', kind}) => (!geometry || hasFourCorners(geometry)) && layer === 'terrain' && !kind;

export const layerFeatureRules = {
    onCreate: (_scope, fields) => ({visibility: fields.visibility ?? startingVisibility(fields)}),
    onChange: ({record}, change) => {
        parse(Audience, {...record, ...change});
        if (record.pictureId && !suitsAPicture(change)) {
            throw notForAPicture();
        }

        return noteEdit(record, change);
    },
};

const IDS_PER_STEP = {rows: 2500};

const findInEvent = ({trx, event}, ids) => trx.selectFrom(layerFeatures.table).select('id').where('eventId', '=', event.id).where('id', 'in', ids).execute();

/** Ids that are already gone, or of another event, are passed over. */
export const deleteLayerFeatures = (context, actor, eventId, featureIds) =>
    writeInSteps(context, actor, layersTarget(eventId), async (step) => {
        const listed = featureIds.map((id) => ({id, bytes: 0}));
        const stored = [];

        for (const page of groupIntoPages(listed, IDS_PER_STEP)) {
            stored.push(...(await step((scope) => findInEvent(scope, idsOf(page)))));
        }

        return async ({deleteAfterwards, publish}) => {
            await deleteAfterwards(layerFeatures.table, idsOf(stored));
            publish({type: 'bulk'});
        };
    });
