import assert from "node:assert/strict";
import { it } from "node:test";
import { karimsBody, orderBody } from "../support/orderBodies.js";
import { assertRefused } from "./assertRefused.js";

const idsOf = ({ orders }) => orders.map(({ id }) => id);

export const listCases = world => {
    const placeAt = async time => {
        const { now } = world;
        world.now = time;
        const { id } = await world.rahim.placeOrder(orderBody());
        world.now = now;
        return id;
    };

    it("gives a row for each order", async () => {
        const { id, number } = await world.rahim.placeOrder(
            orderBody({ tile: 1 }),
        );
        assert.deepEqual(await world.rahim.listOrders({}), {
            orders: [
                {
                    id,
                    number,
                    dealerId: "rahimCo",
                    dealerName: "Rahim Traders",
                    status: "pending",
                    total: 250,
                    paidTotal: 950,
                    submittedAt: world.now,
                },
            ],
            next: null,
        });
    });

    it("lists and counts by status and dealer, within what the user may see", async () => {
        const approved = await placeAt("2027-01-06T04:00:00Z");
        const karims = (await world.karim.placeOrder(karimsBody())).id;
        await world.northZi.approveOrder(approved, { version: 1 });
        const list = async (client, filter) =>
            idsOf(await client.listOrders(filter));

        assert.deepEqual(await list(world.northZi, {}), [karims, approved]);
        assert.deepEqual(await list(world.northZi, { status: "approved" }), [
            approved,
        ]);
        assert.deepEqual(await list(world.northZi, { dealerId: "karimCo" }), [
            karims,
        ]);
        assert.deepEqual(await list(world.rahim, {}), [approved]);
        assert.deepEqual(await list(world.rahim, { dealerId: "karimCo" }), []);
        assert.deepEqual(
            await list(world.southZi, { dealerId: "karimCo" }),
            [],
        );
        assert.deepEqual(idsOf(await world.northZi.listQueue({})), [karims]);
        assert.deepEqual(idsOf(await world.southZi.listQueue({})), []);
        await assertRefused(world.rahim.listQueue({}), "403 forbidden");

        const clients = [world.northZi, world.rahim, world.southZi];
        assert.deepEqual(
            await Promise.all(clients.map(client => client.countOrders())),
            [
                { pending: 1, approved: 1, cancelled: 0 },
                { pending: 0, approved: 1, cancelled: 0 },
                { pending: 0, approved: 0, cancelled: 0 },
            ],
        );
    });

    it("filters by calendar periods in Dhaka, with weeks from Sunday", async () => {
        world.now = "2027-03-10T10:00:00+06:00"; // A Wednesday.
        const days = [
            "2027-03-10",
            "2027-03-07",
            "2027-03-06",
            "2027-03-01",
            "2027-01-01",
            "2026-12-31",
        ];
        const ids = [];
        for (const day of days) {
            ids.push(await placeAt(`${day}T00:00:00+06:00`));
        }
        const list = async (period, from, to) =>
            idsOf(await world.rahim.listOrders({ period, from, to }));

        assert.deepEqual(await list("today"), ids.slice(0, 1));
        assert.deepEqual(await list("week"), ids.slice(0, 2));
        assert.deepEqual(await list("month"), ids.slice(0, 4));
        assert.deepEqual(await list("year"), ids.slice(0, 5));
        assert.deepEqual(await list("custom", days[5], days[3]), ids.slice(3));
        assert.deepEqual(await list("custom", "1000-01-01", "9999-12-31"), ids);
        await assertRefused(
            list("custom", "2027-02-30", days[0]),
            "422 from notADay",
        );
        await assertRefused(
            list("custom", days[0], days[1]),
            "422 to endsBeforeStart",
        );
    });

    it("pages through orders of one instant, though another arrives meanwhile", async () => {
        const ids = [];
        while (ids.length < 32) {
            ids.push(await placeAt(world.now));
        }
        const newest = await world.rahim.listOrders({});
        const oldest = await world.northZi.listQueue({});
        const late = await placeAt(world.now);
        const older = await world.rahim.listOrders({ cursor: newest.next });
        const newer = await world.northZi.listQueue({ cursor: oldest.next });

        assert.equal(newest.orders.length, 30);
        assert.deepEqual([newest, older].flatMap(idsOf), ids.toReversed());
        assert.deepEqual([oldest, newer].flatMap(idsOf), [...ids, late]);
        assert.deepEqual([older.next, newer.next], [null, null]);
    });
};
