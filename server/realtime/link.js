// A write returns at once on a slow link too, because the kernel and proxies hold megabytes, and a mission event would wait behind them.
// So bulk traffic is counted until the far end has it. Every WebSocket client answers a ping, in order and without help from its program.

// With one batch on top, this is under two seconds at 64 kbit/s.
const WINDOW_BYTES = 12000;
const PING_AFTER_BYTES = WINDOW_BYTES / 2;
const GIVE_UP_AFTER_MS = 5000;

/** How many bytes of bulk traffic are still on their way down one socket. `onRoom` is called when more may follow. */
class Link {
    onRoom = null;
    #sent = 0;
    #pinged = 0;
    #arrived = 0;
    #pingedAt = 0;
    #answersPings = false;

    constructor(socket) {
        this.webSocket = socket.conn.transport.socket;
        this.webSocket.on('pong', (payload) => {
            const arrived = Number(payload.toString());

            if (arrived > this.#arrived && arrived <= this.#pinged) {
                this.#arrived = arrived;
                this.#answersPings = true;
                this.onRoom?.();
            }
        });
    }

    hasRoom() {
        // A client or proxy that swallows pings still gets a window's worth now and then.
        if (!this.#answersPings && performance.now() - this.#pingedAt > GIVE_UP_AFTER_MS) {
            this.#arrived = this.#pinged;
        }

        return this.#sent - this.#arrived < WINDOW_BYTES && this.webSocket.bufferedAmount < WINDOW_BYTES;
    }

    count(bytes) {
        this.#sent += bytes;
        if (this.#sent - this.#pinged >= PING_AFTER_BYTES) {
            this.#pinged = this.#sent;
            this.#pingedAt = performance.now();
            // Engine.IO holds back all but the first write of a turn, and the ping must follow them.
            setImmediate((mark) => this.webSocket.ping(mark), String(this.#sent));
        }
    }
}

const links = new WeakMap();

export const linkOf = (socket) => links.get(socket) ?? links.set(socket, new Link(socket)).get(socket);
