import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

/** Gives `namesOf(fields)`, a mission's changed fields in words: "Briefing, Objectives". */
export const useFieldNames = () => {
    const {t} = useTranslation('missions');

    return useCallback((fields) => fields.map((field) => t(`field.${field}`)).join(', '), [t]);
};
