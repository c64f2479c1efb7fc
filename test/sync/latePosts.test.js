import assert from "node:assert/strict";
import { test } from "node:test";
import { refusal } from "../../rules/refusal.js";
import { malformed, tooLarge } from "../../server/http/errors.js";
import { cutShort } from "./support/cutShort.js";
import { openPhone, settle } from "./support/phone.js";

/** Submits an order whose post times out, and is still on its way. */
const orderAndGiveUp = async (phone, fields) => {
    const late = phone.holdNext("placeOrder");
    const id = await phone.order(fields);
    late.fail(refusal("unreachable"));
    await settle();
    return { id, late };
};

const refuseRetry = async (phone, reason) => {
    const retry = phone.holdNext("placeOrder");
    phone.sender().sendNow();
    await settle();
    retry.fail(reason);
    await settle();
};

test("a post that arrives after a restart and a refused retry places nothing", async t => {
    const phone = await openPhone(t);
    const quantities = { scarce: 12 };
    const { id, late } = await orderAndGiveUp(phone, { quantities });
    await phone.restart();
    assert.equal(phone.draft(id).status, "draft");

    phone.api.backOffice.updateProduct("scarce", { stock: 100 });
    await late.arrive();
    assert.deepEqual(phone.serverIds(), []);

    await phone.submit(id);
    assert.deepEqual(phone.serverIds(), [id]);
});

test("a retry cut short leaves the order locked, since its first post may yet arrive", async t => {
    const phone = await openPhone(t);
    const { id, late } = await orderAndGiveUp(phone);

    await refuseRetry(phone, cutShort());
    assert.equal(await phone.drafts().remove(id), false);

    await late.arrive();
    await phone.sender().sendNow();
    assert.deepEqual(phone.serverIds(), [id]);
    assert.equal(phone.draft(id), undefined);
});

for (const reason of [malformed("lines.0.id", "UUID"), tooLarge("body", 1)]) {
    test(`an order that itself earns a ${reason.status} is returned, and the next one goes`, async t => {
        const phone = await openPhone(t);
        const behind = await phone.write();
        const post = phone.holdNext("placeOrder");
        const id = await phone.order();
        await phone.submit(behind);

        post.fail(reason);
        await settle();

        assert.equal(phone.draft(id).returned.code, reason.code);
        assert.deepEqual(phone.serverIds(), [behind]);
    });

    test(`a ${reason.status} to a retry does not return an order that was placed`, async t => {
        const phone = await openPhone(t);
        const { id, late } = await orderAndGiveUp(phone);
        await late.arrive();

        await refuseRetry(phone, reason);

        assert.equal(phone.sender().placed[id].status, "pending");
        assert.equal(phone.draft(id), undefined);
    });
}
