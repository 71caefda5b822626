// A Problem words itself with functions, which cannot pass between threads. It crosses as its words in every language.

import {Problem} from '../../rules/problems/problem.js';
import {LANGUAGES} from '../../rules/terms.js';

const perLanguage = (valueFor) => Object.fromEntries(LANGUAGES.map((language) => [language, valueFor(language)]));

export const packProblem = ({code, status, field, details, describe}) => ({code, status, field, details, words: perLanguage(describe)});

export const unpackProblem = ({code, status, field, details, words}) =>
    new Problem(code, {status, field, ...perLanguage((language) => () => words[language])}, details);
