import { refusal } from "./refusal.js";

export const ROLES = ["dealer", "zi"];

export const requireRole = (user, role) => {
    if (user.role !== role) {
        throw refusal("forbidden");
    }
};

/** The orders that a user may see: those whose `field` has this `value`. */
export const scopeOf = user =>
    user.role === "zi"
        ? { field: "zoneId", value: user.zoneId }
        : { field: "dealerId", value: user.dealerId };

export const canSeeOrder = (user, order) => {
    const { field, value } = scopeOf(user);
    return order[field] === value;
};

/** Someone else's order gets the same answer as one that does not exist. */
export const requireVisible = (user, order) => {
    if (!order || !canSeeOrder(user, order)) {
        throw refusal("notFound");
    }
};

export const canReviewOrder = (user, order) =>
    user.role === "zi" && order.status === "pending";
