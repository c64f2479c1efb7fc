import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { MAX_FAILURES } from "../../server/auth/throttle.js";
import { slipForm } from "../support/images.js";
import { begin, untilBlocked } from "../support/locks.js";
import { orderBody } from "../support/orderBodies.js";
import {
    callerOf,
    outcomeOf,
    serveSmallCompany,
    tally,
} from "../support/server.js";
import { PASSWORD } from "../support/smallCompany.js";

describe("signing in", () => {
    const server = serveSmallCompany({ instances: 2 });
    const signIn = (employeeId, password, at = 0) =>
        callerOf(server.urls[at % 2])("POST /auth/login", {
            employeeId,
            password,
        });
    const atOnce = (length, ...credentials) =>
        Promise.all(
            Array.from({ length }, (_, at) => signIn(...credentials, at)),
        );

    for (const employeeId of ["D-1", "NO-SUCH-ID"]) {
        it(`allows ten parallel guesses at ${employeeId} across instances`, async () => {
            assert.deepEqual(tally(await atOnce(25, employeeId, "guess")), {
                "401 invalidCredentials": 10,
                "429 tooManyAttempts": 15,
            });
        });
    }

    it("throttles one ID in any spelling, and only for a while", async () => {
        await atOnce(MAX_FAILURES, " d-১", "guess");
        assert.equal((await signIn("D-1", PASSWORD)).status, 429);
        assert.equal((await signIn("D-2", PASSWORD)).status, 200);
        assert.equal((await server.as.rahim("GET /orders")).status, 200);

        await server.sql("UPDATE password_failures SET expires_at = now()");
        assert.equal((await signIn("D-1", PASSWORD)).status, 200);
    });

    it("never throttles the right password for being used often", async () => {
        await atOnce(MAX_FAILURES - 1, "D-1", "typo");
        assert.deepEqual(tally(await atOnce(12, "D-1", PASSWORD)), { 200: 12 });
    });

    it("counts guesses at the current password too", async () => {
        await atOnce(MAX_FAILURES - 1, "D-1", "guess");
        const guess = () =>
            server.as.rahim("POST /auth/password", {
                currentPassword: "guess",
                newPassword: "a new one",
            });
        assert.deepEqual(
            [(await guess()).status, (await guess()).status],
            [422, 429],
        );
    });

    it("holds up no slip or order while sign-ins are backed up", async () => {
        const gate = await begin(server.pool, "LOCK TABLE password_failures");
        const attempts = atOnce(30, "D-2", "guess");
        try {
            await untilBlocked(server.pool, 4);
            const slip = await server.as.rahim("POST /slips", slipForm());
            const order = await server.as.rahim("POST /orders", orderBody());
            assert.deepEqual([slip, order].map(outcomeOf), ["201", "201"]);
        } finally {
            await gate.commit();
            await attempts;
        }
    });

    it("stores neither a password nor a token", async () => {
        const { token } = (await signIn("D-1", PASSWORD)).body;
        const [user] = await server.sql(
            "SELECT * FROM users WHERE id = 'rahim'",
        );
        const sessions = await server.sql(
            "SELECT FROM sessions WHERE token_hash = sha256($1)",
            [token],
        );
        assert.match(user.password_hash, /^\$argon2id\$/);
        assert.equal(sessions.length, 1);
    });

    it("ends a session when it expires", async () => {
        await server.sql("UPDATE sessions SET expires_at = now()");
        assert.equal(
            outcomeOf(await server.as.rahim("GET /orders")),
            "401 sessionExpired",
        );
    });

    it("shuts out a disabled user, even one who is signing in just then", async () => {
        const disabling = await begin(
            server.pool,
            "UPDATE users SET active = false WHERE id = 'rahim'",
        );
        const attempt = signIn("D-1", PASSWORD);
        await untilBlocked(server.pool).finally(disabling.commit);
        assert.equal(outcomeOf(await attempt), "401 invalidCredentials");
        assert.equal((await server.as.rahim("GET /orders")).status, 401);
    });
});
