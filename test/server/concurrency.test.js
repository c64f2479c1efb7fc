import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { begin, untilBlocked } from "../support/locks.js";
import { newAttempt, orderBody } from "../support/orderBodies.js";
import {
    callerOf,
    outcomeOf,
    serveSmallCompany,
    tally,
} from "../support/server.js";

describe("two server instances at once", () => {
    const server = serveSmallCompany({ instances: 2 });
    const via = (at, userId) =>
        callerOf(server.urls[at % 2], server.tokens[userId]);
    const postAtOnce = (length, bodyAt) =>
        Promise.all(
            Array.from({ length }, (_, at) =>
                via(at, "rahim")("POST /orders", bodyAt(at)),
            ),
        );
    const scarce = async () =>
        (
            await server.sql(
                "SELECT stock, reserved FROM products WHERE id = 'scarce'",
            )
        )[0];

    it("one order posted 20 times is one order", async () => {
        const body = orderBody({ scarce: 10 });
        const replies = await postAtOnce(20, () => body);
        assert.deepEqual(tally(replies), { 201: 1, 200: 19 });
        replies.forEach(reply => assert.deepEqual(reply.body, replies[0].body));
        assert.equal((await server.sql("SELECT FROM orders")).length, 1);
        assert.deepEqual(await scarce(), { stock: 10, reserved: 10 });
    });

    it("30 buyers of the last 10 units get exactly 10, numbered without a gap", async () => {
        assert.deepEqual(
            tally(await postAtOnce(30, () => orderBody({ scarce: 1 }))),
            {
                201: 10,
                "422 lines.0.requestedQty aboveStock": 20,
            },
        );
        assert.deepEqual(await scarce(), { stock: 10, reserved: 10 });
        assert.deepEqual(
            await server.sql(
                "SELECT max(number) - min(number) AS span FROM orders",
            ),
            [{ span: 9 }],
        );
    });

    it("one id posted with ten contents is one order", async () => {
        const body = orderBody();
        const replies = await postAtOnce(10, at => ({
            ...body,
            remarks: `${at}`,
        }));
        assert.deepEqual(tally(replies), { 201: 1, "409 orderIdTaken": 9 });
    });

    it("a post that waits while its attempt is refused gets that refusal, though the cause has gone", async () => {
        const body = newAttempt(orderBody({ scarce: 11 }));
        const gate = await begin(
            server.pool,
            "LOCK TABLE refused_attempts IN SHARE MODE",
        );
        const retry = via(0, "rahim")("POST /orders", body);
        await untilBlocked(server.pool, 1);
        // The table's lock puts the restock between the two posts.
        const restock = server.sql(`LOCK TABLE products IN EXCLUSIVE MODE;
            UPDATE products SET stock = 100 WHERE id = 'scarce'`);
        await untilBlocked(server.pool, 2);
        const late = via(1, "rahim")("POST /orders", body);
        await untilBlocked(server.pool, 3).finally(gate.commit);
        await restock;

        assert.deepEqual(tally(await Promise.all([retry, late])), {
            "422 lines.0.requestedQty aboveStock": 2,
        });
        assert.deepEqual(await scarce(), { stock: 100, reserved: 0 });
        const next = await server.as.rahim("POST /orders", newAttempt(body));
        assert.equal(outcomeOf(next), "201");
    });

    it("orders that name their products in opposite ways all pass", async () => {
        const ways = [
            { tile: 1, basin: 1 },
            { basin: 1, tile: 1 },
        ];
        assert.deepEqual(
            tally(await postAtOnce(20, at => orderBody(ways[at % 2]))),
            { 201: 20 },
        );
    });

    it("counts each of 20 decisions made together", async () => {
        const placed = await postAtOnce(21, () => orderBody({}));
        await Promise.all(
            placed
                .slice(1)
                .map(({ body }, at) =>
                    via(at, "northZi")(
                        `POST /orders/${body.id}/${at < 15 ? "approve" : "cancel"}`,
                        { reason: "No" },
                    ),
                ),
        );
        assert.deepEqual((await server.as.rahim("GET /orders/counts")).body, {
            pending: 1,
            approved: 15,
            cancelled: 5,
        });
    });

    const RACES = [
        [
            "POST ORDER/approve",
            "POST ORDER/approve",
            "409 orderDecided",
            { stock: 6, reserved: 0 },
        ],
        [
            "POST ORDER/approve",
            "POST ORDER/cancel",
            "409 orderDecided",
            { stock: 6, reserved: 0 },
        ],
        [
            "POST ORDER/cancel",
            "POST ORDER/cancel",
            "409 orderDecided",
            { stock: 10, reserved: 0 },
        ],
        [
            "PUT ORDER",
            "POST ORDER/approve",
            "409 orderChanged",
            { stock: 10, reserved: 4 },
        ],
    ];
    for (const [first, second, refusal, stock] of RACES) {
        it(`of two ZIs, ${first} wins over ${second}`, async () => {
            const { body } = await server.as.rahim(
                "POST /orders",
                orderBody({ scarce: 4 }),
            );
            const send = (call, route) =>
                call(route.replace("ORDER", `/orders/${body.id}`), {
                    version: 1,
                    reason: "No",
                });

            const gate = await begin(
                server.pool,
                "SELECT FROM products FOR UPDATE",
            );
            const replies = [send(via(0, "northZi"), first)];
            await untilBlocked(server.pool, 1);
            replies.push(send(via(1, "northDeputy"), second));
            await untilBlocked(server.pool, 2).finally(gate.commit);

            assert.deepEqual((await Promise.all(replies)).map(outcomeOf), [
                "200",
                refusal,
            ]);
            assert.deepEqual(await scarce(), stock);
        });
    }

    it("an order that deadlocks with a plain SQL edit is tried again", async () => {
        const edit = await begin(
            server.pool,
            "UPDATE products SET stock = 500 WHERE id = 'tile'",
        );
        const reply = server.as.rahim(
            "POST /orders",
            orderBody({ basin: 1, tile: 1 }),
        );
        await untilBlocked(server.pool);
        // PostgreSQL nearly always ends the order's transaction, which has waited longer.
        await Promise.allSettled([
            edit.commit(
                "SELECT pg_sleep(0.3); UPDATE products SET stock = 500 WHERE id = 'basin'",
            ),
        ]);
        assert.equal(outcomeOf(await reply), "201");
    });

    it("a row deleted while an order names it is a fault, not a failure", async () => {
        const deletion = await begin(server.pool, "DELETE FROM branches");
        const reply = server.as.rahim("POST /orders", orderBody());
        await untilBlocked(server.pool).finally(deletion.commit);
        assert.equal(outcomeOf(await reply), "422 payments.0.branchId retired");
    });
});
