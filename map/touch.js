import {SINGLY_FROM_ZOOM} from './crowd.js';

// Half a gloved fingertip. A marker's own size comes on top.
const REACH_PX = 10;
const DRAG_AFTER_PX = 5;
const FEATURE_LAYERS = ['headquarters', 'zone-symbols', 'feature-points', 'feature-lines', 'field-lines', 'feature-areas'];

const placeOf = (lngLat) => ({...lngLat.wrap()});

const under = (map, {x, y}, layers, reach = REACH_PX) =>
    map.queryRenderedFeatures(
        [
            [x - reach, y - reach],
            [x + reach, y + reach],
        ],
        {layers},
    );

const idsOf = (features) => [...new Set(features.map(({properties}) => properties.id))];

// The playing field comes last, since it lies under or over all the rest.
const featuresUnder = (map, point) =>
    under(map, point, FEATURE_LAYERS).sort((one, other) => Number(one.properties.layer === 'field') - Number(other.properties.layer === 'field'));

/** Reports what lies under a tap. A tap on a cluster opens it instead. */
export const watchTaps = (map, scene, onPress) =>
    map.on('click', ({point, lngLat}) => {
        if (scene.drawing) {
            return;
        }

        const [cluster] = under(map, point, ['objectives', 'leaders', 'marks'], 0).length > 0 ? [] : under(map, point, ['clusters'], 2);

        if (cluster) {
            map.easeTo({center: cluster.geometry.coordinates, zoom: Math.min(SINGLY_FROM_ZOOM, map.getZoom() + 2), duration: 350});
        } else {
            onPress({
                place: placeOf(lngLat),
                membershipIds: idsOf(under(map, point, ['people'])),
                objectiveIds: idsOf(under(map, point, ['objectives', 'pins'])),
                markIds: idsOf(under(map, point, ['marks'], 0)),
                featureIds: idsOf(featuresUnder(map, point)),
            });
        }
    });

/** Lets a finger or the mouse move objectives while the scene allows it. `onMove(id, place)` follows the drag. */
export const watchObjectiveDrags = (map, scene, {onMove, onDrop}) => {
    let drag = null;

    const grab = (event) => {
        const isOneFinger = !(event.points?.length > 1);
        const [id] = scene.draggableObjectives && isOneFinger ? idsOf(under(map, event.point, ['objectives'])) : [];
        const objective = scene.objectives.find((candidate) => candidate.id === id);

        if (objective) {
            // This stops the map from panning. The grip keeps the tip where it was, clear of the finger.
            event.preventDefault();
            drag = {id, start: event.point, grip: map.project([objective.lng, objective.lat]).sub(event.point), place: null};
        }
    };

    const move = ({point}) => {
        if (drag && (drag.place || point.dist(drag.start) > DRAG_AFTER_PX)) {
            drag.place = placeOf(map.unproject(point.add(drag.grip)));
            onMove(drag.id, drag.place);
        }
    };

    const drop = () => {
        if (drag?.place) {
            onDrop(drag.id, drag.place);
        }
        drag = null;
    };

    ['mousedown', 'touchstart'].forEach((type) => map.on(type, grab));
    ['mousemove', 'touchmove'].forEach((type) => map.on(type, move));
    ['mouseup', 'touchend', 'touchcancel'].forEach((type) => window.addEventListener(type, drop));
};

/** A tap and then a drag zooms, but while drawing that is how a corner is set and then moved. Two fingers always zoom. */
export const keepZoomOutOfDrawing = (map, scene) => {
    const choose = ({touches}) => (scene.drawing && touches.length === 1 ? map.touchZoomRotate.disable() : map.touchZoomRotate.enable());

    map.getContainer().addEventListener('touchstart', choose, {capture: true, passive: true});
};
