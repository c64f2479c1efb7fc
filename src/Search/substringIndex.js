import { SEPARATOR } from "./text.js";

/** Finds a part anywhere in many short texts, by the engine's own scan over one long string. */
export const createSubstringIndex = texts => {
    const joined = ["", ...texts, ""].join(SEPARATOR);
    const textAt = new Uint32Array(joined.length);
    for (let index = 0, from = 1; index < texts.length; index++) {
        const to = from + texts[index].length;
        textAt.fill(index, from, to);
        from = to + 1;
    }

    /** The positions in `texts` of those that hold the part, by where they hold it. */
    const find = part => {
        const whole = [];
        const start = [];
        const end = [];
        const middle = [];
        const { length } = part;
        for (
            let at = joined.indexOf(part);
            at >= 0;
            at = joined.indexOf(part, at + 1)
        ) {
            const isAtEnd = joined[at + length] === SEPARATOR;
            if (joined[at - 1] === SEPARATOR) {
                (isAtEnd ? whole : start).push(textAt[at]);
            } else {
                (isAtEnd ? end : middle).push(textAt[at]);
            }
        }
        return { whole, start, end, middle };
    };

    return { find, has: part => joined.includes(part) };
};
