import assert from "node:assert/strict";
import { test } from "node:test";
import { canReviewOrder } from "../../rules/access.js";
import {
    acceptOrder,
    approveOrder,
    cancelOrder,
    reviseOrder,
} from "../../rules/decisions.js";
import { formatOrderNumber } from "../../rules/orderTerms.js";
import { submissionOf } from "../../rules/submission.js";
import { approving, orderBody, payment } from "../support/orderBodies.js";
import {
    actingAs,
    assertInvalid,
    NOW,
    pendingOrder,
    rowsWith,
} from "./support/company.js";

const LATER = "2027-01-08T05:00:00.000Z";
const zi = actingAs("northZi", { now: LATER });

test("two spellings of one order are the same submission", () => {
    const body = orderBody(
        {},
        { transportType: null, payments: [payment(950)] },
    );
    const { remarks, ...respelled } = {
        total: 1,
        ...Object.fromEntries(Object.entries(body).reverse()),
        transportType: "",
        loadingInstructions: null,
        payments: [
            { ...body.payments[0], refNo: " ", slipUrl: "", isOpen: true },
        ],
    };
    assert.equal(
        JSON.stringify(submissionOf(respelled)),
        JSON.stringify(submissionOf(body)),
    );
});

test("an order that does not say when it was created is dated by the server", () => {
    assert.equal(pendingOrder({}, { createdAt: undefined }).createdAt, NOW);
});

test("an order's number has at least six digits", () => {
    assert.deepEqual([7, 1234567].map(formatOrderNumber), [
        "FM-000007",
        "FM-1234567",
    ]);
});

test("each save and decision is a new version, and only a decision is an event", () => {
    const saved = reviseOrder(
        pendingOrder(),
        { version: 1, ziNote: "Seen" },
        zi,
    );
    assert.deepEqual(
        [saved.version, saved.events.length, saved.decidedAt],
        [2, 1, null],
    );

    const cancelled = cancelOrder(
        saved,
        { version: 2, reason: " Bounced\n", ziNote: "Unsaved" },
        zi,
    );
    assert.deepEqual(cancelled, {
        ...saved,
        status: "cancelled",
        cancelReason: "Bounced",
        decidedAt: LATER,
        decidedBy: "northZi",
        version: 3,
        events: [
            ...saved.events,
            {
                from: "pending",
                to: "cancelled",
                by: "northZi",
                byName: "Nasrin Akter",
                at: LATER,
            },
        ],
    });
});

test("no decision alters the order that it is given", () => {
    const order = pendingOrder();
    const before = structuredClone(order);
    for (const decide of [reviseOrder, approveOrder, cancelOrder]) {
        decide(order, { ...approving(order, { tile: 1 }), reason: "No" }, zi);
        assert.deepEqual(order, before);
    }
});

test("only a ZI reviews, and only while the order is pending", () => {
    const statuses = ["pending", "approved", "cancelled"];
    const openTo = ({ user }) =>
        statuses.filter(status => canReviewOrder(user, { status }));
    assert.deepEqual(openTo(zi), ["pending"]);
    assert.deepEqual(openTo(actingAs("rahim")), []);
});

test("a ZI may move the order's slip to another payment, but not bring a stranger's", () => {
    const withSlip = slipUrl => ({
        version: 1,
        payments: [payment(950, { slipUrl })],
    });
    const order = acceptOrder(
        orderBody({}, withSlip("/slips/rahim")),
        actingAs("rahim", { ownSlips: ["/slips/rahim"] }),
    );
    const moved = withSlip("/slips/rahim");
    assert.deepEqual(reviseOrder(order, moved, zi).payments, moved.payments);
    assertInvalid(
        () => reviseOrder(order, withSlip("/slips/karim"), zi),
        ["payments.0.slipUrl unknownSlip"],
    );
});

test("a refusal names each faulty line once, and its first three causes", () => {
    const body = orderBody(
        { tile: 1, scarce: 11, soldOut: 1 },
        { allocations: [] },
    );
    const rows = rowsWith({ scarce: { dealerPrice: 550 } });
    assert.throws(() => acceptOrder(body, actingAs("rahim", { rows })), {
        status: 422,
        lineIds: [body.lines[1].id, body.lines[2].id],
        message:
            "The request breaks a rule: " +
            "lines.1.unitPrice (priceChanged, was 500, now 550); " +
            "lines.1.requestedQty (aboveStock, available 10); " +
            "lines.2.requestedQty (aboveStock, available 0)",
    });
});
