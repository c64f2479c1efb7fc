import { findById } from "../../rules/reference.js";
import { patchRow } from "./rows.js";
import { copyOf } from "./wire.js";

/** What an administrator does in the database, behind the app's back. */
export const createBackOffice = tables => {
    const update = (section, id, patch) => {
        if (!findById(tables[section], id)) {
            throw new Error(`There is no row ${id} in ${section}`);
        }
        tables[section] = patchRow(tables[section], id, patch);
    };

    return {
        update,
        updateProduct: (id, patch) => update("products", id, patch),
        orders: () => copyOf(tables.orders),
        /** With `stock` and `reserved`. */
        products: () => copyOf(tables.products),
        /** Everything, sessions included, as a company for `createMemoryApi`. */
        dump: () => ({ ...tables }),
    };
};
