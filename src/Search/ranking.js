// Adds up the terms' hits and orders the products. Those that tie keep the catalogue's order.
// The loops over rows are indexed, which is much quicker than iterators where there is no JIT.

// In a partial match a word counts by its letters, up to three, so that "a" and "of" count for less.
const POINTS_PER_LETTER = 100;
const MOST_COUNTED_LETTERS = 3;
// Beside a product with two of the words, one with a single word is left out.
const SHARE_OF_BEST = 0.6;

const flatten = groups => [].concat(...Object.values(groups));

const countRows = hits =>
    hits.reduce((count, { rows }) => count + rows.length, 0);

export const isUnmatched = term => term.hits.length === 0;

/** The products in `leading`, a list of row lists, and then those that have every term. */
export const withEveryTerm = (products, terms, leading = []) => {
    const termsMet = new Uint8Array(products.length);
    const ranks = new Uint16Array(products.length).fill(leading.length);
    if (!terms.some(isUnmatched)) {
        terms.forEach(({ hits }, earlierTerms) => {
            for (const { rows, cost } of hits) {
                for (let at = 0, { length } = rows; at < length; at++) {
                    const row = rows[at];
                    if (termsMet[row] === earlierTerms) {
                        termsMet[row] = earlierTerms + 1;
                        ranks[row] += cost;
                    }
                }
            }
        });
    }

    const every = terms.length;
    leading.forEach((rows, rank) => {
        for (let at = 0, { length } = rows; at < length; at++) {
            const row = rows[at];
            if (rank < ranks[row]) {
                termsMet[row] = every;
                ranks[row] = rank;
            }
        }
    });

    const byRank = [];
    for (
        let row = termsMet.indexOf(every);
        row >= 0;
        row = termsMet.indexOf(every, row + 1)
    ) {
        (byRank[ranks[row]] ??= []).push(products[row]);
    }
    return flatten(byRank);
};

/** The products that have the most of the terms. Of two words, the rarer counts for more. */
export const withMostTerms = (products, terms) => {
    const scores = new Uint16Array(products.length);
    let best = 0;
    for (const { word, hits } of terms) {
        const isCounted = new Uint8Array(products.length);
        const points =
            POINTS_PER_LETTER * Math.min(word.length, MOST_COUNTED_LETTERS) -
            Math.round(Math.log2(countRows(hits)));
        for (const { rows, cost } of hits) {
            for (let at = 0, { length } = rows; at < length; at++) {
                const row = rows[at];
                if (isCounted[row] === 0) {
                    isCounted[row] = 1;
                    const score = (scores[row] += points - cost);
                    best = score > best ? score : best;
                }
            }
        }
    }

    const byRank = [];
    const least = Math.floor(best * SHARE_OF_BEST);
    for (let row = 0, { length } = products; best > 0 && row < length; row++) {
        if (scores[row] > least) {
            (byRank[best - scores[row]] ??= []).push(products[row]);
        }
    }
    return flatten(byRank);
};
