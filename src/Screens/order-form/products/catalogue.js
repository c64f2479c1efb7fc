import { isActive } from "../../../../rules/reference";
import { createSearch } from "../../../Search";

const searches = new WeakMap();

/** Indexes a list of products once. Stock is kept apart, so its changes cost nothing here. */
export const searchOf = products => {
    if (!searches.has(products)) {
        searches.set(products, createSearch(products.filter(isActive)));
    }
    return searches.get(products);
};
