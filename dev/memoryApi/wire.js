// What lies between the app and the in-memory API: copying, delay and failure.
import { findById } from "../../rules/reference.js";
import { Refusal, refusal } from "../../rules/refusal.js";
import { signOut } from "./accounts.js";
import { patchRow } from "./rows.js";

export const copyOf = value =>
    value === undefined ? undefined : JSON.parse(JSON.stringify(value));

// The stock really falls, so that the app's next refresh agrees with the refusal.
const runShort = tables => line => {
    const { reserved } = findById(tables.products, line.productId);
    const isZiEdit = !line.requestedQty;
    const available = isZiEdit ? 0 : line.requestedQty - 1;
    tables.products = patchRow(tables.products, line.productId, {
        stock: isZiEdit ? 0 : reserved + available,
    });
    return {
        path: `lines.0.${isZiEdit ? "approvedQty" : "requestedQty"}`,
        code: "aboveStock",
        available,
        lineId: line.id,
    };
};

// Each gives the refusal that the caller is to get.
const FAILURES = {
    401: ({ operation, tables, token }) => {
        signOut({ tables, token });
        return refusal(
            operation === "signIn" ? "invalidCredentials" : "sessionExpired",
        );
    },
    409: ({ operation }) =>
        refusal(operation === "placeOrder" ? "orderIdTaken" : "orderChanged"),
    422: ({ args, tables }) =>
        refusal(
            "invalid",
            args.at(-1)?.lines?.slice(0, 1).map(runShort(tables)),
        ),
    500: () => refusal("serverFault"),
    lostRequest: () => refusal("unreachable"),
    lostReply: async ({ answer }) => {
        await Promise.allSettled([answer()]);
        return refusal("unreachable");
    },
};

const asRefusal = error =>
    error instanceof Refusal
        ? error
        : Object.assign(refusal("serverFault"), { cause: error });

export const createWire = tables => {
    const settings = { delayMs: 0, offline: false };
    const planned = [];

    const takeFailure = operation => {
        const at = planned.findIndex(plan => plan.operation === operation);
        return at < 0 ? null : FAILURES[planned.splice(at, 1)[0].failure];
    };

    // The request arrives at once. It is the reply that a delay holds back.
    const send = async (request, handle) => {
        const { delayMs, offline } = settings;
        const fail = offline
            ? FAILURES.lostRequest
            : takeFailure(request.operation);
        const answer = async () => copyOf(await handle());
        try {
            if (fail) {
                throw await fail({ ...request, tables, answer });
            }
            return await answer();
        } catch (error) {
            throw asRefusal(error);
        } finally {
            if (delayMs > 0) {
                await new Promise(resolve => setTimeout(resolve, delayMs));
            }
        }
    };

    const conditions = {
        set: changes => {
            Object.assign(settings, changes);
        },
        /** Called twice, it fails the next two calls. */
        failNext: (operation, failure) => {
            if (!FAILURES[failure]) {
                throw new Error(`There is no failure named ${failure}`);
            }
            planned.push({ operation, failure });
        },
        expireSessions: () => {
            tables.sessions = [];
        },
    };

    return { send, conditions };
};
