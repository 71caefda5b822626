// Map symbols as lists of SVG paths around (0, 0), in pixels. The map paints them on a canvas and the legend as SVG, so the two cannot differ.
import {inkOn} from '../color.js';

export const STALE_COLOR = '#9aa0a3';

const OUTLINE = '#10181b';
const WHITE = '#ffffff';

const disc = (radius, x = 0, y = 0) => `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

const RANK_SHAPES = {
    unit: disc(7),
    squad: 'M0 -10.5L9.8 6.8H-9.8Z',
    platoon: 'M-8 -8H8V8H-8Z',
    general: 'M0 -13L3.9 -5.3L12.4 -4L6.3 2L7.6 10.5L0 6.6L-7.6 10.5L-6.3 2L-12.4 -4L-3.9 -5.3Z',
};

const BADGES = {
    medic: {path: 'M-1.5 -4.4h3v2.9h2.9v3H1.5v2.9h-3V1.5h-2.9v-3h2.9Z', fill: '#d0121b'},
    shield: {path: 'M-3.4 -3.5H3.4V0Q3.2 2.6 0 5Q-3.2 2.6 -3.4 0Z', fill: '#14508c'},
    mg: {path: 'M-4.1 3.4V-1.6L-3 -3.8L-1.9 -1.6V3.4ZM-1.1 3.4V-1.6L0 -3.8L1.1 -1.6V3.4ZM1.9 3.4V-1.6L3 -3.8L4.1 -1.6V3.4Z', fill: OUTLINE},
    engineer: {path: 'M-3 3L0.4 -0.4M0.9 -3.8A2.4 2.4 0 1 0 3.8 -0.9', stroke: '#6b3d00', width: 2},
};

const STATUS_MARKS = {
    planned: 'M-4 4L-3.4 1.2L2 -4.2L4.2 -2L-1.2 3.4Z',
    offered: 'M-4.8 -3.6H4.8V3.6H-4.8ZM-4.8 -3.2L0 0.8L4.8 -3.2',
    accepted: 'M-2.8 -4.2L4 0L-2.8 4.2Z',
    declined: 'M-3.5 -3.5L3.5 3.5M3.5 -3.5L-3.5 3.5',
    inVerification: `${disc(3.1, -1, -1)}M1.4 1.4L4.4 4.4`,
    verified: 'M-4.2 0.3L-1.4 3.2L4.2 -3.2',
    released: 'M-3.2 4.6V-4H4L2 -1.5L4 1H-3.2',
    calledOff: `${disc(4.3)}M-3 3L3 -3`,
};

// A white rim inside a dark one shows any fill on any ground, by day and by night.
const rimmed = (path, fill) => [
    {path, stroke: OUTLINE, width: 5},
    {path, stroke: WHITE, width: 3},
    {path, fill},
];

const badgeSymbol = (specialRole, at = [0, 0]) =>
    BADGES[specialRole] ? [{path: disc(6.4), fill: WHITE, stroke: OUTLINE, width: 1}, BADGES[specialRole]].map((part) => ({...part, at})) : [];

export const personSymbol = ({color, rank, specialRole}) => [...rimmed(RANK_SHAPES[rank] ?? RANK_SHAPES.unit, color), ...badgeSymbol(specialRole, [9, -8])];

/** How far a person's marker reaches from their place. */
export const personReach = ({rank, specialRole}) => (BADGES[specialRole] ? 16 : {unit: 10, platoon: 11, squad: 13, general: 16}[rank]);

export const SELECTED_REACH = 22;

const ring = (radius, color) => [
    {path: disc(radius), stroke: WHITE, width: 4.5},
    {path: disc(radius), stroke: color, width: 2},
];

export const selectedSymbol = (person) => [...ring(19, OUTLINE), ...personSymbol(person)];

export const SQUADMATE_REACH = 17;

/** One of the viewer's own squad, on a bright disc. */
export const squadmateSymbol = (person) => [{path: disc(15), fill: '#ffe45c', stroke: OUTLINE, width: 1.5}, ...personSymbol(person)];

export const meSymbol = ({color}) => [...ring(14, color), {path: disc(5.5), fill: color, stroke: WHITE, width: 2}];

export const clusterWidth = (digits) => 16 + 7 * Math.max(digits, 1.5);

/** The plate behind a cluster's count. */
export const clusterSymbol = ({color, digits}) => {
    const half = clusterWidth(digits) / 2 - 11;

    return rimmed(`M${-half} -8.5H${half}A8.5 8.5 0 0 1 ${half} 8.5H${-half}A8.5 8.5 0 0 1 ${-half} -8.5Z`, color);
};

const statusSymbol = (status, color, at = [0, 0]) => (STATUS_MARKS[status] ? [{path: STATUS_MARKS[status], stroke: color, width: 1.6, at}] : []);

export const objectiveWidth = ({number, status}) => 10 + (STATUS_MARKS[status] ? 18 : 0) + Math.max(1, String(number ?? '').length) * 7.5;

/** A tag whose tip, at its foot, is the place. It is dark, so that it never reads as a person or a cluster; the status stands on the faction's colour. */
export const objectiveSymbol = ({color, number, status}) => {
    const hasStatus = Boolean(STATUS_MARKS[status]);
    const half = objectiveWidth({number, status}) / 2;

    return [
        ...rimmed(`M${-half} -13H${half}V7H5L0 14L-5 7H${-half}Z`, hasStatus ? OUTLINE : color),
        ...(hasStatus ? [{path: `M${-half} -13h19v20h-19Z`, fill: color}, ...statusSymbol(status, inkOn(color), [9.5 - half, -3])] : []),
        {text: String(number ?? ''), size: 13, fill: hasStatus ? WHITE : inkOn(color), at: [hasStatus ? 9.5 : 0, 1.7]},
    ];
};

/** An objective without room for its tag: the tag's tip alone. */
export const pinSymbol = ({color}) => [{path: 'M-4.5 -4H4.5L0 4Z', fill: color, stroke: OUTLINE, width: 1.5}];

/** A flag whose pole stands at (-8, 13). */
export const headquartersSymbol = ({color}) => rimmed('M-9 13V-13H9L4.5 -6.5L9 0H-6.6V13Z', color);

export const spotSymbol = ({color}) => rimmed('M0 -6L6 0L0 6L-6 0Z', color);

// Signs as people know them from roads and buildings. Their colours stay the same at night, like those of real ones.
const ZONE_PLATE = 'M-7 -10H7Q10 -10 10 -7V7Q10 10 7 10H-7Q-10 10 -10 7V-7Q-10 -10 -7 -10Z';
const ZONE_SIGNS = {
    safe: {color: '#0b6e8a', solid: 'M0 -7.5L7.5 -0.5H5V6.5H1.6V1.5H-1.6V6.5H-5V-0.5H-7.5Z'},
    noGo: {color: '#c1121f', plate: disc(10), solid: 'M-7 -2.2H7V2.2H-7Z'},
    respawn: {color: '#6a3fb5', line: 'M5.3 1.5A5.5 5.5 0 1 1 2.8 -4.7', solid: 'M7 -1.8L6 -8L1 -2.5Z'},
    firstAid: {color: '#0a7a3c', solid: 'M-2.3 -7h4.6v4.7H7v4.6H2.3V7h-4.6V2.3H-7v-4.6h4.7Z'},
    parking: {color: '#1a56b0', line: 'M-3.3 6.3V-6H0.8A3.7 3.7 0 0 1 0.8 1.4H-3.3'},
};

export const zoneSymbol = (kind) => {
    const {color, plate = ZONE_PLATE, line, solid} = ZONE_SIGNS[kind];

    return [...rimmed(plate, color), line && {path: line, stroke: WHITE, width: 2.4}, solid && {path: solid, fill: WHITE}].filter(Boolean);
};

/** One tile, 12 pixels wide, of the stripes on ground that is off limits. */
export const hatchingSymbol = ({color}) => [{path: 'M-12 0L0 -12M-12 12L12 -12M0 12L12 0', stroke: color, width: 1.6}];

const BALLOON = 'M0 19L-11.5 4.7A15 15 0 1 1 11.5 4.7Z';
const EXCLAMATION = 'M0 -13V-4M0 2V2.1';

const MARKS = {
    help: [...rimmed(BALLOON, '#d0121b'), {path: EXCLAMATION, stroke: WHITE, width: 4.6}],
    helpTaken: [...rimmed(BALLOON, WHITE), {path: BALLOON, stroke: '#d0121b', width: 2.5}, {path: EXCLAMATION, stroke: '#d0121b', width: 4.6}],
    place: [...rimmed(BALLOON, '#ffa94d'), {path: disc(5, 0, -5), fill: OUTLINE}],
};

/** A help call or a place to go to: larger than any other marker, with its tip at (0, 19). */
export const markSymbol = (kind) => MARKS[kind];

const LANDMARKS = {
    peak: {solid: 'M0 -5L5.5 4H-5.5Z', color: 'contourInk'},
    ruins: {line: 'M-5 -1.5V-5H-1.5M1.5 -5H5V-1.5M5 1.5V5H1.5M-1.5 5H-5V1.5', color: 'structure', width: 2.2},
    bunker: {solid: 'M-7 4.5V0L-3.5 -4.5H3.5L7 0V4.5ZM-3.5 -0.6V1.4H3.5V-0.6Z', color: 'structure'},
    tower: {line: 'M-4 6.5L-1.8 -2.5M4 6.5L1.8 -2.5M-3 2.5H3', solid: 'M-3.6 -2V-5.5L0 -8L3.6 -5.5V-2Z', color: 'structure'},
    gate: {line: 'M-5 -4V4M5 -4V4M-5 -2.5H5M-5 2.5H5M-5 2.5L5 -2.5', color: 'barrier'},
    water: {solid: 'M0 -6.5C2 -3.5 4.4 -1 4.4 1.6A4.4 4.4 0 0 1 -4.4 1.6C-4.4 -1 -2 -3.5 0 -6.5Z', color: 'waterInk'},
    shelter: {line: 'M-4 -1V5M4 -1V5', solid: 'M0 -6L7 0H-7Z', color: 'structure'},
    cave: {solid: 'M-6 5V1A6 6 0 0 1 6 1V5H2.8V1.5A2.8 2.8 0 0 0 -2.8 1.5V5Z', color: 'structure'},
    camp: {solid: 'M0 -6L7 5H2L0 0.5L-2 5H-7Z', color: 'structure'},
    church: {line: 'M0 -7V1M-3 -4H3', solid: disc(3.2, 0, 3.5), color: 'structure'},
    viewpoint: {line: 'M0 -1.5V-6M-3 0L-6 -3.5M3 0L6 -3.5', solid: disc(2.4, 0, 3), color: 'structure'},
    parking: {line: 'M-2.8 5.5V-5H0.8A3.1 3.1 0 0 1 0.8 1.2H-2.8', color: 'waterInk', width: 2.2},
    aid: {solid: 'M-2 -6h4v4h4v4H2v4h-4V2h-4v-4h4Z', color: 'military'},
};

export const landmarkSymbol = (name, palette) => {
    const {line, solid, color, width = 1.6} = LANDMARKS[name];

    return [
        {path: (line ?? '') + (solid ?? ''), fill: solid && palette.halo, stroke: palette.halo, width: width + 2.4},
        line && {path: line, stroke: palette[color], width},
        solid && {path: solid, fill: palette[color]},
    ].filter(Boolean);
};

/** Organisers have no faction. Someone whose faction is not known yet is grey rather than the wrong side. */
export const colorOfPerson = ({factionId}, {factionColors, orgaColor}) => (factionId ? (factionColors[factionId] ?? STALE_COLOR) : orgaColor);
