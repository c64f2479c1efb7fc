import assert from "node:assert/strict";
import { test } from "node:test";
import { openPhone, settle } from "./support/phone.js";

const recentIds = phone => phone.history().recentOrders.map(({ id }) => id);

test("the last five orders and the counts are there after an offline start", async t => {
    const phone = await openPhone(t);
    const ids = [];
    while (ids.length < 6) {
        ids.unshift(await phone.order());
    }
    await phone.setOnline(false);

    await phone.restart();

    assert.deepEqual(recentIds(phone), ids.slice(0, 5));
    assert.equal(phone.history().recentOrders[0].lines[0].code, "T-250");
    assert.deepEqual(phone.history().counts, {
        pending: 6,
        approved: 0,
        cancelled: 0,
    });
});

test("a refresh fetches only the orders that changed, and a ZI's only the counts", async t => {
    const dealer = await openPhone(t);
    const decided = await dealer.order();
    await dealer.order();
    const before = dealer.history();
    await before.refresh();
    assert.equal(dealer.history(), before);

    const zi = await openPhone(t, { api: dealer.api, userId: "northZi" });
    await zi.account().client.approveOrder(decided, { version: 1 });
    await dealer.history().refresh();

    assert.deepEqual(dealer.callsTo("getOrder"), [decided]);
    assert.equal(dealer.history().recentOrders[1].status, "approved");
    assert.equal(zi.history().counts.pending, 2);
    assert.deepEqual(zi.callsTo("listOrders"), []);
});

test("a list from before an order was placed does not take it away", async t => {
    const phone = await openPhone(t);
    const older = phone.holdNext("listOrders");
    phone.history().refresh();
    await settle();
    await older.arrive();
    const id = await phone.order();

    await phone.setOnline(false);
    older.reply();
    await settle();

    assert.deepEqual(recentIds(phone), [id]);
});

test("habits come from the last order submitted here, else from the server's", async t => {
    const old = await openPhone(t);
    await old.order({ transportType: "company" });
    const phone = await openPhone(t, { api: old.api });
    assert.equal(phone.habits().transportType, "company");
    assert.deepEqual(phone.habits().payment, {
        type: "cash",
        accountId: "collections",
        bankId: "riverBank",
        branchId: "riverBranch",
    });

    await phone.setOnline(false);
    await phone.order({ transportType: "third_party" });
    await phone.order({ quantities: {} });
    await phone.restart();

    assert.equal(phone.habits().transportType, "third_party");
});

test("cached queries go stale on reconnect, on foreground and when an order is placed", async t => {
    const phone = await openPhone(t);
    const { queryClient } = phone.account();
    const key = ["orders", "list", {}];
    await phone.setOnline(false);

    for (const trigger of [
        () => phone.setOnline(true),
        phone.services.onForeground,
        phone.order,
    ]) {
        queryClient.setQueryData(key, []);
        await trigger();
        assert.equal(queryClient.getQueryState(key).isInvalidated, true);
    }
});

test("a query fails at once when it is refused, and when offline", async t => {
    const phone = await openPhone(t);
    const { queryClient, client } = phone.account();
    const fetchOrder = () =>
        queryClient.fetchQuery({
            queryKey: ["orders", "detail", "none"],
            queryFn: () => client.getOrder("none"),
        });

    await assert.rejects(fetchOrder(), { code: "notFound" });
    await phone.setOnline(false);
    await assert.rejects(fetchOrder(), { code: "unreachable" });

    assert.equal(phone.callsTo("getOrder").length, 2);
});
