import { requireRole, requireVisible } from "../../rules/access.js";
import { findSizeFaults } from "../../rules/orderFaults.js";
import { refuseFaults } from "../../rules/refusal.js";
import {
    applyStockMoves,
    stockMoves,
    withMaxQuantities,
} from "../../rules/stock.js";
import { inTransaction } from "../db/transaction.js";
import { loadContext } from "./context.js";
import { lockOrder, replaceOrder } from "./store.js";

/** Stores what `decide`, one of a ZI's decisions in rules/, makes of an order. */
export const reviewOrder = async (pool, actor, { id, edit, decide }) => {
    requireRole(actor.user, "zi");
    refuseFaults(findSizeFaults(edit));

    return inTransaction(pool, async client => {
        const stored = await lockOrder(client, id);
        requireVisible(actor.user, stored);
        const context = await loadContext(client, actor, {
            ...stored,
            ...edit,
            // A line that the edit removes has stock to release.
            lines: [...stored.lines, ...(edit.lines ?? [])],
        });
        const order = decide(stored, edit, context);
        const moves = stockMoves(stored, order);
        await replaceOrder(client, order, moves);
        return withMaxQuantities(
            order,
            applyStockMoves(context.rows.products, moves),
        );
    });
};
