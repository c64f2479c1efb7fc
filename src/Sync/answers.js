const FINAL_STATUSES = [400, 403, 409, 413, 422];

/** Whether our server judged what was sent, and would say the same again. */
export const isFinal = error => FINAL_STATUSES.includes(error.status);

// The app sends only whole JSON, so a body that the server could not read was cut
// short on the way. That says nothing of another post of the same order.
const wasCutShort = ({ code, faults }) =>
    code === "badRequest" && faults.every(({ path }) => path === "body");

const findOrder = (client, id) =>
    client.getOrder(id).catch(error => {
        if (error.code !== "notFound") {
            throw error;
        }
        return null;
    });

/**
 * Posts an order. Gives `{ order }` if the server holds it, and `{ reason }` if no
 * post of this attempt can be accepted. Rejects when that is unknown.
 */
export const answerTo = async (client, body) => {
    try {
        return { order: await client.placeOrder(body) };
    } catch (reason) {
        if (!isFinal(reason) || wasCutShort(reason)) {
            throw reason;
        }
        // Only a broken rule proves that the id is free. An upgraded server may
        // refuse the shape or size of an order that it already holds.
        const order =
            reason.code === "invalid" ? null : await findOrder(client, body.id);
        return order ? { order } : { reason };
    }
};
