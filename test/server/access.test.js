import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { slipForm } from "../support/images.js";
import { allocation, orderBody, payment } from "../support/orderBodies.js";
import { callerOf, outcomeOf, serveSmallCompany } from "../support/server.js";
import { PASSWORD } from "../support/smallCompany.js";

const passwords = () => ({
    currentPassword: PASSWORD,
    newPassword: "a new one",
});
const edit = () => ({ version: 1, ziNote: "Seen", reason: "Not paid" });

// ORDER and SLIP are Rahim's. Karim is another dealer of his zone.
const CALLERS = ["nobody", "forger", "rahim", "karim", "southZi", "northZi"];
const ROUTES = [
    ["GET /health", [200, 200, 200, 200, 200, 200]],
    ["POST /auth/logout", [401, 401, 204, 204, 204, 204]],
    ["POST /auth/password", [401, 401, 204, 204, 204, 204], passwords],
    ["GET /reference", [401, 401, 200, 200, 200, 200]],
    ["POST /slips", [401, 401, 201, 201, 201, 201], slipForm],
    ["GET SLIP", [401, 401, 200, 404, 404, 200]],
    ["GET /orders", [401, 401, 200, 200, 200, 200]],
    ["GET /orders/counts", [401, 401, 200, 200, 200, 200]],
    ["GET /queue", [401, 401, 403, 403, 200, 200]],
    ["POST /orders", [401, 401, 201, 422, 403, 403], orderBody],
    ["GET ORDER", [401, 401, 200, 404, 404, 200]],
    ["PUT ORDER", [401, 401, 403, 403, 404, 200], edit],
    ["POST ORDER/approve", [401, 401, 403, 403, 404, 200], edit],
    ["POST ORDER/cancel", [401, 401, 403, 403, 404, 200], edit],
];

describe("who may do what", () => {
    const server = serveSmallCompany();
    const { as } = server;

    for (const [route, statuses, makeBody] of ROUTES) {
        it(`${route}, for every role`, async () => {
            as.forger = callerOf(server.urls[0], "a-token-never-given");
            const { url: slipUrl } = (await as.rahim("POST /slips", slipForm()))
                .body;
            const order = orderBody(
                { tile: 1 },
                { payments: [payment(950, { slipUrl })] },
            );
            await as.rahim("POST /orders", order);
            const call = route
                .replace("SLIP", slipUrl)
                .replace("ORDER", `/orders/${order.id}`);

            for (const [at, caller] of CALLERS.entries()) {
                const { status, headers } = await as[caller](
                    call,
                    makeBody?.(),
                );
                assert.equal(status, statuses[at], caller);
                assert.equal(headers.get("cache-control"), "no-store");
            }
        });
    }

    it("lets no ZI allocate to another dealer's credit area", async () => {
        const { body } = await as.rahim("POST /orders", orderBody());
        const allocations = [allocation(950, "southArea")];
        const reply = await as.northZi(`PUT /orders/${body.id}`, {
            version: 1,
            allocations,
        });
        assert.equal(
            outcomeOf(reply),
            "422 allocations.0.creditAreaId retired",
        );
    });

    it("moves a dealer's users and new orders to the dealer's new zone", async () => {
        await server.sql(
            "UPDATE dealers SET zone_id = 'south' WHERE id = 'rahimCo'",
        );
        const { user } = (await as.rahim("GET /reference")).body;
        const { id } = (await as.rahim("POST /orders", orderBody())).body;
        assert.deepEqual([user.zoneId, user.zoneName], ["south", "South"]);
        assert.equal(
            (await as.northZi(`POST /orders/${id}/approve`)).status,
            404,
        );
        assert.equal(
            (await as.southZi(`POST /orders/${id}/approve`)).status,
            200,
        );
    });
});
