// The API client's functions, answered from memory. Like the server, it only
// loads, calls rules/ and stores.
import { productsWithReservations } from "../demo/reservations.js";
import { changePassword, requireUser, signIn, signOut } from "./accounts.js";
import { createBackOffice } from "./backOffice.js";
import { countOrders, listOrders, listQueue } from "./orderLists.js";
import { approve, cancel, getOrder, placeOrder, saveOrder } from "./orders.js";
import { getReference } from "./reference.js";
import { slipSource, uploadSlip } from "./slips.js";
import { copyOf, createWire } from "./wire.js";

const JSON_OPERATIONS = {
    signOut,
    changePassword,
    getReference,
    placeOrder,
    getOrder,
    saveOrder,
    approveOrder: approve,
    cancelOrder: cancel,
    listOrders,
    listQueue,
    countOrders,
};

/** `now` is a clock: a function that gives milliseconds, ISO text or a Date. */
export const createMemoryApi = (company, { now = () => Date.now() } = {}) => {
    // A table is replaced and never changed in place, as `findById` requires.
    // That also leaves the caller's company as it was.
    const tables = {
        sessions: [],
        submissions: [],
        refusedAttempts: [],
        ...company,
        products: productsWithReservations(company),
    };
    const { send, conditions } = createWire(tables);

    const withToken = token => {
        const call = (operation, handle, args) =>
            send({ operation, token, args }, () => {
                const user = requireUser(tables, token);
                const time = new Date(now()).toISOString();
                return handle({ tables, token, user, now: time }, ...args);
            });
        return {
            ...Object.fromEntries(
                Object.entries(JSON_OPERATIONS).map(([operation, handle]) => [
                    operation,
                    (...args) => call(operation, handle, args.map(copyOf)),
                ]),
            ),
            uploadSlip: file => call("uploadSlip", uploadSlip, [file]),
            slipSource: url => slipSource(tables, token, url),
        };
    };

    return {
        signIn: credentials =>
            send({ operation: "signIn", args: [credentials] }, () =>
                signIn(tables, credentials),
            ),
        withToken,
        conditions,
        backOffice: createBackOffice(tables),
    };
};
