import assert from "node:assert/strict";
import { describe, it } from "node:test";
import axios from "axios";
import { createDemoCompany } from "../../dev/demo/company.js";
import { startSession } from "../../server/auth/sessions.js";
import { replaceCompany } from "../support/database.js";
import { callerOf, serveSmallCompany } from "../support/server.js";

const PLAIN_EDITS = [
    ["UPDATE categories SET sort = -sort", ["categories"]],
    ["UPDATE products SET name_bn = 'টাইল' WHERE id = 'tile'", ["products"]],
    [
        "UPDATE products SET dealer_price = 350 - dealer_price WHERE id IN ('tile', 'basin')",
        ["products"],
    ],
    ["UPDATE products SET stock = 7 WHERE id = 'tile'", ["stock"]],
    [
        "INSERT INTO products (code, name_en, category_id) VALUES ('0017', 'New', 'tiles')",
        ["products", "stock"],
    ],
    [
        "DELETE FROM dealer_credit_areas WHERE credit_area_id = 'tileArea'",
        ["dealers"],
    ],
    [
        "DELETE FROM credit_areas WHERE id = 'sanitaryArea'",
        ["dealers", "creditAreas"],
    ],
    [
        "UPDATE locations SET dealer_id = 'karimCo' WHERE id = 'rahimDepot'",
        ["locations"],
    ],
    ["UPDATE banks SET active = false", ["banks"]],
    ["UPDATE branches SET routing_no = NULL", ["branches"]],
    ["DELETE FROM accounts", ["accounts"]],
    ["DELETE FROM products", ["products", "stock"]],
    ["UPDATE banks SET name = name", []],
];

/** A reply's bytes as they travel to Android, whose client accepts only gzip. */
const downloadGzipped = async (url, token) => {
    const { data } = await axios.get(url, {
        headers: {
            authorization: `Bearer ${token}`,
            "accept-encoding": "gzip",
        },
        decompress: false,
        responseType: "arraybuffer",
    });
    return data;
};

describe("reference data", () => {
    const server = serveSmallCompany({ instances: 2 });
    const refresh = async (since = "", at = 0) =>
        (
            await callerOf(
                server.urls[at],
                server.tokens.rahim,
            )(`GET /reference?since=${since}`)
        ).body;

    it("brings each plain SQL edit at the next refresh, from either instance", async () => {
        let held = await refresh();
        for (const [at, [sql, sections]] of PLAIN_EDITS.entries()) {
            await server.sql(sql);
            const reply = await refresh(held.cursor, at % 2);
            assert.deepEqual(
                Object.keys(reply),
                ["cursor", "user", ...sections],
                sql,
            );
            for (const section of sections) {
                assert.notDeepEqual(reply[section], held[section], sql);
            }
            held = { ...held, ...reply };
            assert.deepEqual(held, await refresh(), sql);
        }
    });

    it("takes a phone back when the data goes back, as after a restore", async () => {
        const original = await refresh();
        await server.sql("UPDATE products SET mrp = mrp + 1");
        const { cursor } = await refresh(original.cursor);
        await server.sql("UPDATE products SET mrp = mrp - 1");
        assert.deepEqual((await refresh(cursor)).products, original.products);
    });

    it("fits in 400, 30 and 1 KB with gzip, at 5,000 products and 10,000 branches", async () => {
        const company = createDemoCompany({
            productCount: 5000,
            branchCount: 10_000,
        });
        await replaceCompany(server.pool, { ...company, orders: [] });
        const token = await startSession(server.pool, company.users[0].id);
        const sizeSince = async since =>
            (
                await downloadGzipped(
                    `${server.urls[0]}/reference?since=${since}`,
                    token,
                )
            ).length;
        const { cursor } = (
            await callerOf(server.urls[0], token)("GET /reference")
        ).body;

        const [first, unchanged] = [
            await sizeSince(""),
            await sizeSince(cursor),
        ];
        await server.sql("UPDATE products SET stock = stock + 1");
        const stockOnly = await sizeSince(cursor);
        assert.ok(first <= 400_000, `At first: ${first}`);
        assert.ok(
            stockOnly <= 30_000 && stockOnly > unchanged,
            `Stock only: ${stockOnly}`,
        );
        assert.ok(unchanged <= 1000, `Unchanged: ${unchanged}`);
    });
});
