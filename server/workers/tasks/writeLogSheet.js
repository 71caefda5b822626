import {logCsv} from '../../missionSheet/logSheet.js';
import {collectPages} from '../pages.js';

export default async ({language, ...event}, call) => {
    // The sort is stable, so entries of one instant stay in the order of their sources and keys.
    const entries = (await collectPages(call, 'entries')).reverse().sort((one, other) => Date.parse(one.at) - Date.parse(other.at));

    return new TextEncoder().encode(logCsv({...event, entries}, language));
};
