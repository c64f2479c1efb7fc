import assert from "node:assert/strict";
import { test } from "node:test";
import { refusal } from "../../rules/refusal.js";
import { credentialsOf, openPhone, settle } from "./support/phone.js";

test("a refused sign-in throws, and is not an expired session", async t => {
    const phone = await openPhone(t, { userId: null });
    const { signIn } = phone.session();

    await assert.rejects(signIn({ employeeId: "D-1", password: "wrong" }), {
        code: "invalidCredentials",
    });
    await phone.setOnline(false);
    await assert.rejects(signIn(credentialsOf("rahim")), {
        code: "unreachable",
    });

    assert.equal(phone.session().phase, "signedOut");
    assert.equal(phone.session().hasExpired, false);
});

test("an offline start shows the user and the drafts before the catalogue is read", async t => {
    const phone = await openPhone(t);
    const id = await phone.write();
    await phone.setOnline(false);
    const { openStore } = phone.device;
    phone.device.openStore = name => ({
        ...openStore(name),
        ...(name === "reference" && { getItem: () => new Promise(() => {}) }),
    });

    await phone.restart();

    assert.equal(phone.session().phase, "signedIn");
    assert.equal(phone.reference().user.name, "Abdur Rahim");
    assert.equal(phone.reference().phase, "loading");
    assert.deepEqual(phone.draft(id).wizard, { step: "review" });
});

test("a 401 ends the session and keeps the queue, which goes after signing in", async t => {
    const phone = await openPhone(t);
    phone.api.conditions.expireSessions();

    const id = await phone.order();
    assert.equal(phone.session().phase, "signedOut");
    assert.equal(phone.session().hasExpired, true);
    assert.equal(await phone.device.vault.read(), null);

    await phone.signIn("rahim");
    assert.equal(phone.session().hasExpired, false);
    assert.deepEqual(phone.serverIds(), [id]);
});

test("signing out ends the server's session, and its client sends no more", async t => {
    const phone = await openPhone(t);
    const { client } = phone.account();

    await phone.session().signOut();

    assert.deepEqual(phone.api.backOffice.dump().sessions, []);
    await assert.rejects(client.listQueue({}), { code: "sessionExpired" });
    assert.deepEqual(phone.callsTo("listQueue"), []);
});

test("signing out offline forgets the token and the cached orders, and keeps drafts", async t => {
    const phone = await openPhone(t);
    await phone.order();
    const id = await phone.write();
    const { queryClient } = phone.account();
    queryClient.setQueryData(["orders", "counts"], { pending: 1 });
    await phone.setOnline(false);

    await phone.session().signOut();
    await phone.restart();

    assert.equal(phone.session().phase, "signedOut");
    assert.equal(queryClient.getQueryData(["orders", "counts"]), undefined);
    assert.deepEqual(
        [...phone.device.storage.entriesOf("app").keys()],
        ["habits/rahim/last"],
    );
    await phone.setOnline(true);
    await phone.signIn("rahim");
    assert.equal(phone.draft(id).status, "draft");
});

for (const userId of ["rahim", "karim"]) {
    test(`a late 401 of an earlier sign-in leaves ${userId} signed in`, async t => {
        const phone = await openPhone(t);
        const old = phone.holdNext("placeOrder");
        await phone.order();
        await phone.session().signOut();
        await phone.signIn(userId);

        old.fail(refusal("sessionExpired"));
        await settle();
        assert.equal(phone.account().userId, userId);

        await phone.restart();
        assert.equal(phone.account().userId, userId);
    });
}

test("a late refusal to the same user's earlier sign-in does not undo their edits", async t => {
    const phone = await openPhone(t);
    const old = phone.holdNext("placeOrder");
    const id = await phone.order({ quantities: { scarce: 11 } });
    await old.arrive();
    await phone.session().signOut();
    await phone.signIn("rahim");
    await phone.edit(id, { remarks: "Mended" });

    old.reply();
    await settle();
    await phone.restart();

    assert.equal(phone.draft(id).form.remarks, "Mended");
});

test("a late profile does not put an earlier user's token back", async t => {
    const phone = await openPhone(t);
    phone.api.backOffice.update("users", "rahim", { name: "A. Rahim" });
    const old = phone.holdNext("getReference");
    phone.reference().refresh();
    await settle();
    await old.arrive();
    await phone.session().signOut();
    await phone.signIn("karim");

    old.reply();
    await settle();
    await phone.restart();

    assert.equal(phone.account().userId, "karim");
});

test("of two sign-ins under way, the later one stands", async t => {
    const phone = await openPhone(t, { userId: null });
    const slow = phone.holdNext("signIn");
    const first = phone.signIn("rahim");
    await phone.signIn("karim");

    slow.reply();
    await first;
    assert.equal(phone.account().userId, "karim");

    await phone.restart();
    assert.equal(phone.account().userId, "karim");
});

test("a failure of the keychain is shown, and tried again on foreground", async t => {
    const phone = await openPhone(t, { userId: null });
    const fail = () => Promise.reject(new Error("The keychain is locked"));
    t.mock.method(phone.device.vault, "save", fail, { times: 1 });
    t.mock.method(phone.device.vault, "clear", fail, { times: 1 });

    for (const [change, phase] of [
        [() => phone.signIn("rahim"), "signedIn"],
        [() => phone.session().signOut(), "signedOut"],
    ]) {
        await change();
        assert.equal(phone.session().phase, phase);
        assert.equal(phone.session().saveFailed, true);

        await phone.services.onForeground();
        assert.equal(phone.session().saveFailed, false);
        await phone.setOnline(false);
        await phone.restart();
        assert.equal(phone.session().phase, phase);
    }
});

test("an unreadable secret asks for a sign-in", async t => {
    const phone = await openPhone(t);
    await phone.device.vault.save("not JSON");

    await phone.restart();

    assert.equal(phone.session().phase, "signedOut");
});

test("services stopped while starting can start again, with one sender", async t => {
    const phone = await openPhone(t);
    await phone.setOnline(false);
    await phone.order();
    const { start, stop } = phone.services;

    stop();
    start();
    stop();
    await start();
    await phone.setOnline(true);

    assert.equal(phone.callsTo("placeOrder").length, 1);
    assert.deepEqual(phone.drafts().drafts, []);
});
