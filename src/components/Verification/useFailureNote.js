import {useTranslation} from 'react-i18next';
import {OUT_OF_RANGE} from '../../../rules/checks';

/** Gives the note of a failed check to show. The one that the server writes is stored in English. */
export const useFailureNote = () => {
    const {t} = useTranslation('verification');

    return ({note}) => (note === OUT_OF_RANGE ? t('outOfRangeNote') : note);
};
