import {logCsv} from '../../missionSheet/logSheet.js';
import {collectPages} from '../pages.js';

export default async ({language, ...event}, call) => {
    const entries = await collectPages(call, 'entries');

    return new TextEncoder().encode(logCsv({...event, entries: entries.reverse()}, language));
};
