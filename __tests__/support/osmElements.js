// Every element of an .osm.pbf file in one form, as our reader and as osm-pbf-parser-node see it.
import {createOSMStream} from 'osm-pbf-parser-node';
import {openPbf} from '../../tiles/osm/pbfFile.js';

const nodeOf = (id, lat, lng, tags) => ({id, lat: Math.round(lat * 1e7) + 0, lng: Math.round(lng * 1e7) + 0, tags: {...tags}});

export const readWithOurs = async (path) => {
    const extract = await openPbf(path);
    const elements = [];
    const visitor = {
        nodes: ({ids, lats, lngs, tagsAt}) => ids.forEach((id, i) => elements.push(nodeOf(id, lats[i], lngs[i], tagsAt(i)))),
        way: (way) => {
            const {values, length} = way.nodeIds();

            elements.push({id: way.id(), nodeIds: [...values.subarray(0, length)], tags: way.tags()});
        },
        relation: (relation) => elements.push({id: relation.id(), ways: relation.ways(), tags: relation.tags()}),
    };

    await extract
        .scan(
            extract.blocks,
            () => visitor,
            () => {},
        )
        .finally(extract.close);

    return elements;
};

export const readWithOracle = async (path) => {
    const elements = [];

    for await (const {type, id, lat, lon, refs = [], members = [], tags = {}} of createOSMStream(path)) {
        const ways = members.filter((member) => member.type === 'way').map(({ref, role}) => ({id: ref, role}));

        if (type) {
            elements.push(type === 'node' ? nodeOf(id, lat, lon, tags) : {id, ...(type === 'way' ? {nodeIds: refs} : {ways}), tags: {...tags}});
        }
    }

    return elements;
};
