import { canSeeOrder } from "../../rules/access.js";
import { findById } from "../../rules/reference.js";
import { remainingStock } from "../../rules/stock.js";
import { sortedBy } from "./rows.js";

// A prime small enough that the arithmetic below stays exact.
const HASH_MODULUS = 2 ** 36 - 5;

const hashOf = section => {
    const text = JSON.stringify(section);
    let hash = 0;
    for (let at = 0; at < text.length; at += 1) {
        hash = (hash * 65599 + text.charCodeAt(at)) % HASH_MODULUS;
    }
    return hash.toString(36);
};

const byName = rows => sortedBy(rows, row => row.name.toLowerCase());

const sectionsFor = (tables, user) => {
    const dealers = tables.dealers.filter(({ id, zoneId }) =>
        canSeeOrder(user, { dealerId: id, zoneId }),
    );
    return {
        categories: sortedBy(tables.categories, category => category.sort),
        products: sortedBy(tables.products, product => product.code).map(
            ({ stock, reserved, ...product }) => product,
        ),
        stock: remainingStock(tables.products),
        dealers: byName(dealers).map(dealer => ({
            ...dealer,
            creditAreaIds: [...dealer.creditAreaIds].sort(),
        })),
        locations: byName(
            tables.locations.filter(row => findById(dealers, row.dealerId)),
        ),
        banks: byName(tables.banks),
        branches: byName(tables.branches),
        accounts: sortedBy(tables.accounts, account =>
            account.title.toLowerCase(),
        ),
        creditAreas: byName(tables.creditAreas),
    };
};

/** The cursor is one content hash for each section, joined by dots. */
export const getReference = ({ tables, user }, since) => {
    const known = since?.split(".") ?? [];
    const sections = Object.entries(sectionsFor(tables, user));
    const hashes = sections.map(([, section]) => hashOf(section));
    const changed = sections.filter((_, at) => hashes[at] !== known[at]);
    return { cursor: hashes.join("."), user, ...Object.fromEntries(changed) };
};
