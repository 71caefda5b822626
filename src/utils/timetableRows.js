import {isUnderWay} from '../../rules/missionList';
import {isOver} from './rounds';

const MINUTE_MS = 60000;
const SECTIONS = ['late', 'running', 'next'];

export const hasTimes = ({offerAt, dueAt}) => Boolean(offerAt || dueAt);

/** Where a time that is not set yet counts from: the coming whole minute, or the event's start if that is later. */
export const earliestStart = (event, now) => Math.max(Math.ceil(now / MINUTE_MS) * MINUTE_MS, event.state === 'draft' ? Date.parse(event.startsAt) : 0);

/** The next time that matters for a mission, if it has one. */
export const nextTimeOf = ({status, offerAt, dueAt}) => (status === 'planned' && offerAt) || dueAt || null;

const sectionOf = (mission, now) => {
    const time = nextTimeOf(mission);

    if (isOver(mission)) {
        return null;
    }
    // A declined mission is never offered again by itself, so it holds the timetable up.
    if (Date.parse(time) <= now || (mission.status === 'declined' && hasTimes(mission))) {
        return 'late';
    }

    return isUnderWay(mission) ? 'running' : time && 'next';
};

/** `[{section, missions}]` for what is late, running and next, each by its time. Those with no time come last. */
export const timetableSections = (missions, now) => {
    const rows = missions
        .map((mission) => ({mission, section: sectionOf(mission, now), at: Date.parse(nextTimeOf(mission)) || Infinity}))
        .sort((one, other) => one.at - other.at || one.mission.number - other.mission.number);

    return SECTIONS.map((section) => ({section, missions: rows.filter((row) => row.section === section).map(({mission}) => mission)}));
};

/** How long until a mission moves to another section. */
export const msToNextTime = (missions, now) => Math.min(...missions.map((mission) => Date.parse(nextTimeOf(mission)) - now).filter((ms) => ms > 0));
