import {Readable} from 'node:stream';
import yauzl from 'yauzl';
import {brokenZip, lockedZip, tooManyZipEntries, unpacksTooLarge} from '../../rules/problems/archives.js';
import {Problem} from '../../rules/problems/problem.js';
import {LIMITS} from '../../rules/terms.js';

const MOST_ENTRIES = 10000;

export const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09;

/** What one upload may unpack to. Zips inside a zip share it. */
export const unzipBudget = () => ({bytes: LIMITS.unpackedBytes, entries: MOST_ENTRIES});

const unzip = async (bytes, wanted, budget) => {
    const zip = await yauzl.fromBufferPromise(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));

    budget.entries -= zip.entryCount;
    if (budget.entries < 0) {
        throw tooManyZipEntries({limit: MOST_ENTRIES});
    }

    const entries = await Readable.from(zip.eachEntry()).toArray();
    const files = new Map();

    // Trusting the declared sizes is safe, because yauzl stops reading an entry that outgrows its own.
    budget.bytes -= entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
    if (budget.bytes < 0) {
        throw unpacksTooLarge();
    }
    for (const entry of entries.filter(({fileName}) => !fileName.endsWith('/') && wanted(fileName))) {
        if (entry.isEncrypted()) {
            throw lockedZip();
        }
        files.set(entry.fileName, Buffer.concat(await (await zip.openReadStreamPromise(entry)).toArray()));
    }

    return files;
};

/** The wanted files of a zip, as a Map from name to bytes. An oversized zip is refused before anything is unpacked. */
export const unzipBounded = (bytes, {wanted = () => true, budget = unzipBudget()} = {}) =>
    unzip(bytes, wanted, budget).catch((error) => {
        throw error instanceof Problem ? error : brokenZip();
    });
