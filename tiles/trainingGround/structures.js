import {SITES} from './landmarks.js';
import {distanceToRoad, distanceToWater, NETWORK} from './routes.js';
import {between, blob, closed, createRandom, curve, frame, gap, heading, rectangle, spots} from './shapes.js';

export const POWER_LINE = spots('2600 -470, 980 -190, 380 60, -130 370, -1050 160, -2600 350');

const VILLAGE_RADIUS_M = 225;

/** Draws in a site's own metres: `[length, width]` boxes at "x y" spots, and lines. */
const siteAt = (sketch, centre, angle) => {
    const place = frame(centre, angle);

    return {
        boxes: (text, [length, width], tags) => spots(text).forEach((spot) => sketch.line(rectangle(place(spot), angle, length, width), tags)),
        points: (text, tags) => spots(text).forEach((spot) => sketch.point(place(spot), tags)),
        line: (text, tags) => sketch.line(spots(text).map(place), tags),
        ring: (text, tags) => sketch.line(closed(spots(text).map(place)), tags),
    };
};

const drawVillage = (sketch) => {
    const random = createRandom(7);
    const church = siteAt(sketch, SITES.church.at, 0.7);
    const houses = [];

    sketch.point(SITES.village.at, {place: 'village', name: SITES.village.name});
    sketch.line(blob([-165, -150], -0.1, 470, 330), {landuse: 'residential'});
    church.ring('-14 -6, 2 -6, 2 -11, 10 -11, 10 -6, 16 -6, 16 6, 10 6, 10 11, 2 11, 2 6, -14 6', {
        building: 'church',
        amenity: 'place_of_worship',
        name: SITES.church.name,
    });
    church.boxes('8 0', [58, 44], {landuse: 'cemetery', barrier: 'wall'});

    for (const {line} of NETWORK.filter(({highway}) => highway !== 'track' && highway !== 'path')) {
        for (let i = 1; i < line.length; i++) {
            for (const side of [1, -1]) {
                const angle = heading(line[i - 1], line[i]);
                const centre = frame(line[i], angle)([0, side * random(15, 21)]);
                const isInVillage = gap(centre, SITES.village.at) < VILLAGE_RADIUS_M * random(0.6, 1.1) && gap(centre, SITES.church.at) > 50;

                if (isInVillage && houses.every((house) => gap(house, centre) > 24) && distanceToRoad(centre) > 14 && distanceToWater(centre) > 25) {
                    const house = siteAt(sketch, centre, angle + random(-0.08, 0.08));

                    houses.push(centre);
                    house.boxes('0 0', [random(11, 17), random(8, 10)], {building: 'house'});
                    if (random() < 0.4 && distanceToRoad(frame(centre, angle)([4, side * 17])) > 12) {
                        house.boxes(`4 ${side * 17}`, [random(5, 9), 5], {building: 'shed'});
                    }
                }
            }
        }
    }
};

const drawFarmAndMill = (sketch) => {
    const farm = siteAt(sketch, SITES.farm.at, 0.05);
    const mill = siteAt(sketch, SITES.mill.at, -0.55);

    farm.boxes('0 0', [96, 84], {landuse: 'farmyard'});
    farm.line('-6 -42, -48 -42, -48 42, 48 42, 48 -42, 6 -42', {barrier: 'fence'});
    farm.points('0 -42', {barrier: 'gate'});
    farm.boxes('0 22', [30, 12], {building: 'farm', name: SITES.farm.name});
    farm.boxes('-28 -6, 28 -8', [13, 34], {building: 'barn'});
    mill.ring('-12 -7, 12 -7, 12 12, 2 12, 2 4, -12 4', {building: 'yes', name: SITES.mill.name});
    mill.boxes('-30 -4', [12, 8], {building: 'shed'});
};

const drawDepot = (sketch) => {
    const depot = siteAt(sketch, SITES.depot.at, 0);

    depot.ring('-105 -80, 80 -80, 112 -45, 112 80, -105 80', {landuse: 'military', barrier: 'fence', name: SITES.depot.name});
    depot.points('-105 0', {barrier: 'gate'});
    depot.points('-97 72, 104 72, -97 -72', {man_made: 'tower'});
    depot.boxes('-50 36, -14 36, 22 36, 58 36', [16, 44], {building: 'warehouse'});
    depot.boxes('-88 14', [10, 8], {building: 'guardhouse'});
    depot.boxes('-50 -42, 0 -42, 50 -42', [18, 14], {building: 'bunker', military: 'bunker'});
    depot.line('-72 -24, -72 -62, 72 -62, 72 -24', {man_made: 'embankment'});
};

