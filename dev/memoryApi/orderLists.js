import { canSeeOrder, requireRole } from "../../rules/access.js";
import { SENT_STATUSES } from "../../rules/orderTerms.js";
import { createOrderFilter, findPeriodFaults } from "../../rules/periods.js";
import { refuseFaults } from "../../rules/refusal.js";
import { sortedBy } from "./rows.js";

const PAGE_SIZE = 30;

const rowOf = order => ({
    id: order.id,
    number: order.number,
    dealerId: order.dealerId,
    dealerName: order.dealerName,
    status: order.status,
    total: order.total,
    paidTotal: order.paidTotal,
    submittedAt: order.submittedAt,
});

const keyOf = order => `${order.submittedAt}_${order.number}`;

const visibleOrders = ({ tables, user }) =>
    tables.orders.filter(order => canSeeOrder(user, order));

const firstPageOf = orders => ({
    orders: orders.slice(0, PAGE_SIZE).map(rowOf),
    next: orders.length > PAGE_SIZE ? keyOf(orders[PAGE_SIZE - 1]) : null,
});

export const listOrders = (request, { cursor, ...filter } = {}) => {
    refuseFaults(findPeriodFaults(filter));
    const orders = visibleOrders(request)
        .filter(createOrderFilter(filter, request.now))
        .filter(order => !cursor || keyOf(order) < cursor);
    return firstPageOf(sortedBy(orders, keyOf).reverse());
};

export const listQueue = (request, { cursor } = {}) => {
    requireRole(request.user, "zi");
    const orders = visibleOrders(request)
        .filter(order => order.status === "pending")
        .filter(order => !cursor || keyOf(order) > cursor);
    return firstPageOf(sortedBy(orders, keyOf));
};

export const countOrders = request => {
    const orders = visibleOrders(request);
    return Object.fromEntries(
        SENT_STATUSES.map(status => [
            status,
            orders.filter(order => order.status === status).length,
        ]),
    );
};
