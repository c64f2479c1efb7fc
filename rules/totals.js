import { multiplyAmount, subtractAmount, sumAmounts } from "./money.js";

export const quantityOf = line => line.approvedQty ?? line.requestedQty;

export const lineTotalOf = line =>
    multiplyAmount(line.unitPrice, quantityOf(line));

/** What will be delivered: null until the order is decided. */
export const finalQuantityOf = (line, status) =>
    ({ approved: quantityOf(line), cancelled: 0 })[status] ?? null;

const sumRows = rows => sumAmounts(rows.map(row => row.amount));

export const totalsOf = ({ lines, payments, allocations }) => ({
    total: sumAmounts(lines.map(lineTotalOf)),
    paidTotal: sumRows(payments),
    allocatedTotal: sumRows(allocations),
});

/** Below zero, the dealer has paid an advance. */
export const dueOf = ({ total, paidTotal }) => subtractAmount(total, paidTotal);

/** Below zero, more is allocated than was paid. */
export const unallocatedOf = ({ paidTotal, allocatedTotal }) =>
    subtractAmount(paidTotal, allocatedTotal);
