import { createSubstringIndex } from "./substringIndex.js";
import { convertAll, fold, isSize, joinSizes, wordsOf } from "./text.js";
import { createWordIndex } from "./wordIndex.js";

// Folding changes a name's length by a joiner or an apostrophe here and there.
const MOST_FOLDED_AWAY = 2;

const append = (lists, key, value) => {
    const list = lists.get(key);
    if (list === undefined) {
        lists.set(key, [value]);
    } else {
        list.push(value);
    }
};

/** `60x40x15` is also found by `40x15` and by each side. */
const withSizeParts = word => {
    if (!isSize(word)) {
        return word;
    }
    const cut = word.indexOf("x");
    return [word, word.slice(0, cut)].concat(
        withSizeParts(word.slice(cut + 1)),
    );
};

const indexChunks = rowsByChunk => {
    const rowLists = Array.from(rowsByChunk.values());
    const rowListsByWord = new Map();
    convertAll(Array.from(rowsByChunk.keys()), fold).forEach((chunk, index) => {
        for (const word of wordsOf(chunk).flatMap(withSizeParts)) {
            append(rowListsByWord, word, rowLists[index]);
        }
    });
    return createWordIndex(rowListsByWord);
};

// Names repeat a few thousand chunks (what stands between two spaces). Gathering rows by raw chunk,
// and reading each chunk once afterwards, is what keeps building quick.
const gatherChunks = products => {
    const everyChunk = new Map();
    const firstChunks = new Map();
    const gather = (name, row) => {
        if (name) {
            const chunks = joinSizes(name).split(" ");
            append(firstChunks, chunks[0], row);
            for (let at = 0; at < chunks.length; at++) {
                append(everyChunk, chunks[at], row);
            }
        }
    };
    products.forEach((product, row) => {
        gather(product.nameEn, row);
        gather(product.nameBn, row);
    });
    return { everyChunk, firstChunks };
};

/** The words of both names of every product. */
export const createNameIndex = products => {
    const { everyChunk, firstChunks } = gatherChunks(products);
    const { words, ...everyWord } = indexChunks(everyChunk);
    const findFirst = indexChunks(firstChunks).find;
    const insideWords = createSubstringIndex(words);

    const wordsHolding = part => {
        const { end, middle } = insideWords.findAnywhere(part);
        return end.concat(middle).map(index => words[index]);
    };

    /** The rows of which this is a whole name. Its first and last words narrow the look. */
    const rowsNamed = (folded, firstWord, lastWord) => {
        const byFirst = findFirst(firstWord).whole;
        const byLast = everyWord.find(lastWord).whole;
        const isSame = name =>
            name &&
            Math.abs(name.length - folded.length) <= MOST_FOLDED_AWAY &&
            fold(name) === folded;
        return (byFirst.length < byLast.length ? byFirst : byLast).filter(
            row => isSame(products[row].nameEn) || isSame(products[row].nameBn),
        );
    };

    return {
        ...everyWord,
        findFirst,
        hasPart: insideWords.has,
        wordsHolding,
        rowsNamed,
    };
};
