export const paymentFields = payment => ({
    id: payment.id,
    amount: payment.amount,
    type: payment.type,
    accountId: payment.accountId,
    bankId: payment.bankId,
    branchId: payment.branchId,
    refNo: payment.refNo?.trim() || null,
    slipUrl: payment.slipUrl || null,
});

export const allocationFields = ({ id, creditAreaId, amount }) => ({
    id,
    creditAreaId,
    amount,
});

/**
 * All that a dealer may say about an order, in one fixed spelling. Two posts
 * with equal submissions are the same order.
 */
export const submissionOf = body => ({
    id: body.id,
    locationId: body.locationId,
    lines: body.lines.map(({ id, productId, unitPrice, requestedQty }) => ({
        id,
        productId,
        unitPrice,
        requestedQty,
    })),
    payments: body.payments.map(paymentFields),
    allocations: body.allocations.map(allocationFields),
    transportType: body.transportType || null,
    deliveryAddress: body.deliveryAddress ?? "",
    loadingInstructions: body.loadingInstructions ?? "",
    remarks: body.remarks ?? "",
    createdAt: body.createdAt ?? null,
});
