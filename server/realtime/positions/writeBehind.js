import {purgeDeletedRows} from '../../database/index.js';
import {pauseBetweenSteps} from '../../database/pages.js';
import {savePositions} from '../../database/positions.js';

// A few positions are on disk within a second. A crowd waits longer, so that the cost of saving stays a small share of the work.
const WAIT_MS_PER_POSITION = 50;
const LONGEST_WAIT_MS = 15000;
const RETRY_AFTER_MS = 5000;
// A save holds the event's lock, which a general's answer also needs.
const POSITIONS_PER_SAVE = 500;

export const reportOf = ({member, sharingSince, fix}) => ({membershipId: member.membershipId, sharingSince, fix});

/** Copies positions from memory to the database, so that a restart does not empty the map. */
export const createWriteBehind = (context) => {
    const running = new Map();

    const save = async (field) => {
        const people = [...field.unsaved];
        const reports = people.map(reportOf);

        field.unsaved.clear();
        try {
            for (let start = 0; start < reports.length; start += POSITIONS_PER_SAVE) {
                await pauseBetweenSteps();
                await savePositions(context, field.eventId, reports.slice(start, start + POSITIONS_PER_SAVE));
            }
            // Otherwise SQLite's log would hold a track.
            await purgeDeletedRows(context);
        } catch (err) {
            context.log.warn({err}, 'Positions could not be saved, and stay in memory');
            people.filter((person) => person.fix !== null).forEach((person) => field.markUnsaved(person));
            field.unsavedSince = performance.now() + RETRY_AFTER_MS;
        }
    };

    const isDue = ({unsaved, unsavedSince}) => performance.now() - unsavedSince >= Math.min(LONGEST_WAIT_MS, unsaved.size * WAIT_MS_PER_POSITION);

    const saveWhere = (fields, shouldSave) => {
        for (const field of fields.values()) {
            if (field.unsaved.size > 0 && !running.has(field) && shouldSave(field)) {
                running.set(
                    field,
                    save(field).then(() => running.delete(field)),
                );
            }
        }

        return Promise.all(running.values());
    };

    return {
        saveDue: (fields) => saveWhere(fields, isDue),
        saveAll: async (fields) => {
            await Promise.all(running.values());
            await saveWhere(fields, () => true);
        },
    };
};
