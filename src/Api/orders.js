import { SENT_STATUSES } from "../../rules/orderTerms.js";
import { TIMEOUTS } from "./http.js";

const isPage = body => Array.isArray(body?.orders);

const isCounts = body =>
    SENT_STATUSES.every(status => Number.isInteger(body?.[status]));

const isOrder = id => body =>
    body?.id === id && SENT_STATUSES.includes(body.status);

const urlOf = id => `/orders/${encodeURIComponent(id)}`;

export const createOrderCalls = request => {
    const write = (id, method, url, data) =>
        request({ method, url, data, timeout: TIMEOUTS.order }, isOrder(id));

    return {
        placeOrder: body => write(body.id, "post", "/orders", body),
        getOrder: id => request({ url: urlOf(id) }, isOrder(id)),
        saveOrder: (id, edit) => write(id, "put", urlOf(id), edit),
        approveOrder: (id, edit) =>
            write(id, "post", `${urlOf(id)}/approve`, edit),
        cancelOrder: (id, { version, reason }) =>
            write(id, "post", `${urlOf(id)}/cancel`, { version, reason }),
        listOrders: params => request({ url: "/orders", params }, isPage),
        listQueue: params => request({ url: "/queue", params }, isPage),
        countOrders: () => request({ url: "/orders/counts" }, isCounts),
    };
};
