// The loops over rows are indexed, which is much quicker than iterators where there is no JIT.

const emptyTally = rowCount => ({
    terms: [],
    termsMet: new Uint8Array(rowCount),
    costs: new Uint16Array(rowCount),
});

/** A row that met all earlier terms pays for its cheapest hit of this one. */
const addTerm = (tally, term) => {
    const earlierTerms = tally.terms.length;
    const termsMet = tally.termsMet.slice();
    const costs = tally.costs.slice();
    for (const { rows, cost } of term.hits) {
        for (let at = 0, { length } = rows; at < length; at++) {
            const row = rows[at];
            if (termsMet[row] === earlierTerms) {
                termsMet[row] = earlierTerms + 1;
                costs[row] += cost;
            }
        }
    }
    return { terms: [...tally.terms, term], termsMet, costs };
};

/** The products of one row list after another, each once. `ranks` is 0 for rows in no list. */
const listInTurn = (products, rowLists, enough) => {
    const lists = rowLists.filter(rows => rows.length > 0);
    const ranks = new Uint8Array(products.length);
    for (let rank = lists.length; rank > 0; rank--) {
        const rows = lists[rank - 1];
        for (let at = 0, { length } = rows; at < length; at++) {
            ranks[rows[at]] = rank;
        }
    }
    const most = Math.min(
        enough,
        lists.reduce((sum, rows) => sum + rows.length, 0),
    );
    const found = new Array(most);
    let count = 0;
    for (let rank = 1; rank <= lists.length; rank++) {
        for (
            let row = ranks.indexOf(rank);
            row >= 0 && count < most;
            row = ranks.indexOf(rank, row + 1)
        ) {
            found[count++] = products[row];
        }
    }
    found.length = count;
    return { ranks, found };
};

/**
 * `match(terms, leading, enough)` gives the products in `leading`, a list of row lists, and then
 * those that have every term, the cheapest first. Those that tie keep the catalogue's order. It may
 * stop once it has `enough`.
 */
export const createEveryTermMatcher = products => {
    const empty = emptyTally(products.length);
    // Typing changes only the last term, so the tally of the others is kept for the next keystroke.
    let settled = empty;

    const tallyOf = terms => {
        const earlier = terms.slice(0, -1);
        const kept = settled.terms.every((term, at) => term === earlier[at])
            ? settled
            : empty;
        settled = earlier.slice(kept.terms.length).reduce(addTerm, kept);
        return addTerm(settled, terms[earlier.length]);
    };

    const groupByCost = (terms, leadingRanks) => {
        const { termsMet, costs } = tallyOf(terms);
        const every = terms.length;
        const byCost = [];
        for (
            let row = termsMet.indexOf(every);
            row >= 0;
            row = termsMet.indexOf(every, row + 1)
        ) {
            if (leadingRanks[row] === 0) {
                (byCost[costs[row]] ??= []).push(products[row]);
            }
        }
        return byCost.filter(Boolean);
    };

    return (terms, leading = [], enough = Infinity) => {
        // A lone term's hits are in order already, with no costs to add up.
        const isLone = terms.length === 1;
        const rowLists = leading.concat(
            isLone ? terms[0].hits.map(({ rows }) => rows) : [],
        );
        const { ranks, found } = listInTurn(products, rowLists, enough);
        return isLone ||
            found.length >= enough ||
            terms.some(({ hits }) => hits.length === 0)
            ? found
            : found.concat(...groupByCost(terms, ranks));
    };
};
