import assert from "node:assert/strict";
import { test } from "node:test";
import { findOrderFaults } from "../../rules/orderFaults.js";
import {
    allocation,
    line,
    orderBody,
    payment,
} from "../support/orderBodies.js";
import { inBrief, phoneContext, rowsWith } from "./support/company.js";

const faultsOf = (changes, rowChanges) =>
    findOrderFaults(
        { ...orderBody(), ...changes },
        phoneContext(rowsWith(rowChanges)),
    );
const assertFaults = (changes, faults) =>
    assert.deepEqual(inBrief(faultsOf(changes)), faults);

const paidWith = changes => ({ payments: [payment(950, changes)] });

test("a quantity is a whole number of at least 1", () => {
    assertFaults({ lines: [line("tile", 1)] }, []);
    for (const [quantity, code] of [
        [0, "notPositive"],
        [-1, "negative"],
        [0.5, "notWhole"],
        [NaN, "notANumber"],
        ["3", "notANumber"],
    ]) {
        assertFaults({ lines: [line("tile", quantity)] }, [
            `lines.0.requestedQty ${code}`,
        ]);
    }
});

test("a line may take all the stock, and above it is told what is left", () => {
    assertFaults({ lines: [line("scarce", 10)] }, []);
    const lines = [line("scarce", 7), line("soldOut", 1)];
    assert.deepEqual(
        faultsOf({ lines }, { scarce: { reserved: 4 } }),
        [6, 0].map((available, at) => ({
            path: `lines.${at}.requestedQty`,
            code: "aboveStock",
            available,
            lineId: lines[at].id,
        })),
    );
});

test("a price that rose or fell is a fault that gives both prices", () => {
    const lines = [line("tile", 1)];
    for (const now of [250.01, 249.99]) {
        assert.deepEqual(faultsOf({ lines }, { tile: { dealerPrice: now } }), [
            {
                path: "lines.0.unitPrice",
                code: "priceChanged",
                was: 250,
                now,
                lineId: lines[0].id,
            },
        ]);
    }
});

test("a product that is not for sale is one fault, whatever its price and stock", () => {
    for (const change of [
        { active: false, dealerPrice: 9 },
        { dealerPrice: 0 },
    ]) {
        const faults = faultsOf({}, { tile: { ...change, stock: 0 } });
        assert.deepEqual(inBrief(faults), ["lines.0.productId retired"]);
    }
});

test("each retired row that an order names is a fault of its own", () => {
    const ids = [
        "rahimShop",
        "collections",
        "riverBank",
        "riverBranch",
        "tileArea",
    ];
    const retired = Object.fromEntries(ids.map(id => [id, { active: false }]));
    assert.deepEqual(inBrief(faultsOf({}, retired)), [
        "locationId retired",
        "payments.0.accountId retired",
        "payments.0.bankId retired",
        "payments.0.branchId retired",
        "allocations.0.creditAreaId retired",
    ]);
});

test("something must be paid, with or without products", () => {
    assertFaults({ lines: [], payments: [], allocations: [] }, [
        "payments noPayment",
    ]);
    assertFaults({ payments: [payment(0)], allocations: [] }, [
        "payments.0.amount notPositive",
    ]);
    assertFaults({ payments: [payment(1000), payment(-50)] }, [
        "payments.1.amount negative",
    ]);
});

test("what is paid may be less or more than the order's total", () => {
    for (const amount of [0.01, 5000]) {
        assertFaults(
            { payments: [payment(amount)], allocations: [allocation(amount)] },
            [],
        );
    }
});

test("allocations add up to what is paid, and none is below 0", () => {
    const split = (tiles, sanitary) => ({
        allocations: [allocation(tiles), allocation(sanitary, "sanitaryArea")],
    });
    assertFaults(split(950, 0), []);
    assertFaults(split(949.99, 0.01), []);
    assertFaults(split(949.99, 0), ["allocations unbalanced"]);
    assertFaults(split(950, 0.01), ["allocations unbalanced"]);
    assertFaults(split(950.01, -0.01), ["allocations.1.amount negative"]);
    assertFaults(split(950, 0.001), ["allocations.1.amount tooManyDecimals"]);
    assertFaults({ allocations: [] }, ["allocations unbalanced"]);
});

test("every type of payment but cash needs a reference", () => {
    assertFaults(paidWith({ type: "cash", refNo: "" }), []);
    for (const type of [
        "cheque",
        "dd",
        "po",
        "online",
        "rtgs",
        "bftn",
        "npsb",
    ]) {
        assertFaults(paidWith({ type }), ["payments.0.refNo required"]);
        assertFaults(paidWith({ type, refNo: "0" }), []);
    }
});

test("cash needs an account, a bank and a branch too", () => {
    assertFaults(paidWith({ accountId: null, bankId: null, branchId: null }), [
        "payments.0.accountId required",
        "payments.0.bankId required",
        "payments.0.branchId required",
    ]);
});

test("a reference is a repeat only with the same type and bank", () => {
    const cheque = { type: "cheque", refNo: "AB-007" };
    const twice = changes => ({
        payments: [
            payment(900, cheque),
            payment(50, { ...cheque, ...changes }),
        ],
    });
    assertFaults(twice({ refNo: " ab-007 " }), [
        "payments.1.refNo duplicateReference",
    ]);
    assertFaults(twice({ refNo: "AB-7" }), []);
    assertFaults(twice({ type: "dd" }), []);
    assertFaults(twice({ bankId: "hillBank", branchId: "hillBranch" }), []);
    assertFaults({ payments: [payment(475), payment(475)] }, []);
});

test("no row's id and no credit area comes twice", () => {
    const sameId = rows => rows.map(row => ({ ...row, id: "same" }));
    assertFaults(
        {
            lines: sameId([line("tile", 1), line("basin", 1)]),
            payments: sameId([payment(900), payment(50)]),
            allocations: sameId([allocation(900), allocation(50)]),
        },
        [
            "lines.1.id duplicate",
            "payments.1.id duplicate",
            "allocations.1.id duplicate",
            "allocations.1.creditAreaId duplicate",
        ],
    );
});

test("only an order with products needs transport and an address", () => {
    const undelivered = { transportType: null, deliveryAddress: "\n" };
    assertFaults(undelivered, [
        "transportType required",
        "deliveryAddress required",
    ]);
    assertFaults({ ...undelivered, lines: [] }, []);
});

test("transport is one of three types", () => {
    for (const transportType of ["company", "own", "third_party"]) {
        assertFaults({ transportType }, []);
    }
    assertFaults({ lines: [], transportType: "boat" }, [
        "transportType notAChoice",
    ]);
});
