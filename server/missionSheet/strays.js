// Objectives that lie far from the event, most often because latitude and longitude changed places.
import {distanceM} from '../../rules/geo.js';
import {middleOf} from '../../rules/places/middle.js';
import {sheetProblems} from '../../rules/problems/missionSheet.js';

const FAR_M = 100000;

/** Warns of each stray, and with `swap` mends those that a swap brings near. `near` is where the event is, if it has a map yet. */
export const checkStrays = (drafts, {near, swap}, warn) => {
    const objectives = drafts.flatMap(({mission}) => mission.objectives ?? []);
    const middle = near ?? middleOf(objectives);

    for (const {mission} of drafts) {
        for (const objective of (mission.objectives ?? []).filter((each) => distanceM(each, middle) > FAR_M)) {
            const swapped = {lat: objective.lng, lng: objective.lat};
            const isSwapped = Math.abs(swapped.lat) <= 90 && distanceM(swapped, middle) <= FAR_M;
            const details = {label: objective.label ?? mission.title, km: Math.round(distanceM(objective, middle) / 1000)};

            if (isSwapped && swap) {
                Object.assign(objective, swapped);
            } else {
                warn(objective.row, null, sheetProblems[isSwapped ? 'swappedPlace' : 'farPlace'](details));
            }
        }
    }
};
