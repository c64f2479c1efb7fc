// Turns typed text into terms. A term is a word with its hits.
import { codeHits, guessedHits, nameHits, wholeWordHits } from "./hits.js";
import { remember } from "./remember.js";
import { splitJoinedWords } from "./spelling.js";
import {
    bareCode,
    hasDigit,
    isSize,
    isUnit,
    joinSizes,
    wordsOf,
} from "./text.js";

// Up to this many letters may as well be a part of a code.
export const SHORT_WORD = 3;

export const createTermReader = (names, codes) => {
    const isPlainlyFromName = word => {
        if (hasDigit(word)) {
            return isSize(word);
        }
        return (
            word.length > SHORT_WORD ||
            (word.length === SHORT_WORD && names.has(word)) ||
            (word.length > 1 && !codes.find(word).isFound)
        );
    };

    // The parts of what may be one code are not sought one by one. Otherwise the absent `CB 1234 A`
    // would find `CB 1234B`, named Aurora, and the absent `TAP 474` a tap whose code is `BOX 474`.
    const mayBeOneCode = (terms, folded) =>
        terms.every(
            ({ word }, at) =>
                !isPlainlyFromName(word) ||
                (at === 0 &&
                    codes.startsOneOfLength(word, bareCode(folded).length)),
        );

    // A chunk (what stands between two spaces) is in a name word by word, or in a code as it is.
    const inNames = remember(chunk =>
        wordsOf(chunk)
            .flatMap(word => splitJoinedWords(word, names))
            .map((word, at, { length }) => ({
                word,
                mayBeMisspelt: word.length > (hasDigit(chunk) ? SHORT_WORD : 1),
                hits:
                    at === length - 1
                        ? nameHits(word, names)
                        : wholeWordHits(word, names),
            })),
    );
    const inNamesOrCodes = remember(chunk =>
        inNames(chunk).map(term => ({
            ...term,
            hits: term.hits.concat(codeHits(bareCode(chunk), codes)),
        })),
    );

    const read = folded => {
        const typedChunks = joinSizes(folded)
            .split(/\s+/)
            .filter(chunk => inNames(chunk).length > 0);
        const chunks = Array.from(new Set(typedChunks));
        const nameTerms = chunks.flatMap(inNames);
        const seeksCodes =
            typedChunks.length > 1
                ? !mayBeOneCode(nameTerms, folded)
                : nameTerms.length === 1;
        const terms = seeksCodes ? chunks.flatMap(inNamesOrCodes) : nameTerms;
        // Names give a size's unit in many ways or not at all, so it is not asked for.
        return terms.filter(
            ({ word }, at) =>
                !(at > 0 && isSize(terms[at - 1].word) && isUnit(word)),
        );
    };

    /** Frees a term from its chunk: it may start any word, or be any part of a code. */
    const loosen = remember(term => {
        const codePart = hasDigit(term.word)
            ? term.word.replace(/\D/g, "")
            : term.word;
        const inCodes = codePart.length > 1 ? codeHits(codePart, codes) : [];
        return { ...term, hits: nameHits(term.word, names).concat(inCodes) };
    });

    const withGuesses = remember(term =>
        term.mayBeMisspelt
            ? { ...term, hits: term.hits.concat(guessedHits(term.word, names)) }
            : term,
    );

    return { read, loosen, withGuesses };
};
