// Each test is a kind of fault that a similar product has shipped.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createMemoryApi } from "../../dev/memoryApi/index.js";
import { findFormFaults } from "../../rules/orderForm.js";
import { findById } from "../../rules/reference.js";
import { createHttpApi } from "../../src/Api/index.js";
import { createSmallCompany } from "../support/smallCompany.js";
import { LOGIN_PAGE, serve } from "./support/httpServer.js";
import { credentialsOf, openPhone, settle } from "./support/phone.js";

test("Lost reply: the retry of an order for the last units is one pending order", async t => {
    const phone = await openPhone(t);
    phone.api.conditions.failNext("placeOrder", "lostReply");
    const id = await phone.order({ quantities: { scarce: 10 } });
    assert.equal(phone.draft(id).status, "queued");
    assert.equal(phone.sender().isStalled, true);

    await phone.sender().sendNow();

    assert.deepEqual(phone.serverIds(), [id]);
    assert.equal(phone.sender().placed[id].status, "pending");
    assert.equal(phone.sender().isStalled, false);
    assert.deepEqual(phone.drafts().drafts, []);
});

test("Two triggers: reconnect, foreground and Send now at once send one order", async t => {
    const phone = await openPhone(t);
    await phone.setOnline(false);
    const id = await phone.order({ slips: ["a.jpg"] });

    await Promise.all([
        phone.setOnline(true),
        phone.services.onForeground(),
        phone.sender().sendNow(),
    ]);

    assert.deepEqual(phone.serverIds(), [id]);
    assert.equal(phone.callsTo("uploadSlip").length, 1);
    assert.equal(phone.callsTo("placeOrder").length, 1);
});

test("Overselling: of two orders for 7 of 10, one comes back saying that 3 are left", async t => {
    const rahim = await openPhone(t);
    const karim = await openPhone(t, { api: rahim.api, userId: "karim" });
    const phones = [rahim, karim];

    await Promise.all(
        phones.map(phone => phone.order({ quantities: { scarce: 7 } })),
    );

    const unsent = phones.flatMap(phone => phone.drafts().drafts);
    assert.equal(rahim.serverIds().length, 1);
    assert.deepEqual(
        unsent.map(({ status }) => status),
        ["draft"],
    );
    assert.deepEqual(unsent[0].returned.faults, [
        {
            path: "lines.0.requestedQty",
            code: "aboveStock",
            available: 3,
            lineId: unsent[0].form.lines[0].id,
        },
    ]);
});

test("Stale price: the order comes back with both prices and its payments unchanged", async t => {
    const phone = await openPhone(t);
    await phone.setOnline(false);
    const id = await phone.order({ quantities: { scarce: 10 } });
    const { form } = phone.draft(id);
    phone.api.backOffice.updateProduct("scarce", { dealerPrice: 550 });

    await phone.setOnline(true);

    const faults = [
        {
            path: "lines.0.unitPrice",
            code: "priceChanged",
            was: 500,
            now: 550,
            lineId: form.lines[0].id,
        },
    ];
    const context = { reference: phone.reference().data, dealerId: "rahimCo" };
    assert.equal(phone.draft(id).status, "draft");
    assert.deepEqual(phone.draft(id).form, form);
    assert.deepEqual(phone.draft(id).returned.faults, faults);
    assert.deepEqual(findFormFaults(form, context), faults);
});

test("Wrong user: another user sees and sends nothing, and it goes when its owner returns", async t => {
    const phone = await openPhone(t);
    await phone.setOnline(false);
    const id = await phone.order({ slips: ["a.jpg"] });
    await phone.session().signOut();
    await phone.setOnline(true);

    await phone.signIn("karim");
    await phone.sender().sendNow();
    assert.deepEqual(phone.drafts().drafts, []);
    assert.deepEqual(phone.callsTo("uploadSlip"), []);
    assert.deepEqual(phone.callsTo("placeOrder"), []);

    await phone.session().signOut();
    await phone.signIn("rahim");
    assert.deepEqual(phone.serverIds(), [id]);
    assert.equal(phone.sender().placed[id].dealerId, "rahimCo");
    assert.match(phone.sender().placed[id].payments[0].slipUrl, /^\/slips\//);
});

test("Large stored value: an offline restart has 50,000 products and the drafts", async t => {
    const company = createSmallCompany();
    const [basin] = company.products;
    for (let at = company.products.length; at < 50_000; at += 1) {
        company.products.push({ ...basin, id: `p${at}`, code: `X-${at}` });
    }
    const phone = await openPhone(t, { api: createMemoryApi(company) });
    const { data } = phone.reference();
    await phone.setOnline(false);
    const id = await phone.order();

    await phone.restart();

    assert.equal(phone.reference().data.products.length, 50_000);
    assert.deepEqual(phone.reference().data, data);
    assert.equal(phone.draft(id).status, "queued");
});

test("Missed change: an edit made during a refresh comes with the next, as does a deletion", async t => {
    const phone = await openPhone(t);
    const slow = phone.holdNext("getReference");
    phone.reference().refresh();
    await settle();
    await slow.arrive();
    phone.api.backOffice.updateProduct("tile", { dealerPrice: 275 });
    phone.api.backOffice.update("locations", "rahimDepot", {
        dealerId: "karimCo",
    });

    const next = phone.reference().refresh();
    slow.reply();
    await next;
    await phone.setOnline(false);
    await phone.restart();

    const { products, locations } = phone.reference().data;
    assert.equal(findById(products, "tile").dealerPrice, 275);
    assert.deepEqual(
        locations.map(({ id }) => id),
        ["rahimClosed", "rahimShop"],
    );
});

for (const status of [200, 401, 403]) {
    test(`Wi-Fi login page: HTML with status ${status} leaves the order queued`, async t => {
        const office = createMemoryApi(createSmallCompany());
        const session = await office.signIn(credentialsOf("rahim"));
        const client = office.withToken(session.token);
        let isCaptive = false;
        const answers = {
            "POST /auth/login": () => session,
            "GET /reference": () => client.getReference(),
            "POST /orders": body => client.placeOrder(JSON.parse(body)),
        };
        const baseUrl = await serve(t, async ({ method, url, body }) => {
            const answer = answers[`${method} ${url}`];
            return answer && !isCaptive
                ? [200, await answer(body)]
                : [status, LOGIN_PAGE];
        });
        const phone = await openPhone(t, { api: createHttpApi({ baseUrl }) });

        isCaptive = true;
        const id = await phone.order();
        await phone.sender().sendNow();
        assert.equal(phone.session().phase, "signedIn");
        assert.equal(phone.draft(id).status, "queued");
        assert.equal(phone.sender().isStalled, true);
        assert.deepEqual(phone.sender().placed, {});

        isCaptive = false;
        await phone.sender().sendNow();
        assert.deepEqual(
            office.backOffice.orders().map(order => order.id),
            [id],
        );
        assert.deepEqual(phone.drafts().drafts, []);
    });
}
