// A fictional place in the middle of the North Atlantic.
import {offsetM} from '../../rules/geo.js';

const CENTRE = {lat: 46.4985, lng: -27.4988};

/** The playing field, 2 × 2 km. */
export const TRAINING_BBOX = [-27.5118, 46.4895, -27.4858, 46.5075];

/** The field with 1.5 km around it, so that no edge shows when it fills a screen. */
export const SURROUNDINGS_BBOX = [-27.5316, 46.476, -27.466, 46.521];

/** A spot, `[metres east, metres north]` of the centre, as `{lat, lng}`. */
export const positionOf = ([east, north]) => offsetM(CENTRE, east, north);

export const SITES = {
    village: {name: 'Alderford', at: [-190, -130]},
    church: {name: 'St Brendan', at: [-92, -62]},
    bridge: {name: 'Stone Bridge', at: [-188, 72]},
    mill: {name: 'Old Mill', at: [632, -418]},
    pond: {name: 'Mill Pond', at: [500, -240]},
    farm: {name: 'Heron Farm', at: [-610, 5]},
    depot: {name: 'Supply Depot', at: [690, 180]},
    radioMast: {name: 'Relay Mast', at: [575, 835]},
    ridgeBunker: {name: 'Bunker Anvil', at: [-680, 655]},
    knollBunker: {name: 'Bunker Hammer', at: [-700, -380]},
    watchtower: {name: 'Fire Tower', at: [-110, -760]},
    ruins: {name: 'Monks’ Ruins', at: [30, 610]},
    quarry: {name: 'Grey Quarry', at: [610, -800]},
    spring: {name: 'Fox Spring', at: [215, 860]},
    westCamp: {name: 'Camp Birch', at: [-820, -810]},
    eastCamp: {name: 'Camp Larch', at: [860, 850]},
};

/** The named places on the training ground, each as `{name, lat, lng}`. */
export const LANDMARKS = Object.fromEntries(Object.entries(SITES).map(([key, {name, at}]) => [key, {name, ...positionOf(at)}]));
