import { expect, test } from "./support/people.js";
import { userOf } from "./support/user.js";

test("30 lines take at most 60 taps, on a Bangla keyboard", async ({
    page,
    logins,
    company,
    office,
}) => {
    const dealer = await userOf(page, "bn").signIn(logins.dealer);
    const products = company.products
        .filter(({ stock }) => stock > 1000)
        .slice(0, 30);
    await dealer.startOrder();

    dealer.taps = 0;
    for (const { code } of products) {
        await expect(dealer.searchBox()).toBeFocused();
        await page.keyboard.insertText(code);
        await expect(dealer.searchBox()).toHaveValue(code);
        await dealer.tap(dealer.product(code));
        await dealer.enterQuantity("১২");
    }
    expect(dealer.taps).toBeLessThanOrEqual(60);

    await dealer.next();
    for (const [at, type] of ["cheque", "rtgs", "npsb"].entries()) {
        if (at > 0) {
            await dealer.press("payment.addAnother");
        }
        await dealer.typeAmount("১,২৫,০০০.৫০");
        await dealer.choose(dealer.t(`paymentTypes.${type}`));
        await dealer.field(dealer.t(`references.${type}`)).fill("০০৪৮");
    }
    await dealer.next();
    await dealer.allocateRest();
    await dealer.next();
    await dealer.next();
    await dealer.press("wizard.submit");
    await expect(dealer.text(dealer.t("confirmation.placed"))).toBeVisible();
    const total = products.reduce(
        (sum, { dealerPrice }) => sum + 12 * dealerPrice,
        0,
    );
    expect(await office.newOrders()).toMatchObject([
        { total, paid_total: 375001.5 },
    ]);
});

test("repeating an order with one payment takes at most 15 taps", async ({
    dealer,
    page,
    office,
}) => {
    await dealer.submitOrder({ lines: { "A-250": 3, "A-100": 2 }, paid: 500 });
    await expect(dealer.text("Order placed")).toBeVisible();
    await dealer.press("home.title");

    dealer.taps = 0;
    await dealer.tap(dealer.button("Order again").first());
    await dealer.press("common.done");
    await dealer.next();
    await dealer.payDue(950);
    await dealer.choose("Cheque");
    await expect(dealer.field("Cheque number")).toBeFocused();
    await page.keyboard.type("0048214");
    await dealer.next();
    await dealer.allocateRest();
    await dealer.next();
    await dealer.next();
    await dealer.press("wizard.submit");

    await expect(dealer.text("Order placed")).toBeVisible();
    expect(dealer.taps).toBeLessThanOrEqual(15);
    expect(await office.newOrders()).toMatchObject([
        { total: 950, paid_total: 500 },
        { total: 950, paid_total: 950 },
    ]);
});
