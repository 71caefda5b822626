import {createInstance} from 'i18next';

/** `resources` has the texts by language and namespace. A key with no namespace is looked up in `common`. */
export const createTranslator = (language, resources) => {
    const translator = createInstance();

    translator.init({
        resources,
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
