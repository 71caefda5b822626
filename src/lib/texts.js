// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import de from '../../public/locales/de';
import en from '../../public/locales/en';

/** A phone carries every language, so it has none to load. */
export const firstTexts = {en, de};

export const loadTexts = async () => {};
