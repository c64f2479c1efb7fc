import { slipPath } from "../../dev/demo/company.js";
import { expect, setSwitches, SMALL_ORDER, test } from "./support/people.js";
import { userOf } from "./support/user.js";

const goOffline = async dealer => {
    await expect(dealer.button("Order again").first()).toBeVisible();
    await setSwitches(dealer.page, { offline: true });
};

const goOnline = dealer => setSwitches(dealer.page, { offline: false });

const queue = async (dealer, order) => {
    await dealer.submitOrder(order);
    await dealer.press("home.title");
};

test("with no network the app starts, opens recent orders and orders them again", async ({
    dealer,
    page,
}) => {
    await goOffline(dealer);
    await queue(dealer, { ...SMALL_ORDER, slip: slipPath });
    await page.reload();

    await expect(dealer.button("1 unsent order")).toBeVisible();
    await dealer.tap(
        dealer.marked("order").first().getByRole("button").first(),
    );
    const firstCode = await dealer
        .marked("summary-line")
        .first()
        .locator("[dir]")
        .nth(1)
        .innerText();
    await dealer.press("home.orderAgain");
    await expect(dealer.line(firstCode)).toBeVisible();
    await dealer.press("common.done");
    await dealer.searchBox().fill("জামদানি নীল ডেকোর");
    await expect(dealer.product("A-250")).toBeVisible();
});

test("a refused order comes back wherever the dealer is, and the next still goes", async ({
    dealer,
    office,
}) => {
    await goOffline(dealer);
    await queue(dealer, { lines: { "A-250": 7 }, paid: 1750 });
    await queue(dealer, { lines: { "A-100": 1 }, paid: 100 });
    await office.setProduct("A-250", "stock", 3);
    await dealer.press("settings.title");
    await goOnline(dealer);

    await dealer.tap(dealer.button("An order came back and needs fixing"));
    await expect(dealer.marked("order")).toHaveText([
        /Returned.*Only 3 left in stock/,
    ]);
    expect(await office.newOrders()).toMatchObject([{ total: 100 }]);

    await dealer.press("unsent.fix");
    await expect(dealer.marked("summary-line")).toContainText(
        "Only 3 left in stock",
    );
    await dealer.tap(dealer.button("Reduce to 3"));
    await dealer.press("wizard.submit");
    await expect(dealer.text("Order placed")).toBeVisible();
    expect(await office.newOrders()).toMatchObject([
        { total: 100 },
        { total: 750, paid_total: 1750 },
    ]);
});

test("after a lost reply the order is locked, listed once, and placed once", async ({
    dealer,
    page,
    office,
}) => {
    await page.route(/\/orders$/, async route => {
        const response = await route.fetch();
        await (route.request().method() === "POST"
            ? route.abort()
            : route.fulfill({ response }));
    });
    await queue(dealer, SMALL_ORDER);
    await dealer.press("orders.title");
    await expect(dealer.order("৳950")).toHaveText([/Pending/]);
    await dealer.back();
    await dealer.tap(dealer.button("1 unsent order"));
    await expect(page.getByText(/It may have this order/)).toBeVisible();
    await expect(dealer.button("Edit")).toBeHidden();
    await dealer.press("unsent.sendNow");

    await page.unrouteAll({ behavior: "wait" });
    await expect(dealer.text("Nothing is waiting")).toBeVisible({
        timeout: 60_000,
    });
    expect(await office.newOrders()).toHaveLength(1);
});

test("an expired session returns to Sign-in, and the queue resumes afterwards", async ({
    dealer,
    site,
    logins,
    office,
}) => {
    await goOffline(dealer);
    await queue(dealer, SMALL_ORDER);
    await site.pool.query("DELETE FROM sessions");
    await goOnline(dealer);
    await expect(
        dealer.text("Your session ended. Sign in again."),
    ).toBeVisible();
    expect(await office.newOrders()).toEqual([]);

    await dealer.signIn(logins.dealer);
    await expect.poll(office.newOrders).toHaveLength(1);
});

test("signing out says what is unsent, and the next user neither sees nor sends it", async ({
    dealer,
    logins,
    office,
}) => {
    await goOffline(dealer);
    await queue(dealer, SMALL_ORDER);
    await dealer.press("settings.title");
    await dealer.press("settings.signOut");
    await expect(dealer.dialog()).toContainText(
        "1 unsent order stays on this phone",
    );
    await dealer.press("settings.signOut");
    await dealer.trySignIn(logins.soleAreaDealer);
    await expect(dealer.text("Connection needed to sign in")).toBeVisible();

    await goOnline(dealer);
    await dealer.signIn(logins.soleAreaDealer);
    await expect(dealer.button("Order again").first()).toBeVisible();
    await expect(dealer.button("1 unsent order")).toBeHidden();
    expect(await office.newOrders()).toEqual([]);

    await dealer.signOut();
    await dealer.signIn(logins.dealer);
    await expect
        .poll(office.newOrders)
        .toMatchObject([{ dealer_id: "rahman" }]);
});

test("a first sync that fails offers Retry", async ({ page, logins }) => {
    await page.route(/\/reference/, route => route.abort());
    const dealer = await userOf(page).signIn(logins.dealer);
    await expect(dealer.text("The catalogue did not download")).toBeVisible();
    await expect(dealer.button("New order")).toBeDisabled();
    await page.unrouteAll();
    await dealer.press("common.retry");
    await expect(dealer.button("New order")).toBeEnabled();
});

test("nothing is sent anywhere but the company's server", async ({
    page,
    site,
    logins,
}) => {
    const origins = new Set();
    page.on("request", request => origins.add(new URL(request.url()).origin));
    await page.reload();
    const dealer = await userOf(page).signIn(logins.dealer);
    await dealer.submitOrder({ ...SMALL_ORDER, slip: slipPath });
    await expect(dealer.text("Order placed")).toBeVisible();
    expect([...origins]).toEqual([new URL(site.url).origin]);
});
