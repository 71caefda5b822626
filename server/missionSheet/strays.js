// Places that lie far from the event, most often because latitude and longitude changed places.
import {distanceM} from '../../rules/geo.js';
import {middleOf} from '../../rules/places/middle.js';
import {sheetProblems} from '../../rules/problems/missionSheet.js';

const FAR_M = 100000;
const TWO_NUMBERS = /^\s*(-?\d+\.\d+)(?:\s*[,;]\s*|\s+)(-?\d+\.\d+)\s*$/;

const swapped = ({lat, lng}) => ({lat: lng, lng: lat});

const sizeOf = (cell) => Math.abs(parseFloat(String(cell).replace(',', '.')));

/** `{km, isSwapped}` for a place that lies far from the `middle`, else null. */
export const describeStray = (place, middle) => {
    const metres = distanceM(place, middle);
    const isSwapped = Math.abs(place.lng) <= 90 && distanceM(swapped(place), middle) <= FAR_M;

    return metres > FAR_M ? {km: Math.round(metres / 1000), isSwapped} : null;
};

/** A row's cells with latitude and longitude swapped, if they are a place only that way round. Else null. */
export const swapBeyondPole = (cells) => {
    const [isOneCell, lat = cells.lat, lng = cells.lng] = TWO_NUMBERS.exec(cells.place) ?? [];

    if (!(sizeOf(lat) > 90 && sizeOf(lat) <= 180 && sizeOf(lng) <= 90)) {
        return null;
    }

    return {...cells, ...(isOneCell ? {place: `${lng}, ${lat}`} : swapped(cells))};
};

/** The rows with such places swapped back. Each is a problem unless the user has asked for that. */
export const orderCoordinates = (rows, {swap}, report) =>
    rows.map(({row, cells}) => {
        const ordered = swapBeyondPole(cells);

        if (ordered && !swap) {
            report(row, 'place' in cells ? 'place' : 'lat', sheetProblems.swappedBeyondPole());
        }

        return {row, cells: ordered ?? cells};
    });

/** Warns of each stray, and with `swap` mends those that a swap brings near. `near` is where the event is, if it has a map yet. */
export const checkStrays = (drafts, {near, swap}, warn) => {
    const middle = near ?? middleOf(drafts.flatMap(({mission}) => mission.objectives ?? []));

    for (const {mission} of drafts) {
        for (const objective of mission.objectives ?? []) {
            const stray = describeStray(objective, middle);

            if (stray?.isSwapped && swap) {
                Object.assign(objective, swapped(objective));
            } else if (stray) {
                const problem = sheetProblems[stray.isSwapped ? 'swappedPlace' : 'farPlace'];

                warn(objective.row, null, problem({label: objective.label ?? mission.title, km: stray.km}));
            }
        }
    }
};
