import { requireRole } from "../../rules/access.js";
import { acceptOrder } from "../../rules/decisions.js";
import { findSizeFaults } from "../../rules/orderFaults.js";
import { Refusal, refusal, refuseFaults } from "../../rules/refusal.js";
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
    ON CONFLICT DO NOTHING RETURNING refusal_of(id, $3) AS refused`);

const freeIdAndKeepRefusal = statement(`
    WITH freed AS (DELETE FROM submissions WHERE id = $1)
    INSERT INTO refused_attempts (order_id, attempt_id, refusal) VALUES ($1, $2, $3)`);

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
 * The phone takes a refusal to mean that the order does not exist, and that no
 * other post of this attempt will make it. So the id is claimed before any check
 * whose answer can change, the user's role included, and is held until the
 * refusal is stored.
 */
export const placeOrder = async (pool, actor, body) => {
    const { id, attemptId } = body;
    const createdAt = body.createdAt && new Date(body.createdAt).toISOString();
    const submission = submissionOf({ ...body, createdAt });
    const json = JSON.stringify(submission);

    const outcome = await inTransaction(pool, async client => {
        const [claim] = await claimId(client, id, json, attemptId);
        if (!claim) {
            const order = await replay(client, actor.user, id, json);
            return { order, isNew: false };
        }
        if (claim.refused) {
            throw refusal(claim.refused.code, claim.refused.faults);
        }
        try {
            const order = await accept(client, actor, submission);
            return { order, isNew: true };
        } catch (error) {
            if (!attemptId || !(error instanceof Refusal)) {
                throw error;
            }
            const { code, faults } = error;
            await freeIdAndKeepRefusal(client, id, attemptId, { code, faults });
            return error; // Thrown here, it would be rolled back.
        }
    });
    if (outcome instanceof Refusal) {
        throw outcome;
    }
    return outcome;
};
