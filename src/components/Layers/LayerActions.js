// The footers of the Layers screen, one for each thing that the game master can be doing.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {SHAPE_ICONS} from './FeatureRow';
import {IconAction} from '../IconAction/IconAction';

const Bar = ({children}) => <View style={useTheme().sheet.wrapping}>{children}</View>;

export const DrawActions = ({onDraw}) => {
    const {t} = useTranslation('layers');

    return (
        <Bar>
            {['point', 'line', 'area'].map((mode) => (
                <Button
                    key={mode}
                    grow
                    icon={SHAPE_ICONS[mode]}
                    label={t(`shape.${mode}`)}
                    aria-label={t(`draw.${mode}`)}
                    onPress={() => onDraw(mode)}
                    style={styles.tool}
                />
            ))}
        </Bar>
    );
};

export const FeatureActions = ({isPicture, onEdit, onReshape, onDelete}) => {
    const {t} = useTranslation('layers');

    return (
        <Bar>
            <IconAction raised icon="delete-outline" tone="danger" label={t('common:delete')} onPress={onDelete} />
            <Button grow variant="quiet" label={t(isPicture ? 'placing.again' : 'reshape')} onPress={onReshape} />
            <Button grow label={t('common:edit')} onPress={onEdit} />
        </Bar>
    );
};

export const SketchActions = ({doneLabel, ready, started = ready, busy, onDone, onRestart, onCancel}) => {
    const {t} = useTranslation('layers');

    return (
        <Bar>
            <IconAction raised icon="restore" label={t('startOver')} disabled={!started} onPress={onRestart} />
            <Button grow variant="quiet" label={t('common:cancel')} disabled={busy} onPress={onCancel} />
            <Button grow label={doneLabel} busy={busy} disabled={!ready} onPress={onDone} />
        </Bar>
    );
};

export const ImportActions = ({count, replaces, busy, onImport, onPick, onCancel}) => {
    const {t} = useTranslation('layers');

    return (
        <Bar>
            <Button grow variant="quiet" label={t('common:cancel')} disabled={busy && count > 0} onPress={onCancel} />
            {count > 0 ? (
                <Button grow label={t(replaces ? 'import.confirmReplace' : 'import.confirm', {count})} busy={busy} onPress={onImport} />
            ) : (
                <Button grow label={t('import.another')} disabled={busy} onPress={onPick} />
            )}
        </Bar>
    );
};

const styles = StyleSheet.create({
    tool: {flexDirection: 'column', gap: 0, minWidth: '28%', paddingHorizontal: 4},
});
