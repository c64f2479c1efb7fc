import { canRemoveLine } from "../../../rules/ziEdit";
import { withoutRow } from "./rows";
import { placeOf } from "./sections";

const removeLine = (fault, line, { role, lineActions }) =>
    canRemoveLine(role, line) && {
        titleKey: "mends.removeLine",
        apply: () => lineActions.remove(line.id),
    };

// None of these changes a payment's amount: that money has moved.
const MENDS = {
    "lines.aboveStock": (fault, line, orderForm) =>
        (fault.available === 0 && removeLine(fault, line, orderForm)) || {
            titleKey: "mends.reduce",
            apply: () =>
                orderForm.lineActions.setQuantity(line, fault.available),
        },
    "lines.retired": removeLine,
    "lines.priceChanged": (fault, line, { lineActions }) => ({
        titleKey: "mends.acceptPrices",
        apply: lineActions.acceptNewPrices,
    }),
    "payments.slipMissing": (fault, payment, { paymentActions }) => ({
        titleKey: "mends.sendWithoutSlip",
        apply: () => paymentActions.setSlip(payment.id, null),
    }),
    "allocations.retired": (fault, allocation, { form }) => ({
        titleKey: "mends.removeArea",
        apply: () =>
            form.setValue(
                "allocations",
                withoutRow(form.getValues("allocations"), allocation.id),
            ),
    }),
};

/** The one-tap remedy for a fault, as `{ titleKey, apply }`, if it has one. */
export const mendFor = (fault, orderForm) => {
    const { list, at } = placeOf(fault);
    const row = orderForm.checks.getState().order[list]?.[at];
    return row && MENDS[`${list}.${fault.code}`]?.(fault, row, orderForm);
};
