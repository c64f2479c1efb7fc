import assert from "node:assert/strict";
import { test } from "node:test";
import { createMemoryApi } from "../../dev/memoryApi/index.js";
import { findFormFaults } from "../../rules/orderForm.js";
import { createSmallCompany } from "../support/smallCompany.js";
import { openPhone, settle } from "./support/phone.js";

const storedOf = phone => phone.device.storage.entriesOf("reference");

const faultsOf = (phone, id) =>
    findFormFaults(phone.draft(id).form, {
        reference: phone.reference().data,
        dealerId: "rahimCo",
    });

test("a first sync that fails offers a retry, and a later failure is silent", async t => {
    const phone = await openPhone(t, { userId: null });
    phone.api.conditions.failNext("getReference", "500");
    await phone.signIn("rahim");
    assert.equal(phone.reference().phase, "failed");

    await phone.reference().refresh();
    const before = phone.reference();
    assert.equal(before.phase, "ready");

    phone.api.conditions.failNext("getReference", "lostReply");
    await phone.reference().refresh();
    assert.deepEqual(phone.reference(), before);
});

test("a refusal before the first sync does not pass for an empty catalogue", async t => {
    const phone = await openPhone(t, { userId: null });
    phone.api.conditions.failNext("getReference", "500");
    await phone.signIn("rahim");
    phone.api.conditions.failNext("getReference", "500");
    await phone.order({ quantities: { soldOut: 1 } });

    await phone.setOnline(false);
    await phone.restart();

    assert.equal(phone.reference().phase, "failed");
});

test("sign-in waits for the first sync, but not when there is a stored copy", async t => {
    const phone = await openPhone(t, { userId: null });
    const first = phone.holdNext("getReference");
    const signingIn = phone.signIn("rahim");
    await settle();
    assert.equal(phone.session().phase, "signedOut");
    first.reply();
    await signingIn;

    await phone.session().signOut();
    phone.holdNext("getReference");
    await phone.signIn("rahim");

    assert.equal(phone.reference().phase, "ready");
    assert.equal(phone.reference().isRefreshing, true);
});

const TRIGGERS = {
    "a start": phone => phone.restart(),
    "coming to the foreground": phone => phone.services.onForeground(),
    reconnecting: phone =>
        phone.setOnline(false).then(() => phone.setOnline(true)),
    "an accepted order": phone => phone.order(),
    "a refused order": phone => phone.order({ quantities: { soldOut: 1 } }),
};

for (const [name, trigger] of Object.entries(TRIGGERS)) {
    test(`${name} refreshes the reference data`, async t => {
        const phone = await openPhone(t);
        phone.api.backOffice.updateProduct("basin", { stock: 7 });

        await trigger(phone);

        assert.equal(phone.reference().data.stock.basin, 7);
    });
}

test("a change of stock rewrites only stock and the index, in one write", async t => {
    const phone = await openPhone(t);
    const { data } = phone.reference();
    await phone.reference().refresh();
    assert.equal(phone.reference().data, data);

    const calls = [];
    phone.device.storage.failWhen(call => {
        calls.push(call);
    });
    phone.api.backOffice.updateProduct("basin", { stock: 7 });
    await phone.reference().refresh();

    assert.equal(phone.reference().data.products, data.products);
    assert.deepEqual(
        calls.filter(({ isWrite }) => isWrite).map(({ keys }) => keys),
        [["reference/rahim/stock/0", "reference/rahim/index"]],
    );
});

