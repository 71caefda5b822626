import {boundsOfFeatures, boxAround} from '../rules/boxes.js';
import {viewOf} from './geojson.js';

const CLOSEST_FIT_ZOOM = 17;
// An event's people are some way from its first objective, while a mission's map needs only the way there.
const SURROUNDINGS_M = {event: 300, objectives: 80};
// The people counter, and an objective's tag below it.
const CONTROLS_PX = 104;
const TILES_INSET = 0.28;
const WORLD_EDGES = [180, 85];
const WHOLE_WORLD = [-160, -60, 160, 70];

const areaOf = ({bbox: [west, south, east, north]}) => (east - west) * (north - south);

/** The middle of the event's own map, or else of the most local real or fictional map. The whole of it would float in an empty view. */
const middleOfTiles = (coverage, fictional) => {
    const archives = (coverage?.archives ?? []).filter((one) => Boolean(one.fictional) === fictional);
    const archive = archives.find(({own}) => own) ?? archives.sort((one, other) => areaOf(one) - areaOf(other))[0];

    return archive?.bbox.map((degrees, side) => degrees + (archive.bbox[(side + 2) % 4] - degrees) * TILES_INSET);
};

/** What the view should show: `{bbox, fallback}`, where `fallback` counts how many better things were missing. */
export const homeOf = ({fit, features, objectives, me, coverage}, people) => {
    const field = () => boundsOfFeatures(features.filter(({properties}) => properties.layer === 'field'));
    const targets = () => boxAround(objectives, SURROUNDINGS_M[fit] ?? 0);
    const candidates = [
        () => Array.isArray(fit) && fit,
        ...(fit === 'objectives' ? [targets, field] : [field, targets]),
        () => me && boxAround([me], SURROUNDINGS_M.event),
        () => boundsOfFeatures(features),
        () => boxAround([...people.values()], SURROUNDINGS_M.event),
        () => middleOfTiles(coverage, false),
        () => middleOfTiles(coverage, true),
    ];

    for (const [fallback, find] of candidates.entries()) {
        const bbox = find();

        if (bbox) {
            return {bbox: bbox.map((degrees, side) => Math.min(WORLD_EDGES[side % 2], Math.max(-WORLD_EDGES[side % 2], degrees))), fallback};
        }
    }

    return {bbox: WHOLE_WORLD, fallback: candidates.length};
};

export const fitOptions = ({clientWidth, clientHeight}, {fit}) => {
    const side = clientWidth / 16;
    const end = Math.min(fit === 'event' ? CONTROLS_PX : side, clientHeight / 6);

    return {padding: {left: side, right: side, top: end, bottom: end}, maxZoom: CLOSEST_FIT_ZOOM};
};

/** Moves the view for the app, but never away from where the user has put it. */
export const createCamera = (map, scene, people, {restored, send}) => {
    let {touched, fallback} = restored ?? {touched: false, fallback: homeOf(scene, people).fallback};

    const report = () => send('camera', {center: {...map.getCenter()}, zoom: map.getZoom(), bearing: map.getBearing(), bbox: viewOf(map), touched, fallback});

    const goHome = (animate) => {
        const home = homeOf(scene, people);

        [touched, fallback] = [false, home.fallback];
        map.fitBounds(home.bbox, {...fitOptions(map.getContainer(), scene), animate, duration: 400});
    };

    const show = ({lat, lng}, leastZoom) => {
        touched = true;
        map.easeTo({center: [lng, lat], zoom: Math.max(map.getZoom(), leastZoom), offset: [0, -scene.coveredHeight / 2], duration: 400});
    };

    const showArea = (bbox) => {
        touched = true;
        map.fitBounds(bbox, {...fitOptions(map.getContainer(), scene), duration: 400});
    };

    for (const type of ['pointerdown', 'wheel', 'keydown']) {
        map.getCanvas().addEventListener(type, () => (touched = true), {passive: true});
    }

    map.on('dragstart', () => scene.follow && send('followEnded'));
    map.on('moveend', report);
    // A frame often gets its final size after the page has started. It has none while another screen covers it.
    map.on('resize', () => !touched && map.getContainer().clientWidth > 0 && goHome(false));
    report();

    return {
        goHome,
        show,
        showArea,
        /** Data arrives bit by bit: go to something better than what was there to fit before. */
        reconsider: () => !touched && fallback > 1 && homeOf(scene, people).fallback < fallback && goHome(false),
        /** Keeps a place clear of whatever covers the foot of the map. */
        uncover: (place) => map.project(place).y > map.getContainer().clientHeight - scene.coveredHeight - 40 && show(place, 0),
    };
};
