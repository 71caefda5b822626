import {zipSync} from 'fflate';

export const POINT = {type: 'Point', coordinates: [9.52, 47.1]};

export const AREA = {
    type: 'Polygon',
    coordinates: [
        [
            [9.5, 47.1],
            [9.6, 47.1],
            [9.6, 47.2],
            [9.5, 47.1],
        ],
    ],
};

export const kmlOf = (content) => `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;

export const placemarkAt = (name, coordinates = '9.52,47.1') =>
    `<Placemark><name>${name}</name><Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;

export const overlayOf = (href, place = '<LatLonBox><north>47.11</north><south>47.1</south><east>9.53</east><west>9.52</west></LatLonBox>') =>
    `<GroundOverlay><name>Site map</name><Icon><href>${href}</href></Icon>${place}</GroundOverlay>`;

export const geoJsonOf = (features, rest) =>
    JSON.stringify({type: 'FeatureCollection', features: features.map((each) => ({type: 'Feature', ...each})), ...rest});

export const zipOf = (files) => Buffer.from(zipSync(Object.fromEntries(Object.entries(files).map(([name, content]) => [name, Buffer.from(content)]))));

/** `file` is its content, or `{name, content}`. */
export const importFile = (client, eventId, file, query = '', headers = {}) => {
    const {name = 'upload', content = file} = file;
    const form = new FormData();

    form.append('file', new Blob([content]), name);

    return client.post(`/events/${eventId}/layers/import?${query}`, form, headers);
};
