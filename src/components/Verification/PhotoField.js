import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {fromByteArray} from 'base64-js';
import {useCamera} from './useCamera';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../Button/Button';
import {CameraDialog} from './CameraDialog';
import {Notice} from '../Notice/Notice';

/** An optional photo, held as JPEG bytes, so that a discarded one leaves no file behind. */
export const PhotoField = ({value, onChange}) => {
    const {t} = useTranslation('verification');
    const {sheet} = useTheme();
    const camera = useCamera(onChange);
    const source = useMemo(() => value && {uri: `data:image/jpeg;base64,${fromByteArray(value)}`}, [value]);

    return (
        <>
            {source && <Image accessible role="img" aria-label={t('photo.preview')} source={source} resizeMode="contain" style={styles.preview} />}
            <View style={sheet.wrapping}>
                <Button grow variant="quiet" icon="camera-outline" label={t(value ? 'photo.retake' : 'photo.add')} onPress={camera.open} />
                {value && <Button grow variant="quiet" icon="delete-outline" label={t('photo.remove')} onPress={() => onChange(null)} />}
            </View>
            {camera.problem && (
                <Notice
                    tone="danger"
                    text={t(`photo.${camera.problem}`)}
                    action={camera.problem === 'denied' && {label: t('location:openSettings'), onPress: camera.openSettings}}
                />
            )}
            {camera.viewing && <CameraDialog camera={camera} />}
        </>
    );
};

const styles = StyleSheet.create({
    preview: {height: 200},
});