test("Bangla chunks are under 500 KB, and none is left over when a section shrinks", async t => {
    const company = createSmallCompany();
    for (let at = 0; at < 600; at += 1) {
        company.banks.push({
            id: `b${at}`,
            name: "ব".repeat(1000),
            active: true,
        });
    }
    const phone = await openPhone(t, { api: createMemoryApi(company) });
    const bankKeys = () =>
        [...storedOf(phone).keys()].filter(key => key.includes("/banks/"));
    assert.equal(bankKeys().length, 4);
    assert.ok(
        [...storedOf(phone).values()].every(
            text => Buffer.byteLength(text) < 500_000,
        ),
    );

    company.banks.forEach(({ id }) =>
        phone.api.backOffice.update("banks", id, { name: id }),
    );
    await phone.reference().refresh();

    assert.deepEqual(bankKeys(), ["reference/rahim/banks/0"]);
});

const DAMAGES = {
    "a missing chunk": stored => stored.delete("reference/rahim/products/0"),
    "a chunk of the wrong size": stored =>
        stored.set("reference/rahim/products/0", '{"format":1,"value":[]}'),
    "an index that is not JSON": stored =>
        stored.set("reference/rahim/index", "{"),
};

for (const [name, damage] of Object.entries(DAMAGES)) {
    test(`${name} brings a full sync`, async t => {
        const phone = await openPhone(t);
        const { data } = phone.reference();
        damage(storedOf(phone));
        await phone.setOnline(false);
        await phone.restart();
        assert.equal(phone.reference().phase, "failed");

        await phone.setOnline(true);
        await phone.setOnline(false);
        await phone.restart();

        assert.deepEqual(phone.reference().data, data);
    });
}

test("a section whose write failed is written with the next cursor", async t => {
    const phone = await openPhone(t);
    phone.device.storage.failWhen(({ isWrite }) => isWrite);
    phone.api.backOffice.update("banks", "hillBank", { name: "Hills Bank" });
    await phone.reference().refresh();

    phone.device.storage.failWhen(null);
    await phone.reference().refresh();
    await phone.restart();

    assert.equal(phone.reference().data.banks[0].name, "Hills Bank");
});

test("each user has their own copy, and their latest profile offline", async t => {
    const phone = await openPhone(t);
    await phone.session().signOut();
    await phone.signIn("karim");
    assert.deepEqual(phone.callsTo("getReference"), [undefined, undefined]);

    phone.api.backOffice.update("users", "karim", { name: "F. Karim" });
    await phone.reference().refresh();
    await phone.setOnline(false);
    await phone.restart();

    assert.equal(phone.reference().user.name, "F. Karim");
    assert.equal(phone.reference().data.locations[0].id, "karimShop");
});

test("what a refusal tells reaches validation without a refresh, until the next one", async t => {
    const phone = await openPhone(t);
    const { backOffice, conditions } = phone.api;
    backOffice.updateProduct("scarce", { stock: 3, dealerPrice: 550 });
    backOffice.update("locations", "rahimShop", { active: false });
    backOffice.update("accounts", "collections", { active: false });
    conditions.failNext("getReference", "lostRequest");

    const id = await phone.order({ quantities: { scarce: 7 } });
    const { faults } = phone.draft(id).returned;
    assert.equal(faults.length, 4);
    assert.deepEqual(faultsOf(phone, id), faults);

    await phone.setOnline(false);
    await phone.restart();
    assert.deepEqual(faultsOf(phone, id), faults);

    // All is as the cursor says again, so the server sends no section.
    backOffice.updateProduct("scarce", { stock: 10, dealerPrice: 500 });
    backOffice.update("locations", "rahimShop", { active: true });
    backOffice.update("accounts", "collections", { active: true });
    await phone.setOnline(true);
    assert.deepEqual(faultsOf(phone, id), []);
});

test("a refresh older than a refusal does not undo what the refusal told", async t => {
    const phone = await openPhone(t);
    const older = phone.holdNext("getReference");
    phone.reference().refresh();
    await settle();
    await older.arrive();
    phone.api.backOffice.updateProduct("scarce", { stock: 3 });
    await phone.order({ quantities: { scarce: 7 } });

    phone.api.conditions.failNext("getReference", "lostRequest");
    older.reply();
    await settle();

    assert.equal(phone.reference().data.stock.scarce, 3);
});
