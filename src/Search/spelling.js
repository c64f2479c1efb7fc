// What a typed word may have been meant as, going by the words that the names have.
import { hasDigit, isSize } from "./text.js";

const NUKTA = "\u09bc";
const SHORTEST_STEM = 3;
const MOST_JOINED_WORDS = 4;

/** য়, ড় and ঢ় are two characters here, but one key to whoever types them. */
const letterAt = (word, at) =>
    word.slice(at, word[at + 1] === NUKTA ? at + 2 : at + 1);

const withDottedForm = letter =>
    "যডঢ".includes(letter) ? [letter, letter + NUKTA] : letter;

/** The words, and starts of words, that are one dropped, added, changed or swapped letter away. */
export const oneTypoAway = (word, names) => {
    const guesses = [];
    for (let head = ""; head !== word && names.hasStart(head);) {
        const typed = letterAt(word, head.length);
        const tail = word.slice(head.length + typed.length);
        const next = letterAt(tail, 0);
        guesses.push(
            head + tail,
            head + next + typed + tail.slice(next.length),
        );
        // Trying every letter is the slow part, and in vain when no word has the rest.
        for (const letter of names.hasPart(tail)
            ? names.lettersAfter(head).flatMap(withDottedForm)
            : []) {
            guesses.push(head + letter + tail, head + letter + typed + tail);
        }
        head += typed;
    }
    return Array.from(new Set(guesses.filter(names.hasStart)));
};

/** The whole words left when an ending is cut off, as বেসিন is from বেসিনের. */
export const stemsOf = (word, names) =>
    Array.from(word, (_, length) => word.slice(0, length))
        .slice(SHORTEST_STEM)
        .filter(names.has);

/** `60x30` and `3060` may both mean `30x60`. No digit is ever changed. */
export const sizesLike = word =>
    isSize(word)
        ? [word.split("x").filter(Boolean).reverse().join("x")]
        : Array.from(
              word,
              (_, cut) => `${word.slice(0, cut)}x${word.slice(cut)}`,
          );

const splitInto = (text, names, mostWords) => {
    if (names.hasStart(text)) {
        return [text];
    }
    for (
        let cut = 2;
        mostWords > 1 && names.hasStart(text.slice(0, cut));
        cut++
    ) {
        const head = text.slice(0, cut);
        const rest =
            names.has(head) && splitInto(text.slice(cut), names, mostWords - 1);
        if (rest) {
            return [head, ...rest];
        }
    }
    return null;
};

/** `washbasin` is `wash` and `basin`. But `basins` is rather a typo than `basin` and `s`. */
export const splitJoinedWords = (word, names) => {
    const isUnknown = !hasDigit(word) && !names.hasStart(word);
    const parts = isUnknown && splitInto(word, names, MOST_JOINED_WORDS);
    return parts && !oneTypoAway(word, names).some(names.has) ? parts : [word];
};
