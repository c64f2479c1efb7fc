import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { isSameAmount, isWholePaisa } from "../../rules/money.js";
import {
    dueOf,
    finalQuantityOf,
    lineTotalOf,
    totalsOf,
    unallocatedOf,
} from "../../rules/totals.js";
import {
    anyPaisa,
    decimalOf,
    forAll,
    takaOf,
    upToDigits,
} from "./support/numbers.js";

const sum = values => values.reduce((total, value) => total + value, 0n);

const quantities = upToDigits(4).map(Number);
const lines = fc.record({
    paisa: upToDigits(8),
    requestedQty: quantities,
    approvedQty: fc.option(quantities, { freq: 2 }),
});
const amounts = fc.array(anyPaisa, { maxLength: 20 });
const rowOf = paisa => ({ amount: takaOf(paisa) });

test("every total agrees to the paisa with integer arithmetic", () => {
    const orders = fc.array(lines, { maxLength: 40, size: "max" });
    forAll(orders, amounts, amounts, (ordered, paid, allocated) => {
        const total = sum(
            ordered.map(
                ({ paisa, requestedQty, approvedQty }) =>
                    paisa *
                    BigInt(approvedQty === null ? requestedQty : approvedQty),
            ),
        );
        const totals = totalsOf({
            lines: ordered.map(({ paisa, ...line }) => ({
                ...line,
                unitPrice: takaOf(paisa),
            })),
            payments: paid.map(rowOf),
            allocations: allocated.map(rowOf),
        });

        assert.deepEqual(totals, {
            total: takaOf(total),
            paidTotal: takaOf(sum(paid)),
            allocatedTotal: takaOf(sum(allocated)),
        });
        assert.equal(dueOf(totals), takaOf(total - sum(paid)));
        assert.equal(unallocatedOf(totals), takaOf(sum(paid) - sum(allocated)));
    });
});

test("a line's total carries no float residue", () => {
    forAll(upToDigits(8), quantities, (paisa, requestedQty) =>
        assert.equal(
            lineTotalOf({ unitPrice: takaOf(paisa), requestedQty }),
            takaOf(paisa * BigInt(requestedQty)),
        ),
    );
});

test("amounts are told apart by one paisa, and never by float residue", () => {
    forAll(anyPaisa, anyPaisa, (one, other) => {
        const floatSum = takaOf(one) + takaOf(other);
        assert.ok(isSameAmount(floatSum, takaOf(one + other)));
        assert.ok(!isSameAmount(floatSum, takaOf(one + other + 1n)));
    });
});

test("a part of a paisa is noticed in an amount of any size", () => {
    forAll(anyPaisa, fc.integer({ min: 1, max: 9 }), (paisa, digit) => {
        assert.ok(isWholePaisa(takaOf(paisa)));
        assert.ok(!isWholePaisa(Number(decimalOf(paisa) + digit)));
    });
});

const STAGES = [null, 2, 0].map(approvedQty => ({
    unitPrice: 250,
    requestedQty: 3,
    approvedQty,
}));

test("a line counts its approved quantity once it has one, 0 included", () => {
    assert.deepEqual(STAGES.map(lineTotalOf), [750, 500, 0]);
});

test("the final quantity is unknown while pending, and 0 once cancelled", () => {
    const finalIn = status => STAGES.map(line => finalQuantityOf(line, status));
    assert.deepEqual(finalIn("pending"), [null, null, null]);
    assert.deepEqual(finalIn("approved"), [3, 2, 0]);
    assert.deepEqual(finalIn("cancelled"), [0, 0, 0]);
});
