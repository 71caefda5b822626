// Drawing tools. A spot is [metres east, metres north], and a line is a list of spots.

const hash = (...numbers) => {
    const mixed = numbers.reduce((sum, number) => Math.imul(sum ^ (sum >>> 15) ^ number, 0x85ebca6b) + 0x9e3779b9, 2027);

    return (Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35) >>> 0) / 2 ** 32;
};

/** `random(low, high)`, the same for the same seed. */
export const createRandom = (seed) => {
    let draws = 0;

    return (low = 0, high = 1) => low + (high - low) * hash(seed, draws++, 1);
};

export const mix = (from, to, share) => from + (to - from) * share;

export const ease = (share) => (share <= 0 ? 0 : share >= 1 ? 1 : share * share * (3 - 2 * share));

const smoothNoise = (x, y, seed) => {
    const [column, row] = [Math.floor(x), Math.floor(y)];
    const along = (line) => mix(hash(seed, column, line, 1), hash(seed, column + 1, line, 1), ease(x - column));

    return 2 * mix(along(row), along(row + 1), ease(y - row)) - 1;
};

/** About -1 to 1, in patches of `size` metres with finer ones on top. The grid is turned so that it does not show. */
export const noise = ([east, north], size, seed) =>
    [1, 2.1, 4.3].reduce(
        (sum, scale, i) => sum + smoothNoise(((0.8 * east + 0.6 * north) * scale) / size, ((0.8 * north - 0.6 * east) * scale) / size, seed + 100 * i) / scale,
        0,
    ) / 1.3;

export const gap = (a, b) => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);

export const between = (a, b, share) => [mix(a[0], b[0], share), mix(a[1], b[1], share)];

export const heading = (from, to) => Math.atan2(to[1] - from[1], to[0] - from[0]);

/** Places `[forward, left]` offsets around an origin that faces `angle`. */
export const frame =
    ([east, north], angle) =>
    ([forward, left]) => [east + forward * Math.cos(angle) - left * Math.sin(angle), north + forward * Math.sin(angle) + left * Math.cos(angle)];

export const closed = (line) => [...line, line[0]];

/** "x y, x y, …" as a line. */
export const spots = (text) => text.split(',').map((pair) => pair.trim().split(' ').map(Number));

export const rectangle = (centre, angle, length, width) =>
    closed(spots('-1 -1, 1 -1, 1 1, -1 1').map(([x, y]) => frame(centre, angle)([(x * length) / 2, (y * width) / 2])));

export const blob = (centre, angle, length, width) =>
    closed(
        Array.from({length: 48}, (_, i) => {
            const outline = (scale) =>
                frame(centre, angle)([(scale * length * Math.cos((i * Math.PI) / 24)) / 2, (scale * width * Math.sin((i * Math.PI) / 24)) / 2]);

            return outline(1 + 0.28 * noise(outline(1), width * 0.7, 5));
        }),
    );

/** A smooth line through the given spots, straying up to `wander` metres between its ends. */
export const curve = (through, wander = 0) => {
    const at = (i) => through[Math.max(0, Math.min(through.length - 1, i))];
    const line = through.slice(1).flatMap((next, i) => {
        const steps = Math.ceil(gap(at(i), next) / 10);

        return Array.from({length: steps}, (_, step) =>
            [0, 1].map((axis) => {
                const [a, b, c, d] = [-1, 0, 1, 2].map((offset) => at(i + offset)[axis]);
                const t = step / steps;

                return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
            }),
        );
    });

    return [...line, through.at(-1)].map((spot, i) =>
        spot.map((metres, axis) => metres + wander * ease(Math.min(i, line.length - i) / 6) * noise(spot, 130, 20 + axis)),
    );
};

export const nearest = (line, spot) => line.reduce((best, other) => (gap(other, spot) < gap(best, spot) ? other : best));

export const distanceTo = (line, spot) => {
    let least = Infinity;

    for (let i = 1; i < line.length; i++) {
        const [from, to] = [line[i - 1], line[i]];
        const share = ((spot[0] - from[0]) * (to[0] - from[0]) + (spot[1] - from[1]) * (to[1] - from[1])) / gap(from, to) ** 2;

        least = Math.min(least, gap(spot, between(from, to, Math.max(0, Math.min(1, share)))));
    }

    return least;
};
