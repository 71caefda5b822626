import germanCommon from '../../public/locales/de/common.json';
import germanMap from '../../public/locales/de/map.json';
import englishCommon from '../../public/locales/en/common.json';
import englishMap from '../../public/locales/en/map.json';
import {translator} from '../lib/words.js';

export const addSharedWords = () =>
    translator
        .addResourceBundle('en', 'common', englishCommon)
        .addResourceBundle('en', 'map', englishMap)
        .addResourceBundle('de', 'common', germanCommon)
        .addResourceBundle('de', 'map', germanMap);
