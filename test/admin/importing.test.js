import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { createImporter } from "../support/admin.js";
import { begin, untilBlocked } from "../support/locks.js";
import { orderBody } from "../support/orderBodies.js";
import { outcomeOf, serveSmallCompany } from "../support/server.js";

describe("what an import changes", () => {
    const server = serveSmallCompany();
    const { importCsv, assertRefused, select } = createImporter(server);
    const allProducts = () => server.sql("SELECT * FROM products ORDER BY id");

    it("updates only stock from a file with code and stock", async () => {
        const before = await allProducts();
        assert.equal(
            await importCsv("products", "code,stock\nt-250,0\nB-100,1000"),
            "Imported products: 0 added, 1 changed, 1 unchanged.",
        );
        assert.deepEqual(
            await allProducts(),
            before.map(row => (row.id === "tile" ? { ...row, stock: 0 } : row)),
        );
    });

    it("refuses an unknown code or a blank count in a stock file", () =>
        assertRefused("products", "code,stock\nT-251,5\nT-250,", [
            /^Row 2, column A \(code\): "T-251" .* needs nameEn, category, unit/,
            /^Row 3, column B \(stock\): the cell is blank/,
        ]));

    it("keeps what pending orders hold, and reaches the next refresh", async () => {
        const { rahim } = server.as;
        await rahim("POST /orders", orderBody({ tile: 30 }));
        const { cursor } = (await rahim("GET /reference")).body;
        await importCsv("products", "code,stock\nT-250,100");
        const since = encodeURIComponent(cursor);
        const { body } = await rahim(`GET /reference?since=${since}`);
        assert.equal(body.stock.tile, 70);
    });

    it("empties what a blank cell names, says so, and leaves absent columns", async () => {
        const report = await importCsv(
            "products",
            "code,nameBn,dealerPrice,active\nT-900,,,",
        );
        assert.match(report, /emptied dealerPrice in 1 row, starting at row 2/);
        assert.deepEqual(
            await select(`name_bn, dealer_price, mrp, active
                FROM products WHERE code = 'T-900'`),
            [["", null, 110, false]],
        );
    });

    it("retires a row and brings it back", async () => {
        const order = async () =>
            outcomeOf(await server.as.rahim("POST /orders", orderBody()));
        await importCsv("products", "code,active\nT-250,FALSE");
        assert.equal(await order(), "422 lines.0.productId retired");
        await importCsv("products", "code,active\nT-250,হ্যাঁ");
        assert.equal(await order(), "201");
    });

    it("imports nothing if any row is wrong, and lists every error", async () => {
        const before = await allProducts();
        await assertRefused(
            "products",
            [
                "code,nameEn,category,dealerPrice,stock,unit",
                "T-250,Renamed,Tiles,1,1,box",
                "N-1,Sound,Tiles,1,1,box",
                "N-2,,Taps,1.005,-3,box",
                "n-1,Again,Tiles,1,2000000,box",
            ],
            [
                /^Row 4, column B \(nameEn\): the cell is blank/,
                /^Row 4, column C \(category\): "Taps"/,
                /^Row 4, column D \(dealerPrice\): .* more than two decimals/,
                /^Row 4, column E \(stock\): "-3" is negative/,
                /^Row 5, column A \(code\): repeats row 3/,
                /^Row 5, column E \(stock\): .* limit of 1000000/,
            ],
        );
        assert.deepEqual(await allProducts(), before);
    });

    it("stores quotes, braces and backslashes as text", async () => {
        const name = "Cox's {Bazar}'); DELETE FROM zones -- \\n $1";
        await importCsv("categories", `nameEn,sort\n${name},7`);
        assert.deepEqual(
            await select("name_en FROM categories WHERE sort = 7"),
            [[name]],
        );
    });

    it("writes every row of a file that takes several statements", async () => {
        const file = sort => [
            "nameEn,sort",
            ...Array.from({ length: 5001 }, (_, at) => `Kind ${at},${sort}`),
        ];
        await importCsv("categories", file(7));
        await importCsv("categories", file(8));
        assert.deepEqual(
            await select("count(*)::int FROM categories WHERE sort = 8"),
            [[5001]],
        );
    });

    it("waits for an order that has locked any product, before it locks one", async () => {
        const lock = id =>
            `SELECT FROM products WHERE id = '${id}' FOR NO KEY UPDATE NOWAIT`;
        const order = await begin(server.pool, lock("basin"));
        const importing = importCsv("products", "code,stock\nT-250,1");
        await untilBlocked(server.pool).finally(() =>
            order.commit(lock("tile")),
        );
        assert.match(await importing, /1 changed/);
    });

    it("adds a row once when two imports run together", async () => {
        await Promise.all([
            importCsv("zones", "name\nEast"),
            importCsv("zones", "name\nEAST"),
        ]);
        assert.deepEqual(await select("count(*)::int FROM zones"), [[3]]);
    });
});
