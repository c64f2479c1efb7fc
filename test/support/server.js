import { after, before, beforeEach } from "node:test";
import { buildServer } from "../../server/app.js";
import { startSession } from "../../server/auth/sessions.js";
import { createTestDatabase, replaceCompany } from "./database.js";
import { createSmallCompany } from "./smallCompany.js";

/**
 * Gives `call("POST /orders", body) -> { status, headers, body }`. A Blob or a
 * FormData goes as it is, and any other body as JSON.
 */
export const callerOf = (baseUrl, token) => async (route, body) => {
    const [method, path] = route.split(" ");
    const isRaw =
        body === undefined || body instanceof Blob || body instanceof FormData;
    const reply = await fetch(baseUrl + path, {
        method,
        headers: token ? { authorization: `Bearer ${token}` } : {},
        body: isRaw ? body : rawJson(JSON.stringify(body)),
    });
    const { status, headers } = reply;
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = headers.get("content-type")?.includes("json");
    return { status, headers, body: isJson ? JSON.parse(bytes) : bytes };
};

export const rawJson = text => new Blob([text], { type: "application/json" });

/**
 * Runs the real server for the tests around this call. Each test starts with the
 * small company, and with `as[userId]`, a caller who is signed in.
 */
export const serveSmallCompany = ({ instances = 1, now } = {}) => {
    const apps = [];
    const server = { urls: [], tokens: {}, as: {} };
    let database;

    before(async () => {
        database = await createTestDatabase();
        const { url: databaseUrl, pool } = database;
        while (apps.length < instances) {
            apps.push(await buildServer({ databaseUrl, now }));
            server.urls.push(
                await apps.at(-1).listen({ host: "127.0.0.1", port: 0 }),
            );
        }
        const sql = async (...query) => (await pool.query(...query)).rows;
        Object.assign(server, { databaseUrl, pool, sql });
        server.as.nobody = callerOf(server.urls[0]);
    });

    beforeEach(async () => {
        const company = createSmallCompany();
        await replaceCompany(server.pool, company);
        for (const { id } of company.users) {
            server.tokens[id] = await startSession(server.pool, id);
            server.as[id] = callerOf(server.urls[0], server.tokens[id]);
        }
    });

    after(async () => {
        await Promise.all(apps.map(app => app.close()));
        await database?.drop();
    });

    return server;
};

/** A reply in brief: "201", or "422 lines.0.requestedQty aboveStock". */
export const outcomeOf = ({ status, body }) => {
    const faults = body.faults?.map(({ path, code }) => `${path} ${code}`);
    return [status, faults?.join(", ") || body.code].filter(Boolean).join(" ");
};

/** `{ outcome: how many of the replies had it }`. */
export const tally = replies =>
    replies
        .map(outcomeOf)
        .reduce((sum, key) => ({ ...sum, [key]: (sum[key] ?? 0) + 1 }), {});
