import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import Fastify, { LogController } from "fastify";
import { LIMITS } from "../rules/limits.js";
import { accountRoutes, authenticate, signInRoute } from "./auth/routes.js";
import { createPool } from "./db/pool.js";
import { sendNotFound, sendRefusal } from "./http/errors.js";
import { FORMATS } from "./http/shapes.js";
import { orderRoutes } from "./orders/routes.js";
import { referenceRoute } from "./reference/route.js";
import { slipRoutes } from "./slips/routes.js";

const SECOND = 1000;

const openPools = (app, databaseUrl) => {
    const open = (name, max) => {
        const pool = createPool(databaseUrl, {
            max,
            // Neither side waits for ever on a peer that vanished, holding locks.
            query_timeout: 30 * SECOND,
            idle_in_transaction_session_timeout: 30 * SECOND,
        });
        app.decorate(name, pool);
        app.addHook("onClose", () => pool.end());
    };
    open("pool", 10);
    // Checking a password and storing a slip each take some 20 MB and many
    // milliseconds. Each has its own queue, so a flood of one stalls nothing else.
    open("passwordPool", 2);
    open("slipPool", 2);
};

const setReplyHeaders = app => {
    let isClosing = false;
    app.addHook("preClose", async () => {
        isClosing = true;
    });
    app.addHook("onSend", async (request, reply) => {
        reply.header("cache-control", "no-store");
        // A connection kept alive after its last reply would hold up the exit.
        if (isClosing) {
            reply.header("connection", "close");
        }
    });
};

// No header, body or query string, since any of them may hold a secret.
const logReply = async ({ log, method, url, user }, reply) =>
    log.info({
        method,
        path: url.split("?")[0],
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        userId: user?.id,
    });

const signedInRoutes = async app => {
    app.decorateRequest("user", null);
    app.addHook("onRequest", authenticate);
    app.register(accountRoutes);
    app.register(referenceRoute);
    app.register(slipRoutes);
    app.register(orderRoutes);
};

/** The API, on a migrated database. `now` is the orders' clock, in milliseconds. */
export const buildServer = async ({ databaseUrl, logger, now = Date.now }) => {
    const app = Fastify({
        logger,
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: LIMITS.bodyBytes,
        // Long enough for a slip on a 2G link.
        requestTimeout: 300 * SECOND,
        ajv: { customOptions: { coerceTypes: false, formats: FORMATS } },
        frameworkErrors: sendRefusal,
    });
    app.decorate("now", () => new Date(now()).toISOString());
    app.setErrorHandler(sendRefusal);
    app.setNotFoundHandler(sendNotFound);
    app.addHook("onResponse", logReply);
    openPools(app, databaseUrl);
    setReplyHeaders(app);
    await app.register(helmet);
    await app.register(compress, {
        encodings: ["gzip"],
        globalDecompression: false,
        // Half the time of the default level, for 6% more bytes.
        zlibOptions: { level: 4 },
        // Up to here, setting up a stream costs more than compressing does.
        syncThreshold: 32 * 1024,
    });

    app.get("/health", { logLevel: "warn" }, async () => {
        await app.pool.query("SELECT 1");
        return { status: "ok" };
    });
    app.register(signInRoute);
    app.register(signedInRoutes);
    return app;
};
