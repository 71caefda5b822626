// Missions of different factions with the same `contest` label are rivals, and at most one of them is ever verified.

import {isScored} from './workflow.js';

/** The reason with which a winner's rivals are called off. It is stored in English, and the app translates it. */
export const LOST = 'Lost';

export const callOffKind = ({reason}) => (reason === LOST ? 'lost' : 'calledOff');

/** Labels are typed by hand, so letter case and spacing do not tell them apart. */
export const contestKey = (label) => label.normalize().toLowerCase().replace(/\s+/g, ' ');

export const areRivals = (one, other) =>
    Boolean(one.contest && other.contest) && one.factionId !== other.factionId && contestKey(one.contest) === contestKey(other.contest);

export const rivalsOf = (mission, missions) => missions.filter((other) => other.id !== mission.id && areRivals(mission, other));

/** The verified rival of a mission, if it has one. */
export const winnerOver = (mission, missions) => rivalsOf(mission, missions.filter(isScored))[0];
