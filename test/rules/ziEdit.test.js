import assert from "node:assert/strict";
import { test } from "node:test";
import { reviseOrder } from "../../rules/decisions.js";
import { canRemoveLine } from "../../rules/ziEdit.js";
import {
    allocation,
    approving,
    payment,
    ziLine,
} from "../support/orderBodies.js";
import {
    actingAs,
    assertInvalid,
    pendingOrder,
    rowsWith,
} from "./support/company.js";

const order = pendingOrder({ tile: 3 }, { remarks: "Urgent" });

const revise = (stored, edit, rowChanges) =>
    reviseOrder(
        stored,
        { version: stored.version, ...edit },
        actingAs("northZi", { rows: rowsWith(rowChanges) }),
    );
const adding = line => ({ lines: [...order.lines, line] });

test("what an edit leaves out stays, and what it sets to null is cleared", () => {
    const reduced = revise(order, approving(order, { tile: 1 }));
    const untouched = revise(reduced, approving(reduced, {}));
    assert.deepEqual(untouched, { ...reduced, version: 3 });
    assert.deepEqual([untouched.total, untouched.remarks], [250, "Urgent"]);

    const cleared = revise(reduced, {
        ...approving(reduced, { tile: null }),
        remarks: null,
    });
    assert.deepEqual([cleared.total, cleared.remarks], [750, ""]);
});

test("more than was requested is approved at the price that was accepted", () => {
    const saved = revise(order, approving(order, { tile: 5 }), {
        tile: { dealerPrice: 999 },
    });
    assert.deepEqual(saved.lines, [
        { ...order.lines[0], approvedQty: 5, lineTotal: 1250 },
    ]);
});

test("an approved quantity is whole and not negative", () => {
    for (const [tile, code] of [
        [-1, "negative"],
        [1.5, "notWhole"],
    ]) {
        assertInvalid(
            () => revise(order, approving(order, { tile })),
            [`lines.0.approvedQty ${code}`],
        );
    }
});

test("an added line meets the rules of a dealer's line", () => {
    for (const [line, fault] of [
        [ziLine("tile", 1), "productId duplicate"],
        [ziLine("retired", 1), "productId retired"],
        [ziLine("unknown", 1), "productId retired"],
        [ziLine("scarce", 11), "approvedQty aboveStock"],
        [ziLine("basin"), "requestedQty notPositive"],
        [{ ...ziLine("basin", 1), unitPrice: 90 }, "unitPrice priceChanged"],
    ]) {
        assertInvalid(() => revise(order, adding(line)), [`lines.1.${fault}`]);
    }
});

test("an added line cannot pass for the dealer's", () => {
    const line = { ...ziLine("basin", 2), addedBy: "dealer", requestedQty: 2 };
    const { addedBy, requestedQty } = revise(order, adding(line)).lines[1];
    assert.deepEqual([addedBy, requestedQty], ["zi", 0]);
});

test("a dealer's line cannot be swapped for the ZI's own line of that product", () => {
    assertInvalid(
        () => revise(order, { lines: [ziLine("tile", 3)] }),
        ["lines dealerLineRemoved"],
    );
});

test("each role may remove only the lines that it added", () => {
    const removersOf = addedBy =>
        ["dealer", "zi"].filter(role => canRemoveLine(role, { addedBy }));
    assert.deepEqual(removersOf("dealer"), ["dealer"]);
    assert.deepEqual(removersOf("zi"), ["zi"]);
});

test("a retired account stays on the payment that names it, and goes on no new one", () => {
    const closed = { collections: { active: false } };
    const payments = [{ ...order.payments[0], refNo: "17" }];
    assert.deepEqual(revise(order, { payments }, closed).payments, payments);
    assertInvalid(
        () => revise(order, { payments: [payment(950)] }, closed),
        ["payments.0.accountId retired"],
    );
});

test("a retired credit area keeps its allocation, and gets no new one", () => {
    const closed = {
        tileArea: { active: false },
        sanitaryArea: { active: false },
    };
    const allocations = [allocation(900), allocation(50, "sanitaryArea")];
    assertInvalid(
        () => revise(order, { allocations }, closed),
        ["allocations.1.creditAreaId retired"],
    );
});

test("changing a payment's bank has its branch checked again", () => {
    const payments = [{ ...order.payments[0], bankId: "hillBank" }];
    assertInvalid(
        () => revise(order, { payments }),
        ["payments.0.branchId wrongBank"],
    );
});

test("a product added to a bare payment calls for delivery details", () => {
    const bare = pendingOrder({}, { transportType: null, deliveryAddress: "" });
    assertInvalid(
        () => revise(bare, { lines: [ziLine("tile", 1)] }),
        ["transportType required", "deliveryAddress required"],
    );
});
