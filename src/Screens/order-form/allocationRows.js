import { orderOfForm } from "../../../rules/orderForm";
import { creditAreasOf } from "../../../rules/reference";

/**
 * A row for each of the dealer's credit areas. A retired area's row stays while
 * it holds an amount, so that no money moves without the user seeing it.
 */
export const allocationRowsFor = (form, { reference, dealerId }, newId) => {
    const offered = creditAreasOf(reference, dealerId).map(
        area =>
            form.allocations.find(row => row.creditAreaId === area.id) ?? {
                id: newId(),
                creditAreaId: area.id,
                amount: "",
            },
    );
    // A sole area holds all that was paid, though nothing is typed in it.
    const counted = orderOfForm(form).allocations;
    const retired = form.allocations.flatMap((row, at) => {
        const amount = String(counted[at].amount || row.amount);
        return amount && !offered.includes(row) ? { ...row, amount } : [];
    });
    return [...offered, ...retired];
};
