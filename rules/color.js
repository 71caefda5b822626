const linearChannels = (hex) =>
    [1, 3, 5].map((start) => {
        const channel = parseInt(hex.slice(start, start + 2), 16) / 255;

        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });

const dot = (weights, channels) => weights.reduce((sum, weight, index) => sum + weight * channels[index], 0);

const luminance = (hex) => dot([0.2126, 0.7152, 0.0722], linearChannels(hex));

export const contrast = (one, other) => {
    const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);

    return (lighter + 0.05) / (darker + 0.05);
};

/** Black or white, whichever reads better on the colour. */
export const inkOn = (hex) => (contrast(hex, '#000000') >= contrast(hex, '#ffffff') ? '#000000' : '#ffffff');

const transform = (matrix, channels) => matrix.map((row) => dot(row, channels));

const RGB_TO_CONES = [
    [0.4122214708, 0.5363325363, 0.0514459929],
    [0.2119034982, 0.6806995451, 0.1073969566],
    [0.0883024619, 0.2817188376, 0.6299787005],
];

const CONES_TO_OKLAB = [
    [0.2104542553, 0.793617785, -0.0040720468],
    [1.9779984951, -2.428592205, 0.4505937099],
    [0.0259040371, 0.7827717662, -0.808675766],
];

// Viénot, Brettel and Mollon (1999), on linear RGB.
const DEUTERANOPIA = [
    [0.29275, 0.70725, 0],
    [0.29275, 0.70725, 0],
    [-0.02234, 0.02234, 1],
];

const difference = (one, other) => {
    const [first, second] = [one, other].map((channels) => transform(CONES_TO_OKLAB, transform(RGB_TO_CONES, channels).map(Math.cbrt)));

    return Math.hypot(...first.map((value, index) => value - second[index]));
};

/** Who could mix up two marker colours: 'everyone', 'colorBlind' (red-green) or null. */
export const whoConfuses = (one, other) => {
    const pair = [one, other].map(linearChannels);

    if (difference(...pair) < 0.1) {
        return 'everyone';
    }

    return difference(...pair.map((channels) => transform(DEUTERANOPIA, channels))) < 0.06 ? 'colorBlind' : null;
};

/** Colours that stand out on a forest map, in the order in which new factions get them. */
export const MARKER_COLORS = {
    red: '#d32f2f',
    blue: '#1e63d6',
    yellow: '#ffee33',
    cyan: '#26d0e0',
    black: '#212121',
    pink: '#ff7ab8',
    purple: '#7b1fa2',
    white: '#ffffff',
    green: '#00a651',
    orange: '#ff9800',
    tan: '#c2a878',
    brown: '#6d4c41',
};

export const isColor = (text) => /^#[0-9a-f]{6}$/i.test(text);

/** The first marker colour that no one would confuse with those in use. */
export const suggestColor = (taken) => Object.values(MARKER_COLORS).find((color) => !taken.some((other) => whoConfuses(color, other))) ?? MARKER_COLORS.red;
