const TIMEOUT_MS = 10000;

const openTransport = async (url) => {
    const {default: nodemailer} = await import('nodemailer');

    return nodemailer.createTransport({url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS});
};

/** `send({to, subject, text})` over SMTP, and `check()`, which only connects and logs in. Null where no mail is set up. */
export const createMailer = ({mail}) =>
    mail && {
        // As an object, the address is not read as a list with other recipients in it.
        send: async ({to, ...message}) => (await openTransport(mail.url)).sendMail({from: mail.from, to: {name: '', address: to}, ...message}),
        check: async () => (await openTransport(mail.url)).verify(),
    };
