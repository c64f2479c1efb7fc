import assert from "node:assert/strict";
import { test } from "node:test";
import { openPhone, settle } from "./support/phone.js";

test("an order queued offline stays editable, also after an offline start", async t => {
    const phone = await openPhone(t);
    await phone.setOnline(false);
    const [edited, deleted] = [await phone.order(), await phone.order()];
    await phone.restart();
    await phone.sender().sendNow();

    assert.equal(await phone.edit(edited, { remarks: "Too soon" }), false);
    assert.equal(await phone.drafts().reopen(edited), true);
    assert.equal(await phone.drafts().remove(deleted), true);
    await phone.setOnline(true);

    assert.equal(phone.draft(edited).status, "draft");
    assert.deepEqual(phone.callsTo("placeOrder"), []);
});

test("nothing is posted before the phone has said whether it is online", async t => {
    const phone = await openPhone(t);
    await phone.setOnline(false);
    const id = await phone.order();
    t.mock.method(phone.device.network, "subscribe", () => () => {});

    await phone.restart();

    assert.equal(phone.draft(id).attempted, false);
});

test("an order whose outcome is unknown is locked, also after a restart", async t => {
    const phone = await openPhone(t);
    phone.api.conditions.failNext("placeOrder", "lostRequest");
    const id = await phone.order();
    await phone.setOnline(false);
    await phone.restart();

    assert.ok(phone.draft(id).attempted);
    assert.equal(await phone.drafts().reopen(id), false);
    assert.equal(await phone.drafts().remove(id), false);
});

test("orders go in the order submitted, whatever the clock said", async t => {
    const phone = await openPhone(t);
    await phone.setOnline(false);
    const third = await phone.order({ createdAt: "2027-01-01T00:00:00.000Z" });
    const first = await phone.order({ createdAt: "2030-01-01T00:00:00.000Z" });
    await phone.restart();
    const second = await phone.order({ createdAt: "2001-01-01T00:00:00.000Z" });
    await phone.drafts().reopen(third);
    await phone.submit(third);

    await phone.setOnline(true);

    assert.deepEqual(phone.serverIds(), [first, second, third]);
});

test("a stalled order holds back the rest, and is retried ever less often", async t => {
    t.mock.timers.enable({ apis: ["setTimeout"] });
    const phone = await openPhone(t);
    await phone.setOnline(false);
    const ids = [await phone.order(), await phone.order()];
    const waits = [2, 4, 8, 16, 32, 60, 60];
    waits.forEach(() => phone.api.conditions.failNext("placeOrder", "500"));
    await phone.setOnline(true);

    for (const [at, seconds] of waits.entries()) {
        t.mock.timers.tick(seconds * 1000 - 1);
        await settle();
        assert.equal(phone.callsTo("placeOrder").length, at + 1);
        t.mock.timers.tick(1);
        await settle();
    }

    assert.deepEqual(phone.serverIds(), ids);
});

test("a refused order keeps its reason until submitted again, and the next one goes", async t => {
    const phone = await openPhone(t);
    await phone.setOnline(false);
    const refused = await phone.order({ quantities: { scarce: 11 } });
    const behind = await phone.order();
    await phone.setOnline(true);
    assert.deepEqual(phone.serverIds(), [behind]);

    await phone.edit(refused, { remarks: "Still mending" });
    await phone.restart();
    assert.equal(phone.draft(refused).returned.faults[0].code, "aboveStock");

    await phone.setOnline(false);
    await phone.submit(refused);
    assert.equal(phone.draft(refused).returned, null);
});

test("a placed order is shown as placed before its draft goes, and cannot come back", async t => {
    const phone = await openPhone(t);
    const id = await phone.write();
    const draft = phone.draft(id);
    const isShown = [];
    phone
        .account()
        .drafts.subscribe(() =>
            isShown.push(Boolean(phone.draft(id) ?? phone.sender().placed[id])),
        );

    await Promise.all([phone.submit(id), phone.submit(id)]);
    await phone.submit(id);

    assert.deepEqual(new Set(isShown), new Set([true]));
    assert.equal(await phone.drafts().save(draft), false);
    assert.equal(await phone.drafts().remove(id), false);
    assert.equal(phone.callsTo("placeOrder").length, 1);
});

test("a 409 for an order that the dealer cannot see returns the draft", async t => {
    const phone = await openPhone(t);
    phone.api.conditions.failNext("placeOrder", "409");

    const id = await phone.order();

    assert.equal(phone.draft(id).returned.code, "orderIdTaken");
});
