// The map appears whole. Each half-filled frame would cost as much as the finished one, and hold it up.
// So all layers start transparent, which the renderer skips, and are shown once their tiles are in or prove slow.

const STATE = 'opacity';
const OPACITIES = {fill: ['fill-layer-opacity'], line: ['line-layer-opacity'], symbol: ['icon-opacity', 'text-opacity']};
const NEWS = ['sourcedata', 'error', 'idle'];

const transparent = (layer) => ({
    ...layer,
    paint: {...layer.paint, ...Object.fromEntries(OPACITIES[layer.type].map((name) => [name, ['global-state', STATE]]))},
});

const whenLoaded = (map, sources) =>
    new Promise((resolve) => {
        const check = () => {
            if (sources.every((source) => map.isSourceLoaded(source))) {
                NEWS.forEach((type) => map.off(type, check));
                resolve();
            }
        };

        NEWS.forEach((type) => map.on(type, check));
    });

/** Gives the map its style, and resolves when that has been painted. The promise `tilesAreSlow` ends the wait for them. */
export const openStyle = async (map, style, tilesAreSlow) => {
    map.setStyle({...style, state: {[STATE]: {default: 0}}, layers: style.layers.map(transparent)}, {validate: false});

    await map.once('style.load');
    await Promise.race([whenLoaded(map, Object.keys(style.sources)), tilesAreSlow]);
    map.setGlobalStateProperty(STATE, 1);
    await map.once('render');
};
