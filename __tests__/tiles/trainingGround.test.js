import {readFileSync} from 'node:fs';
import {covers} from '../../tiles/boxes.js';
import {TRAINING_GROUND_PATH} from '../../tiles/library.js';
import {LANDMARKS, TRAINING_BBOX} from '../../tiles/trainingGround/landmarks.js';
import {distanceToCorner, featuresIn, openBytes} from '../support/tiles.js';

const bytes = readFileSync(TRAINING_GROUND_PATH);
const archive = openBytes(bytes);
const features = await featuresIn(archive);

test('the bundled map is small, says that it is fictional, and covers the box that the demo uses', async () => {
    const {minLon, minLat, maxLon, maxLat} = await archive.getHeader();

    expect(bytes.length).toBeLessThan(500 * 1024);
    expect(await archive.getMetadata()).toMatchObject({fictional: true, attribution: expect.stringMatching(/fictional/i)});
    expect(covers([minLon, minLat, maxLon, maxLat], TRAINING_BBOX)).toBe(true);
});

test('it has woods, tracks, a stream, a village, bunkers and hills', () => {
    expect(features.flatMap(({kind, kind_detail: detail}) => [kind, detail])).toEqual(
        expect.arrayContaining(['forest', 'track', 'stream', 'village', 'building', 'bunker', 'fence', 'peak', 'contour', 'shadow']),
    );
});

test.each(Object.values(LANDMARKS))('$name is where the landmarks say', ({name, ...place}) => {
    expect(
        distanceToCorner(
            features.filter((feature) => feature.name === name),
            place,
        ),
    ).toBeLessThan(30);
});
