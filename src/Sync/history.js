import { shallow } from "zustand/vanilla/shallow";
import { createStore } from "zustand/vanilla";
import { createSaver, openShelf } from "../stores/shelf.js";
import { oneRunAtATime } from "../stores/turns.js";

// A key for each order, since five of the largest would be too big for one.
const ORDER_KEYS = ["order/0", "order/1", "order/2", "order/3", "order/4"];
const KEYS = ["counts", ...ORDER_KEYS];

const matchesRow = (order, row) =>
    ["status", "total", "paidTotal"].every(name => order[name] === row[name]);

const newestFirst = (one, other) =>
    Date.parse(other.submittedAt) - Date.parse(one.submittedAt);

/** What Home shows of the server's orders, kept for when there is no network. */
export const createHistory = ({
    device,
    userId,
    client,
    canSend,
    isDealer,
}) => {
    const shelf = openShelf(device, "history", userId);
    const store = createStore(() => ({
        recentOrders: [],
        counts: null,
        saveFailed: false,
        refresh: () => refresh(),
    }));
    const save = createSaver(shelf, store);
    const heldOrders = () => store.getState().recentOrders;

    const keepOrders = async orders => {
        const recentOrders = orders.slice(0, ORDER_KEYS.length);
        if (!shallow(recentOrders, heldOrders())) {
            store.setState({ recentOrders });
            await save(
                Object.fromEntries(
                    ORDER_KEYS.map((key, at) => [key, orders[at] ?? null]),
                ),
            );
        }
    };

    const refreshCounts = async () => {
        const counts = await client.countOrders();
        if (!shallow(counts, store.getState().counts)) {
            store.setState({ counts });
            await save({ counts });
        }
    };

    const wholeOrderOf = row => {
        const held = heldOrders().find(({ id }) => id === row.id);
        return held && matchesRow(held, row)
            ? held
            : client.getOrder(row.id).catch(() => held);
    };

    const refreshOrders = async () => {
        const before = heldOrders();
        const { orders: rows } = await client.listOrders({});
        const orders = await Promise.all(
            rows.slice(0, ORDER_KEYS.length).map(wholeOrderOf),
        );
        // A list from before an order was placed must not take that order away.
        if (heldOrders() === before) {
            await keepOrders(orders.filter(Boolean));
        }
    };

    const refresh = oneRunAtATime(async () => {
        if (canSend()) {
            await Promise.allSettled([
                refreshCounts(),
                isDealer() && refreshOrders(),
            ]);
        }
    });

    return {
        store,
        refresh,
        load: async () => {
            const [counts, ...orders] = await shelf.readEach(KEYS);
            const recentOrders = orders.filter(order => order?.payments);
            store.setState({ counts, recentOrders });
        },
        add: order => {
            const others = heldOrders().filter(({ id }) => id !== order.id);
            return keepOrders([order, ...others].sort(newestFirst));
        },
        retry: () => save(),
        erase: () => shelf.remove(KEYS),
        close: shelf.close,
    };
};
