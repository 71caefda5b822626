import {getEncoding} from 'encoding-sniffer';

const WHITE_SPACE = Buffer.from(' \t\r\n');

/** The encoding that a file's first bytes declare, else UTF-8. Exporters on the web often put an empty line before the declaration. */
export const encodingOf = (bytes) => {
    const start = bytes.findIndex((byte) => !WHITE_SPACE.includes(byte));

    return getEncoding(bytes.subarray(Math.max(0, start)), {defaultEncoding: 'utf-8'});
};
