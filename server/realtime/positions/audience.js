import {sees} from '../../../rules/access.js';
import {packBatch} from '../../../rules/positionBatch.js';
import {linkOf} from '../link.js';

const BATCH_BYTES = 2500;
const FIX_BYTES = 9;
const MEMBER_BYTES = 23;
const FRAME_BYTES = 26;
// Beyond this a new snapshot is used, which is paced to the link, so that clears cannot hold up mission events.
const MOST_CLEARS = 100;

const takeFrom = (people, budget, bytesOf) => {
    const taken = [];

    for (const person of people) {
        if (budget.bytes <= 0) {
            break;
        }
        budget.bytes -= bytesOf(person);
        people.delete(person);
        taken.push(person);
    }

    return taken;
};

/** People that someone has yet to hear of. It holds each person once and no positions, so it cannot outgrow the event. */
class News {
    strangers = new Set();
    moved = new Set();

    get isEmpty() {
        return this.strangers.size === 0 && this.moved.size === 0;
    }

    introduce(person) {
        this.moved.delete(person);
        this.strangers.add(person);
    }

    move(person) {
        if (!this.strangers.has(person)) {
            this.moved.add(person);
        }
    }

    drop(person) {
        this.strangers.delete(person);
        this.moved.delete(person);
    }

    /** One batch's worth, longest waiting first. */
    take() {
        const budget = {bytes: BATCH_BYTES};

        return {
            strangers: takeFrom(this.strangers, budget, ({member}) => FIX_BYTES + MEMBER_BYTES + Buffer.byteLength(member.callsign)),
            moved: takeFrom(this.moved, budget, () => FIX_BYTES),
        };
    }
}

/**
 * The open maps that see the same people: the staff's, a faction's generals' or its players'. Each audience numbers its own slots, so a gap counts no one else's people.
 * Viewers that keep up share each batch. One that does not is owed names, and gets their newest positions when its link has room.
 */
export class Audience {
    static #made = 0;
    #slots = new Map();
    #nextSlot = 0;
    #news = new News();
    #viewers = new Map();
    // Each starts on another tick, so that the factions' crowds are not all written to at once.
    #ticks = Audience.#made++;

    constructor({eventId, viewpoint, people, ticksPerBatch, emitTo, isPaused}) {
        Object.assign(this, {eventId, viewpoint, ticksPerBatch, emitTo, isPaused});
        for (const person of people) {
            if (this.#shows(person)) {
                this.#slots.set(person, this.#nextSlot++);
            }
        }
    }

    get isEmpty() {
        return this.#viewers.size === 0;
    }

    #shows(person) {
        return person.fix !== null && sees(this.viewpoint, 'positions', person.member.factionId);
    }

    #send(viewers, {strangers, moved}) {
        const entryOf = (person, member) => ({slot: this.#slots.get(person), fix: person.fix, member});
        const batch = packBatch([...strangers.map((person) => entryOf(person, person.member)), ...moved.map((person) => entryOf(person))]);
        const bytes = Buffer.byteLength(batch) + FRAME_BYTES;

        this.emitTo(viewers, 'position:update', batch);
        viewers.forEach(({link}) => link.count(bytes));
    }

    #catchUp(viewer) {
        while (!viewer.owed.isEmpty && !this.isPaused() && viewer.link.hasRoom()) {
            this.#send([viewer], viewer.owed.take());
        }
        if (!viewer.synced && viewer.owed.strangers.size === 0) {
            viewer.synced = true;
            viewer.socket.emit('position:synced', {eventId: this.eventId});
        }
    }

    #startSnapshot(viewer) {
        viewer.synced = false;
        viewer.owed = new News();
        this.#slots.forEach((_slot, person) => viewer.owed.introduce(person));
        viewer.socket.emit('position:snapshot', {eventId: this.eventId, viewer: viewer.viewpoint});
        this.#catchUp(viewer);
    }

    add(socket, viewpoint) {
        const link = linkOf(socket);
        const viewer = {socket, link, viewpoint, owed: null, synced: false};

        this.#viewers.set(socket, viewer);
        link.onRoom = () => this.#catchUp(viewer);
        this.#startSnapshot(viewer);
    }

    remove(socket) {
        this.#viewers.get(socket).link.onRoom = null;
        this.#viewers.delete(socket);
    }

    noteMove(person) {
        if (this.#slots.has(person)) {
            this.#news.move(person);
        } else if (this.#shows(person)) {
            this.#slots.set(person, this.#nextSlot++);
            this.#news.introduce(person);
        }
    }

    /** For people who were cleared, or whose name, role or side changed. Whoever drops out of view is cleared at once. */
    noteChanges(people) {
        const gone = people.filter((person) => !this.#shows(person) && this.#slots.delete(person));
        const viewers = gone.length > 0 ? [...this.#viewers.values()] : [];

        for (const person of people.filter((each) => this.#shows(each))) {
            this.noteMove(person);
            this.#news.introduce(person);
        }
        gone.forEach((person) => this.#news.drop(person));
        if (gone.length > MOST_CLEARS) {
            viewers.forEach((viewer) => this.#startSnapshot(viewer));

            return;
        }
        for (const person of gone) {
            viewers.forEach(({owed}) => owed.drop(person));
            this.emitTo(viewers, 'position:clear', {eventId: this.eventId, membershipId: person.member.membershipId});
        }
    }

    tick() {
        this.#ticks += 1;
        if (this.#ticks % this.ticksPerBatch === 0) {
            this.#sendBatches();
        }
    }

    #sendBatches() {
        while (!this.#news.isEmpty) {
            const news = this.#news.take();
            const keepingUp = [];

            for (const viewer of this.#viewers.values()) {
                if (viewer.owed.isEmpty && viewer.link.hasRoom()) {
                    keepingUp.push(viewer);
                } else {
                    news.strangers.forEach((person) => viewer.owed.introduce(person));
                    news.moved.forEach((person) => viewer.owed.move(person));
                }
            }
            this.#send(keepingUp, news);
        }
        this.#viewers.forEach((viewer) => this.#catchUp(viewer));
    }
}
