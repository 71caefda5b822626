const TIMEOUT_MS = 10000;
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

/** Nodemailer would send the login in the clear to a server that offers no STARTTLS, or whose offer someone removed on the way. */
export const protectLogin = (smtpUrl) => {
    const url = new URL(smtpUrl);

    if (url.username && !THIS_MACHINE.includes(url.hostname) && !url.searchParams.has('requireTLS')) {
        url.searchParams.set('requireTLS', 'true');
    }

    return url.href;
};

const openTransport = async (url) => {
    const {default: nodemailer} = await import('nodemailer');

    return nodemailer.createTransport({url: protectLogin(url), connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS});
};

/** `send({to, subject, text})` over SMTP, and `check()`, which only connects and logs in. Null where no mail is set up. */
export const createMailer = ({mail}) =>
    mail && {
        // As an object, the address is not read as a list with other recipients in it.
        send: async ({to, ...message}) => (await openTransport(mail.url)).sendMail({from: mail.from, to: {name: '', address: to}, ...message}),
        check: async () => (await openTransport(mail.url)).verify(),
    };
