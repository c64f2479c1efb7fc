import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { orderBody, ziLine } from "../support/orderBodies.js";
import { outcomeOf, serveSmallCompany } from "../support/server.js";

const PRODUCTS = ["basin", "scarce", "tile"];
const START_STOCK = 15;

// Worked out from the orders' lines, without the rules that move the stock.
const LEDGER = `
    SELECT p.id, stock, reserved,
        coalesce(sum(quantity) FILTER (WHERE status = 'pending'), 0)::int AS pending,
        coalesce(sum(quantity) FILTER (WHERE status = 'approved'), 0)::int AS approved
    FROM products p LEFT JOIN (
        SELECT product_id, status, coalesce(approved_qty, requested_qty) AS quantity
        FROM order_lines JOIN orders ON orders.id = order_id
    ) l ON product_id = p.id
    WHERE p.id = ANY ($1) GROUP BY p.id ORDER BY p.id`;

/** Sets these quantities, adding lines for them, and drops the ZI's other lines. */
const editOf = ({ version, lines }, quantities) => ({
    version,
    lines: PRODUCTS.flatMap(productId => {
        const line = lines.find(held => held.productId === productId);
        const approvedQty = quantities[productId];
        if (approvedQty === undefined) {
            return line?.addedBy === "dealer" ? line : [];
        }
        return line ? { ...line, approvedQty } : ziLine(productId, approvedQty);
    }),
});

const steps = fc.array(
    fc.record({
        action: fc.constantFrom(
            "place",
            "place",
            "save",
            "save",
            "approve",
            "cancel",
            "replay",
            "recount",
        ),
        orderAt: fc.nat(2),
        quantities: fc.dictionary(fc.constantFrom(...PRODUCTS), fc.nat(9), {
            minKeys: 1,
        }),
    }),
    { minLength: 8, maxLength: 16 },
);

describe("stock and reservations", () => {
    const server = serveSmallCompany();
    const { as } = server;

    it("add up after any sequence of edits and decisions", async () => {
        const ledger = () => server.sql(LEDGER, [PRODUCTS]);
        // By product: the last stock figure, plus all that was approved before it.
        const supplied = {};
        const outcomes = new Set();
        let placed = [];

        const recount = async quantities => {
            for (const { id, approved } of await ledger()) {
                if (id in quantities) {
                    await server.sql(
                        "UPDATE products SET stock = $2 WHERE id = $1",
                        [id, quantities[id]],
                    );
                    supplied[id] = quantities[id] + approved;
                }
            }
        };
        const post = ({ body }) => as.rahim("POST /orders", body);
        const requests = {
            place: post,
            replay: post,
            save: ({ order }, quantities) =>
                as.northZi(
                    `PUT /orders/${order.id}`,
                    editOf(order, quantities),
                ),
            approve: ({ order }, quantities) =>
                as.northZi(
                    `POST /orders/${order.id}/approve`,
                    editOf(order, quantities),
                ),
            cancel: ({ order }) =>
                as.northZi(`POST /orders/${order.id}/cancel`, { reason: "No" }),
        };

        const send = async ({ action, orderAt, quantities }) => {
            const entry =
                action === "place"
                    ? { body: orderBody(quantities) }
                    : placed[orderAt % placed.length];
            const before = await ledger();
            const reply = await requests[action](entry, quantities);
            const after = await ledger();
            assert.ok(reply.status < 500, outcomeOf(reply));
            outcomes.add(`${action} ${reply.status}`);

            if (reply.status < 300) {
                entry.order = reply.body;
                placed = [entry, ...placed.filter(other => other !== entry)];
            }
            if (reply.status >= 400 || action === "replay") {
                assert.deepEqual(after, before);
            }
            after.forEach(({ id, stock, reserved, pending, approved }, at) => {
                assert.equal(reserved, pending);
                assert.equal(stock + approved, supplied[id]);
                assert.ok(
                    reserved <= Math.max(stock, before[at].reserved),
                    `${id} is oversold`,
                );
            });
        };

        const property = fc.asyncProperty(steps, async sequence => {
            await Promise.all(placed.splice(0).map(requests.cancel));
            await recount(
                Object.fromEntries(PRODUCTS.map(id => [id, START_STOCK])),
            );
            for (const step of sequence) {
                if (step.action === "recount") {
                    await recount(step.quantities);
                } else {
                    await send(
                        placed.length > 0 ? step : { ...step, action: "place" },
                    );
                }
            }
        });
        await fc.assert(property, { seed: 20270107, numRuns: 30 });

        for (const outcome of [
            "place 422",
            "save 200",
            "save 422",
            "approve 200",
            "approve 422",
            "cancel 200",
            "cancel 409",
        ]) {
            assert.ok(outcomes.has(outcome), `No sequence reached ${outcome}`);
        }
    });
});
