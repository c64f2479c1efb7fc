import { createStore } from "zustand";

import { snapshotOf } from "../../../../rules/orderTerms";
import { changeRow, withoutRow } from "../rows";

export const createLineActions = ({ form, checks, role, newId }) => {
    const current = () => form.getValues("lines");
    const lastRemoval = createStore(() => null);
    const replace = (lines, removal = null) => {
        form.setValue("lines", lines);
        lastRemoval.setState(removal, true);
    };
    const quantityField = role === "zi" ? "approvedQty" : "requestedQty";

    return {
        /** Holds `{ line, at }` until the lines next change. */
        lastRemoval,
        forgetRemoval: () => lastRemoval.setState(null, true),

        /** The order's line for a product, or a new one that is not in it yet. */
        lineFor: product =>
            current().find(line => line.productId === product.id) ?? {
                id: newId(),
                ...snapshotOf(product),
                requestedQty: 0,
                approvedQty: null,
                addedBy: role,
            },

        setQuantity: (line, quantity) => {
            const lines = current();
            const change = { [quantityField]: quantity };
            replace(
                lines.some(({ id }) => id === line.id)
                    ? changeRow(lines, line.id, change)
                    : [...lines, { ...line, ...change }],
            );
        },

        remove: id => {
            const lines = current();
            const at = lines.findIndex(line => line.id === id);
            if (at >= 0) {
                replace(withoutRow(lines, id), { line: lines[at], at });
            }
        },

        undoRemoval: () => {
            const removal = lastRemoval.getState();
            if (removal) {
                const lines = [...current()];
                lines.splice(removal.at, 0, removal.line);
                replace(lines);
            }
        },

        acceptNewPrices: () =>
            replace(
                checks
                    .getState()
                    .faults.filter(({ code }) => code === "priceChanged")
                    .reduce(
                        (lines, { lineId, was, now }) =>
                            changeRow(lines, lineId, {
                                unitPrice: now,
                                earlierPrice: was,
                            }),
                        current(),
                    ),
            ),
    };
};
