import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LAYERS} from '../../../rules/terms';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {Dialog} from '../Dialog/Dialog';
import {MapLegend} from './MapLegend';
import {Row} from '../Row/Row';
import {Toggle} from '../Toggle/Toggle';

/** The layer switches, and the way to everything else about the map. `onEditLayers` and `onEditMap` are given only to those who may. */
export const MapOptions = ({eventId, layers, hasPlanned, sides, onShowLayer, onDownload, onEditLayers, onEditMap, onClose}) => {
    const {t} = useTranslation('map');
    const styles = useThemedSheet(describeStyles);
    const [legendOpen, setLegendOpen] = useState(false);

    const toggle = (name, label, hint) => <Toggle key={name} label={label} hint={hint} value={layers[name]} onChange={(on) => onShowLayer(name, on)} />;

    const leaveFor = (go) => () => {
        onClose();
        go();
    };

    return (
        <Dialog flush title={t(legendOpen ? 'legend.title' : 'options')} onClose={onClose}>
            {legendOpen ? (
                <MapLegend eventId={eventId} sides={sides} />
            ) : (
                <>
                    <View style={styles.switches}>
                        {LAYERS.map((name) => toggle(name, t(`common:layer.${name}`), name === 'terrain' && t('terrainHint')))}
                        {hasPlanned && toggle('planned', t('planned'), t('plannedHint'))}
                        {toggle('grid', t('grid'), t('gridHint'))}
                    </View>
                    <Row icon="map-legend" title={t('legend.title')} onPress={() => setLegendOpen(true)} />
                    <Row icon="download-outline" title={t('download')} detail={t('downloadHint')} onPress={leaveFor(onDownload)} />
                    {onEditMap ? <Row icon="map-plus" title={t('ownMap:title')} detail={t('ownMap:hint')} onPress={leaveFor(onEditMap)} /> : null}
                    {onEditLayers ? (
                        <Row icon="vector-polyline-edit" title={t('editLayers')} detail={t('editLayersHint')} onPress={leaveFor(onEditLayers)} />
                    ) : null}
                </>
            )}
        </Dialog>
    );
};

const describeStyles = (palette) => ({
    switches: {paddingHorizontal: 16, paddingVertical: 8, gap: 4, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: palette.outline},
});
