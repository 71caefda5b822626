import {distanceM, positionsOf} from '../geo.js';

const median = (numbers) => numbers.sort((one, other) => one - other)[Math.floor(numbers.length / 2)];

/** The one among the places that lies most amid the rest, whatever a few strays do. Undefined if there are none. */
export const middleOf = (places) => {
    const middle = {lat: median(places.map(({lat}) => lat)), lng: median(places.map(({lng}) => lng))};

    // Whole metres, so that the first of two equals wins.
    return places.reduce((best, place) => (distanceM(place, middle) < distanceM(best, middle) - 1 ? place : best), places[0]);
};

/** Roughly where an event is played: amid its playing field, else its objectives, else its other features. */
export const eventPlaceOf = (features, objectives) => {
    const cornersOf = (list) => list.map(({geometry}) => positionsOf(geometry)[0]).map(([lng, lat]) => ({lat, lng}));
    const fields = features.filter(({properties}) => properties.layer === 'field');

    return middleOf(cornersOf(fields)) ?? middleOf(objectives) ?? middleOf(cornersOf(features));
};
