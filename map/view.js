import {Map as MapLibre} from 'maplibre-gl';
import {MAP_PALETTES} from '../rules/map/palette.js';
import {createCamera, fitOptions, homeOf} from './camera.js';
import {SINGLY_FROM_ZOOM} from './crowd.js';
import {createFeatureCard} from './featureCard.js';
import {createFurniture} from './furniture.js';
import {createGrid} from './grid.js';
import {paintImagesOnDemand} from './images.js';
import {openStyle} from './opening.js';
import {createPictures} from './pictures.js';
import {createSources} from './sources.js';
import {keepZoomOutOfDrawing, watchObjectiveDrags, watchTaps} from './touch.js';

const FOLLOW_ZOOM = 15;

const openMap = (scene, people, restored) => {
    const container = document.getElementById('map');
    const map = new MapLibre({
        container,
        ...(restored ? {center: restored.center, zoom: restored.zoom, bearing: restored.bearing} : {bounds: homeOf(scene, people).bbox}),
        fitBoundsOptions: fitOptions(container, scene),
        attributionControl: false,
        // The style is checked by the tests, which spares every phone the time.
        validateStyle: false,
        renderWorldCopies: false,
        maxZoom: 19,
        maxPitch: 0,
        touchPitch: false,
        clickTolerance: 6,
    });

    // A missing tile is no fault, and the app's tile source tries failed ones again.
    map.on('error', ({error, sourceId}) => sourceId === 'base' || console.error(error));

    return map;
};

/** Shows a scene, and keeps up with changes to it. Nothing here is the only copy: the app can start another page with the same scene at any time. */
export const createView = ({scene, people: firstPeople, camera: restored}, {send, ask}, {tiles, createDrawing}) => {
    const palette = MAP_PALETTES[scene.theme];
    const people = new Map(firstPeople.map((person) => [person.membershipId, person]));
    let arePeopleDue = false;

    Object.entries(palette).forEach(([name, color]) => document.body.style.setProperty(`--${name}`, color));

    const map = openMap(scene, people, restored);

    tiles.askEarly(map);
    paintImagesOnDemand(map, palette);

    const {style, redraw, showLabels, followZoom} = createSources(map, scene, people, palette);

    const painted = openStyle(map, style, tiles.slow).then(showLabels);
    const camera = createCamera(map, scene, people, {restored, send});
    const furniture = createFurniture(map, scene);
    const grid = createGrid(map, furniture.foot);
    const featureCard = createFeatureCard(furniture.foot, scene);
    const showPictures = createPictures(map, scene, ask);
    const drawing = createDrawing?.(map, palette, (geometry, finished) => send('drawing', {geometry, finished}));

    const follow = () => scene.follow && scene.me && camera.show(scene.me, FOLLOW_ZOOM);

    const revealMovedObjectives = ({objectives: before = []}) => {
        const isNewPlace = ({lat, lng}) => !before.some((old) => old.lat === lat && old.lng === lng);

        return scene.fit === 'objectives' && scene.objectives.filter(isNewPlace).some((place) => !map.getBounds().contains(place)) && camera.goHome(true);
    };

    // What to do when one of these parts of the scene changes.
    const reactions = [
        [['features', 'layers', 'factionColors'], () => redraw('features', 'objectives', 'people')],
        [['boxes', 'previewFeatures'], () => redraw('zones')],
        [['features', 'layers', 'previewFeatures'], showPictures],
        [['features', 'texts'], featureCard.refresh],
        [['objectives'], () => redraw('objectives', 'people')],
        [['me'], () => redraw('me')],
        [['marks', 'me'], ({marks}) => (marks?.length || scene.marks?.length) && redraw('marks')],
        [['orgaColor', 'selectedId', 'squadmateIds'], () => redraw('people')],
        [['layers'], () => grid.show(scene.layers.grid)],
        [['coverage', 'texts', 'coveredHeight'], furniture.refresh],
        [['drawing'], () => drawing?.set(scene.drawing)],
        [['features', 'objectives', 'me', 'coverage'], camera.reconsider],
        [['fit'], () => Array.isArray(scene.fit) && camera.goHome(false)],
        [['objectives'], revealMovedObjectives],
        [['me', 'follow'], follow],
        [['selectedId', 'coveredHeight'], () => people.has(scene.selectedId) && !map.isMoving() && camera.uncover(people.get(scene.selectedId))],
    ];

    const moveObjective = (id, place) => {
        scene.objectives = scene.objectives.map((objective) => (objective.id === id ? {...objective, ...place} : objective));
        redraw('objectives');
    };

    // A crowd that keeps moving must not put off the first frame.
    const redrawPeople = async () => {
        if (!arePeopleDue) {
            arePeopleDue = true;
            await painted;
            arePeopleDue = false;
            redraw('people');
        }
    };

    const reportPress = (press) => {
        featureCard.show(press.membershipIds.length + press.objectiveIds.length + press.markIds.length > 0 ? [] : press.featureIds);
        send('press', press);
    };

    const ready = map.once('style.load').then(() => {
        grid.show(scene.layers.grid);
        drawing?.set(scene.drawing);
        keepZoomOutOfDrawing(map, scene);
        showPictures();
        watchTaps(map, scene, reportPress);
        watchObjectiveDrags(map, scene, {onMove: moveObjective, onDrop: (id, place) => send('objectiveMoved', {id, ...place})});
        followZoom();
    });

    furniture.refresh();

    const commands = {
        scene: (changes) => {
            const before = {...scene};

            Object.assign(scene, changes);
            reactions.filter(([keys]) => keys.some((key) => key in changes)).forEach(([, react]) => react(before));
        },
        people: ({changed, removed}) => {
            changed.forEach((person) => people.set(person.membershipId, person));
            removed.forEach((membershipId) => people.delete(membershipId));
            redrawPeople();
            camera.reconsider();
        },
        reloadTiles: () => tiles.reload(map),
        goHome: () => camera.goHome(true),
        startOver: () => camera.goHome(false),
        show: (place) => camera.show(place, SINGLY_FROM_ZOOM),
        showArea: camera.showArea,
    };

    return {map, ready, commands};
};
