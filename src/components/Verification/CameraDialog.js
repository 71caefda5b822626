import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Button} from '../Button/Button';
import {Dialog} from '../Dialog/Dialog';

/** `camera` is from `useCamera`. */
export const CameraDialog = ({camera: {Viewfinder, close, keep, fail}}) => {
    const {t} = useTranslation('verification');
    const {height} = useWindowDimensions();
    const viewfinder = useRef();
    const [busy, setBusy] = useState(false);

    const capture = () => {
        setBusy(true);
        viewfinder.current.capture().then(keep, fail);
    };

    return (
        <Dialog flush title={t('photo.title')} onClose={close} footer={<Button icon="camera" label={t('photo.capture')} busy={busy} onPress={capture} />}>
            <Viewfinder ref={viewfinder} style={{height: height * 0.6}} onError={fail} />
        </Dialog>
    );
};
