import {useTranslation} from 'react-i18next';
import {formOf, useFeatureName} from './useFeatureList';
import {Row} from '../Row/Row';
import {Swatch} from '../Swatch/Swatch';

export const SHAPE_ICONS = {point: 'map-marker-outline', line: 'vector-polyline', area: 'vector-polygon', group: 'shape-outline', picture: 'image-outline'};

export const FeatureRow = ({feature, factions, ...row}) => {
    const {t} = useTranslation('layers');
    const nameOf = useFeatureName();
    const {layer, kind, folder, visibility, factionId} = feature.properties;
    const faction = factions.find(({id}) => id === factionId);
    const facts = [t(kind ? `map:page.zones.${kind}` : `common:layer.${layer}`), t(`audience.${visibility}`, {faction: faction?.name}), folder];
    const waiting = feature.waiting && {
        icon: 'cloud-upload-outline',
        tone: 'warning',
        label: t(feature.waiting.kind.startsWith('delete') ? 'deleting' : 'waiting'),
    };

    return (
        <Row
            icon={SHAPE_ICONS[formOf(feature)]}
            title={nameOf(feature)}
            detail={facts.filter(Boolean).join(' · ')}
            badge={waiting}
            right={!waiting && faction && <Swatch color={faction.color} />}
            {...row}
        />
    );
};
