const AFTER_EVERY_LETTER = "\uffff";

/** Lays all rows end to end in the words' order, so words that start alike share one stretch. */
const pack = rowListsByWord => {
    const words = Array.from(rowListsByWord.keys()).sort();
    let total = 0;
    rowListsByWord.forEach(lists =>
        lists.forEach(list => (total += list.length)),
    );
    const rows = new Uint32Array(total);
    const offsets = new Uint32Array(words.length + 1);
    let filled = 0;
    words.forEach((word, index) => {
        for (const list of rowListsByWord.get(word)) {
            rows.set(list, filled);
            filled += list.length;
        }
        offsets[index + 1] = filled;
    });
    return { words, rows, offsets };
};

/** A sorted word list, with the rows in which each word occurs. */
export const createWordIndex = rowListsByWord => {
    const { words, rows, offsets } = pack(rowListsByWord);

    const firstFrom = text => {
        let low = 0;
        let high = words.length;
        while (low < high) {
            // eslint-disable-next-line no-bitwise -- without a JIT, calling Math.floor is slow
            const middle = (low + high) >> 1;
            if (words[middle] < text) {
                low = middle + 1;
            } else {
                high = middle;
            }
        }
        return low;
    };

    const has = word => words[firstFrom(word)] === word;

    const hasStart = start =>
        words[firstFrom(start)]?.startsWith(start) ?? false;

    /** The rows with this very word, and those with a longer one that it starts. */
    const find = word => {
        const first = firstFrom(word);
        const longer = words[first] === word ? first + 1 : first;
        const end = firstFrom(word + AFTER_EVERY_LETTER);
        return {
            whole: rows.subarray(offsets[first], offsets[longer]),
            start: rows.subarray(offsets[longer], offsets[end]),
        };
    };

    /** The letters with which some word goes on from this start. */
    const lettersAfter = start => {
        const letters = [];
        let at = firstFrom(start) + (has(start) ? 1 : 0);
        while (words[at]?.startsWith(start)) {
            const letter = words[at][start.length];
            letters.push(letter);
            at = firstFrom(start + letter + AFTER_EVERY_LETTER);
        }
        return letters;
    };

    return { words, has, hasStart, find, lettersAfter };
};
