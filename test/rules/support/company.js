// The small company, in the shapes that the rules take.
import assert from "node:assert/strict";
import { acceptOrder } from "../../../rules/decisions.js";
import { findById } from "../../../rules/reference.js";
import { remainingStock } from "../../../rules/stock.js";
import { orderBody } from "../../support/orderBodies.js";
import { createSmallCompany } from "../../support/smallCompany.js";

export const NOW = "2027-01-07T04:00:00.000Z";

const { users, ...company } = createSmallCompany();

/** `changes` is `{ rowId: fields }`, for rows of any section. */
export const rowsWith = (changes = {}) =>
    Object.fromEntries(
        Object.entries(company).map(([section, rows]) => [
            section,
            rows.map(row => ({
                ...row,
                ...(section === "products" && { reserved: 0 }),
                ...changes[row.id],
            })),
        ]),
    );

/** What Rahim's phone checks an order against. */
export const phoneContext = (rows = rowsWith()) => ({
    reference: { ...rows, stock: remainingStock(rows.products) },
    dealerId: "rahimCo",
});

/** What the server loads for a decision. */
export const actingAs = (userId, changes) => ({
    user: findById(users, userId),
    now: NOW,
    rows: rowsWith(),
    ownSlips: [],
    ...changes,
});

export const pendingOrder = (...args) =>
    acceptOrder(orderBody(...args), actingAs("rahim"));

export const inBrief = faults =>
    faults.map(({ path, code }) => `${path} ${code}`);

export const assertInvalid = (decide, faults) =>
    assert.throws(decide, error => {
        assert.equal(error.code, "invalid", error);
        assert.deepEqual(inBrief(error.faults), faults);
        return true;
    });
