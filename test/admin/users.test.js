import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { countAttempt, MAX_FAILURES } from "../../server/auth/throttle.js";
import { passwordIn, runAdmin } from "../support/admin.js";
import { serveSmallCompany } from "../support/server.js";
import { PASSWORD } from "../support/smallCompany.js";

describe("admin user", () => {
    const server = serveSmallCompany();
    const user = (words, { input, ...options } = {}) =>
        runAdmin(
            server.databaseUrl,
            ["user", ...words.split(" "), ...Object.entries(options).flat()],
            input,
        );
    const signIn = (employeeId, password) =>
        server.as.nobody("POST /auth/login", { employeeId, password });
    const isSignedIn = async userId =>
        (await server.as[userId]("GET /orders/counts")).status === 200;

    it("adds a user who can sign in with the printed password", async () => {
        const added = await user("add d-৯ --role dealer --dealer s-01", {
            "--name": "মো. আলী O'Neil",
            "--reporting-to": "Shafiq Islam",
            "--phone": "01711-000000",
            "--email": "ali@example.com",
            "--route-plan": "sun=Mirpur; MONDAY = Uttara, Tongi;",
        });
        const { id, ...profile } = (await signIn("D-9", passwordIn(added))).body
            .user;
        assert.deepEqual(profile, {
            employeeId: "D-9",
            role: "dealer",
            name: "মো. আলী O'Neil",
            dealerId: "salmaCo",
            zoneId: "south",
            zoneName: "South",
            reportingTo: "Shafiq Islam",
            phone: "01711-000000",
            email: "ali@example.com",
            routePlan: [
                { day: "Sunday", area: "Mirpur" },
                { day: "Monday", area: "Uttara, Tongi" },
            ],
        });
    });

    it("takes a piped password as it is, and never prints it", async () => {
        const added = await user(
            "add Z-9 --name Zed --role zi --zone North --ask-password",
            { input: " গোপন Word ১ \r\n" },
        );
        assert.equal(added.stdout + added.stderr, "Added Z-9.\n");
        assert.equal((await signIn("Z-9", " গোপন Word ১ ")).status, 200);
    });

    it("changes only what is named, and keeps the sessions", async () => {
        const profile = async () =>
            (await server.as.rahim("GET /reference")).body.user;
        const before = await profile();
        await user("change D-1 --phone 018 --dealer R-01", {
            "--email": "",
            "--route-plan": "",
        });
        assert.deepEqual(await profile(), {
            ...before,
            phone: "018",
            email: "",
            routePlan: [],
        });
    });

    it("ends the sessions on a change of role, dealer or zone", async () => {
        await Promise.all([
            user("change D-1 --role zi --zone South"),
            user("change D-2 --dealer S-01"),
            user("change Z-1 --zone South"),
        ]);
        assert.deepEqual(
            await Promise.all(
                ["rahim", "karim", "northZi", "salma"].map(isSignedIn),
            ),
            [false, false, false, true],
        );
        const { role, dealerId, zoneId } = (await signIn("D-1", PASSWORD)).body
            .user;
        assert.deepEqual([role, dealerId, zoneId], ["zi", null, "south"]);
    });

    it("resets a password, ending the sessions and lifting a lockout", async () => {
        for (let count = 0; count < MAX_FAILURES; count += 1) {
            await countAttempt(server.pool, "D-1");
        }
        const reset = await user("reset-password D-1");
        assert.equal(await isSignedIn("rahim"), false);
        assert.equal((await signIn("D-1", PASSWORD)).status, 401);
        assert.equal((await signIn("D-1", passwordIn(reset))).status, 200);
    });

    it("disables a user, whose old sessions stay ended once enabled", async () => {
        await user("disable D-1");
        assert.equal((await signIn("D-1", PASSWORD)).status, 401);
        await user("enable D-1");
        assert.equal(await isSignedIn("rahim"), false);
        assert.equal((await signIn("D-1", PASSWORD)).status, 200);
    });

    it("refuses with the cause, and changes nothing", async () => {
        const add = "add N-1 --name New --role";
        const refusals = {
            [`${add} dealer`]: /dealer needs --dealer/,
            [`${add} zi --zone West`]: /"West" is not the name/,
            [`${add} zi --zone North --ask-password`]: /at least 8 characters/,
            [`${add} zi --zone North --password secret12`]: /unknown option/,
            "add d-1 --name New --role zi --zone North": /already has .* D-1/,
            "change D-1 --zone South": /takes --dealer, and not --zone/,
            "change D-1 --name New --role zi": /zi needs --zone/,
            "change D-1 --route-plan Sun=A,Mon=B": /not one weekday/,
            "disable N-1": /No user has the employee ID N-1/,
        };
        const allUsers = () => server.sql("SELECT * FROM users ORDER BY id");
        const before = await allUsers();
        await Promise.all(
            Object.entries(refusals).map(async ([words, cause]) => {
                const { status, stderr } = await user(words, {
                    input: "short",
                });
                assert.match(stderr, cause);
                assert.equal(status, 1);
            }),
        );
        assert.deepEqual(await allUsers(), before);
    });
});
