// Each decision gives the order as it is to be stored, or throws a Refusal.
// The caller loads a `context`, and stores the result with its `stockMoves`:
//   user       who is acting
//   now        the time, as ISO text
//   rows       reference rows by section: at least those that the order names,
//              and its dealer. Products carry `stock` and `reserved`.
//   ownSlips   the slip URLs, of those named, that this user uploaded
import { requireRole, requireVisible } from "./access.js";
import { checkLength, checkPresent, listFaults } from "./fieldFaults.js";
import { findOrderFaults } from "./orderFaults.js";
import { snapshotOf } from "./orderTerms.js";
import { findById } from "./reference.js";
import { refusal, refuseFaults } from "./refusal.js";
import { remainingStock, withMaxQuantities } from "./stock.js";
import { submissionOf } from "./submission.js";
import { lineTotalOf, totalsOf } from "./totals.js";
import { applyZiEdit, hasZiEdits } from "./ziEdit.js";

const findSlipFaults = ({ payments }, usableSlips) =>
    payments.flatMap(({ slipUrl }, at) =>
        slipUrl && !usableSlips.includes(slipUrl)
            ? { path: `payments.${at}.slipUrl`, code: "unknownSlip" }
            : [],
    );

const requireSound = (order, { rows, ownSlips }, stored) => {
    const heldSlips = stored?.payments.map(({ slipUrl }) => slipUrl) ?? [];
    refuseFaults([
        ...findOrderFaults(order, {
            reference: { ...rows, stock: remainingStock(rows.products) },
            dealerId: order.dealerId,
            accepted: stored && withMaxQuantities(stored, rows.products),
        }),
        ...findSlipFaults(order, [...ownSlips, ...heldSlips]),
    ]);
};

const withTotals = order => ({
    ...order,
    ...totalsOf(order),
    lines: order.lines.map(line => ({ ...line, lineTotal: lineTotalOf(line) })),
});

const moveTo = (status, order, { user, now }) => ({
    ...order,
    status,
    events: [
        ...order.events,
        {
            from: order.status,
            to: status,
            by: user.id,
            byName: user.name,
            at: now,
        },
    ],
});

const decide = (status, order, context) => ({
    ...moveTo(status, order, context),
    decidedAt: context.now,
    decidedBy: context.user.id,
});

/** Accepts a dealer's order. Whoever stores it gives it its `number`. */
export const acceptOrder = (body, context) => {
    const { user, now, rows } = context;
    requireRole(user, "dealer");
    const submission = { ...submissionOf(body), dealerId: user.dealerId };
    requireSound(submission, context);

    const dealer = findById(rows.dealers, user.dealerId);
    const order = withTotals({
        ...submission,
        dealerName: dealer.name,
        zoneId: dealer.zoneId,
        locationName: findById(rows.locations, submission.locationId).name,
        status: "queued",
        lines: submission.lines.map(({ id, productId, requestedQty }) => ({
            id,
            ...snapshotOf(findById(rows.products, productId)),
            requestedQty,
            approvedQty: null,
            addedBy: "dealer",
        })),
        ziNote: "",
        cancelReason: null,
        createdAt: submission.createdAt ?? now,
        submittedAt: now,
        decidedAt: null,
        decidedBy: null,
        version: 1,
        events: [],
    });
    return moveTo("pending", order, context);
};

const requireOpen = (stored, request, user) => {
    requireRole(user, "zi");
    requireVisible(user, stored);
    if (stored.status !== "pending") {
        throw refusal("orderDecided");
    }
    if ((request.version ?? stored.version) !== stored.version) {
        throw refusal("orderChanged");
    }
};

export const reviseOrder = (stored, edit, context) => {
    requireOpen(stored, edit, context.user);
    if (hasZiEdits(edit) && edit.version !== stored.version) {
        throw refusal("badRequest", [{ path: "version", code: "required" }]);
    }
    const order = applyZiEdit(stored, edit, context.rows.products);
    requireSound(order, context, stored);
    return withTotals({ ...order, version: stored.version + 1 });
};

export const approveOrder = (stored, edit, context) =>
    decide("approved", reviseOrder(stored, edit, context), context);

export const findReasonFaults = reason =>
    listFaults({ reason: checkPresent(reason) ?? checkLength(reason) });

/** Needs only `user` and `now` of the context. */
export const cancelOrder = (stored, request, context) => {
    const { reason } = request;
    requireOpen(stored, request, context.user);
    refuseFaults(findReasonFaults(reason));
    return {
        ...decide("cancelled", stored, context),
        cancelReason: reason.trim(),
        version: stored.version + 1,
    };
};
