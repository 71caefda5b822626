import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useRegionProblem} from './useRegions';
import {useTheme} from '../../hooks/useTheme';
import {useThemedSheet} from '../../hooks/useThemedSheet';
import {Badge} from '../Badge/Badge';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {IconAction} from '../IconAction/IconAction';
import {Text} from '../Text/Text';

const BADGES = {
    ready: {icon: 'check-circle-outline', tone: 'success'},
    downloading: {icon: 'download', tone: 'info'},
    paused: {icon: 'pause-circle-outline', tone: 'warning'},
    failed: {icon: 'alert-circle-outline', tone: 'danger'},
};

export const RegionCard = ({region, onShow, onResume, onCancel, onDelete}) => {
    const {name, state, problem, sizeBytes, receivedBytes, minZoom, maxZoom} = region;
    const {t} = useTranslation('regions');
    const {sheet} = useTheme();
    const styles = useThemedSheet(describeStyles);
    const format = useFormat();
    const word = useRegionProblem();
    const look = problem?.passes ? 'paused' : state;
    const percent = Math.min(100, Math.floor((100 * receivedBytes) / sizeBytes));
    const size = state === 'ready' ? format.bytes(sizeBytes) : t('progress', {received: format.bytes(receivedBytes), size: format.bytes(sizeBytes)});

    return (
        <Card>
            <View style={sheet.inline}>
                <Text variant="strong" style={sheet.grow}>
                    {name}
                </Text>
                <IconAction icon="crosshairs" label={t('show', {name})} onPress={onShow} style={styles.action} />
                {state === 'downloading' ? (
                    <IconAction icon="close" label={t('cancel', {name})} onPress={onCancel} style={styles.action} />
                ) : (
                    <IconAction icon="delete-outline" tone="danger" label={t('delete', {name})} onPress={onDelete} style={styles.action} />
                )}
            </View>
            <View style={sheet.wrapping}>
                <Badge label={t(`state.${look}`)} {...BADGES[look]} />
                <Text variant="caption">{`${size} · ${t('zooms', {minZoom, maxZoom})}`}</Text>
            </View>
            {state !== 'ready' && (
                <View accessible role="progressbar" aria-label={name} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} style={styles.track}>
                    <View style={[styles.bar, {width: `${percent}%`}]} />
                </View>
            )}
            {problem && (
                <>
                    <Text tone={problem.passes ? 'text' : 'danger'}>{problem.passes ? t('goesOn') : word(problem)}</Text>
                    <Button variant="quiet" icon="refresh" label={t('common:retry')} onPress={onResume} />
                </>
            )}
        </Card>
    );
};

const describeStyles = (palette) => ({
    action: {marginVertical: -8},
    track: {height: 10, borderRadius: 5, borderWidth: 1, borderColor: palette.outline, overflow: 'hidden', marginVertical: 4},
    bar: {height: '100%', backgroundColor: palette.accent},
});
