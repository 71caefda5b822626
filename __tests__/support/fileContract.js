/** Puts a `device.files` through its paces. It uses nothing from outside itself, so that it can also run inside a page. */
export const workWithFiles = async (files) => {
    const read = (path, range) => files.read(path, range).then((bytes) => bytes && Array.from(bytes));

    await files.write('user/maps/field.part', new Uint8Array([9, 9, 9, 9]));
    await files.write('user/maps/field.part', new Uint8Array([0, 1, 2, 3]).subarray(1));
    await files.append('user/maps/field.part', new Uint8Array([4, 255]));
    await files.append('user/maps/field', new Uint8Array([7]));
    await files.move('user/maps/field.part', 'user/maps/field');
    await files.write('user/photo', new Uint8Array([8]));
    await files.write('user2/photo', new Uint8Array([6]));

    const answers = {
        moveOfMissing: await files.move('user/none', 'user/maps/field').catch(() => 'throws'),
        whole: await read('user/maps/field'),
        size: await files.size('user/maps/field'),
        acrossAppends: await read('user/maps/field', {offset: 2, length: 2}),
        pastTheEnd: await read('user/maps/field', {offset: 4, length: 100}),
        atTheEnd: await read('user/maps/field', {offset: 5, length: 1}),
        missing: [await read('user/maps/field.part'), await files.size('user/maps/field.part'), await files.list('nowhere')],
        listed: (await files.list('user')).sort(),
        hasRoom: (await files.freeBytes()) > 0,
    };

    await files.remove('user');
    await files.remove('user');

    return {...answers, afterRemoval: [await files.list('user'), await read('user2/photo')]};
};

export const FILE_ANSWERS = {
    moveOfMissing: 'throws',
    whole: [1, 2, 3, 4, 255],
    size: 5,
    acrossAppends: [3, 4],
    pastTheEnd: [255],
    atTheEnd: [],
    missing: [null, null, []],
    listed: ['maps', 'photo'],
    hasRoom: true,
    afterRemoval: [[], [6]],
};
