import {MercatorCoordinate, Point} from 'maplibre-gl';
import {drawCrowd} from './crowd.js';
import {collection} from './geojson.js';
import {drawFeatures, drawMe, drawObjectives, drawZones, makeRoomForFlags} from './overlays.js';
import {createRoom} from './room.js';
import {tagSizeAt} from './style/overlays.js';

const TILE_PX = 512;

/** Pixels at the map's present zoom and bearing. Unlike `map.project`, they stay the same when it pans. */
const projectorOf = (map) => {
    const worldSize = TILE_PX * 2 ** map.getZoom();
    const turn = (-map.getBearing() * Math.PI) / 180;

    return (position) => {
        const {x, y} = MercatorCoordinate.fromLngLat(position);

        return new Point(x, y).mult(worldSize).rotate(turn);
    };
};

/** Fills the style's GeoJSON sources from the scene and the people. */
export const createOverlays = (map, scene, people, palette) => {
    // Flags and tags take their room first. Clusters, which change with every batch, then fit into a copy of what is left.
    let features = [];
    let fixedRoom = null;
    let drawnZoom = null;

    // Half steps, so that clusters hold still through small changes of zoom.
    const crowdZoom = () => Math.floor(map.getZoom() * 2) / 2;

    const painters = {
        features: () => (features = drawFeatures(scene, palette)),
        grid: () => [],
        zones: () => drawZones(scene, palette),
        me: () => drawMe(scene, palette),
        objectives: () => {
            fixedRoom = createRoom(projectorOf(map));

            const tags = drawObjectives(scene, palette, fixedRoom, tagSizeAt(map.getZoom()));

            makeRoomForFlags(features, fixedRoom);

            return tags;
        },
        people: () => {
            drawnZoom = crowdZoom();

            return drawCrowd([...people.values()], scene, drawnZoom, fixedRoom.copy());
        },
    };

    const dataOf = (source) => collection(painters[source]());
    const redraw = (...sources) => sources.forEach((source) => map.getSource(source)?.setData(dataOf(source)));
    const rearrange = () => redraw('objectives', 'people');

    return {
        dataOf,
        redraw,
        followZoom: () => {
            map.on('zoom', () => Math.abs(crowdZoom() - drawnZoom) >= 1 && rearrange());
            map.on('zoomend', rearrange);
            map.on('rotateend', rearrange);
        },
    };
};
