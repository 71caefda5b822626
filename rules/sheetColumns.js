// The columns of a mission sheet, in the order of an export.
export const MISSION_COLUMNS = ['number', 'title', 'faction', 'points', 'briefing'];
export const OBJECTIVE_COLUMNS = ['objective', 'lat', 'lng', 'radius', 'check'];

/** These are named as the mission's fields are. */
export const TIMETABLE_COLUMNS = ['offerAt', 'dueAt', 'verifyWhen', 'contest', 'staffNote'];

/** What an import reads. `place` holds in one cell what `lat` and `lng` hold in two. */
export const SHEET_COLUMNS = [...MISSION_COLUMNS, ...OBJECTIVE_COLUMNS, 'place', ...TIMETABLE_COLUMNS];
