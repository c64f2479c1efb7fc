// Each test is a kind of fault that similar products have shipped.
import assert from "node:assert/strict";
import { test } from "node:test";
import { findOrderFaults } from "../../rules/orderFaults.js";
import { createOrderFilter } from "../../rules/periods.js";
import { parseAmount, parseQuantity } from "../../rules/typedNumbers.js";
import { allocation, orderBody, payment } from "../support/orderBodies.js";
import { phoneContext } from "./support/company.js";
import { inEveryZone } from "./support/zones.js";

test("Float residue", () => {
    const typed = text => parseAmount(text).value;
    const faultsWith = allocated =>
        findOrderFaults(
            orderBody(
                {},
                {
                    payments: [
                        payment(typed("1,00,000.10")),
                        payment(typed("2,00,000.20")),
                    ],
                    allocations: [allocation(typed(allocated))],
                },
            ),
            phoneContext(),
        );

    assert.deepEqual(faultsWith("3,00,000.30"), []);
    assert.deepEqual(faultsWith("3,00,000.29"), [
        {
            path: "allocations",
            code: "unbalanced",
            paid: 300000.3,
            allocated: 300000.29,
        },
    ]);
});

test("Local digits", () => {
    assert.deepEqual(parseAmount("১,২৫,০০০.৫০"), { value: 125000.5 });
    assert.deepEqual(parseQuantity("১2"), { value: 12 });
    assert.deepEqual(parseQuantity("১.৫"), { fault: { code: "notWhole" } });
});

test("Grouped digits", () => {
    assert.deepEqual(parseAmount("1,25,000"), { value: 125000 });
});

test("The phone's zone", () => {
    inEveryZone(() => {
        const isToday = createOrderFilter(
            { period: "today" },
            "2027-01-07T04:00Z",
        );
        assert.equal(isToday({ submittedAt: "2027-01-06T18:30Z" }), true);
        assert.equal(isToday({ submittedAt: "2027-01-06T17:59Z" }), false);
    });
});

test("End of the day", () => {
    const order = { submittedAt: "2027-01-06T23:59:59.500+06:00" };
    const isOn = day =>
        createOrderFilter({ period: "custom", from: day, to: day })(order);
    inEveryZone(() => {
        assert.equal(isOn("2027-01-06"), true);
        assert.equal(isOn("2027-01-07"), false);
    });
});
