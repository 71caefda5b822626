import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sidesOf} from '../../../rules/boxes';
import {LIMITS} from '../../../rules/terms';
import {useFormat} from '../../hooks/useFormat';
import {useRegionProblem} from './useRegions';
import {Notice} from '../Notice/Notice';
import {Pair} from '../Pair/Pair';
import {Select} from '../Select/Select';
import {Text} from '../Text/Text';
import {TextField} from '../TextField/TextField';

const ZOOMS = Array.from({length: LIMITS.regionZoom + 1}, (_, zoom) => ({value: String(zoom), label: String(zoom)}));

// The zoom from which each word applies.
const SCALES = [
    [15, 'detail'],
    [13, 'tracks'],
    [11, 'villages'],
    [7, 'district'],
    [0, 'country'],
];

/** The name and zooms of a new region, with the estimate of its size. */
export const RegionForm = ({area: {bbox, name, minZoom, maxZoom}, defaultName, estimate, onChange}) => {
    const {t} = useTranslation('regions');
    const format = useFormat();
    const word = useRegionProblem();
    const [width, height] = sidesOf(bbox).map(format.distance);
    const scaleOf = (zoom) => t(`scale.${SCALES.find(([from]) => zoom >= from)[1]}`);
    const estimateText = estimate.sizeBytes === undefined ? t('estimating') : t('estimate', {size: format.bytes(estimate.sizeBytes)});

    return (
        <>
            <View aria-live="polite">
                {(estimate.sizeBytes !== undefined || !estimate.problem) && <Text variant="title">{estimateText}</Text>}
                <Text variant="caption">{t('extent', {width, height, size: format.bytes(LIMITS.regionBytes)})}</Text>
            </View>
            <Notice tone="danger" text={word(estimate.problem)} action={estimate.problem?.passes && {label: t('common:retry'), onPress: estimate.retry}} />
            <Pair>
                <Select
                    label={t('minZoom')}
                    hint={scaleOf(minZoom)}
                    options={ZOOMS}
                    value={String(minZoom)}
                    onChange={(zoom) => onChange({minZoom: Number(zoom), maxZoom: Math.max(maxZoom, Number(zoom))})}
                />
                <Select
                    label={t('maxZoom')}
                    hint={scaleOf(maxZoom)}
                    options={ZOOMS}
                    value={String(maxZoom)}
                    onChange={(zoom) => onChange({maxZoom: Number(zoom), minZoom: Math.min(minZoom, Number(zoom))})}
                />
            </Pair>
            <TextField
                label={t('common:name')}
                placeholder={defaultName}
                maxLength={LIMITS.nameLength}
                value={name}
                onChange={(typed) => onChange({name: typed})}
            />
        </>
    );
};
