// A browser downloads its own language, and another only when the user chooses it.
import {pickLanguage} from '../../rules/problems/problem';

const DOWNLOADS = {en: () => import('../../public/locales/en'), de: () => import('../../public/locales/de')};

const download = async (language) => (await DOWNLOADS[language]()).default;

export const firstTexts = {};

/** The app starts only after this. */
export const loadFirstTexts = async () => {
    const language = pickLanguage(navigator.language);

    firstTexts[language] = await download(language);
};

export const loadTexts = async (translator, language) => {
    for (const [namespace, texts] of Object.entries(await download(language))) {
        translator.addResourceBundle(language, namespace, texts);
    }
};
