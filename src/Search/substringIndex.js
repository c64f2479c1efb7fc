import { SEPARATOR } from "./text.js";

const scan = (joined, textAt, before, part) => {
    const whole = [];
    const start = [];
    const end = [];
    const middle = [];
    const sought = before + part;
    const skipped = before.length;
    const { length } = part;
    const edge = SEPARATOR;
    for (
        let at = joined.indexOf(sought);
        at >= 0;
        at = joined.indexOf(sought, at + 1)
    ) {
        at += skipped;
        const isAtEnd = joined[at + length] === edge;
        if (joined[at - 1] === edge) {
            (isAtEnd ? whole : start).push(textAt[at]);
        } else {
            (isAtEnd ? end : middle).push(textAt[at]);
        }
    }
    const isFound =
        whole.length + start.length + end.length + middle.length > 0;
    return { whole, start, end, middle, isFound };
};

/**
 * Finds a part in many short texts, by the engine's own scan over one long string. It gives the
 * positions in `texts` of those that hold the part, by where they hold it.
 */
export const createSubstringIndex = texts => {
    const joined = SEPARATOR + texts.join(SEPARATOR) + SEPARATOR;
    const textAt = new Uint32Array(joined.length);
    for (let index = 0, from = 1; index < texts.length; index++) {
        const to = from + texts[index].length;
        textAt.fill(index, from, to);
        from = to + 1;
    }

    // Typing on from a part that no text holds needs no further scan.
    let lastMiss = null;
    const findAnywhere = part => {
        if (lastMiss && part.includes(lastMiss.part)) {
            return lastMiss.result;
        }
        const result = scan(joined, textAt, "", part);
        if (!result.isFound) {
            lastMiss = { part, result };
        }
        return result;
    };

    return {
        has: part => joined.includes(part),
        findAnywhere,
        findAtStart: part => scan(joined, textAt, SEPARATOR, part),
    };
};
