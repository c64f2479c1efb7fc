/** The same API, with each request passed through `around(operation, send)`. */
export const aroundCalls = (api, around) => {
    const wrap = calls =>
        Object.fromEntries(
            Object.entries(calls).map(([operation, call]) => [
                operation,
                (...args) => around(operation, () => call(...args)),
            ]),
        );

    return {
        ...wrap({ signIn: api.signIn }),
        withToken: token => {
            const { slipSource, ...calls } = api.withToken(token);
            return { ...wrap(calls), slipSource };
        },
    };
};
