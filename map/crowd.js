import Supercluster from 'supercluster';
import {inkOn} from '../rules/color.js';
import {SELECTED_REACH, SQUADMATE_REACH, STALE_COLOR, clusterWidth, colorOfPerson, personReach} from '../rules/map/symbols.js';
import {isStaff} from '../rules/access.js';
import {RANKS} from '../rules/terms.js';
import {point} from './geojson.js';
import {imageId} from './images.js';
import {accuracyCircle} from './overlays.js';

export const SINGLY_FROM_ZOOM = 17;

const WORLD = [-180, -90, 180, 90];
const SMALLEST_CLUSTER = 4;
// With few people there is room, so only those who would cover each other gather.
const CROWD_SIZE = 150;
const RADIUS_PX = {few: 22, crowd: 50};
const CLOSE_ZOOM = 16;
const PLATE_HEIGHT_PX = 21;
const LEADER_BOX = [-8, -8, 8, 8];

// Where a cluster may step to, nearest first.
const SIDESTEPS = [
    [0, 0],
    ...[12, 24, 38].flatMap((pixels) =>
        [2, 1, 3, 0, 4, 7, 5, 6].map((eighth) => [Math.cos, Math.sin].map((part) => Math.round(pixels * part((eighth * Math.PI) / 4)))),
    ),
];

const standsOut = (person) => isStaff(person) || person.role === 'general';

const isSquadmate = ({membershipId}, {squadmateIds}) => Boolean(squadmateIds?.includes(membershipId));

const importanceOf = (person) => (person.stale ? 0 : 10) + (standsOut(person) ? 5 : 0) + RANKS.indexOf(person.rank);

const drawPerson = (person, scene, isSmallGame) => {
    const look = [person.stale ? STALE_COLOR : colorOfPerson(person, scene), person.rank, person.specialRole];
    const isSelected = person.membershipId === scene.selectedId;
    const squadmate = isSquadmate(person, scene);
    const reach = squadmate ? SQUADMATE_REACH : personReach(person);

    return point(person, {
        id: person.membershipId,
        callsign: person.callsign,
        named: isSmallGame || isSelected || squadmate,
        stale: person.stale,
        reach: isSelected ? SELECTED_REACH : reach,
        leader: standsOut(person) || squadmate,
        icon: imageId(squadmate ? 'squadmate' : 'person', ...look),
        ...(isSelected && {selected: imageId('selected', ...look)}),
    });
};

/** One plate for each faction in the group, stacked around its middle, so that no side hides another. */
const drawCluster = ({at: [lng, lat], members}, scene, room) => {
    const sides = new Map();

    for (const person of members) {
        const side = sides.get(person.factionId) ?? {factionId: person.factionId, count: 0, stale: true};

        sides.set(person.factionId, {...side, count: side.count + 1, stale: side.stale && person.stale});
    }

    const ordered = [...sides.values()].sort((one, other) => (one.factionId < other.factionId ? -1 : 1));
    const digits = Math.max(...ordered.map(({count}) => String(count).length));
    const columns = ordered.length > 2 ? 2 : 1;
    const rows = Math.ceil(ordered.length / columns);
    const plateWidth = clusterWidth(digits) - 2;
    const [halfWidth, halfHeight] = [(columns * plateWidth) / 2, (rows * PLATE_HEIGHT_PX) / 2];
    const [x, y] = room.take([lng, lat], [-halfWidth, -halfHeight, halfWidth, halfHeight], SIDESTEPS);

    return ordered.map((side, index) => {
        const color = side.stale ? STALE_COLOR : colorOfPerson(side, scene);

        return point(
            {lat, lng},
            {
                count: String(side.count),
                factionId: side.factionId,
                icon: imageId('cluster', color, digits),
                ink: inkOn(color),
                shiftX: x - halfWidth + ((index % columns) + 0.5) * plateWidth,
                shiftY: y - halfHeight + (Math.floor(index / columns) + 0.5) * PLATE_HEIGHT_PX,
            },
        );
    });
};

const gather = (people, exactZoom, radiusPx) => {
    const zoom = Math.floor(exactZoom);
    const radius = radiusPx / 2 ** (exactZoom - zoom);
    const index = new Supercluster({minZoom: zoom, maxZoom: zoom, radius, minPoints: SMALLEST_CLUSTER}).load(people.map((person) => point(person, {person})));
    const found = index.getClusters(WORLD, zoom);

    return {
        singles: found.filter(({properties}) => !properties.cluster).map(({properties}) => properties.person),
        groups: found
            .filter(({properties}) => properties.cluster)
            .map(({id, geometry}) => ({at: geometry.coordinates, members: index.getLeaves(id, Infinity).map(({properties}) => properties.person)})),
    };
};

/** The people as markers and clusters at a zoom. Generals, staff, the viewer's squad and the selected person never join a cluster. */
export const drawCrowd = (everyone, scene, zoom, room) => {
    const isSmallGame = everyone.length < CROWD_SIZE;
    const isApart = (person) => zoom >= SINGLY_FROM_ZOOM || standsOut(person) || isSquadmate(person, scene) || person.membershipId === scene.selectedId;
    const {singles, groups} = gather(
        everyone.filter((person) => !isApart(person)),
        zoom,
        isSmallGame || zoom >= CLOSE_ZOOM ? RADIUS_PX.few : RADIUS_PX.crowd,
    );
    const selected = everyone.find(({membershipId}) => membershipId === scene.selectedId);

    everyone.filter(standsOut).forEach(({lat, lng}) => room.take([lng, lat], LEADER_BOX));

    return [
        ...(selected ? accuracyCircle(selected, colorOfPerson(selected, scene)) : []),
        ...[...singles, ...everyone.filter(isApart)]
            .sort((one, other) => importanceOf(one) - importanceOf(other))
            .map((person) => drawPerson(person, scene, isSmallGame)),
        ...groups.sort((one, other) => other.members.length - one.members.length).flatMap((group) => drawCluster(group, scene, room)),
    ];
};
