import { requireVisible } from "../../rules/access.js";
import {
    acceptOrder,
    approveOrder,
    cancelOrder,
    reviseOrder,
} from "../../rules/decisions.js";
import { formatOrderNumber } from "../../rules/orderTerms.js";
import { findById } from "../../rules/reference.js";
import { Refusal, refusal } from "../../rules/refusal.js";
import {
    applyStockMoves,
    stockMoves,
    withMaxQuantities,
} from "../../rules/stock.js";
import { submissionOf } from "../../rules/submission.js";
import { serialOf } from "../demo/serialOf.js";
import { patchRow } from "./rows.js";
import { slipUrlsOf } from "./slips.js";

const contextOf = ({ tables, user, now }) => ({
    user,
    now,
    rows: tables,
    ownSlips: slipUrlsOf(tables, user),
});

const nextNumber = orders =>
    formatOrderNumber(
        orders.reduce((last, order) => Math.max(last, serialOf(order)), 0) + 1,
    );

const store = (tables, before, after) => {
    tables.orders = before
        ? patchRow(tables.orders, before.id, after)
        : [...tables.orders, after];
    tables.products = applyStockMoves(
        tables.products,
        stockMoves(before, after),
    );
    return withMaxQuantities(after, tables.products);
};

export const getOrder = ({ tables, user }, id) => {
    const order = findById(tables.orders, id);
    requireVisible(user, order);
    return withMaxQuantities(order, tables.products);
};

// An attempt that was refused once stays refused, though the cause may have gone.
const acceptAttempt = (request, body) => {
    const { tables } = request;
    const id = `${body.id}/${body.attemptId}`;
    const refused = findById(tables.refusedAttempts, id);
    if (refused) {
        throw refusal(refused.code, refused.faults);
    }
    try {
        return acceptOrder(body, contextOf(request));
    } catch (error) {
        if (body.attemptId && error instanceof Refusal) {
            const row = { id, code: error.code, faults: error.faults };
            tables.refusedAttempts = [...tables.refusedAttempts, row];
        }
        throw error;
    }
};

export const placeOrder = (request, body) => {
    const { tables, user } = request;
    const content = JSON.stringify([user.dealerId, submissionOf(body)]);

    // A replay is answered before any check against today's stock and prices.
    if (findById(tables.orders, body.id)) {
        if (findById(tables.submissions, body.id)?.content !== content) {
            throw refusal("orderIdTaken");
        }
        return getOrder(request, body.id);
    }

    const order = acceptAttempt(request, body);
    tables.submissions = [...tables.submissions, { id: order.id, content }];
    return store(tables, null, { ...order, number: nextNumber(tables.orders) });
};

const review = decide => (request, id, edit) => {
    const stored = findById(request.tables.orders, id);
    const order = decide(stored, edit, contextOf(request));
    return store(request.tables, stored, order);
};

export const saveOrder = review(reviseOrder);
export const approve = review(approveOrder);
export const cancel = review(cancelOrder);
