// In a partial match a word counts by its letters, up to three, so that "a" and "of" count for less.
const POINTS_PER_LETTER = 100;
const MOST_COUNTED_LETTERS = 3;
// Beside a product with two of the words, one with a single word is left out.
const SHARE_OF_BEST = 0.6;

const countRows = hits =>
    hits.reduce((count, { rows }) => count + rows.length, 0);

/** The products that have the most of the terms. Of two words, the rarer counts for more. */
export const matchMostTerms = (products, terms) => {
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
    return [].concat(...byRank.filter(Boolean));
};
