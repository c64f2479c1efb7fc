import pg from "pg";

// Amounts have at most twelve digits, which a Number holds exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A lost connection fails its query, and the pool replaces it. It also emits
// "error", which would end the process if nothing listened.
const outliveErrors = emitter => emitter.on("error", () => {});

export const createPool = (databaseUrl, options) => {
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        application_name: "formash",
        connectionTimeoutMillis: 10_000,
        keepAlive: true,
        types,
        ...options,
    });
    return outliveErrors(pool).on("connect", outliveErrors);
};

// SQLSTATE classes 08, 53 and 57 are a failed connection, a lack of resources and
// a shutdown. The driver's own errors about connections carry no code.
export const isDatabaseAway = ({ code, syscall, message }) =>
    ["connect", "getaddrinfo"].includes(syscall) ||
    (code
        ? /^(08|53|57|ECONN|EPIPE|ETIMEDOUT)/.test(code)
        : /connect|timeout/i.test(message));
