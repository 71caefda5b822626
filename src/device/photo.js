const LONGEST_EDGE_PX = 1600;
const AIM_BYTES = 350000;
const LIMIT_BYTES = 2000000;
const QUALITIES = [80, 65, 50, 35];

export const fitPhoto = ({width, height}) => {
    const scale = Math.min(1, LONGEST_EDGE_PX / Math.max(width, height));

    return {width: Math.round(width * scale), height: Math.round(height * scale)};
};

/** Lowers the quality until the JPEG is small enough for one bar of signal. `encode(quality)` gives its bytes. */
export const compressPhoto = async (encode) => {
    let bytes;

    for (const quality of QUALITIES) {
        bytes = await encode(quality);

        if (bytes.length <= AIM_BYTES) {
            break;
        }
    }

    if (bytes.length > LIMIT_BYTES) {
        throw new Error('The photo is too large');
    }

    return bytes;
};
