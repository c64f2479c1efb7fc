import { requireRole } from "../../rules/access.js";
import { acceptOrder } from "../../rules/decisions.js";
import { findSizeFaults } from "../../rules/orderFaults.js";
import { refusal, refuseFaults } from "../../rules/refusal.js";
import {
    applyStockMoves,
    stockMoves,
    withMaxQuantities,
} from "../../rules/stock.js";
import { submissionOf } from "../../rules/submission.js";
import { statement } from "../db/statement.js";
import { inTransaction } from "../db/transaction.js";
import { loadContext } from "./context.js";
import { findOrder, insertOrder } from "./store.js";

// While another post of this id is under way, this waits for its outcome.
const claimId = statement(`
    INSERT INTO submissions (id, body) VALUES ($1, $2)
    ON CONFLICT DO NOTHING RETURNING id`);

const selectSameSubmission = statement(`
    SELECT id FROM submissions JOIN orders USING (id)
    WHERE id = $1 AND body::jsonb = $2 AND dealer_id = $3`);

const replay = async (client, user, id, json) => {
    const [isSame] = await selectSameSubmission(
        client,
        id,
        json,
        user.dealerId,
    );
    if (!isSame) {
        throw refusal("orderIdTaken");
    }
    return findOrder(client, id);
};

const accept = async (client, actor, submission) => {
    requireRole(actor.user, "dealer");
    refuseFaults(findSizeFaults(submission));
    const context = await loadContext(client, actor, {
        ...submission,
        dealerId: actor.user.dealerId,
    });
    const accepted = acceptOrder(submission, context);
    const moves = stockMoves(null, accepted);
    return withMaxQuantities(
        await insertOrder(client, accepted, moves),
        applyStockMoves(context.rows.products, moves),
    );
};

/**
 * The phone takes a refusal to mean that the order does not exist. So the id is
 * claimed before any check whose answer can change, the user's role included.
 */
export const placeOrder = (pool, actor, body) => {
    const createdAt = body.createdAt && new Date(body.createdAt).toISOString();
    const submission = submissionOf({ ...body, createdAt });
    const json = JSON.stringify(submission);

    return inTransaction(pool, async client => {
        const isNew = (await claimId(client, body.id, json)).length > 0;
        const order = isNew
            ? await accept(client, actor, submission)
            : await replay(client, actor.user, body.id, json);
        return { order, isNew };
    });
};
