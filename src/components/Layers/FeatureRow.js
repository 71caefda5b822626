import {useTranslation} from 'react-i18next';
import {shapeOf, useFeatureName} from './useFeatureList';
import {Row} from '../Row/Row';
import {Swatch} from '../Swatch/Swatch';

export const SHAPE_ICONS = {point: 'map-marker-outline', line: 'vector-polyline', area: 'vector-polygon', group: 'shape-outline'};

export const FeatureRow = ({feature, factions, ...row}) => {
    const {t} = useTranslation('layers');
    const nameOf = useFeatureName();
    const {layer, visibility, factionId} = feature.properties;
    const faction = factions.find(({id}) => id === factionId);
    const waiting = feature.waiting && {
        icon: 'cloud-upload-outline',
        tone: 'warning',
        label: t(feature.waiting.kind.startsWith('delete') ? 'deleting' : 'waiting'),
    };

    return (
        <Row
            icon={SHAPE_ICONS[shapeOf(feature.geometry)]}
            title={nameOf(feature)}
            detail={`${t(`common:layer.${layer}`)} · ${t(`audience.${visibility}`, {faction: faction?.name})}`}
            badge={waiting}
            right={!waiting && faction && <Swatch color={faction.color} />}
            {...row}
        />
    );
};
