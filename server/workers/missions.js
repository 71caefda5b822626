import {assembleMissions, MISSION_PARTS, missionFor} from '../services/missionViews.js';
import {collectPages} from './pages.js';

/** Inside a task: the missions that `serveMissions` serves, as a game master gets them. With `numbers`, only those. */
export const collectMissions = async (call, numbers) => {
    const parts = {};

    for (const name of Object.keys(MISSION_PARTS)) {
        parts[name] = await collectPages(call, name, numbers);
    }

    return assembleMissions(parts).map((mission) => missionFor({role: 'gameMaster'}, mission));
};
