import {useState} from 'react';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {boundsOf, distanceM} from '../../../rules/geo';
import {cornersOf, geometryOfCorners, slid, swung} from '../../../rules/pictureCorners';

// Two spots that are closer cannot tell how the picture is turned.
const LEAST_DISTANCE_M = 10;

const NEXT_STEP = {firstOnPicture: 'firstOnMap', firstOnMap: 'secondOnPicture', secondOnPicture: 'secondOnMap', secondOnMap: 'check'};

// The picture is gone while the map is asked for, and shows the map through it at the end.
const OPACITY_PERCENT = {firstOnPicture: 100, firstOnMap: 0, secondOnPicture: 100, secondOnMap: 0, check: 60};

export const asksForMap = (step) => step.endsWith('OnMap');

const faultOf = ({step, corners, pin}, place) => {
    if (!asksForMap(step) && !booleanPointInPolygon([place.lng, place.lat], geometryOfCorners(corners))) {
        return 'offThePicture';
    }

    return pin && distanceM({lng: pin[0], lat: pin[1]}, place) < LEAST_DISTANCE_M ? 'tooClose' : null;
};

const afterTap = (placing, place) => {
    const {step, corners, spot, pin} = placing;
    const position = [place.lng, place.lat];
    const fault = faultOf(placing, place);
    const next = {...placing, step: NEXT_STEP[step], fault: null};

    if (fault) {
        return {...placing, fault};
    }
    if (!asksForMap(step)) {
        return {...next, spot: position};
    }

    return pin ? {...next, corners: swung(corners, pin, spot, position)} : {...next, corners: slid(corners, spot, position), pin: position};
};

/** The picture as it lies now, and the first spot once it is matched. */
export const previewOfPlacing = ({feature, corners, step, pin}) => [
    {...feature, geometry: geometryOfCorners(corners), properties: {...feature.properties, opacityPercent: OPACITY_PERCENT[step]}},
    ...(pin ? [{type: 'Feature', geometry: {type: 'Point', coordinates: pin}, properties: {}}] : []),
];

/**
 * Places a picture by two spots, each tapped on the picture and then on the map. The first pair slides it, and the second
 * turns and scales it. `placing` is null or `{feature, corners, step, fault}`, and `show(box)` moves the map.
 */
export const usePicturePlacing = (show) => {
    const [placing, setPlacing] = useState(null);

    const begin = (feature, corners) => {
        setPlacing({feature, corners, step: 'firstOnPicture'});
        show(boundsOf(corners));
    };

    const tap = (place) => {
        const next = placing.step === 'check' ? placing : afterTap(placing, place);

        setPlacing(next);
        if (next.corners !== placing.corners) {
            show(boundsOf(next.corners));
        }
    };

    return {
        placing,
        tap,
        start: (feature) => begin(feature, cornersOf(feature.geometry)),
        restart: () => begin(placing.feature, placing.corners),
        stop: () => setPlacing(null),
    };
};
