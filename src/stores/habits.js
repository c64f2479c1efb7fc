import { createStore } from "zustand/vanilla";
import { createSaver, openShelf } from "./shelf.js";

const choicesOf = ({ type, accountId, bankId, branchId }) => ({
    type,
    accountId,
    bankId,
    branchId,
});

// Leaves out what an order doesn't say: one without lines has no transport.
const habitsOf = ({ payments, transportType }) => ({
    ...(payments.length > 0 && {
        payment: choicesOf(payments[payments.length - 1]),
    }),
    ...(transportType && { transportType }),
});

/** What the dealer chose last time. `history` is the store of recent orders. */
export const createHabits = ({ device, userId, history }) => {
    const shelf = openShelf(device, "habits", userId);
    const store = createStore(() => ({
        payment: null,
        transportType: null,
        saveFailed: false,
    }));
    const save = createSaver(shelf, store);
    let learnt = null;

    const show = () => {
        const { recentOrders } = history.getState();
        const oldestFirst = recentOrders.map(habitsOf).reverse();
        store.setState(Object.assign({}, ...oldestFirst, learnt));
    };
    history.subscribe(show);

    return {
        store,
        load: async () => {
            [learnt] = await shelf.readEach(["last"]);
            show();
        },
        learn: order => {
            learnt = { ...learnt, ...habitsOf(order) };
            show();
            save({ last: learnt });
        },
        retry: () => save(),
        close: shelf.close,
    };
};
