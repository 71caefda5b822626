import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {until} from './live.js';

const PLAIN = {authOptional: true, disabledCommands: ['STARTTLS']};

/** A real SMTP server that refuses addresses which start with "full". `options` go to smtp-server. */
export const startMailServer = async (options = PLAIN) => {
    const inbox = [];
    const smtp = new SMTPServer({
        disableReverseLookup: true,
        onRcptTo: ({address}, _session, done) => done(address.startsWith('full') ? new Error('Mailbox full') : null),
        onData: async (stream, {envelope, secure, user}, done) => {
            inbox.push({to: envelope.rcptTo.map(({address}) => address).join(), source: await text(stream), secure, user});
            done();
        },
        ...options,
    });

    // A client that refuses the certificate hangs up in the handshake.
    smtp.on('error', () => {});
    await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));

    const {port} = smtp.server.address();

    /** Waits for a message to this address with these words, takes it out and gives its code. */
    const nextCode = async (email, words) => {
        const indexOf = () => inbox.findIndex(({to, source}) => to === email && source.includes(words));

        await until(() => indexOf() >= 0);

        const [{source}] = inbox.splice(indexOf(), 1);

        return /^(\w{4}-){2}\w{4}/m.exec(source)[0];
    };

    return {inbox, port, url: `smtp://127.0.0.1:${port}`, nextCode, close: () => new Promise((resolve) => smtp.close(resolve))};
};
