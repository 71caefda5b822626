import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useIsOutdated, useRegionProblem} from './useRegions';
import {useTheme} from '../../hooks/useTheme';
import {servesScope} from '../../utils/ownMaps';
import {Badge} from '../Badge/Badge';
import {Button} from '../Button/Button';
import {Card} from '../Card/Card';
import {IconAction} from '../IconAction/IconAction';
import {ProgressBar} from '../ProgressBar/ProgressBar';
import {Text} from '../Text/Text';

const BADGES = {
    ready: {icon: 'check-circle-outline', tone: 'success'},
    downloading: {icon: 'download', tone: 'info'},
    paused: {icon: 'pause-circle-outline', tone: 'warning'},
    outdated: {icon: 'update', tone: 'warning'},
    failed: {icon: 'alert-circle-outline', tone: 'danger'},
};

export const RegionCard = ({region, scope, onShow, onUpdate, onResume, onCancel, onDelete}) => {
    const {name, state, problem, sizeBytes, receivedBytes, minZoom, maxZoom} = region;
    const {t} = useTranslation('regions');
    const {sheet} = useTheme();
    const format = useFormat();
    const word = useRegionProblem();
    const isOutdated = useIsOutdated(region, scope);
    const look = (isOutdated && 'outdated') || (problem?.passes ? 'paused' : state);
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
            {state !== 'ready' && <ProgressBar label={name} share={receivedBytes / sizeBytes} />}
            {!servesScope(region, scope) && <Text variant="caption">{t('ofOtherEvent')}</Text>}
            {isOutdated && <Button icon="refresh" label={t('update')} disabled={!onUpdate} onPress={onUpdate} />}
            {problem && (
                <>
                    <Text tone={problem.passes ? 'text' : 'danger'}>{problem.passes ? t('goesOn') : word(problem)}</Text>
                    <Button variant="quiet" icon="refresh" label={t('common:retry')} onPress={onResume} />
                </>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    action: {marginVertical: -8},
});
