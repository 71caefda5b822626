import {MercatorCoordinate, Point} from 'maplibre-gl';
import {BASE_SOURCE, TILE_PX} from './baseTiles.js';
import {drawCrowd} from './crowd.js';
import {collection} from './geojson.js';
import {drawFeatures} from './layerFeatures.js';
import {drawMarks} from './marks.js';
import {drawMe, drawObjectives, drawZones, makeRoomForFlags} from './overlays.js';
import {createRoom} from './room.js';
import {buildStyle} from './style/index.js';

/** Pixels at the map's present zoom and bearing. Unlike `map.project`, they stay the same when it pans. */
const projectorOf = (map) => {
    const worldSize = TILE_PX * 2 ** map.getZoom();
    const turn = (-map.getBearing() * Math.PI) / 180;

    return (position) => {
        const {x, y} = MercatorCoordinate.fromLngLat(position);

        return new Point(x, y).mult(worldSize).rotate(turn);
    };
};

/** Builds the style, and keeps its GeoJSON sources filled from the scene and the people. */
export const createSources = (map, scene, people, palette) => {
    // Flags and tags take their room first. Clusters, which change with every batch, then fit into a copy of what is left.
    let features = [];
    let fixedRoom = null;
    let drawnZoom = null;
    let hasLabels = false;
    const holds = {};

    // Half steps, so that clusters hold still through small changes of zoom.
    const crowdZoom = () => Math.floor(map.getZoom() * 2) / 2;

    const painters = {
        features: () => (features = drawFeatures(scene, palette)),
        grid: () => [],
        zones: () => drawZones(scene, palette),
        me: () => drawMe(scene, palette),
        marks: () => drawMarks(scene, palette),
        objectives: () => {
            fixedRoom = createRoom(projectorOf(map));

            const tags = drawObjectives(scene, palette, fixedRoom, map.getZoom());

            makeRoomForFlags(features, fixedRoom);

            return tags;
        },
        people: () => {
            drawnZoom = crowdZoom();

            return drawCrowd([...people.values()], scene, drawnZoom, fixedRoom.copy());
        },
    };

    const dataOf = (source) => {
        const drawn = painters[source]();

        holds[source] = {points: drawn.length > 0, outlines: drawn.some(({geometry}) => geometry.type !== 'Point')};

        return collection(drawn);
    };

    // A layer with nothing to draw is switched off too, which spares the renderer its tiles and masks.
    const visibilityOf = ({type, source, metadata}) => {
        const isNeeded = metadata?.toggle ? scene.layers[metadata.toggle] : (holds[source]?.[type === 'symbol' ? 'points' : 'outlines'] ?? true);

        return isNeeded && (hasLabels || !metadata?.isLabel) ? 'visible' : 'none';
    };

    const style = buildStyle({palette, base: BASE_SOURCE, dataOf, visibilityOf});

    const redraw = (...sources) => {
        sources.forEach((source) => map.getSource(source).setData(dataOf(source)));
        style.layers
            .filter((layer) => map.getLayoutProperty(layer.id, 'visibility') !== visibilityOf(layer))
            .forEach((layer) => map.setLayoutProperty(layer.id, 'visibility', visibilityOf(layer)));
    };

    const rearrange = () => redraw('objectives', 'people');

    return {
        style,
        redraw,
        /** Labels are slow to lay out, so they follow the first frame. */
        showLabels: () => {
            hasLabels = true;
            redraw();
        },
        followZoom: () => {
            map.on('zoom', () => Math.abs(crowdZoom() - drawnZoom) >= 1 && rearrange());
            map.on('zoomend', rearrange);
            map.on('rotateend', rearrange);
        },
    };
};
