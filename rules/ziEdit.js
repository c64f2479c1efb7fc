import { snapshotOf } from "./orderTerms.js";
import { findById } from "./reference.js";
import { refuseFaults } from "./refusal.js";
import { allocationFields, paymentFields } from "./submission.js";

const TEXT_FIELDS = [
    "deliveryAddress",
    "loadingInstructions",
    "remarks",
    "ziNote",
];
const EDITABLE_FIELDS = [
    "lines",
    "payments",
    "allocations",
    "transportType",
    ...TEXT_FIELDS,
];

export const hasZiEdits = edit =>
    EDITABLE_FIELDS.some(field => edit[field] !== undefined);

/** What a ZI sends of an edited order. */
export const ziEditOf = order => ({
    ...Object.fromEntries(EDITABLE_FIELDS.map(field => [field, order[field]])),
    lines: order.lines.map(({ id, productId, unitPrice, approvedQty }) => ({
        id,
        productId,
        unitPrice,
        approvedQty,
    })),
    payments: order.payments.map(paymentFields),
    allocations: order.allocations.map(allocationFields),
});

/** A dealer may remove the lines of a draft, and a ZI only those a ZI added. */
export const canRemoveLine = (role, line) => line.addedBy === role;

const addedLine = ({ id, productId, unitPrice, approvedQty }, products) => {
    const snapshot = snapshotOf(
        findById(products, productId) ?? { id: productId },
    );
    return {
        id,
        ...snapshot,
        // The price that the ZI saw, so that a stale one is refused.
        unitPrice: unitPrice ?? snapshot.unitPrice,
        requestedQty: 0,
        approvedQty: approvedQty ?? null,
        addedBy: "zi",
    };
};

const editedLines = (stored, lines, products) => {
    refuseFaults(
        stored.lines
            .filter(
                line => !canRemoveLine("zi", line) && !findById(lines, line.id),
            )
            .map(line => ({
                path: "lines",
                code: "dealerLineRemoved",
                lineId: line.id,
            })),
    );
    return lines.map(line => {
        const held = findById(stored.lines, line.id);
        if (!held) {
            return addedLine(line, products);
        }
        const { approvedQty = held.approvedQty } = line;
        return { ...held, approvedQty };
    });
};

/** Takes from an edit only what a ZI may change. What it leaves out stays. */
export const applyZiEdit = (stored, edit, products) => {
    const latest = field =>
        edit[field] === undefined ? stored[field] : edit[field];
    return {
        ...stored,
        ...Object.fromEntries(
            TEXT_FIELDS.map(field => [field, latest(field) ?? ""]),
        ),
        transportType: latest("transportType") || null,
        lines: editedLines(stored, latest("lines"), products),
        payments: latest("payments").map(paymentFields),
        allocations: latest("allocations").map(allocationFields),
    };
};
