// Savings that MapLibre has no public switch for. Check each of them when its version changes.
import {ScaleControl, prewarm, setWorkerCount, setWorkerUrl} from 'maplibre-gl';

/** Hands the renderer workers that already run. It only knows how to construct its own, from an address that it may first read. */
export const adoptWorkers = (workers) => {
    window.Worker = function () {
        return workers.pop();
    };
    setWorkerUrl(`${URL.createObjectURL(new Blob())}#.cjs`);
    setWorkerCount(workers.length);
    prewarm();
};

/** The sky is a shader run over every pixel of every frame, also on a map that cannot tilt to show it. */
export const skipSky = ({painter}) => (painter.drawFunctions = {...painter.drawFunctions, sky: () => {}});

/**
 * Paints nothing until the base map is in, or `longestMs` have passed, and resolves then.
 * Half-filled frames take time from the worker, and each new shader has to wait until they are done.
 */
export const holdFirstFrame = (map, longestMs) =>
    new Promise((resolve) => {
        const {painter} = map;

        const release = () => {
            delete painter.render;
            clearTimeout(timer);
            resolve();
        };

        const timer = setTimeout(() => {
            release();
            map.triggerRepaint();
        }, longestMs);

        painter.render = (...frame) => {
            if (map.isSourceLoaded('base')) {
                release();
                painter.render(...frame);
            }
        };
    });

/** A scale bar that stays as it is during a pan. The stock one has the page laid out and painted again for every frame. */
export const createScaleBar = (map, options) => {
    const control = new ScaleControl(options);
    const bar = control.onAdd(map);

    map.off('move', control._onMove);
    ['zoom', 'moveend'].forEach((type) => map.on(type, control._onMove));

    return bar;
};
