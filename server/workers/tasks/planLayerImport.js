import {randomUUID} from 'node:crypto';
import {layerFeatures} from '../../../rules/collections/layerFeatures.js';
import {textFor} from '../../collections/records.js';
import {groupIntoPages, idsOf, STEP_SIZE} from '../../database/pages.js';
import {describeShapes, planImport} from '../../layerImport/plan.js';
import {readUploadedMap} from '../../layerImport/readUploadedMap.js';
import {asEarlier, countRecognised} from '../../layerImport/replacing.js';
import {collectPages} from '../pages.js';
import {unpackProblem} from '../problems.js';

// As bytes, which cost the main thread no more than a copy and give its garbage collector nothing to do.
const handOver = async (call, pages, textOf) => {
    for (const page of pages) {
        await call('page', new TextEncoder().encode(textOf(page)));
    }
};

const preview = async (call, {shapes, earlier, target, membership}) => {
    const beside = !target.choice.replace && planImport(shapes, target, []);
    // A file that fits only in place of its earlier self must still get as far as that offer.
    const keepsEarlier = beside && (earlier.length === 0 || (await call('fits', beside.growth)));
    const {planned, growth} = keepsEarlier ? beside : planImport(shapes, target, earlier);

    await handOver(call, groupIntoPages(planned), (page) => page.map(({row}) => textFor(layerFeatures, membership, row)).join(','));

    return {growth, earlier: {count: earlier.length, recognised: earlier.length && countRecognised(earlier, shapes)}};
};

// A step's rows then lie together in each index of ids, so that it writes a few blocks to the disk and not one for each row.
const inOrderOfIds = (items) => items.toSorted((one, other) => (one.id < other.id ? -1 : 1));

const prepareSteps = async (call, {shapes, earlier, target}) => {
    // A file with nothing to import must not wipe what an earlier one brought.
    const {planned, replaced, growth} = planImport(shapes, target, shapes.length > 0 ? earlier : []);
    const items = planned.map((item) => ({...item, id: randomUUID()}));

    await handOver(call, groupIntoPages(inOrderOfIds(items), STEP_SIZE), (page) => JSON.stringify(page.map(({id, row}) => ({id, ...row}))));

    return {growth, ids: idsOf(items), replacedIds: idsOf(replaced), pictureIds: planned.flatMap(({row}) => row.pictureId ?? [])};
};

/** Hands over pages: of a preview, its features as the member gets them, and else the rows for each step. */
export default async ({name, bytes, isPreview, target, membership, ...options}, call) => {
    const preparePictures = async (pictures) =>
        (await call('preparePictures', pictures)).map((picture) => (picture.reason ? {reason: unpackProblem(picture.reason)} : picture));

    const {shapes, skipped, unplacedPicture} = await readUploadedMap({name, bytes}, {...options, preparePictures});
    const earlier = isPreview || target.choice.replace ? (await collectPages(call, 'earlier')).map(asEarlier) : [];
    const plan = await (isPreview ? preview : prepareSteps)(call, {shapes, earlier, target, membership});

    return {...plan, unplacedPicture, summary: {skipped, ...describeShapes(shapes, options.language)}};
};
