const FINAL_STATUSES = [400, 403, 409, 413, 422];

/** Whether our server judged what was sent, and would say the same again. */
export const isFinal = error => FINAL_STATUSES.includes(error.status);

const findOrder = (client, id) =>
    client.getOrder(id).catch(error => {
        if (error.code !== "notFound") {
            throw error;
        }
        return null;
    });

/**
 * Posts an order. Gives `{ order }` if the server holds it and `{ reason }` if it
 * doesn't, and rejects when that is unknown. `isEarlier` means that a post given
 * up on arrived late, so the order lacks the edits made since.
 */
export const answerTo = async (client, body) => {
    try {
        return { order: await client.placeOrder(body) };
    } catch (reason) {
        if (!isFinal(reason)) {
            throw reason;
        }
        // Only a broken rule proves that the id is free. A retry cut short on the
        // way is refused as malformed before the server has looked at its id.
        const order =
            reason.code === "invalid" ? null : await findOrder(client, body.id);
        return order
            ? { order, isEarlier: reason.code === "orderIdTaken" }
            : { reason };
    }
};
