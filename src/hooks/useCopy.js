import {useTranslation} from 'react-i18next';
import {useServices} from './useServices';
import {useToast} from './useToast';

export const useCopy = () => {
    const {t} = useTranslation();
    const {device} = useServices();
    const toast = useToast();

    return async (text) => {
        await device.clipboard.copy(text);
        toast(t('copied'));
    };
};
