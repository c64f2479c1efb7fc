// Where a word occurs, as hits: `{rows, cost}`, the cheapest first.
import { oneTypoAway, sizesLike, stemsOf } from "./spelling.js";
import { hasDigit } from "./text.js";

// A product's costs add up over the terms, and the lowest sum ranks first.
const COST = {
    firstWord: 0,
    word: 1,
    startOfFirstWord: 4,
    startOfWord: 5,
    code: 20,
    startOfCode: 22,
    endOfCode: 24,
    middleOfCode: 26,
    guessedWord: 30,
    partOfWord: 34,
    startOfGuessedWord: 38,
};
const SHORTEST_PART_OF_WORD = 3;

const hit = (rows, cost) => ({ rows, cost });

const hasRows = ({ rows }) => rows.length > 0;

export const nameHits = (word, names) => {
    const first = names.findFirst(word);
    const any = names.find(word);
    return [
        hit(first.whole, COST.firstWord),
        hit(any.whole, COST.word),
        hit(first.start, COST.startOfFirstWord),
        hit(any.start, COST.startOfWord),
    ].filter(hasRows);
};

export const wholeWordHits = (word, names) =>
    nameHits(word, names).filter(({ cost }) => cost <= COST.word);

export const codeHits = (part, codes) => {
    const { whole, start, end, middle } = codes.find(part);
    return [
        hit(whole, COST.code),
        hit(start, COST.startOfCode),
        hit(end, COST.endOfCode),
        hit(middle, COST.middleOfCode),
    ].filter(hasRows);
};

/** Hits of the words in names that may have been meant. Codes are never guessed at. */
export const guessedHits = (word, names) => {
    const wholeWords = (words, cost) =>
        words.map(guess => hit(names.find(guess).whole, cost));
    if (hasDigit(word)) {
        return wholeWords(sizesLike(word).filter(names.has), COST.guessedWord);
    }
    const typos = oneTypoAway(word, names).map(names.find);
    const longerWords =
        word.length >= SHORTEST_PART_OF_WORD ? names.wordsHolding(word) : [];
    return [
        ...typos.map(({ whole }) => hit(whole, COST.guessedWord)),
        ...wholeWords(
            longerWords.concat(stemsOf(word, names)),
            COST.partOfWord,
        ),
        ...typos.map(({ start }) => hit(start, COST.startOfGuessedWord)),
    ].filter(hasRows);
};
