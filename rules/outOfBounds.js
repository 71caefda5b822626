// Who is out of bounds: outside the playing field or inside a no-go zone, by more than their accuracy, for two fixes in a row.
// The server runs this on all of an event's features, and a player's page on those that the player may see.

import {indexAreas, queryAreas} from './areaIndex.js';
import {isClosed} from './schemas/layers.js';

const KINDS_INSIDE = ['safe', 'parking'];

/** The kinds of feature that matter here, beside those of the layer `field`. */
export const BOUNDING_KINDS = [...KINDS_INSIDE, 'noGo'];

// A boundary that was walked with a GPS is a line that ends where it began.
const closedLines = (lines) => lines.filter((line) => line.length > 3 && isClosed(line)).map((line) => [line]);

const POLYGONS_OF_TYPE = {
    Polygon: ({coordinates}) => [coordinates],
    MultiPolygon: ({coordinates}) => coordinates,
    LineString: ({coordinates}) => closedLines([coordinates]),
    MultiLineString: ({coordinates}) => closedLines(coordinates),
    GeometryCollection: ({geometries}) => geometries.flatMap(polygonsOf),
};

const polygonsOf = (geometry) => POLYGONS_OF_TYPE[geometry.type]?.(geometry) ?? [];

/** Indexes the bounds among GeoJSON features. With no playing field, nobody is outside. */
export const indexBounds = (features) => {
    const polygonsWhere = (matches) => features.filter(({properties}) => matches(properties)).flatMap(({geometry}) => polygonsOf(geometry));
    const field = polygonsWhere(({layer, kind, pictureId}) => layer === 'field' && !kind && !pictureId);
    const allowed = field.length > 0 ? indexAreas([...field, ...polygonsWhere(({kind}) => KINDS_INSIDE.includes(kind))]) : null;
    const noGo = indexAreas(polygonsWhere(({kind}) => kind === 'noGo'));

    return {allowed, noGo};
};

/** Gives `reasonAt({lat, lng, accuracyM})`, which is 'noGo', 'outside' or null. */
export const checkAgainst = (bounds) => {
    const allowed = bounds.allowed && queryAreas(bounds.allowed);
    const noGo = bounds.noGo && queryAreas(bounds.noGo);

    return (fix) => {
        const marginM = Math.max(fix.accuracyM ?? 0, 0.01);

        if (noGo?.polygonsAround(fix).some((polygon) => !noGo.hasEdgeWithin(fix, marginM, polygon))) {
            return 'noGo';
        }

        return allowed?.polygonsAround(fix).length === 0 && !allowed.hasEdgeWithin(fix, marginM) ? 'outside' : null;
    };
};

/** Both steps at once. Make it once for a list of features, and not for each fix. */
export const createBoundsCheck = (features) => checkAgainst(indexBounds(features));

/**
 * A person's breach after one more fix: null, or `{reason, since, isConfirmed}`. Start from null, and warn once `isConfirmed`.
 * `since` is the `recordedAt` of the first fix that was out.
 */
export const followBreach = (breach, reasonAt, fix) => {
    const reason = reasonAt(fix);

    return reason && {reason, since: breach?.since ?? fix.recordedAt, isConfirmed: Boolean(breach)};
};
