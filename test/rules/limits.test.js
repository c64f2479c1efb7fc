// The figures are written out, so that changing a limit is never an accident.
import assert from "node:assert/strict";
import { test } from "node:test";
import { findReasonFaults } from "../../rules/decisions.js";
import { LIMITS } from "../../rules/limits.js";
import { findOrderFaults } from "../../rules/orderFaults.js";
import {
    allocation,
    line,
    orderBody,
    payment,
} from "../support/orderBodies.js";
import { phoneContext, rowsWith } from "./support/company.js";

const MOST_TAKA = 9_999_999_999.99;

const many = (length, make) => Array.from({ length }, (_, at) => make(at));

/** The faults of an order, in a company that has plenty of whatever it names. */
const faultsOf = changes => {
    const order = orderBody({}, changes);
    const products = order.lines.map(({ productId, unitPrice }) => ({
        id: productId,
        dealerPrice: unitPrice,
        active: true,
        stock: 2_000_000,
        reserved: 0,
    }));
    return findOrderFaults(order, phoneContext({ ...rowsWith(), products }));
};

const paying = (...amounts) => ({
    payments: amounts.map(amount => payment(amount)),
    allocations: amounts.map((amount, at) =>
        allocation(amount, ["tileArea", "sanitaryArea"][at]),
    ),
});

// Each is a fault's path and code, the limit, and the changes that reach a given size.
const CASES = [
    [
        "lines",
        "tooMany",
        500,
        count => ({ lines: many(count, at => line(`p${at}`, 1)) }),
    ],
    [
        "payments",
        "tooMany",
        20,
        count => ({
            ...paying(count),
            payments: many(count, () => payment(1)),
        }),
    ],
    [
        "lines.0.requestedQty",
        "tooLarge",
        1_000_000,
        count => ({ lines: [line("tile", count)] }),
    ],
    ["payments.0.amount", "tooLarge", MOST_TAKA, paying],
    ["allocations.0.amount", "tooLarge", MOST_TAKA, paying],
    ["paidTotal", "tooLarge", MOST_TAKA, total => paying(total - 1, 1)],
    [
        "total",
        "tooLarge",
        MOST_TAKA,
        unitPrice => ({ lines: [{ ...line("tile", 1), unitPrice }] }),
    ],
    [
        "payments.0.refNo",
        "tooLong",
        40,
        length => ({ payments: [payment(950, { refNo: "7".repeat(length) })] }),
    ],
    ...["deliveryAddress", "loadingInstructions", "remarks", "ziNote"].map(
        field => [
            field,
            "tooLong",
            1000,
            length => ({ [field]: "ক".repeat(length - 1) + "🚚" }),
        ],
    ),
];

for (const [path, code, max, sized] of CASES) {
    test(`${path} may reach ${max}, and the least step past it is ${code}`, () => {
        assert.deepEqual(faultsOf(sized(max)), []);

        const past = max === MOST_TAKA ? 10_000_000_000 : max + 1;
        const fault = faultsOf(sized(past)).find(found => found.path === path);
        assert.deepEqual([fault?.code, fault?.max], [code, max]);
    });
}

test("a reason for cancelling may reach 1000 characters", () => {
    assert.deepEqual(findReasonFaults("x".repeat(1000)), []);
    assert.deepEqual(findReasonFaults("x".repeat(1001)), [
        { path: "reason", code: "tooLong", max: 1000 },
    ]);
});

test("a slip may reach 1600 px and 5 MB, a body 1 MB and an imported file 50 MB", () => {
    const { slipEdge, slipBytes, bodyBytes, importBytes } = LIMITS;
    assert.equal(slipEdge, 1600);
    assert.deepEqual(
        [slipBytes, bodyBytes, importBytes].map(bytes => bytes / 2 ** 20),
        [5, 1, 50],
    );
});
