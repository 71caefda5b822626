import {buffer} from 'node:stream/consumers';
import {promisify} from 'node:util';
import yauzl from 'yauzl';
import {brokenZip, lockedZip, tooManyZipEntries, unpacksTooLarge} from '../../rules/problems/archives.js';
import {Problem} from '../../rules/problems/problem.js';
import {LIMITS} from '../../rules/terms.js';

const MOST_ENTRIES = 10000;

export const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09;

/** What one upload may unpack to. Zips inside a zip share it. */
export const unzipBudget = () => ({bytes: LIMITS.unpackedBytes, entries: MOST_ENTRIES});

const listEntries = (zip) =>
    new Promise((resolve, reject) => {
        const entries = [];

        zip.on('entry', (entry) => {
            entries.push(entry);
            zip.readEntry();
        });
        zip.on('end', () => resolve(entries));
        zip.on('error', reject);
        zip.readEntry();
    });

const unzip = async (bytes, wanted, budget) => {
    const zip = await promisify(yauzl.fromBuffer)(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength), {lazyEntries: true});

    budget.entries -= zip.entryCount;
    if (budget.entries < 0) {
        throw tooManyZipEntries({limit: MOST_ENTRIES});
    }

    const entries = await listEntries(zip);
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
        files.set(entry.fileName, await buffer(await promisify(zip.openReadStream).call(zip, entry)));
    }

    return files;
};

/** The wanted files of a zip, as a Map from name to bytes. An oversized zip is refused before anything is unpacked. */
export const unzipBounded = (bytes, {wanted = () => true, budget = unzipBudget()} = {}) =>
    unzip(bytes, wanted, budget).catch((error) => {
        throw error instanceof Problem ? error : brokenZip();
    });
