import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {Dialog} from '../Dialog/Dialog';
import {Text} from '../Text/Text';

/**
 * A dialog with two answers: a question, or a small form given as children.
 * While it is `busy` it offers no Cancel, which could no longer stop anything, unless `locked` says otherwise.
 */
export const Confirm = ({
    text,
    confirmLabel,
    cancelLabel,
    danger = false,
    busy = false,
    locked = busy,
    disabled = false,
    onConfirm,
    onCancel,
    children,
    ...dialog
}) => {
    const {t} = useTranslation();
    const {sheet} = useTheme();

    const footer = (
        <View style={sheet.wrapping}>
            <Button grow variant="quiet" label={cancelLabel ?? t('cancel')} disabled={locked} onPress={onCancel} />
            <Button grow variant={danger ? 'danger' : 'primary'} label={confirmLabel} busy={busy} disabled={disabled} onPress={onConfirm} />
        </View>
    );

    return (
        <Dialog locked={locked} onClose={onCancel} footer={footer} {...dialog}>
            {text ? <Text>{text}</Text> : null}
            {children}
        </Dialog>
    );
};
