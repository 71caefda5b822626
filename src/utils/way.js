import {bearing, distanceM} from '../../rules/geo';

/** "240 m · 47° NE", from true north. */
export const describeWay = ({t, format}, from, to) => {
    const degrees = Math.round(bearing(from, to)) % 360;
    const point = t('map:compassPoints', {returnObjects: true})[Math.round(degrees / 45) % 8];

    return `${format.distance(distanceM(from, to))} · ${degrees}° ${point}`;
};
