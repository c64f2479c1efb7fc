import { requireVisible } from "../../rules/access.js";
import {
    approveOrder,
    cancelOrder,
    reviseOrder,
} from "../../rules/decisions.js";
import { idParams } from "../http/shapes.js";
import { countOrders, listOrders, listQueue } from "./lists.js";
import { placeOrder } from "./place.js";
import { reviewOrder } from "./review.js";
import { cancellation, listFilter, submission, ziEdit } from "./shapes.js";
import { findOrder } from "./store.js";

export const orderRoutes = async app => {
    const { pool, now } = app;
    const filtered = { schema: { querystring: listFilter } };

    const review = (decide, shape) => ({
        schema: { params: idParams, body: shape },
        handler: ({ user, params: { id }, body: edit }) =>
            reviewOrder(pool, { user, now }, { id, edit, decide }),
    });

    app.get("/orders", filtered, ({ user, query }) =>
        listOrders(pool, { user, now }, query),
    );

    app.get("/queue", filtered, ({ user, query }) =>
        listQueue(pool, { user, now }, query),
    );

    app.get("/orders/counts", ({ user }) => countOrders(pool, user));

    app.get(
        "/orders/:id",
        { schema: { params: idParams } },
        async ({ user, params }) => {
            const order = await findOrder(pool, params.id);
            requireVisible(user, order);
            return order;
        },
    );

    app.post(
        "/orders",
        { schema: { body: submission } },
        async ({ user, body }, reply) => {
            const placed = await placeOrder(pool, { user, now }, body);
            reply.code(placed.isNew ? 201 : 200);
            return placed.order;
        },
    );

    app.put("/orders/:id", review(reviseOrder, ziEdit));

    app.post("/orders/:id/approve", {
        ...review(approveOrder, ziEdit),
        // Approving an order as it stands needs no body.
        preValidation: async request => {
            request.body = request.body === undefined ? {} : request.body;
        },
    });

    app.post("/orders/:id/cancel", review(cancelOrder, cancellation));
};
