// The fixture is a phone as the first release left it. Never change it: when a
// format changes, add a fixture beside it, and keep this one opening.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { createMemoryDevice } from "../../dev/device/memoryDevice.js";
import { openPhone } from "./support/phone.js";

const openFixture = async (t, name) => {
    const file = new URL(`fixtures/${name}.json`, import.meta.url);
    const { secret, slipFiles, stores } = JSON.parse(readFileSync(file));
    const device = createMemoryDevice();
    device.network.set(false);
    await device.vault.save(JSON.stringify(secret));
    for (const slipName of slipFiles) {
        await device.slipFiles.keep("photo", slipName);
    }
    for (const [storeName, entries] of Object.entries(stores)) {
        await device.openStore(storeName).setMany(entries);
    }
    return openPhone(t, { device, userId: null });
};

test("all that the first release stored opens offline", async t => {
    const phone = await openFixture(t, "release1");

    const { language, mode, textScale, haptics } =
        phone.services.prefs.getState();
    assert.deepEqual(
        [language, mode, textScale, haptics],
        ["bn", "dark", 1.4, false],
    );
    assert.equal(phone.reference().user.name, "Abdur Rahim");
    assert.equal(phone.reference().data.products[1].nameBn, "কমোড");
    assert.equal(phone.reference().data.stock.scarce, 3);
    assert.equal(phone.history().recentOrders[0].remarks, "Placed");
    assert.equal(phone.history().counts.pending, 1);
    assert.equal(phone.habits().transportType, "company");
    assert.deepEqual(
        phone
            .drafts()
            .drafts.map(({ status, attempted, returned, wizard }) => [
                status,
                attempted,
                returned?.code,
                wizard.step,
            ]),
        [
            ["draft", false, "invalid", "review"],
            ["queued", false, undefined, "review"],
            [
                "queued",
                "3c9d1f52-7a41-4e0b-b6d8-52e0a7c4f913",
                undefined,
                "review",
            ],
            ["draft", false, undefined, "review"],
        ],
    );
});

test("what the first release queued is sent in its order, with its slip", async t => {
    const phone = await openFixture(t, "release1");

    await phone.setOnline(true);
    await phone.signIn("rahim");

    const orders = phone.api.backOffice.orders();
    assert.deepEqual(
        orders.map(({ remarks, total, paidTotal }) => [
            remarks,
            total,
            paidTotal,
        ]),
        [
            ["Locked", 750, 5000],
            ["Queued", 750, 5000],
        ],
    );
    assert.match(orders[1].payments[0].slipUrl, /^\/slips\//);
});
