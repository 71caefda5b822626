// Numbers, ids and words as short text. Text crosses Socket.IO in one frame where bytes take two, and Hermes needs no TextDecoder for it.

// The 92 printable ASCII characters that JSON does not escape, less the space.
const DIGITS = Array.from({length: 94}, (_, index) => String.fromCharCode(33 + index)).filter((character) => !'"\\'.includes(character));
const DIGIT_VALUES = Array.from({length: 127}, (_, code) => DIGITS.indexOf(String.fromCharCode(code)));

// In a number, a digit from the upper half says that more digits follow.
const HALF = DIGITS.length / 2;
const LONGEST_NUMBER = 9;
const DIGITS_PER_WORD = 5;
const UUID_GROUPS = /^(.{8})(.{4})(.{4})(.{4})(.{12})$/;

export class UnreadableText extends Error {}

/** A whole number from 0, lowest digit first. */
export const packNumber = (number) => (number < HALF ? DIGITS[number] : DIGITS[HALF + (number % HALF)] + packNumber(Math.floor(number / HALF)));

export const packWords = (words) => packNumber(words.length) + words;

/** A UUID as four 32-bit words of five digits each. */
export const packId = (uuid) => {
    const hex = uuid.replace(/-/g, '');
    let packed = '';

    for (let start = 0; start < 32; start += 8) {
        let word = parseInt(hex.slice(start, start + 8), 16);

        for (let place = 0; place < DIGITS_PER_WORD; place++) {
            packed += DIGITS[word % DIGITS.length];
            word = Math.floor(word / DIGITS.length);
        }
    }

    return packed;
};

/** Reads back what the functions above wrote, in order. It throws UnreadableText at anything else. */
export const createTextReader = (text) => {
    let cursor = 0;

    const demand = (holds) => {
        if (!holds) {
            throw new UnreadableText(`Packed text is damaged at character ${cursor}.`);
        }
    };

    const digit = () => {
        const value = DIGIT_VALUES[text.charCodeAt(cursor++)];

        demand(value >= 0);

        return value;
    };

    const number = () => {
        for (let place = 0, weight = 1, sum = 0; ; place++, weight *= HALF) {
            const value = digit();

            demand(place < LONGEST_NUMBER);
            sum += (value % HALF) * weight;
            if (value < HALF) {
                return sum;
            }
        }
    };

    const words = () => {
        const length = number();

        cursor += length;
        demand(cursor <= text.length);

        return text.slice(cursor - length, cursor);
    };

    const hexWord = () => {
        let word = 0;

        for (let place = 0, weight = 1; place < DIGITS_PER_WORD; place++, weight *= DIGITS.length) {
            word += digit() * weight;
        }
        demand(word <= 0xffffffff);

        return word.toString(16).padStart(8, '0');
    };

    const id = () => (hexWord() + hexWord() + hexWord() + hexWord()).replace(UUID_GROUPS, '$1-$2-$3-$4-$5');

    const list = (readItem) => {
        const items = [];

        for (let left = number(); left > 0; left--) {
            items.push(readItem());
        }

        return items;
    };

    demand(typeof text === 'string');

    return {number, words, id, list, demand, atEnd: () => cursor === text.length};
};
