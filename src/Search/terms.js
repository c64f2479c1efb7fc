// Turns typed text into terms. A term is a word with its hits, `{rows, cost}`, the cheapest first.
import {
    oneTypoAway,
    sizesLike,
    splitJoinedWords,
    stemsOf,
} from "./spelling.js";
import {
    bareCode,
    hasDigit,
    isSize,
    isUnit,
    joinSizes,
    wordsOf,
} from "./text.js";

// A product's costs add up over the terms, and the lowest sum ranks first.
const COST = {
    firstWord: 0,
    word: 1,
    startOfFirstWord: 4,
    startOfWord: 5,
    code: 6,
    startOfCode: 8,
    endOfCode: 10,
    middleOfCode: 12,
    guessedWord: 16,
    partOfWord: 20,
    startOfGuessedWord: 24,
};
// Up to this length, letters may as well be a part of a code, or occur in a word by chance.
const SHORT_WORD = 3;

const hit = (rows, cost) => ({ rows, cost });

const hasRows = ({ rows }) => rows.length > 0;

const nameHits = (word, names, mayGoOn) => {
    const first = names.findFirst(word);
    const any = names.find(word);
    const hits = [hit(first.whole, COST.firstWord), hit(any.whole, COST.word)];
    if (mayGoOn) {
        hits.push(
            hit(first.start, COST.startOfFirstWord),
            hit(any.start, COST.startOfWord),
        );
    }
    return hits;
};

const codeHits = ({ whole, start, end, middle }) => [
    hit(whole, COST.code),
    hit(start, COST.startOfCode),
    hit(end, COST.endOfCode),
    hit(middle, COST.middleOfCode),
];

const isPlainlyFromName = (word, { names, codes }) => {
    if (hasDigit(word)) {
        return isSize(word);
    }
    return (
        word.length > SHORT_WORD ||
        (word.length === SHORT_WORD && names.has(word)) ||
        !codes.has(word)
    );
};

/**
 * Each chunk (what stands between two spaces) must be in a product's code as it is, or in its names
 * word by word. Chunks are sought in codes one by one only beside a plain word, or else the absent
 * code `CB 1234 A` would find `CB 1234B`, named Aurora.
 */
export const readTerms = (folded, index) => {
    const { names, codes } = index;
    const chunks = Array.from(new Set(joinSizes(folded).split(/\s+/)))
        .map(chunk => ({ code: bareCode(chunk), words: wordsOf(chunk) }))
        .filter(({ words }) => words.length > 0);
    const seeksCodes =
        chunks.length === 1 ||
        chunks.some(({ words }) =>
            words.some(word => isPlainlyFromName(word, index)),
        );

    const terms = chunks.flatMap(({ code, words }) => {
        const inCodes = seeksCodes ? codeHits(codes.find(code)) : [];
        return words
            .flatMap(word => splitJoinedWords(word, names))
            .map((word, at, { length }) => ({
                word,
                mayBeMisspelt: word.length > (hasDigit(code) ? SHORT_WORD : 1),
                hits: nameHits(word, names, at === length - 1)
                    .concat(inCodes)
                    .filter(hasRows),
            }));
    });
    // Names give a size's unit in many ways or not at all, so it is not asked for.
    return terms.filter(
        ({ word }, at) =>
            !(at > 0 && isSize(terms[at - 1].word) && isUnit(word)),
    );
};

const guessedHits = ({ word, mayBeMisspelt }, names) => {
    const wholeWords = (words, cost) =>
        words.map(guess => hit(names.find(guess).whole, cost));
    if (hasDigit(word)) {
        return wholeWords(sizesLike(word), COST.guessedWord);
    }
    if (!mayBeMisspelt) {
        return [];
    }
    const typos = oneTypoAway(word, names).map(names.find);
    const longerWords =
        word.length >= SHORT_WORD ? names.wordsHolding(word) : [];
    return [
        ...typos.map(({ whole }) => hit(whole, COST.guessedWord)),
        ...wholeWords(
            longerWords.concat(stemsOf(word, names)),
            COST.partOfWord,
        ),
        ...typos.map(({ start }) => hit(start, COST.startOfGuessedWord)),
    ];
};

/** Frees a term from its chunk: it may start any word, or be any part of a code. */
export const loosen = (term, { names, codes }) => {
    const codePart = hasDigit(term.word)
        ? term.word.replace(/\D/g, "")
        : term.word;
    const hits = nameHits(term.word, names, true).concat(
        codeHits(codes.find(codePart)),
    );
    return { ...term, hits: hits.filter(hasRows) };
};

/** Adds the words of names that may have been meant. Codes are never guessed at. */
export const withGuesses = (term, { names }) => ({
    ...term,
    hits: term.hits.concat(guessedHits(term, names).filter(hasRows)),
});
