import assert from "node:assert/strict";
import { it } from "node:test";
import { newAttempt, orderBody } from "../support/orderBodies.js";
import { assertRefused } from "./assertRefused.js";

const ABOVE_STOCK = "422 lines.0.requestedQty aboveStock";

export const attemptCases = world => {
    const place = body => world.rahim.placeOrder(body);
    const restock = () => world.update("products", "scarce", "stock", 100);

    it("gives each refused attempt the same refusal after its cause has gone", async () => {
        const body = orderBody({ scarce: 11 });
        const [first, second] = [newAttempt(body), newAttempt(body)];
        const reason = await assertRefused(place(first), ABOVE_STOCK);
        await assertRefused(place(second), ABOVE_STOCK);
        await restock();

        for (const late of [first, second, first]) {
            const again = await assertRefused(place(late), ABOVE_STOCK);
            assert.deepEqual(again.toJSON(), reason.toJSON());
        }
        assert.equal((await world.rahim.countOrders()).pending, 0);
    });

    it("remembers a refusal for the user's role too", async () => {
        const attempt = newAttempt(orderBody());
        await assertRefused(world.northZi.placeOrder(attempt), "403 forbidden");
        await assertRefused(place(attempt), "403 forbidden");
    });

    const noAttempt = body => body;
    for (const [name, before, after] of [
        ["a new attempt", newAttempt, newAttempt],
        ["no attempt id, after a refused attempt", newAttempt, noAttempt],
        ["no attempt id either time", noAttempt, noAttempt],
    ]) {
        it(`judges a refused order afresh with ${name}`, async () => {
            const body = orderBody({ scarce: 11 });
            await assertRefused(place(before(body)), ABOVE_STOCK);
            await restock();
            assert.equal((await place(after(body))).status, "pending");
        });
    }

    it("answers any attempt with the order, once it exists", async () => {
        const body = orderBody({ scarce: 11 });
        const [refused, accepted] = [newAttempt(body), newAttempt(body)];
        await assertRefused(place(refused), ABOVE_STOCK);
        await restock();
        const order = await place(accepted);

        for (const replay of [accepted, refused, newAttempt(body), body]) {
            assert.deepEqual(await place(replay), order);
        }
    });
};
