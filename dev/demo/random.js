/** A small seeded random source (mulberry32): the same seed gives the same draws. */
export const createRandom = seed => {
    let state = seed;
    /* eslint-disable no-bitwise -- the generator is defined on 32-bit integers */
    const next = () => {
        state = (state + 0x6d2b79f5) >>> 0;
        let mixed = Math.imul(state ^ (state >>> 15), state | 1);
        mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
        return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
    };
    /* eslint-enable no-bitwise */

    /** Both ends are included. */
    const int = (min, max) => min + Math.floor(next() * (max - min + 1));
    const chance = probability => next() < probability;
    const pick = list => list[int(0, list.length - 1)];
    /** Up to `count` entries, none of them twice. */
    const sample = (list, count) => {
        const rest = list.slice();
        return Array.from(
            { length: Math.min(count, list.length) },
            () => rest.splice(int(0, rest.length - 1), 1)[0],
        );
    };

    return { int, chance, pick, sample };
};
