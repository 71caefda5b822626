import {shapeOf} from './useFeatureList';

/** The selection, sketch and dialog with which Layers takes up a refused write again. */
export const stateToReopen = (reopened, features) => {
    const {geometry} = reopened.request.data;
    const original = features.find(({id}) => id === reopened.targetId);

    if (reopened.effect === 'create') {
        return {sketch: {mode: shapeOf(geometry), geometry}, dialog: {kind: 'create', reopened}};
    }

    // A picture is placed by matching spots, and has no handles to drag.
    if (geometry && original?.properties.pictureId) {
        return {selectedId: original.id};
    }

    return original && {selectedId: original.id, ...(geometry ? {sketch: {mode: 'reshape', geometry, original}} : {dialog: {kind: 'edit', reopened}})};
};
