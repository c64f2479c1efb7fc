/** 42 for the order numbered FM-000042. */
export const serialOf = order => Number(order.number.replace(/\D/g, ""));
