// What a typed word may have been meant as, going by the words that the names have.
import { hasDigit, isSize } from "./text.js";

const NUKTA = "\u09bc";
// য়, ড় and ঢ় are two characters here, but one key to whoever types them.
const LETTER = /.\u09bc?/g;
const SHORTEST_STEM = 3;
const MOST_JOINED_WORDS = 4;

const withDottedForm = letter =>
    "যডঢ".includes(letter) ? [letter, letter + NUKTA] : letter;

/** The words, and starts of words, that are one dropped, added, changed or swapped letter away. */
export const oneTypoAway = (word, names) => {
    const letters = word.match(LETTER);
    const guesses = [];
    let head = "";
    for (let at = 0; at < letters.length && names.hasStart(head); at++) {
        const typed = letters[at];
        const next = letters[at + 1] ?? "";
        const tail = word.slice(head.length + typed.length);
        guesses.push(
            head + tail,
            head + next + typed + tail.slice(next.length),
        );
        for (const letter of names.lettersAfter(head).flatMap(withDottedForm)) {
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

/** `washbasin` is `wash` and `basin`. One letter too many, as in `basins`, is rather a typo. */
export const splitJoinedWords = (word, names) => {
    const mayBeJoined = !hasDigit(word) && !names.has(word.slice(0, -1));
    return (mayBeJoined && splitInto(word, names, MOST_JOINED_WORDS)) || [word];
};
