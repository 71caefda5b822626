import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {IconAction} from '../IconAction/IconAction';
import {MapView} from '../MapView/MapView';

// Shares of the window's height. Each leaves room to scroll the page beside a map that takes every drag.
const USUAL = 0.34;
const USUAL_WHEN_WIDE = 0.45;
const ENLARGED = 0.62;

/** The map of one mission's objectives, inside a scrolling page. Other props go to MapView. */
export const MissionMap = ({mission: {id: missionId, number, status, calledOff}, objectives, color, ...map}) => {
    const {t} = useTranslation('missions');
    const {sheet, palette} = useTheme();
    const {width, height} = useWindowDimensions();
    const [enlarged, setEnlarged] = useState(false);
    const usual = width > height ? USUAL_WHEN_WIDE : USUAL;

    const markers = useMemo(
        () =>
            objectives.map(({id, label, lat, lng, radiusM}) => ({
                id,
                missionId,
                number,
                status: calledOff ? 'calledOff' : status,
                label,
                lat,
                lng,
                radiusM,
                color,
            })),
        [objectives, missionId, number, status, calledOff, color],
    );

    return (
        <View style={[styles.frame, {height: Math.max(220, height * (enlarged ? ENLARGED : usual)), borderColor: palette.outline}]}>
            <MapView objectives={markers} fit="objectives" style={sheet.grow} {...map} />
            <IconAction
                raised
                icon={enlarged ? 'arrow-collapse-vertical' : 'arrow-expand-vertical'}
                label={t(enlarged ? 'map.shrink' : 'map.enlarge')}
                onPress={() => setEnlarged(!enlarged)}
                style={styles.resize}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {borderBottomWidth: 0.5, overflow: 'hidden'},
    resize: {position: 'absolute', bottom: 10, right: 10},
});
