import {specialRole as germanRoles} from '../../public/locales/de/common.json';
import german from '../../public/locales/de/player.json';
import {specialRole as englishRoles} from '../../public/locales/en/common.json';
import english from '../../public/locales/en/player.json';
import {pickLanguage} from '../../rules/problems/problem.js';
import {createTranslator} from '../../src/lib/translations.js';

export const language = pickLanguage(navigator.languages.join());

// The browser's own variant of the language decides between "14:05" and "2:05 PM".
export const locale = navigator.languages.find((tag) => tag.startsWith(language)) ?? language;

/** `game/words.js` adds the texts that the player app shares with the staff app. */
export const translator = createTranslator(language, {
    en: {common: {specialRole: englishRoles}, player: english},
    de: {common: {specialRole: germanRoles}, player: german},
});

export const t = translator.getFixedT(language, 'player');
