// Written here, not taken from a library, because it runs at every keystroke on cheap phones with
// no JIT. Dealers type parts of codes, sizes and Bangla in several encodings. With their documented
// set-ups, five libraries answered only 41 to 68% of such queries, and tuning one up to 99% left it
// at least 20 times slower than this approach.
import { createCodeIndex } from "./codeIndex.js";
import { createEveryTermMatcher } from "./everyTerm.js";
import { matchMostTerms } from "./mostTerms.js";
import { createNameIndex } from "./nameIndex.js";
import { createTermReader, SHORT_WORD } from "./terms.js";
import { bareCode, fold, isSize, SEPARATOR } from "./text.js";

// Room for a code and both names. It bounds the work on pasted text, and the number of terms.
const LONGEST_QUERY = 200;

const isKnown = term => term.hits.length > 0;

/**
 * Indexes `{code, nameEn, nameBn}` objects. `search(text, limit)` gives those very objects, the best
 * first, and all of them for a text with no letter or digit. `approximate` says that nothing matched
 * as typed, and that these are the closest.
 */
export const createSearch = products => {
    const codes = createCodeIndex(products);
    const names = createNameIndex(products);
    const { read, loosen, withGuesses } = createTermReader(names, codes);
    const matchEveryTerm = createEveryTermMatcher(products);

    /** What the text matches as one piece ranks above what it matches word by word. */
    const leadingRows = (typed, folded, terms) => {
        const code = bareCode(folded);
        const { word } = terms[0];
        const { whole, start, end, middle } = codes.find(code);
        const exact = [
            ...codes.groupByLikeness(whole, typed),
            names.rowsNamed(folded, word, terms[terms.length - 1].word),
        ];
        // A lone word or number ranks by its own hits, which put names before parts of codes.
        const isLoneWord =
            terms.length === 1 && bareCode(word) === code && !isSize(word);
        return isLoneWord ? exact : [...exact, start, end, middle];
    };

    const closest = terms => {
        const loose = terms.map(loosen);
        const mended = loose.map(term =>
            isKnown(term) ? term : withGuesses(term),
        );
        let found = matchEveryTerm(mended);
        if (found.length === 0 && loose.every(isKnown)) {
            // Each word exists, but a typo can make one real word of another.
            found = matchEveryTerm(
                loose.map(term =>
                    term.word.length > SHORT_WORD ? withGuesses(term) : term,
                ),
            );
        }
        return found.length > 0 ? found : matchMostTerms(products, mended);
    };

    const findAtLeast = (enough, text) => {
        const typed = text
            .trim()
            .slice(0, LONGEST_QUERY)
            .replaceAll(SEPARATOR, " ");
        const folded = fold(typed);
        const terms = read(folded);
        if (terms.length === 0) {
            return { products: products.slice(), approximate: false };
        }
        const matches = matchEveryTerm(
            terms,
            leadingRows(typed, folded, terms),
            enough,
        );
        if (matches.length > 0) {
            return { products: matches, approximate: false };
        }
        const nearby = closest(terms);
        return { products: nearby, approximate: nearby.length > 0 };
    };

    return (text, limit = Infinity) => {
        const result = findAtLeast(Math.max(limit, 1), text);
        result.products.length = Math.min(result.products.length, limit);
        return result;
    };
};
