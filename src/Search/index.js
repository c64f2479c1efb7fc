// Written here, not taken from a library, because it runs at every keystroke on cheap phones with
// no JIT. Five search libraries, set up as their READMEs show, got 41 to 68% of our kinds of query
// right (parts of codes, sizes, Bangla encodings), and those that could be tuned to 99% were 20 or
// more times slower.
import { createCodeIndex } from "./codeIndex.js";
import { createNameIndex } from "./nameIndex.js";
import { isUnmatched, withEveryTerm, withMostTerms } from "./ranking.js";
import { loosen, readTerms, withGuesses } from "./terms.js";
import { bareCode, fold, isSize, SEPARATOR } from "./text.js";

// Room for a code and both names. It bounds the work on pasted text, and the number of terms.
const LONGEST_QUERY = 200;

/**
 * Indexes `{code, nameEn, nameBn}` objects. `search(text, limit)` gives those very objects, the best
 * first, and all of them for a text with no letter or digit. `approximate` says that nothing matched
 * as typed, and that these are the closest.
 */
export const createSearch = products => {
    const codes = createCodeIndex(products);
    const names = createNameIndex(products);
    const index = { codes, names };

    const rowsNamed = (typed, firstWord) => {
        const isTyped = name =>
            name?.length === typed.length &&
            name.toLowerCase() === typed.toLowerCase();
        return names
            .findFirst(firstWord)
            .whole.filter(
                row =>
                    isTyped(products[row].nameEn) ||
                    isTyped(products[row].nameBn),
            );
    };

    /** What the text matches as one piece ranks above what it matches word by word. */
    const leadingRows = (typed, folded, terms) => {
        const { whole, start, end, middle } = codes.find(bareCode(folded));
        const exact = [
            ...codes.groupByLikeness(whole, typed),
            rowsNamed(typed, terms[0].word),
        ];
        // A lone word or number is a term already, whose hits put names before parts of codes.
        const isLoneWord =
            terms.length === 1 && terms[0].word === folded && !isSize(folded);
        return isLoneWord ? exact : [...exact, start, end, middle];
    };

    const closest = terms => {
        const loose = terms.map(term => loosen(term, index));
        const mended = loose.map(term =>
            isUnmatched(term) ? withGuesses(term, index) : term,
        );
        let found = withEveryTerm(products, mended);
        if (found.length === 0 && !loose.some(isUnmatched)) {
            // Each word exists, but a typo can make one real word of another.
            found = withEveryTerm(
                products,
                loose.map(term => withGuesses(term, index)),
            );
        }
        return found.length > 0 ? found : withMostTerms(products, mended);
    };

    return (text, limit = Infinity) => {
        const typed = text
            .trim()
            .slice(0, LONGEST_QUERY)
            .replaceAll(SEPARATOR, " ");
        const folded = fold(typed);
        const terms = readTerms(folded, index);
        const matches =
            terms.length === 0
                ? products
                : withEveryTerm(
                      products,
                      terms,
                      leadingRows(typed, folded, terms),
                  );
        const nearby =
            terms.length > 0 && matches.length === 0 ? closest(terms) : [];
        const approximate = nearby.length > 0;
        return {
            products: (approximate ? nearby : matches).slice(0, limit),
            approximate,
        };
    };
};
