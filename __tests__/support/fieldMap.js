// A map other than the bundled one, built by the real command, so that only a downloaded region can draw it offline.
import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {FIELD} from './seed.js';

const REACH = 0.04;

export const FIELD_BBOX = [FIELD.lng - REACH, FIELD.lat - REACH, FIELD.lng + REACH, FIELD.lat + REACH];

/** A forest with a peak in the middle, and tracks that zigzag irregularly, since regular ones would compress to nothing. */
export const osmOf = (trackCount, seed) => {
    const [west, south, east, north] = FIELD_BBOX;
    const nodes = [];
    const ways = [];
    let state = seed;

    const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
    const node = (lng, lat, tags = '') => nodes.push(`<node id="${nodes.length + 1}" lon="${lng.toFixed(7)}" lat="${lat.toFixed(7)}">${tags}</node>`);
    const way = (ids, key, value) =>
        ways.push(`<way id="${ways.length + 1}">${ids.map((id) => `<nd ref="${id}"/>`).join('')}<tag k="${key}" v="${value}"/></way>`);

    way([node(west, south), node(east, south), node(east, north), node(west, north), 1], 'landuse', 'forest');
    node(FIELD.lng, FIELD.lat + 0.001, '<tag k="natural" v="peak"/><tag k="name" v="Hochkopf"/>');
    for (let track = 0; track < trackCount; track++) {
        const lat = south + (2 * REACH * (track + 0.5)) / trackCount;
        const ids = Array.from({length: 400}, (_, step) => node(west + (2 * REACH * (step + random())) / 400, lat + (random() - 0.5) * 0.0004));

        way(ids, 'highway', 'track');
    }

    return `<osm version="0.6"><bounds minlon="${west}" minlat="${south}" maxlon="${east}" maxlat="${north}"/>${nodes.join('')}${ways.join('')}</osm>`;
};

/** Builds the map into a new folder, to serve as `tilesDir`. Another `seed` gives other tiles for the same place. */
export const buildFieldMap = async ({trackCount = 60, seed = 1} = {}) => {
    const folder = await mkdtemp(join(tmpdir(), 'field-map-'));
    const [osm, file] = [join(folder, 'field.osm'), join(folder, 'field.pmtiles')];

    await writeFile(osm, osmOf(trackCount, seed));
    await promisify(execFile)(process.execPath, ['server/cli.js', 'tiles', '--osm', osm, '--out', file]);

    return {folder, file, remove: () => rm(folder, {recursive: true, force: true})};
};

export const tileAt = ({lat, lng}, z) => ({
    z,
    x: Math.floor(((lng + 180) / 360) * 2 ** z),
    y: Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z),
});

/** `files` are the form's parts, as `{file, elevation}`: bytes, or a File where its name matters. */
export const postMap = (client, eventId, files, query = '', headers = {}) => {
    const form = new FormData();

    Object.entries(files).forEach(([field, content]) => form.append(field, content instanceof File ? content : new File([content], 'upload')));

    return client.post(`/events/${eventId}/map?${query}`, Object.keys(files).length > 0 ? form : undefined, headers);
};
