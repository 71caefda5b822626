import {createReadStream, createWriteStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {union} from '../boxes.js';
import {counting, localFile, signatureOf} from '../inputFile.js';
import {MapError} from '../mapError.js';
import {openPbf} from './pbfFile.js';
import {encodePbf} from './pbfWriter.js';
import {parseOsmXml} from './xml.js';

// Zip, bzip2 and 7-Zip.
const OTHER_PACKINGS = ['PK', 'BZh', '7z'];

/** Opens an extract in any of its forms. XML is parsed once, into PBF, since an extract is read more than once. */
export const openExtract = async (source, job) => {
    const {path} = await localFile(source, job);
    const signature = await signatureOf(path);

    if (signature.startsWith('\0\0\0')) {
        return openPbf(path);
    }
    if (OTHER_PACKINGS.some((start) => signature.startsWith(start))) {
        throw new MapError('The extract is packed. Unpack it first.', {kind: 'packed'});
    }

    const converted = join(job.scratch, 'converted.osm.pbf');
    const bounds = [];

    await pipeline(
        createReadStream(path),
        counting((await stat(path)).size, job.stage('Reading XML')),
        (chunks) => parseOsmXml(chunks, (bbox) => bounds.push(bbox)),
        encodePbf,
        createWriteStream(converted),
    );

    return {...(await openPbf(converted)), bbox: bounds.length > 0 ? bounds.reduce(union) : null};
};
