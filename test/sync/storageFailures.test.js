import assert from "node:assert/strict";
import { test } from "node:test";
import { openPhone, settle } from "./support/phone.js";

const failWrites = phone =>
    phone.device.storage.failWhen(({ isWrite }) => isWrite);

const mend = phone => {
    phone.device.storage.failWhen(null);
    return phone.services.onForeground();
};

test("keystrokes show at once, and a burst of them is one write of the last", async t => {
    const phone = await openPhone(t);
    const id = await phone.write();
    const writes = t.mock.method(
        phone.device.storage.entriesOf("drafts"),
        "set",
    );

    const saves = ["a", "ab", "abc"].map(remarks =>
        phone.edit(id, { remarks }),
    );
    assert.equal(phone.draft(id).form.remarks, "abc");

    assert.deepEqual(await Promise.all(saves), [true, true, true]);
    assert.equal(writes.mock.callCount(), 1);
    await phone.restart();
    assert.equal(phone.draft(id).form.remarks, "abc");
});

test("a failed save is shown until that very draft is written", async t => {
    const phone = await openPhone(t);
    const id = await phone.write({ slips: ["a.jpg"] });
    phone.device.storage.failWhen(({ keys }) => keys[0]?.endsWith(id));

    assert.equal(await phone.edit(id, { payments: [] }), false);
    await phone.write();
    assert.equal(phone.drafts().writeFailed, true);
    assert.deepEqual(phone.device.slipFiles.names(), ["a.jpg"]);

    await mend(phone);
    assert.equal(phone.drafts().writeFailed, false);
    assert.deepEqual(phone.device.slipFiles.names(), []);
    await phone.restart();
    assert.deepEqual(phone.draft(id).form.payments, []);
});

test("a submit or a delete that cannot be written leaves the draft", async t => {
    const phone = await openPhone(t);
    const id = await phone.write();
    failWrites(phone);

    await assert.rejects(phone.drafts().submit(id));
    assert.equal(await phone.drafts().remove(id), false);
    assert.equal(phone.drafts().writeFailed, true);

    await mend(phone);
    assert.equal(phone.draft(id).status, "draft");
    assert.deepEqual(phone.callsTo("placeOrder"), []);
});

test("an order is not posted until its lock is on disk", async t => {
    const phone = await openPhone(t);
    await phone.setOnline(false);
    const id = await phone.order();
    failWrites(phone);

    await phone.setOnline(true);
    assert.deepEqual(phone.callsTo("placeOrder"), []);
    assert.equal(phone.drafts().writeFailed, true);

    await mend(phone);
    assert.deepEqual(phone.serverIds(), [id]);
});

test("a placed order whose draft cannot be removed is replayed, not doubled", async t => {
    const phone = await openPhone(t);
    const post = phone.holdNext("placeOrder");
    const id = await phone.order({ slips: ["a.jpg"] });
    failWrites(phone);
    post.reply();
    await settle();
    assert.equal(phone.draft(id), undefined);
    assert.equal(phone.drafts().writeFailed, true);

    await phone.restart();
    await mend(phone);

    assert.equal(phone.callsTo("placeOrder").length, 2);
    assert.deepEqual(phone.serverIds(), [id]);
    assert.equal(phone.device.storage.entriesOf("drafts").size, 0);
});

const DAMAGES = {
    "cut short": text => text.slice(0, 100),
    "of a newer format": text => text.replace('"format":1', '"format":2'),
    "without its lines": text => text.replace('"lines"', '"other"'),
};

for (const [kind, damage] of Object.entries(DAMAGES)) {
    test(`a draft ${kind} is counted and left alone, with its slip, and the rest go`, async t => {
        const phone = await openPhone(t);
        await phone.setOnline(false);
        const bad = phone.draft(await phone.order({ slips: ["bad.jpg"] }));
        const good = await phone.order({ slips: ["good.jpg"] });
        const entries = phone.device.storage.entriesOf("drafts");
        const key = `drafts/rahim/${bad.id}`;
        const damaged = damage(entries.get(key));
        entries.set(key, damaged);

        await phone.restart();
        await phone.setOnline(true);

        assert.equal(phone.drafts().unreadableCount, 1);
        assert.equal(await phone.drafts().save(bad), false);
        assert.equal(await phone.drafts().remove(bad.id), false);
        assert.deepEqual([...entries], [[key, damaged]]);
        assert.deepEqual(phone.device.slipFiles.names(), ["bad.jpg"]);
        assert.deepEqual(phone.serverIds(), [good]);
    });
}

for (const [what, keyCount] of [
    ["a draft", 1],
    ["the list of drafts", 0],
]) {
    test(`a failed read of ${what} is shown, and the order goes once it is read`, async t => {
        const phone = await openPhone(t);
        await phone.setOnline(false);
        const id = await phone.order();
        phone.device.storage.failWhen(
            ({ name, keys }) => name === "drafts" && keys.length === keyCount,
        );

        await phone.restart();
        await phone.setOnline(true);
        assert.equal(phone.drafts().unreadableCount, 1);

        await mend(phone);
        assert.equal(phone.drafts().unreadableCount, 0);
        assert.deepEqual(phone.serverIds(), [id]);
    });
}

test("a queued order that the dealer's Retry reads is sent at once", async t => {
    const phone = await openPhone(t);
    await phone.setOnline(false);
    const id = await phone.order();
    phone.device.storage.failWhen(({ name }) => name === "drafts");
    await phone.restart();
    await phone.setOnline(true);
    phone.device.storage.failWhen(null);

    await phone.drafts().retry();

    assert.deepEqual(phone.serverIds(), [id]);
});

test("every other store shows a failed write, and writes it on the next foreground", async t => {
    const phone = await openPhone(t);
    const prefs = () => phone.services.prefs.getState();
    const failures = () =>
        [prefs, phone.reference, phone.history, phone.habits].map(
            state => state().saveFailed,
        );
    phone.device.storage.failWhen(
        ({ name, isWrite }) => isWrite && name !== "drafts",
    );

    prefs().change({ language: "bn" });
    await phone.order();
    assert.deepEqual(failures(), [true, true, true, true]);

    await mend(phone);
    assert.deepEqual(failures(), [false, false, false, false]);
    await phone.setOnline(false);
    await phone.restart();
    assert.equal(prefs().language, "bn");
    assert.equal(phone.reference().data.stock.tile, 997);
    assert.equal(phone.history().recentOrders.length, 1);
});

test("a preference that failed to load is not overwritten by a change of another", async t => {
    const phone = await openPhone(t, { userId: null });
    const prefs = () => phone.services.prefs.getState();
    await prefs().change({ language: "bn" });
    phone.device.storage.failWhen(({ isWrite }) => !isWrite);
    await phone.restart();

    await prefs().change({ mode: "dark" });
    await mend(phone);
    await phone.restart();

    assert.deepEqual([prefs().language, prefs().mode], ["bn", "dark"]);
});
