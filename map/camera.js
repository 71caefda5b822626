import {boundsOfFeatures} from '../rules/boxes.js';
import {boundsOf, offsetM} from '../rules/geo.js';
import {viewOf} from './geojson.js';

const CLOSEST_FIT_ZOOM = 17;
const WORLD_EDGES = [180, 85];
const WHOLE_WORLD = [-160, -60, 160, 70];

const cornersOf = ({radiusM = 0, ...place}) => [-radiusM, radiusM].map((metres) => offsetM(place, metres, metres)).map(({lat, lng}) => [lng, lat]);

const areaOf = ({bbox: [west, south, east, north]}) => (east - west) * (north - south);

/** The most local real map, else the training ground. */
const boundsOfTiles = (coverage) =>
    [...(coverage?.archives ?? [])].sort((one, other) => Boolean(one.fictional) - Boolean(other.fictional) || areaOf(one) - areaOf(other))[0]?.bbox;

/** What the view should show: `{bbox, fallback}`, where `fallback` counts how many better things were missing. */
export const homeOf = ({fit, features, objectives, me, coverage}, people) => {
    const field = () => boundsOfFeatures(features.filter(({properties}) => properties.layer === 'field'));
    const targets = () => boundsOf(objectives.flatMap(cornersOf));
    const candidates = [
        () => Array.isArray(fit) && fit,
        ...(fit === 'objectives' ? [targets, field] : [field, targets]),
        () => me && boundsOf(cornersOf({...me, radiusM: 300})),
        () => boundsOfFeatures(features),
        () => boundsOf([...people.values()].map(({lat, lng}) => [lng, lat])),
        () => boundsOfTiles(coverage),
    ];

    for (const [fallback, find] of candidates.entries()) {
        const bbox = find();

        if (bbox) {
            return {bbox: bbox.map((degrees, side) => Math.min(WORLD_EDGES[side % 2], Math.max(-WORLD_EDGES[side % 2], degrees))), fallback};
        }
    }

    return {bbox: WHOLE_WORLD, fallback: candidates.length};
};

export const fitOptions = ({clientWidth, clientHeight}) => ({padding: Math.min(clientWidth / 16, clientHeight / 6), maxZoom: CLOSEST_FIT_ZOOM});

/** Moves the view for the app, but never away from where the user has put it. */
export const createCamera = (map, scene, people, {restored, send}) => {
    let {touched, fallback} = restored ?? {touched: false, fallback: homeOf(scene, people).fallback};

    const report = () => send('camera', {center: {...map.getCenter()}, zoom: map.getZoom(), bearing: map.getBearing(), bbox: viewOf(map), touched, fallback});

    const goHome = (animate) => {
        const home = homeOf(scene, people);

        [touched, fallback] = [false, home.fallback];
        map.fitBounds(home.bbox, {...fitOptions(map.getContainer()), animate, duration: 400});
    };

    const show = ({lat, lng}, leastZoom) => {
        touched = true;
        map.easeTo({center: [lng, lat], zoom: Math.max(map.getZoom(), leastZoom), offset: [0, -scene.coveredHeight / 2], duration: 400});
    };

    for (const type of ['pointerdown', 'wheel', 'keydown']) {
        map.getCanvas().addEventListener(type, () => (touched = true), {passive: true});
    }

    map.on('dragstart', () => scene.follow && send('followEnded'));
    map.on('moveend', report);
    // A frame often gets its final size after the page has started.
    map.on('resize', () => touched || goHome(false));
    report();

    return {
        goHome,
        show,
        /** Data arrives bit by bit: go to something better than what was there to fit before. */
        reconsider: () => !touched && fallback > 1 && homeOf(scene, people).fallback < fallback && goHome(false),
        /** Keeps a place clear of whatever covers the foot of the map. */
        uncover: (place) => map.project(place).y > map.getContainer().clientHeight - scene.coveredHeight - 40 && show(place, 0),
    };
};
