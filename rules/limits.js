const MEGABYTE = 1024 * 1024;

export const LIMITS = {
    lines: 500,
    payments: 20,
    quantity: 1_000_000,
    amount: 9_999_999_999.99,
    referenceLength: 40,
    textLength: 1000,
    slipEdge: 1600,
    slipBytes: 5 * MEGABYTE,
    bodyBytes: MEGABYTE,
    importBytes: 50 * MEGABYTE,
};
