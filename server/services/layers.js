import {layerFeatures} from '../../rules/collections/layerFeatures.js';
import {hasFourCorners} from '../../rules/pictureCorners.js';
import {notForAPicture} from '../../rules/problems/layers.js';
import {Audience, startingVisibility} from '../../rules/schemas/layers.js';
import {parse} from '../../rules/validation.js';
import {noteEdit} from '../layerImport/edits.js';
import {deleteByIds} from '../database/queries.js';
import {writeInEvent} from './scope.js';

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

/** Ids that are already gone, or of another event, are passed over. */
export const deleteLayerFeatures = (context, actor, eventId, featureIds) =>
    writeInEvent(context, actor, layersTarget(eventId), async ({trx, event, publish}) => {
        await deleteByIds(trx, layerFeatures.table, featureIds, {eventId: event.id});
        publish({type: 'bulk'});
    });
