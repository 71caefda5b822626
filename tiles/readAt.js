import {MapError} from './mapError.js';

/** Exactly `length` bytes of an open file. */
export const readAt = async (file, offset, length) => {
    const {buffer, bytesRead} = await file.read(Buffer.allocUnsafeSlow(length), 0, length, offset);

    if (bytesRead < length) {
        throw new MapError('The file is cut off.', {kind: 'cutOff'});
    }

    return buffer;
};
