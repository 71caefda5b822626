import {contestKey} from '../../rules/contests';
import {distanceM} from '../../rules/geo';

// Rivals that were entered one by one have their pins a little apart.
const nearestPlace = (places, {mission, objective}) =>
    places
        .filter((sides) => sides.every((side) => side.mission.factionId !== mission.factionId))
        .map((sides) => ({sides, awayM: distanceM(sides[0].objective, objective)}))
        .filter(({sides, awayM}) => awayM <= Math.max(sides[0].objective.radiusM, objective.radiusM))
        .sort((one, other) => one.awayM - other.awayM)[0]?.sides;

/** Puts rivals' checkpoints (`{mission, objective}`) at the same place into one list, and each other one into its own. */
export const groupByPlace = (checkpoints) => {
    const places = [];
    const placesByContest = new Map();

    for (const checkpoint of checkpoints) {
        const contest = checkpoint.mission.contest && contestKey(checkpoint.mission.contest);
        const ofContest = placesByContest.get(contest) ?? [];
        const sides = nearestPlace(ofContest, checkpoint);

        if (sides) {
            sides.push(checkpoint);
        } else {
            places.push([checkpoint]);

            if (contest) {
                placesByContest.set(contest, [...ofContest, places.at(-1)]);
            }
        }
    }

    return places;
};
