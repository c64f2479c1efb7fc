import assert from "node:assert/strict";
import { mkdtemp, readdir, rmdir } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, describe, it } from "node:test";
import { LIMITS } from "../../rules/limits.js";
import { createTestDatabase } from "../support/database.js";
import { startDatabaseProxy } from "../support/databaseProxy.js";
import { slipForm } from "../support/images.js";
import { begin, until, untilBlocked } from "../support/locks.js";
import { orderBody } from "../support/orderBodies.js";
import { callerOf, outcomeOf, rawJson } from "../support/server.js";
import { startServerProcess } from "../support/serverProcess.js";
import { createSmallCompany, PASSWORD } from "../support/smallCompany.js";

const CREDENTIALS = { employeeId: "D-1", password: PASSWORD };

describe("the server's process", () => {
    let database;
    before(async () => {
        database = await createTestDatabase(createSmallCompany());
    });
    after(() => database.drop());

    const start = async (t, url = database.url, settings = {}) => {
        const server = await startServerProcess({
            DATABASE_URL: url,
            ...settings,
        });
        t.after(() => server.stop("SIGKILL"));
        const { token } = (
            await callerOf(server.url)("POST /auth/login", CREDENTIALS)
        ).body;
        return { ...server, token, call: callerOf(server.url, token) };
    };

    /** Posts an order, runs `meanwhile` in the middle of its transaction, and gives the outcome. */
    const interruptOrder = async (call, body, meanwhile) => {
        const gate = await begin(
            database.pool,
            "SELECT FROM products FOR UPDATE",
        );
        const outcome = call("POST /orders", body).then(
            outcomeOf,
            () => "no reply",
        );
        await untilBlocked(database.pool).then(meanwhile).finally(gate.commit);
        return outcome;
    };

    it("names the setting that keeps it from starting, in one line", async () => {
        const proxy = await startDatabaseProxy(database.url);
        await proxy.cut();
        const cases = [
            [{ DATABASE_URL: "" }, /set DATABASE_URL/],
            [
                { DATABASE_URL: database.url, PORT: "80a" },
                /PORT must be .*"80a"/,
            ],
            [{ DATABASE_URL: proxy.url }, /DATABASE_URL .*ECONNREFUSED/],
        ];
        await Promise.all(
            cases.map(async ([settings, message]) => {
                const { exitCode, output } = await startServerProcess(settings);
                assert.equal(await exitCode, 1);
                assert.match(output(), message);
                assert.equal(output().trim().split("\n").length, 1);
            }),
        );
    });

    it("migrates an empty database beside another instance, and makes no account", async t => {
        const empty = await createTestDatabase();
        t.after(empty.drop);
        await empty.pool.query(
            "DROP SCHEMA public CASCADE; CREATE SCHEMA public",
        );
        for (const { url, call } of await Promise.all([
            start(t, empty.url),
            start(t, empty.url),
        ])) {
            assert.match(url, /^http:\/\/127\.0\.0\.1:/);
            assert.deepEqual((await call("GET /health")).body, {
                status: "ok",
            });
        }
        assert.equal((await empty.pool.query("SELECT FROM users")).rowCount, 0);
    });

    it(
        "finishes its requests on SIGTERM, then exits",
        { timeout: 60_000 },
        async t => {
            const { call, stop, exitCode } = await start(t);
            const isClosed = () =>
                call("GET /health").then(
                    ({ status }) => status === 503,
                    () => true,
                );
            const outcome = await interruptOrder(call, orderBody(), () => {
                stop();
                return until(isClosed);
            });
            assert.equal(outcome, "201");
            assert.equal(await exitCode, 0);
        },
    );

    it("leaves no part of an order behind when it is killed", async t => {
        const [killed, other] = await Promise.all([start(t), start(t)]);
        const body = orderBody({ scarce: 10 });
        assert.equal(
            await interruptOrder(killed.call, body, () =>
                killed.stop("SIGKILL"),
            ),
            "no reply",
        );
        assert.equal(outcomeOf(await other.call("POST /orders", body)), "201");
    });

    it("answers 503 while PostgreSQL is away, and carries on when it is back", async t => {
        const proxy = await startDatabaseProxy(database.url);
        t.after(proxy.cut);
        const { call } = await start(t, proxy.url);
        const body = orderBody();

        assert.equal(
            await interruptOrder(call, body, proxy.cut),
            "503 unavailable",
        );
        for (const route of ["GET /health", "GET /reference", "GET /orders"]) {
            assert.equal(outcomeOf(await call(route)), "503 unavailable");
        }
        await proxy.restore();
        assert.equal(outcomeOf(await call("POST /orders", body)), "201");
    });

    it("outlives PostgreSQL ending its connection, as a shutdown does", async t => {
        const { call } = await start(t);
        const body = orderBody();
        const endConnection = () =>
            database.pool.query(`
                SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
                WHERE datname = current_database() AND wait_event_type = 'Lock'`);
        assert.equal(
            await interruptOrder(call, body, endConnection),
            "503 unavailable",
        );
        assert.equal(outcomeOf(await call("POST /orders", body)), "201");
    });

    it("leaves no upload on its disk, and blames none for a failing disk", async t => {
        const folder = await mkdtemp(join(tmpdir(), "formash-"));
        const { call } = await start(t, database.url, { TMPDIR: folder });
        const upload = bytes =>
            call("POST /slips", slipForm(bytes)).then(outcomeOf);
        assert.equal(await upload(), "201");
        assert.equal(await upload("text"), "422 file notAnImage");
        assert.equal(
            await upload(Buffer.alloc(LIMITS.slipBytes + 1)),
            "413 file tooManyBytes",
        );

        await until(async () => (await readdir(folder)).length === 0);
        await rmdir(folder);
        assert.equal(await upload(), "500 serverFault");
    });

    it("logs requests and failures, and no password or token", async t => {
        const { call, token, stop, output } = await start(t);
        await database.pool.query(
            "ALTER TABLE users ADD CONSTRAINT broken CHECK (false) NOT VALID",
        );
        t.after(() =>
            database.pool.query("ALTER TABLE users DROP CONSTRAINT broken"),
        );
        const change = {
            currentPassword: PASSWORD,
            newPassword: "brand new secret",
        };
        assert.equal(
            outcomeOf(await call("POST /auth/password", change)),
            "500 serverFault",
        );
        await call("POST /auth/login", rawJson(`{"password": ${PASSWORD}}`));
        await call(`GET /orders?token=${token}`);
        await stop();

        assert.match(output(), /\/auth\/password/);
        assert.match(output(), /violates check constraint/);
        for (const secret of [PASSWORD, change.newPassword, token, "$argon2"]) {
            assert.ok(!output().includes(secret), `The log holds ${secret}`);
        }
    });
});
