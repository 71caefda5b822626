import {layerFeatures} from '../../rules/collections/layerFeatures.js';
import {Audience, startingVisibility} from '../../rules/schemas/layers.js';
import {parse} from '../../rules/validation.js';
import {writeInEvent} from './scope.js';

// Both engines limit the parameters of one statement.
const IDS_PER_DELETE = 5000;

export const layersTarget = (eventId) => ({eventId, action: layerFeatures.plainWrites.action});

export const layerFeatureRules = {
    onCreate: (_scope, fields) => ({visibility: fields.visibility ?? startingVisibility(fields)}),
    onChange: ({record}, change) => parse(Audience, {...record, ...change}),
};

/** Ids that are already gone, or of another event, are passed over. */
export const deleteLayerFeatures = (context, actor, eventId, featureIds) =>
    writeInEvent(context, actor, layersTarget(eventId), async ({trx, event, publish}) => {
        for (let start = 0; start < featureIds.length; start += IDS_PER_DELETE) {
            const ids = featureIds.slice(start, start + IDS_PER_DELETE);

            await trx.deleteFrom('layerFeatures').where('eventId', '=', event.id).where('id', 'in', ids).execute();
        }
        publish({type: 'bulk'});
    });
