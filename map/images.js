import * as symbols from '../rules/map/symbols.js';

// Each kind's parts, and how far it reaches sideways and up or down from its place. Names keep clear of that box.
const KINDS = {
    person: (color, rank, specialRole) => [symbols.personSymbol({color, rank, specialRole}), ...Array(2).fill(symbols.personReach({rank, specialRole}))],
    selected: (color, rank, specialRole) => [symbols.selectedSymbol({color, rank, specialRole}), symbols.SELECTED_REACH, symbols.SELECTED_REACH],
    squadmate: (color, rank, specialRole) => [symbols.squadmateSymbol({color, rank, specialRole}), symbols.SQUADMATE_REACH, symbols.SQUADMATE_REACH],
    cluster: (color, digits) => [symbols.clusterSymbol({color, digits}), symbols.clusterWidth(digits) / 2, 12],
    objective: (color, number, status) => [symbols.objectiveSymbol({color, number, status}), symbols.objectiveWidth({number, status}) / 2 + 3, 17],
    pin: (color) => [symbols.pinSymbol({color}), 6, 5],
    headquarters: (color) => [symbols.headquartersSymbol({color}), 12, 16],
    spot: (color) => [symbols.spotSymbol({color}), 9, 9],
    hatching: (color) => [symbols.hatchingSymbol({color}), 6, 6],
    mark: (kind) => [symbols.markSymbol(kind), 18, 23],
    me: (color) => [symbols.meSymbol({color}), 17, 17],
};

/** Names an image by what it shows. */
export const imageId = (kind, ...details) => JSON.stringify([kind, ...details]);

const paintPart = (context, {path, text, size, fill, stroke, width, at = [0, 0]}) => {
    context.save();
    context.translate(...at);
    Object.assign(context, {fillStyle: fill, strokeStyle: stroke, lineWidth: width, lineJoin: 'round', lineCap: 'round', textAlign: 'center'});

    if (path) {
        const shape = new Path2D(path);

        if (fill) {
            context.fill(shape, 'evenodd');
        }
        if (stroke) {
            context.stroke(shape);
        }
    } else {
        context.font = `bold ${size}px sans-serif`;
        context.fillText(text, 0, 0);
    }

    context.restore();
};

/** Paints each image when the map first needs it. */
export const paintImagesOnDemand = (map, palette) => {
    const pixelRatio = Math.max(2, Math.ceil(window.devicePixelRatio));
    const kinds = {...KINDS, zone: (kind) => [symbols.zoneSymbol(kind), 13, 13], landmark: (name) => [symbols.landmarkSymbol(name, palette), 10, 10]};
    const canvas = Object.assign(document.createElement('canvas'), {width: 128 * pixelRatio, height: 64 * pixelRatio});
    const context = canvas.getContext('2d', {willReadFrequently: true});

    const paint = (id) => {
        const [kind, ...details] = JSON.parse(id);
        const [parts, ...reach] = kinds[kind](...details);
        const [halfWidth, halfHeight] = reach.map((pixels) => Math.ceil(pixels) * pixelRatio);

        context.resetTransform();
        context.clearRect(0, 0, canvas.width, canvas.height);
        context.setTransform(pixelRatio, 0, 0, pixelRatio, halfWidth, halfHeight);
        parts.forEach((part) => paintPart(context, part));

        map.addImage(id, context.getImageData(0, 0, 2 * halfWidth, 2 * halfHeight), {pixelRatio});
    };

    map.setMissingStyleImageResolver(paint);
};
