const TIMEOUT_MS = 10000;

/** `send({to, subject, text})` over SMTP, or null where none is set up. */
export const createMailer = ({mail}) =>
    mail && {
        send: async ({to, ...message}) => {
            const {default: nodemailer} = await import('nodemailer');
            const transport = nodemailer.createTransport({
                url: mail.url,
                connectionTimeout: TIMEOUT_MS,
                greetingTimeout: TIMEOUT_MS,
                socketTimeout: TIMEOUT_MS,
            });

            // As an object, the address is not read as a list with other recipients in it.
            await transport.sendMail({from: mail.from, to: {name: '', address: to}, ...message});
        },
    };