const drawStrongpoint = (sketch, {name, at}, angle) => {
    const site = siteAt(sketch, at, angle);

    site.boxes('0 0', [18, 12], {building: 'bunker', military: 'bunker', name});
    site.boxes('-95 8, 90 12', [9, 8], {building: 'bunker', military: 'bunker'});
    site.line('-95 3, -80 -14, -62 -6, -45 -22, -25 -12, 0 -24, 22 -12, 42 -22, 58 -4, 76 -12, 90 7', {military: 'trench'});
    site.line('0 -24, 0 -6', {military: 'trench'});
};

const drawRuins = (sketch) => {
    const ruins = siteAt(sketch, SITES.ruins.at, 0.2);

    ruins.boxes('12 8', [36, 13], {building: 'ruins', historic: 'ruins', name: SITES.ruins.name});
    ruins.boxes('0 -16, 28 -20, 48 12', [11, 12], {building: 'ruins'});
    ['-16 -8, -16 -38, 12 -38', '26 -38, 64 -38, 64 -6', '64 10, 64 30, 20 30', '4 30, -16 30, -16 12'].forEach((wall) => ruins.line(wall, {barrier: 'wall'}));
};

const drawCamp = (sketch, {name, at}, angle) => {
    const camp = siteAt(sketch, at, angle);

    camp.boxes('0 0', [130, 100], {tourism: 'camp_site', name});
    camp.boxes('-36 30, -12 30, 12 30, 36 30', [9, 18], {building: 'hut'});
    camp.boxes('-25 -30', [30, 11], {building: 'barracks'});
    ['-65 12, -65 50, 65 50, 65 12', '-65 -12, -65 -50, 65 -50, 65 -12'].forEach((fence) => camp.line(fence, {barrier: 'fence'}));
};

const drawQuarry = (sketch) => {
    const quarry = siteAt(sketch, SITES.quarry.at, 0);
    const face = curve(spots('-85 40, -100 -20, -55 -70, 30 -80, 95 -35, 90 35').map(frame(SITES.quarry.at, 0)), 12);

    sketch.line(closed([...face, ...spots('30 55, -40 58').map(frame(SITES.quarry.at, 0))]), {landuse: 'quarry', name: SITES.quarry.name});
    sketch.line(face.toReversed(), {natural: 'cliff'});
    sketch.line(blob(frame(SITES.quarry.at, 0)([35, -38]), 0.4, 60, 32), {natural: 'water'});
    quarry.boxes('-40 25', [16, 9], {building: 'shed'});
};

const drawPowerLine = (sketch) => {
    sketch.line(POWER_LINE, {power: 'line'});
    POWER_LINE.slice(1).forEach((to, i) => {
        const spans = Math.round(gap(POWER_LINE[i], to) / 220);

        for (let span = 0; span < spans; span++) {
            sketch.point(between(POWER_LINE[i], to, span / spans), {power: 'tower'});
        }
    });
};

export const drawStructures = (sketch) => {
    drawVillage(sketch);
    drawFarmAndMill(sketch);
    drawDepot(sketch);
    drawStrongpoint(sketch, SITES.ridgeBunker, 0.1);
    drawStrongpoint(sketch, SITES.knollBunker, 2.4);
    drawRuins(sketch);
    drawCamp(sketch, SITES.westCamp, 0.35);
    drawCamp(sketch, SITES.eastCamp, 1.15);
    drawQuarry(sketch);
    drawPowerLine(sketch);
    sketch.point(SITES.radioMast.at, {man_made: 'mast', name: SITES.radioMast.name});
    sketch.point(SITES.watchtower.at, {man_made: 'tower', name: SITES.watchtower.name});
    sketch.point(SITES.spring.at, {natural: 'spring', name: SITES.spring.name});
    spots('-420 470, 330 330, 900 -330').forEach((spot) => sketch.point(spot, {amenity: 'hunting_stand'}));
    spots('-1000 -640, 350 905').forEach((spot) => sketch.point(spot, {amenity: 'shelter'}));
};
