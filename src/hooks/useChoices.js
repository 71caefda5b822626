import {useTranslation} from 'react-i18next';

/** `choices('rank', RANKS)` gives the worded options of a Choice or Select. */
export const useChoices = () => {
    const {t} = useTranslation();

    return (kind, values) => values.map((value) => ({value, label: t(`${kind}.${value}`)}));
};
