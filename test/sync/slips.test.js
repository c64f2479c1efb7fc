import assert from "node:assert/strict";
import { test } from "node:test";
import { refusal } from "../../rules/refusal.js";
import { openPhone, settle } from "./support/phone.js";

const uploadedNames = phone =>
    phone.callsTo("uploadSlip").map(({ name }) => name);

const forgetUploads = ({ api: { backOffice } }) =>
    backOffice
        .dump()
        .slips.forEach(({ id }) =>
            backOffice.update("slips", id, { uploadedBy: null }),
        );

test("each slip's URL is kept as it arrives, and the files until the order is placed", async t => {
    const phone = await openPhone(t);
    const first = phone.holdNext("uploadSlip");
    const id = await phone.order({ slips: ["a.jpg", "b.jpg"] });
    await first.arrive();
    phone.api.conditions.failNext("uploadSlip", "lostRequest");
    first.reply();
    await settle();
    assert.equal(phone.draft(id).attempted, false);
    assert.deepEqual(phone.device.slipFiles.names(), ["a.jpg", "b.jpg"]);

    await phone.restart();

    assert.deepEqual(uploadedNames(phone), ["a.jpg", "b.jpg", "b.jpg"]);
    assert.ok(
        phone.sender().placed[id].payments.every(({ slipUrl }) => slipUrl),
    );
    assert.deepEqual(phone.device.slipFiles.names(), []);
});

for (const action of ["reopen", "remove"]) {
    test(`${action} during an upload stops the post`, async t => {
        const phone = await openPhone(t);
        const upload = phone.holdNext("uploadSlip");
        const id = await phone.order({ slips: ["a.jpg"] });
        assert.equal(phone.sender().sendingId, id);

        assert.equal(await phone.drafts()[action](id), true);
        upload.reply();
        await settle();

        assert.deepEqual(phone.callsTo("placeOrder"), []);
        assert.equal(phone.sender().sendingId, null);
    });
}

test("a replaced slip loses its URL and its file", async t => {
    const phone = await openPhone(t);
    phone.api.conditions.failNext("placeOrder", "422");
    const id = await phone.order({ slips: ["old.jpg"] });
    const [payment] = phone.draft(id).form.payments;
    assert.ok(payment.slipUrl);

    await phone.device.slipFiles.keep("photo", "new.jpg");
    await phone.edit(id, {
        payments: [{ ...payment, slipLocalPath: "new.jpg" }],
    });
    assert.deepEqual(phone.device.slipFiles.names(), ["new.jpg"]);
    await phone.submit(id);

    assert.deepEqual(uploadedNames(phone), ["old.jpg", "new.jpg"]);
});

test("a slip's file goes with its payment, or with its draft", async t => {
    const phone = await openPhone(t);
    const id = await phone.write({ slips: ["a.jpg", "b.jpg"] });

    await phone.edit(id, { payments: phone.draft(id).form.payments.slice(1) });
    assert.deepEqual(phone.device.slipFiles.names(), ["b.jpg"]);

    await phone.drafts().remove(id);
    assert.deepEqual(phone.device.slipFiles.names(), []);
});

test("a missing slip file returns its order, and the next one goes", async t => {
    const phone = await openPhone(t);
    await phone.setOnline(false);
    const id = await phone.order({ slips: ["a.jpg", "b.jpg"] });
    const behind = await phone.order();
    await phone.device.slipFiles.remove("b.jpg");

    await phone.setOnline(true);

    const { returned, form } = phone.draft(id);
    assert.deepEqual(returned.faults, [
        { path: "payments.1.slipUrl", code: "slipMissing" },
    ]);
    assert.equal(form.payments[0].slipLocalPath, "a.jpg");
    assert.equal(form.payments[1].slipLocalPath, null);
    assert.equal(form.payments[1].slipMissing, true);
    assert.deepEqual(phone.serverIds(), [behind]);
});

test("a slip that the server refuses returns its order, and the next one goes", async t => {
    const phone = await openPhone(t);
    const upload = phone.holdNext("uploadSlip");
    const id = await phone.order({ slips: ["a.jpg"] });
    const behind = await phone.order();

    upload.fail(refusal("tooLarge"));
    await settle();

    assert.deepEqual(phone.draft(id).returned.faults, [
        { path: "payments.0.slipUrl", code: "slipRefused" },
    ]);
    assert.deepEqual(phone.device.slipFiles.names(), ["a.jpg"]);
    assert.deepEqual(phone.serverIds(), [behind]);
});

test("a slip that the server has lost is uploaded again, unasked", async t => {
    const phone = await openPhone(t);
    phone.api.conditions.failNext("placeOrder", "lostRequest");
    const id = await phone.order({ slips: ["a.jpg"] });
    forgetUploads(phone);

    await phone.sender().sendNow();

    assert.deepEqual(uploadedNames(phone), ["a.jpg", "a.jpg"]);
    assert.deepEqual(phone.serverIds(), [id]);
});

test("a server that loses a slip twice gets no third upload", async t => {
    const phone = await openPhone(t);
    const first = phone.holdNext("placeOrder");
    const id = await phone.order({ slips: ["a.jpg"] });

    for (const post of [first, phone.holdNext("placeOrder")]) {
        forgetUploads(phone);
        post.reply();
        await settle();
    }

    assert.equal(uploadedNames(phone).length, 2);
    assert.equal(phone.draft(id).returned.faults[0].code, "unknownSlip");
    assert.equal(phone.draft(id).form.payments[0].slipUrl, null);
});
