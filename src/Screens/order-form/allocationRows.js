import { creditAreasOf } from "../../../rules/reference";

/**
 * A row for each of the dealer's credit areas. A retired area's row stays while
 * it holds an amount, so that no money moves without the user seeing it.
 */
export const allocationRowsFor = (
    allocations,
    { reference, dealerId },
    newId,
) => {
    const offered = creditAreasOf(reference, dealerId).map(
        area =>
            allocations.find(row => row.creditAreaId === area.id) ?? {
                id: newId(),
                creditAreaId: area.id,
                amount: "",
            },
    );
    const retired = allocations.filter(
        row => row.amount && !offered.includes(row),
    );
    return [...offered, ...retired];
};
