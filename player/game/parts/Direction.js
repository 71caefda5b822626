import {bearing, distanceM} from '../../../rules/geo.js';
import {describeWay} from '../../../src/utils/way.js';
import {t} from '../../lib/words.js';
import {useApp} from '../../parts/AppContext.js';
import {Icon} from '../../parts/Icon.js';
import {useFreshFix} from './useFreshFix.js';

/** Distance and bearing to the nearest of some places, or nothing without a position. The arrow points as on a map with north at the top. */
export const Direction = ({to}) => {
    const {format} = useApp();
    const fix = useFreshFix();

    if (!fix || to.length === 0) {
        return null;
    }

    const place = to.reduce((nearest, other) => (distanceM(fix, other) < distanceM(fix, nearest) ? other : nearest));

    return distanceM(fix, place) <= place.radiusM ? (
        <span className="fact success">
            <Icon name="map-marker-check" />
            {t('order.there')}
        </span>
    ) : (
        <span className="fact">
            <span className="arrow" style={{transform: `rotate(${bearing(fix, place)}deg)`}}>
                <Icon name="arrow-up-bold" />
            </span>
            {describeWay({t, format}, fix, place)}
        </span>
    );
};
