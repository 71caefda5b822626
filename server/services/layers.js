import {layerFeatures} from '../../rules/collections/layerFeatures.js';
import {hasFourCorners} from '../../rules/pictureCorners.js';
import {notForAPicture} from '../../rules/problems/layers.js';
import {Audience, startingVisibility} from '../../rules/schemas/layers.js';
import {parse} from '../../rules/validation.js';
import {noteEdit} from '../layerImport/edits.js';
import {writeInEvent} from './scope.js';

// Both engines limit the parameters of one statement.
const IDS_PER_DELETE = 5000;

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

export const removeFeatures = async ({trx, event, publish}, featureIds) => {
    for (let start = 0; start < featureIds.length; start += IDS_PER_DELETE) {
        const ids = featureIds.slice(start, start + IDS_PER_DELETE);

        await trx.deleteFrom('layerFeatures').where('eventId', '=', event.id).where('id', 'in', ids).execute();
    }
    publish({type: 'bulk'});
};

/** Ids that are already gone, or of another event, are passed over. */
export const deleteLayerFeatures = (context, actor, eventId, featureIds) =>
    writeInEvent(context, actor, layersTarget(eventId), (scope) => removeFeatures(scope, featureIds));
