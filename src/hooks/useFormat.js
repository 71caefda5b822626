import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormat} from '../utils/format';
import {useServices} from './useServices';

export const useFormat = () => {
    const {t, i18n} = useTranslation();
    const {device, clock} = useServices();
    const locale = device.locale.startsWith(i18n.language) ? device.locale : i18n.language;

    return useMemo(() => createFormat({t, locale, clock}), [t, locale, clock]);
};
