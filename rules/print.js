export const PAPERS = ['a4', 'letter'];

/** The parts of the print pack, in the order of its pages. */
export const PRINT_PARTS = ['posters', 'orders', 'timetable', 'checkpoints', 'map'];

/** These carry codes, which do not work in an ended event. */
export const PARTS_WITH_CODES = ['posters', 'orders'];

export const printableParts = (event) => PRINT_PARTS.filter((part) => event.state !== 'ended' || !PARTS_WITH_CODES.includes(part));
