// What the app's scene looks like as GeoJSON, one function for each source of the style.
import {boxGeometry} from '../rules/boxes.js';
import {positionsOf} from '../rules/geo.js';
import {objectiveWidth} from '../rules/map/symbols.js';
import {circle, feature, point} from './geojson.js';
import {imageId} from './images.js';
import {faded} from './style/expressions.js';
import {tagSizeAt} from './style/overlays.js';

const ENDINGS = ['verified', 'released', 'calledOff'];
// The most urgent comes last.
const UNDER_WAY = ['offered', 'accepted', 'inVerification'];
const CHOSEN_TAG_SIZE = 1.4;
const FEW_TAGS = 12;
const TAG_SPOT = [-44, -32, 44, 32];
const ALL_TAGS_FROM_ZOOM = 16;
const PIN_CIRCLES_FROM_ZOOM = 15;
const TAG_STACK = [0, -24, -48].map((lift) => [0, lift]);
const FLAG_BOX = [-2, -26, 18, 0];

export const drawZones = ({boxes, previewFeatures}, palette) => [
    ...boxes.map((bbox) => feature(boxGeometry(bbox), {color: palette.grid, tint: faded(palette.grid, 0.08), width: 2})),
    ...previewFeatures.map(({geometry, properties}) =>
        feature(geometry, {
            color: palette.draft,
            tint: faded(palette.draft, properties?.pictureId ? 0 : 0.18),
            width: 2.5,
            icon: imageId('spot', palette.draft),
        }),
    ),
];

const isOver = ({status}) => ENDINGS.includes(status);

const urgencyOf = ({status}) => UNDER_WAY.indexOf(status);

/** Which objectives get a tag. Among many, tags would bury the map, so the most urgent take the open spots and the rest wait for a closer zoom. */
const chooseTagged = ({objectives, fit}, spots, zoom) => {
    if (fit === 'objectives' || objectives.length <= FEW_TAGS || zoom >= ALL_TAGS_FROM_ZOOM) {
        return new Set(objectives);
    }

    const fewAreUnderWay = objectives.filter((objective) => urgencyOf(objective) >= 0).length <= FEW_TAGS;

    return new Set(
        [...objectives]
            .sort((one, other) => urgencyOf(other) - urgencyOf(one))
            .filter((objective) => spots.claim([objective.lng, objective.lat], TAG_SPOT) || (fewAreUnderWay && urgencyOf(objective) >= 0)),
    );
};

/** Tags that would cover each other are stacked. Those of missions that are over are smaller, and give way. The chosen mission's are larger, named and on top. */
export const drawObjectives = (scene, palette, room, zoom) => {
    const scale = tagSizeAt(zoom);
    // On one mission's map every tag has the same number, so only the names tell them apart.
    const named = scene.fit === 'objectives';
    const tagged = chooseTagged(scene, room.copy(), zoom);

    const drawTag = ({id, label, number = null, status = null, chosen = false, lat, lng}, color) => {
        const size = (chosen && CHOSEN_TAG_SIZE) || (isOver({status}) ? 0.82 : 1);
        const half = objectiveWidth({number, status}) / 2;
        const scaled = (lengths) => lengths.map((pixels) => pixels * size * scale);
        const [, lift] = room.take([lng, lat], scaled([-half, -30, half, -10]), TAG_STACK.map(scaled));

        return point(
            {lat, lng},
            {id, label: label ?? '', named: named || chosen, icon: imageId('objective', color, number, status), size, shiftX: 0, shiftY: lift / size / scale},
        );
    };

    const draw = (objective) => {
        const {id, radiusM, color = palette.draft, chosen, lat, lng} = objective;
        const [opacity, width] = (chosen && [0.3, 4]) || (isOver(objective) ? [0.05, 1] : [0.16, 1.8]);
        const hasTag = chosen || tagged.has(objective);

        return [
            ...(radiusM > 0 && (hasTag || zoom >= PIN_CIRCLES_FROM_ZOOM) ? [circle({lat, lng}, radiusM, {color, tint: faded(color, opacity), width})] : []),
            hasTag ? drawTag(objective, color) : point({lat, lng}, {id, pin: true, icon: imageId('pin', color)}),
        ];
    };

    // What is drawn first gets the best room, and what is listed last lies on top.
    const others = scene.objectives.filter(({chosen}) => !chosen);
    const foremost = scene.objectives.filter(({chosen}) => chosen).flatMap(draw);
    const current = others.filter((objective) => !isOver(objective)).flatMap(draw);

    return [...others.filter(isOver).flatMap(draw), ...current, ...foremost];
};

/** Keeps clusters off the flags among the drawn layer features. */
export const makeRoomForFlags = (features, room) =>
    features.filter(({properties}) => properties.layer === 'hq' && properties.icon).forEach(({geometry}) => room.take(positionsOf(geometry)[0], FLAG_BOX));

export const accuracyCircle = (fix, color) =>
    fix.accuracyM > 0 ? [circle(fix, fix.accuracyM, {accuracyM: fix.accuracyM, color, tint: faded(color, 0.14), width: 1})] : [];

export const drawMe = ({me}, palette) => (me ? [...accuracyCircle(me, palette.me), point(me, {icon: imageId('me', palette.me)})] : []);
