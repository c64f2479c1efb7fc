import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
    applyStockMoves,
    remainingStock,
    stockMoves,
    withMaxQuantities,
} from "../../rules/stock.js";
import { orderBody } from "../support/orderBodies.js";
import { forAll } from "./support/numbers.js";

const orderOf = (status, quantities) => orderBody(quantities, { status });
const tiles = (stock, reserved) => [{ id: "tile", stock, reserved }];

test("dealers see stock less reservations, and never below 0", () => {
    assert.deepEqual(remainingStock(tiles(10, 4)), { tile: 6 });
    assert.deepEqual(remainingStock(tiles(2, 4)), { tile: 0 });
});

test("a pending line may grow by what is free, and never past stock", () => {
    const order = orderOf("pending", { tile: 4 });
    const mostOf = products =>
        withMaxQuantities(order, products).lines[0].maxQty;
    assert.deepEqual(
        [tiles(10, 4), tiles(10, 9), tiles(5, 9), tiles(3, 9)].map(mostOf),
        [10, 5, 4, 3],
    );
});

test("a decided order has no such limit on its lines", () => {
    const order = orderOf("approved", { tile: 4 });
    assert.deepEqual(withMaxQuantities(order, tiles(10, 0)), order);
});

test("an edit moves only the difference, and names no product that it leaves alone", () => {
    const before = orderOf("pending", { tile: 5, basin: 2, scarce: 1 });
    const after = orderOf("pending", { tile: 5, basin: 2, soldOut: 4 });
    after.lines[0].approvedQty = 3;
    assert.deepEqual(stockMoves(before, after), [
        { productId: "tile", stock: 0, reserved: -2 },
        { productId: "scarce", stock: 0, reserved: -1 },
        { productId: "soldOut", stock: 0, reserved: 4 },
    ]);
});

test("after any edits, an order holds what it last said, and a decision releases all of it", () => {
    const ids = ["tile", "basin", "scarce"];
    const shelfWith = ({ held = {}, sold = {} }) =>
        ids.map(id => ({
            id,
            stock: 100 - (sold[id] ?? 0),
            reserved: 7 + (held[id] ?? 0),
        }));
    const quantities = fc.dictionary(fc.constantFrom(...ids), fc.nat(50));
    const edits = fc.array(quantities, { minLength: 1 });

    forAll(edits, quantities, (versions, sold) => {
        let products = shelfWith({});
        let stored = null;
        const after = order =>
            applyStockMoves(products, stockMoves(stored, order));

        for (const held of versions) {
            const order = orderOf("pending", held);
            products = after(order);
            stored = order;
            assert.deepEqual(products, shelfWith({ held }));
        }
        assert.deepEqual(after(orderOf("approved", sold)), shelfWith({ sold }));
        assert.deepEqual(
            after({ ...stored, status: "cancelled" }),
            shelfWith({}),
        );
    });
});
