// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import de from '../../public/locales/de';
import en from '../../public/locales/en';

export const createTranslator = (language) => {
    const translator = createInstance();

    translator.init({
        resources: {en, de},
        lng: language,
        fallbackLng: 'en',
        defaultNS: 'common',
        initAsync: false,
        showSupportNotice: false,
        // Text is only ever shown as text, so escaping would print entities.
        interpolation: {escapeValue: false},
    });

    return translator;
};
