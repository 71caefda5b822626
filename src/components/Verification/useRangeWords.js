import {useFormat} from '../../hooks/useFormat';

// No pass counts from this far, so nothing is lost by rounding to kilometres.
const WHOLE_METRES_BELOW = 10000;

/** Words a result of measureRange as `{distance, allowed}`, rounded so that the two never contradict the verdict. */
export const useRangeWords = () => {
    const format = useFormat();
    const inWords = (metres) => (metres < WHOLE_METRES_BELOW ? `${format.number(metres)} m` : format.distance(metres));

    return ({distanceM, allowedM, inRange}) => {
        const allowed = Math.floor(allowedM);
        const distance = inRange ? Math.min(Math.round(distanceM), allowed) : Math.max(Math.round(distanceM), allowed + 1);

        return {distance: inWords(distance), allowed: inWords(allowed)};
    };
};
