import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { submissionOf } from "../../rules/submission.js";
import { slipForm } from "../support/images.js";
import { allocation, orderBody, payment } from "../support/orderBodies.js";
import { serveSmallCompany } from "../support/server.js";

const TABLES_AN_ORDER_NEEDS =
    `zones dealers locations categories products banks branches
    accounts credit_areas users slips submissions orders order_lines payments
    allocations status_events`.split(/\s+/);

const BREAKING_EDITS = [
    ...TABLES_AN_ORDER_NEEDS.map(table => `DELETE FROM ${table}`),
    "TRUNCATE products CASCADE",
    "UPDATE products SET id = 'other' WHERE id = 'tile'",
    "UPDATE products SET reserved = 0",
    "UPDATE products SET stock = -1",
    "UPDATE products SET dealer_price = -1",
    "UPDATE products SET dealer_price = 'NaN'",
    "UPDATE locations SET dealer_id = 'karimCo' WHERE id = 'rahimShop'",
    "UPDATE branches SET bank_id = 'hillBank'",
    "UPDATE users SET dealer_id = NULL",
    "UPDATE users SET employee_id = lower(employee_id)",
    "UPDATE users SET password_hash = 'plain text'",
    "UPDATE orders SET status = 'approved'",
    "UPDATE orders SET total = 1",
    "UPDATE order_lines SET requested_qty = 1",
    "UPDATE payments SET amount = 1",
    "UPDATE slips SET bytes = ''",
    "UPDATE submissions SET body = '{}'",
];

describe("the schema", () => {
    const server = serveSmallCompany();
    const { as } = server;

    it("refuses each plain SQL edit that would break an order", async () => {
        const { url: slipUrl } = (await as.rahim("POST /slips", slipForm()))
            .body;
        const payments = [payment(950, { slipUrl })];
        const { body } = await as.rahim(
            "POST /orders",
            orderBody({ tile: 3 }, { payments }),
        );

        for (const sql of BREAKING_EDITS) {
            // SQLSTATE class 23 is a violated constraint.
            await assert.rejects(server.sql(sql), { code: /^23/ }, sql);
        }
        assert.deepEqual((await as.rahim(`GET /orders/${body.id}`)).body, body);
    });

    it("keeps the counts right when orders are moved to another zone", async () => {
        const { body } = await as.rahim("POST /orders", orderBody());
        await as.rahim("POST /orders", orderBody());
        await as.northZi(`POST /orders/${body.id}/approve`);
        await server.sql("UPDATE orders SET zone_id = 'south'");

        const countsOf = async call => (await call("GET /orders/counts")).body;
        const moved = { pending: 1, approved: 1, cancelled: 0 };
        assert.deepEqual(await countsOf(as.southZi), moved);
        assert.deepEqual(await countsOf(as.rahim), moved);
        assert.deepEqual(await countsOf(as.northZi), {
            pending: 0,
            approved: 0,
            cancelled: 0,
        });
    });

    it("keeps an order as it was submitted, after a ZI corrects its payment", async () => {
        const body = orderBody();
        await as.rahim("POST /orders", body);
        const saved = await as.northZi(`PUT /orders/${body.id}`, {
            version: 1,
            payments: [payment(900)],
            allocations: [allocation(900)],
        });
        assert.equal(saved.body.paidTotal, 900);
        assert.deepEqual(await server.sql("SELECT body FROM submissions"), [
            { body: submissionOf(body) },
        ]);
    });
});
