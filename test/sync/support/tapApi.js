/** Sends each of an API's requests through `through(operation, args, deliver)`. */
export const interceptApi = (api, through) => {
    const intercept =
        (operation, call) =>
        (...args) =>
            through(operation, args, () => call(...args));
    return {
        signIn: intercept("signIn", api.signIn),
        withToken: token => {
            const { slipSource, ...calls } = api.withToken(token);
            const entries = Object.entries(calls).map(([operation, call]) => [
                operation,
                intercept(operation, call),
            ]);
            return { ...Object.fromEntries(entries), slipSource };
        },
    };
};

/** Records an API's calls, and lets a test hold one in flight. */
export const tapApi = api => {
    const calls = [];
    const holds = new Map();

    return {
        tapped: interceptApi(api, (operation, args, deliver) => {
            calls.push({ operation, args });
            const hold = holds.get(operation);
            holds.delete(operation);
            return hold ? hold(deliver) : deliver();
        }),

        /** The first argument of each call so far. */
        callsTo: operation =>
            calls
                .filter(call => call.operation === operation)
                .map(({ args }) => args[0]),

        /**
         * Holds the next such call. `arrive()` lets it reach the server,
         * `reply()` lets the answer through, and `fail(error)` ends it without one.
         */
        holdNext: operation => {
            const held = {};
            holds.set(
                operation,
                deliver =>
                    new Promise((resolve, reject) => {
                        let answer;
                        held.arrive = () =>
                            Promise.allSettled([(answer ??= deliver())]);
                        held.reply = () => resolve(answer ?? deliver());
                        held.fail = reject;
                    }),
            );
            return held;
        },
    };
};
