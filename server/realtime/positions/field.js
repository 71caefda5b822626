import {isDeepStrictEqual} from 'node:util';
import {freshnessOf, nextFix, sharingLapsesAt} from '../../../rules/positions.js';
import {Allowance} from '../allowance.js';
import {BoundsWatch} from './boundsWatch.js';

// Clients send every 5 s at most. The burst lets through a tracker's backlog, or updates that a stalled link delivers at once.
const POSITION_LIMIT = {burst: 30, perSecond: 2};

const memberOf = ({id, callsign, role, rank, specialRole, factionId}) => ({membershipId: id, callsign, role, rank, specialRole, factionId});

const storedFixOf = ({lat, lng, accuracyM, recordedAt}) => (lat === null ? null : {lat, lng, accuracyM, recordedAt, replaceableFrom: recordedAt});

/** Everyone in one event whose sharing is on, each with their latest fix or none. */
export class Field {
    people = new Map();
    audiences = new Map();
    bounds = new BoundsWatch();
    // Whose latest fix the other nodes, and the database, have yet to get.
    untold = new Set();
    unsaved = new Set();
    unsavedSince = 0;
    #byUser = new Map();

    constructor(eventId) {
        this.eventId = eventId;
    }

    personOf({userId, membershipId}) {
        return userId ? this.#byUser.get(userId) : this.people.get(membershipId);
    }

    /** Keeps the fix unless a newer one is known, and says whether it did. */
    move(person, fix) {
        const kept = nextFix(person.fix, fix);

        if (!kept) {
            return false;
        }
        this.bounds.noteMove(person, kept);
        person.fix = kept;
        for (const audience of this.audiences.values()) {
            audience.noteMove(person);
        }

        return true;
    }

    isQuiet(now) {
        return [...this.people.values()].every(({fix}) => fix === null || freshnessOf(fix.recordedAt, now) === 'hidden');
    }

    markUnsaved(person) {
        if (this.unsaved.size === 0) {
            this.unsavedSince = performance.now();
        }
        this.unsaved.add(person);
    }

    #drop(person) {
        person.fix = null;
        this.people.delete(person.member.membershipId);
        this.#byUser.delete(person.userId);
        this.bounds.forget(person);
        this.untold.delete(person);
        this.unsaved.delete(person);
    }

    #admit(row) {
        const {userId, sharingSince} = row;
        const person = {member: memberOf(row), userId, sharingSince, fix: null, previousFix: null, allowance: new Allowance(POSITION_LIMIT)};

        this.people.set(row.id, person);
        if (userId) {
            this.#byUser.set(userId, person);
        }

        return person;
    }

    /** Brings the listed memberships in line with `rows`, which are those that share according to the database. */
    reconcile(membershipIds, rows) {
        const stored = new Map(rows.map((row) => [row.id, row]));
        // A different `sharingSince` means that sharing was off in between, and the position from before must go.
        const changed = membershipIds
            .map((id) => this.people.get(id))
            .filter((person) => person && person.sharingSince !== stored.get(person.member.membershipId)?.sharingSince);

        changed.forEach((person) => this.#drop(person));
        for (const row of rows) {
            const known = this.people.get(row.id);

            if (known && !isDeepStrictEqual(known.member, memberOf(row))) {
                known.member = memberOf(row);
                changed.push(known);
            }
        }
        this.audiences.forEach((audience) => audience.noteChanges(changed));
        for (const row of rows) {
            const person = this.people.get(row.id) ?? this.#admit(row);
            const fix = storedFixOf(row);

            person.lapsesAt = sharingLapsesAt(row.endsAt, row.sharingSince);
            if (fix && (person.fix === null || fix.recordedAt > person.fix.recordedAt)) {
                this.move(person, fix);
            }
        }
    }
}
