import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ZONE_KINDS} from '../../../rules/terms';
import {searchFor} from '../../utils/search';

const LAYER_RANKS = {field: 0, hq: 1, terrain: 2};

const SHAPES = {Point: 'point', LineString: 'line', Polygon: 'area'};

/** 'point', 'line', 'area' or 'group'. */
export const shapeOf = ({type}) => SHAPES[type.replace('Multi', '')] ?? 'group';

/** The same for a feature, which may also be a 'picture'. */
export const formOf = ({geometry, properties}) => (properties.pictureId ? 'picture' : shapeOf(geometry));

/** Gives the function that names a feature, also one without a name. */
export const useFeatureName = () => {
    const {t} = useTranslation('layers');

    return (feature) => feature.properties.name || t(`unnamed.${formOf(feature)}`);
};

// Padding puts "Gate 2" before "Gate 10". A collator would too, but takes seconds on Hermes for thousands of names.
const sortKey = ({layer, name}) => `${LAYER_RANKS[layer]}${name ? name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(9, '0')) : '\uffff'}`;

/** The features that match a search for name, layer, faction, kind or folder, in the order of the list. */
export const useFeatureList = (features, factions, query) => {
    const {t} = useTranslation();
    const settledQuery = useDeferredValue(query);

    const sorted = useMemo(
        () =>
            features
                .map((feature) => [sortKey(feature.properties), feature])
                .sort(([one], [other]) => Number(one > other) - Number(one < other))
                .map(([, feature]) => feature),
        [features],
    );

    return useMemo(() => {
        const matches = searchFor(settledQuery);
        const names = new Map([
            ...Object.keys(LAYER_RANKS).map((layer) => [layer, t(`layer.${layer}`)]),
            ...ZONE_KINDS.map((kind) => [kind, t(`map:page.zones.${kind}`)]),
            ...factions.map(({id, name}) => [id, name]),
        ]);

        return sorted.filter(({properties: {name, folder, layer, kind, factionId}}) =>
            matches(name, folder, ...[layer, kind, factionId].map((key) => names.get(key))),
        );
    }, [sorted, settledQuery, factions, t]);
};
