import Supercluster from 'supercluster';
import {inkOn} from '../rules/color.js';
import {STALE_COLOR, clusterWidth, colorOfPerson} from '../rules/map/symbols.js';
import {isStaff} from '../rules/access.js';
import {RANKS} from '../rules/terms.js';
import {point} from './geojson.js';
import {imageId} from './images.js';
import {accuracyCircle} from './overlays.js';

export const SINGLY_FROM_ZOOM = 16;

const WORLD = [-180, -90, 180, 90];
const SMALLEST_CLUSTER = 4;
// With few people there is room, so only those who would cover each other gather.
const CROWD_SIZE = 150;
const RADIUS_PX = {few: 22, crowd: 56};
const PLATE_HEIGHT_PX = 21;
const COUNT_SIZE_PX = 12;

const standsOut = (person) => isStaff(person) || person.role === 'general';

const importanceOf = (person) => (person.stale ? 0 : 10) + (standsOut(person) ? 5 : 0) + RANKS.indexOf(person.rank);

const drawPerson = (person, scene, isSmallGame) => {
    const look = [person.stale ? STALE_COLOR : colorOfPerson(person, scene), person.rank, person.specialRole];
    const isSelected = person.membershipId === scene.selectedId;

    return point(person, {
        id: person.membershipId,
        callsign: person.callsign,
        named: isSmallGame || isSelected,
        stale: person.stale,
        icon: imageId('person', ...look),
        ...(isSelected && {selected: imageId('selected', ...look)}),
    });
};

/** One plate for each faction in the group, stacked around its middle, so that no side hides another. */
const drawCluster = ([lng, lat], members, scene) => {
    const sides = new Map();

    for (const person of members) {
        const side = sides.get(person.factionId) ?? {factionId: person.factionId, count: 0, stale: true};

        sides.set(person.factionId, {...side, count: side.count + 1, stale: side.stale && person.stale});
    }

    const ordered = [...sides.values()].sort((one, other) => (one.factionId < other.factionId ? -1 : 1));
    const digits = Math.max(...ordered.map(({count}) => String(count).length));
    const columns = ordered.length > 2 ? 2 : 1;
    const rows = Math.ceil(ordered.length / columns);

    return ordered.map((side, index) => {
        const color = side.stale ? STALE_COLOR : colorOfPerson(side, scene);
        const offset = [((index % columns) - (columns - 1) / 2) * (clusterWidth(digits) - 2), (Math.floor(index / columns) - (rows - 1) / 2) * PLATE_HEIGHT_PX];

        return point(
            {lat, lng},
            {
                count: String(side.count),
                factionId: side.factionId,
                icon: imageId('cluster', color, digits),
                ink: inkOn(color),
                offset,
                textOffset: offset.map((pixels) => pixels / COUNT_SIZE_PX),
            },
        );
    });
};

const gather = (people, zoom, radius) => {
    const index = new Supercluster({minZoom: zoom, maxZoom: zoom, radius, minPoints: SMALLEST_CLUSTER}).load(people.map((person) => point(person, {person})));
    const found = index.getClusters(WORLD, zoom);

    return {
        singles: found.filter(({properties}) => !properties.cluster).map(({properties}) => properties.person),
        groups: found
            .filter(({properties}) => properties.cluster)
            .map(({id, geometry}) => ({at: geometry.coordinates, members: index.getLeaves(id, Infinity).map(({properties}) => properties.person)})),
    };
};

/** The people as markers and clusters at a whole zoom level. Generals, staff and the selected person never join a cluster. */
export const drawCrowd = (everyone, scene, zoom) => {
    const isSmallGame = everyone.length < CROWD_SIZE;
    const isApart = (person) => zoom >= SINGLY_FROM_ZOOM || standsOut(person) || person.membershipId === scene.selectedId;
    const {singles, groups} = gather(
        everyone.filter((person) => !isApart(person)),
        zoom,
        isSmallGame ? RADIUS_PX.few : RADIUS_PX.crowd,
    );
    const selected = everyone.find(({membershipId}) => membershipId === scene.selectedId);

    return [
        ...(selected ? accuracyCircle(selected, colorOfPerson(selected, scene)) : []),
        ...[...singles, ...everyone.filter(isApart)]
            .sort((one, other) => importanceOf(one) - importanceOf(other))
            .map((person) => drawPerson(person, scene, isSmallGame)),
        ...groups.flatMap(({at, members}) => drawCluster(at, members, scene)),
    ];
};
