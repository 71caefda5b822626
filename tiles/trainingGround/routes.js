import {BROOK, POND, TRIBUTARIES} from './land.js';
import {SITES} from './landmarks.js';
import {between, curve, distanceTo, gap, nearest, spots} from './shapes.js';

const JOIN_WITHIN_M = 45;
const WANDER_M = {track: 14, path: 20};

// Each joins the ones before it where it ends near them.
const ROUTES = [
    [
        'secondary',
        'Valley Road',
        '330 -2600, 480 -2200, 420 -1800, 300 -1300, 310 -850, 180 -500, -20 -220, -140 -70, -190 75, -205 220, -170 500, -255 860, -190 1270, -330 1800, -560 2200, -620 2600',
    ],
    ['unclassified', 'West Lane', '-135 -80, -300 -95, -470 -55, -700 -55, -1000 40, -1380 20, -1800 -110, -2200 20, -2600 -30'],
    ['unclassified', 'Mill Lane', '85 -360, 250 -345, 420 -385, 590 -460, 850 -650, 1200 -930, 1800 -1130, 2200 -1400, 2600 -1520'],
    ['unclassified', 'Depot Road', '-203 250, -20 265, 200 225, 400 190, 585 180'],
    ['residential', 'Back Street', '-300 -95, -305 -180, -235 -250, -120 -268, -20 -220'],
    ['residential', 'Church Walk', '-75 -155, -10 -105, 55 -135'],
    ['service', '', '585 180, 690 180, 775 180'],
    ['service', '', '-610 -60, -610 -5'],
    ['track', 'Signal Track', '400 190, 395 340, 430 500, 540 590, 700 640, 820 770, 860 850, 930 1080, 880 1400, 1050 1800, 980 2200, 1150 2600'],
    ['track', 'Ridge Track', '-185 560, -360 570, -520 610, -700 590, -880 640, -1000 820, -930 1100, -620 1210, -195 1240'],
    ['track', 'Charcoal Way', '-235 -250, -370 -340, -520 -520, -650 -700, -820 -810, -1080 -860, -1400 -720, -1800 -800, -2150 -1150, -2600 -1300'],
    ['track', 'Beacon Ride', '255 -680, 80 -690, -110 -715, -330 -800, -560 -830, -700 -745'],
    ['track', 'Quarry Track', '560 -445, 540 -580, 570 -700, 605 -770'],
    ['track', '', '-900 5, -960 -200, -1040 -450, -1020 -680, -960 -845'],
    ['track', 'Abbey Track', '-190 640, -80 650, 30 660, 160 760, 330 930, 600 1040, 915 1020'],
    ['track', '', '400 190, 470 40, 650 -30, 860 -60, 960 150, 950 430, 820 600, 740 670'],
    ['track', '', '860 -60, 900 -280, 840 -470, 780 -600'],
    ['track', '', '-760 -40, -790 140, -850 330, -900 500, -880 640'],
    ['track', '', '-330 -800, -280 -1100, -60 -1320, 300 -1330'],
    ['track', '', '960 150, 1250 120, 1500 330, 1800 380, 2150 200, 2600 280'],
    ['track', '', '-1380 20, -1450 380, -1400 800, -1600 1300, -1500 1800, -1700 2200, -1650 2600'],
    ['track', '', '305 -1100, 560 -1250, 950 -1230, 1200 -930'],
    ['track', '', '-1400 -720, -1650 -1250, -1450 -1750, -900 -2200, -200 -2330, 470 -2240'],
    ['track', '', '440 -1900, 900 -1680, 1500 -1620, 2080 -1320'],
    ['track', '', '-330 1800, 150 1850, 600 1700, 1020 1740'],
    ['track', '', '1050 1800, 1450 1450, 1850 1100, 1800 380'],
    ['path', 'Brook Path', '-195 130, -60 85, 130 -20, 330 -90, 520 -125, 660 -260, 720 -390, 845 -450'],
    ['path', '', '-200 190, -360 250, -560 360, -740 430, -885 450'],
    ['path', 'Raven Steps', '-520 610, -560 700, -620 770, -520 880, -380 900, -255 880'],
    ['path', '', '-470 -55, -540 -200, -660 -330, -790 -450, -860 -620, -810 -800'],
    ['path', '', '-790 -450, -900 -400, -1020 -370'],
    ['path', '', '540 590, 555 665, 600 725, 520 850, 400 965'],
    ['path', 'Pilgrim Path', '20 262, 40 400, -10 520, 0 655'],
    ['path', '', '40 400, 170 470, 300 460, 415 470'],
    ['path', '', '-120 -268, -150 -440, -90 -590, -110 -715, -85 -870, 60 -1000, 308 -980'],
    ['path', '', '540 -580, 420 -640, 280 -740'],
    ['path', '', '570 -700, 740 -740, 800 -880, 690 -1000, 560 -1250'],
    ['path', '', '650 -30, 610 -110, 560 -150'],
];

const WATERS = [BROOK, POND, ...TRIBUTARIES.map(({line}) => line)];

export const distanceToWater = (spot) => Math.min(...WATERS.map((line) => distanceTo(line, spot)));

const joinEnds = (through, earlier) =>
    through.map((spot, i) => {
        const junction =
            earlier.length > 0 &&
            (i === 0 || i === through.length - 1) &&
            nearest(
                earlier.flatMap(({line}) => line),
                spot,
            );

        return junction && gap(junction, spot) < JOIN_WITHIN_M ? junction : spot;
    });

export const NETWORK = ROUTES.reduce(
    (earlier, [highway, name, text]) => [...earlier, {highway, name, line: curve(joinEnds(spots(text), earlier), WANDER_M[highway])}],
    [],
);

export const distanceToRoad = (spot) => Math.min(...NETWORK.map(({line}) => distanceTo(line, spot)));

/** The indexes of the steps of a line that cross water. */
const crossingsOf = (line) => {
    const distances = line.slice(1).map((spot, i) => distanceToWater(between(line[i], spot, 0.5)));

    return distances.flatMap((distance, i) => (distance < 6 && distance < distances[i - 1] && distance <= distances[i + 1] ? [i] : []));
};

/** Roads cross water on bridges, and tracks through fords. */
export const drawRoutes = (sketch) => {
    for (const {highway, name, line} of NETWORK) {
        const tags = {highway, ...(name && {name})};
        let start = 0;

        for (const i of crossingsOf(line)) {
            if (highway === 'track') {
                sketch.point(between(line[i], line[i + 1], 0.5), {ford: 'yes'});
            } else {
                sketch.line(line.slice(start, i), tags);
                sketch.line(line.slice(i - 1, i + 3), {...tags, bridge: 'yes'});
                start = i + 2;
            }
        }
        sketch.line(line.slice(start), tags);
    }
    sketch.point(SITES.bridge.at, {place: 'locality', name: SITES.bridge.name});
};
