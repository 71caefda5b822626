import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSharing} from '../../hooks/useSharing';
import {useToast} from '../../hooks/useToast';
import {Confirm} from '../Confirm/Confirm';
import {Text} from '../Text/Text';

const GOOD_NEWS = ['started.foreground', 'started.background', 'started.draft', 'stopped'];
const FIXED_IN_SETTINGS = ['denied', 'approximate'];

/** The consent dialog, the "Location off" dialog, and toasts about sharing. */
export const LocationPrompts = () => {
    const {t} = useTranslation('location');
    const toast = useToast();
    const {prompt, notice, onScreen, openSettings, answerConsent, allowLocation, promptChanged, noticeShown} = useSharing();

    // What happened in the pocket is told when the user looks again.
    useEffect(() => {
        if (notice && onScreen) {
            const {kind, message} = notice;
            const onPress = FIXED_IN_SETTINGS.includes(kind) ? () => promptChanged('denied') : undefined;

            toast(message ?? t(`notice.${kind}`), {tone: GOOD_NEWS.includes(kind) ? 'success' : 'warning', onPress});
            noticeShown();
        }
    }, [notice, onScreen, toast, t, noticeShown, promptChanged]);

    const fixPermission = () => {
        promptChanged(null);
        (openSettings ?? allowLocation)();
    };

    if (prompt === 'consent') {
        return (
            <Confirm
                title={t('consent.title')}
                confirmLabel={t('consent.agree')}
                cancelLabel={t('consent.decline')}
                onConfirm={() => answerConsent(true)}
                onCancel={() => answerConsent(false)}
            >
                {['own', 'shared', 'background', 'withdraw'].map((point) => (
                    <Text key={point}>{t(`consent.${point}`)}</Text>
                ))}
            </Confirm>
        );
    }

    return (
        <Confirm
            visible={prompt === 'denied'}
            title={t('off')}
            text={t(openSettings ? 'why.denied' : 'why.deniedInBrowser')}
            confirmLabel={openSettings ? t('openSettings') : t('common:retry')}
            cancelLabel={t('consent.decline')}
            onConfirm={fixPermission}
            onCancel={() => promptChanged(null)}
        />
    );
};
