// The water and the heights, which everything else is fitted to.
import {SITES} from './landmarks.js';
import {blob, curve, distanceTo, ease, frame, gap, nearest, noise, spots} from './shapes.js';

const BROOK_COURSE = spots(
    '-2600 1080, -2200 790, -1800 640, -1300 470, -900 340, -560 290, -320 140, -60 20, 180 -120, 420 -190, 640 -390, 900 -520, 1250 -740, 1800 -880, 2200 -1150, 2600 -1260',
);

export const BROOK = curve(BROOK_COURSE, 26);

const tributary = (name, text) => {
    const course = spots(text);

    return {name, course, line: curve([...course.slice(0, -1), nearest(BROOK, course.at(-1))], 18)};
};

export const TRIBUTARIES = [
    tributary('Fox Beck', `${SITES.spring.at.join(' ')}, 235 640, 170 400, 130 170, 60 -50`),
    tributary('Black Burn', '-820 -2050, -700 -1650, -560 -1300, -500 -950, -440 -660, -270 -450, -20 -350, 150 -240, 250 -145'),
    tributary('Otter Run', '1380 620, 1200 300, 1080 -60, 1010 -330, 960 -550'),
    tributary('Raven Gill', '-820 2150, -980 1800, -1050 1400, -1130 1000, -1120 700, -1060 390'),
];

export const POND = blob(SITES.pond.at, -0.6, 230, 115);

export const HILLS = [
    {name: 'Signal Hill', at: [600, 720], rise: 78, length: 400, width: 300, angle: 0.9},
    {name: 'Raven Ridge', at: [-620, 760], rise: 62, length: 480, width: 230, angle: 0.4},
    {name: 'Wolf Knoll', at: [-790, -450], rise: 58, length: 330, width: 260, angle: 0.3},
    {name: 'Beacon Top', at: [-90, -860], rise: 52, length: 360, width: 240, angle: 1.3},
    {name: 'Grey Crag', at: [680, -1000], rise: 66, length: 380, width: 240, angle: -0.3},
    {at: [1500, 0], rise: 60, length: 500, width: 300, angle: 1.4},
    {at: [-1400, -1150], rise: 55, length: 500, width: 380, angle: 0},
    {at: [100, 1450], rise: 50, length: 560, width: 320, angle: 0.2},
    {at: [-1550, 1250], rise: 50, length: 420, width: 320, angle: 1.2},
    {at: [1500, 1850], rise: 70, length: 650, width: 380, angle: -0.6},
    {at: [-250, 2350], rise: 45, length: 520, width: 330, angle: 0.9},
    {at: [-2150, -650], rise: 55, length: 560, width: 360, angle: 1},
    {at: [-200, -1950], rise: 60, length: 480, width: 340, angle: 1.1},
    {at: [1300, -1950], rise: 55, length: 620, width: 360, angle: -0.2},
    {at: [2250, 600], rise: 45, length: 520, width: 320, angle: 1.7},
];

const riseOf = ({at, rise, length, width, angle}, spot) => {
    const [forward, left] = frame([0, 0], -angle)([spot[0] - at[0], spot[1] - at[1]]);

    return rise * Math.exp(-((forward / length) ** 2) - (left / width) ** 2);
};

/** Metres above the sea. Everything above the valley floor is pressed down near water, so that the streams run downhill in their own valleys. */
export const heightAt = (spot) => {
    const floor = 212 - 0.009 * spot[0] + 0.004 * spot[1];
    const fromBrook = Math.min(distanceTo(BROOK_COURSE, spot), gap(spot, SITES.pond.at) - 90);
    const fromTributary = Math.min(...TRIBUTARIES.map(({course}) => distanceTo(course, spot)));
    const hills = HILLS.reduce((sum, hill) => sum + riseOf(hill, spot), 12 + 8 * noise(spot, 420, 1));

    return floor + 0.018 * Math.max(0, fromBrook) + ease((fromBrook + 10) / 380) * hills * (0.3 + 0.7 * ease((fromTributary + 30) / 260));
};

/** The top that is reached by walking uphill. */
export const summitNear = (spot) => {
    const higher = spots('5 0, -5 0, 0 5, 0 -5')
        .map(frame(spot, 0))
        .find((next) => heightAt(next) > heightAt(spot));

    return higher ? summitNear(higher) : spot;
};
