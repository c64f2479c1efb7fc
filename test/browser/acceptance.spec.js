import { slipPath } from "../../dev/demo/company.js";
import { createOrderFilter, daysOf } from "../../rules/periods.js";
import { expect, SMALL_ORDER, test } from "./support/people.js";
import { drag } from "./support/touch.js";
import { userOf } from "./support/user.js";

const DANGER = "rgb(198, 40, 40)";

const placeAndOpen = async (dealer, order = SMALL_ORDER) => {
    await dealer.submitOrder(order);
    await dealer.press("confirmation.view");
    return dealer.page.getByText(/^FM-/).filter({ visible: true }).innerText();
};

const review = async (zi, number) => {
    await zi.press("home.queue");
    await zi.tap(zi.order(number));
};

test("1. Bad sign-in", async ({ page, logins }) => {
    const user = userOf(page);
    await user.trySignIn({ ...logins.dealer, password: "not the password" });
    await expect(user.text("Invalid ID or password")).toBeVisible();
    await expect(user.button("Sign in")).toBeVisible();
});

test("2. Out of stock", async ({ dealer }) => {
    await dealer.startOrder();
    await dealer.tap(dealer.product("A-300"));
    await expect(dealer.product("A-300").getByText("Out of stock")).toHaveCSS(
        "color",
        DANGER,
    );
    await expect(dealer.product("A-300")).toContainText("can't be added");
    await expect(dealer.dialog()).toBeHidden();
    await expect(dealer.marked("footer")).toContainText("View 0 items");
});

test("3. Running total", async ({ dealer }) => {
    await dealer.startOrder();
    await dealer.addLine("A-250", 3);
    await expect(dealer.marked("footer")).toContainText("৳750");
    await dealer.addLine("A-100", 2);
    await expect(dealer.marked("footer")).toContainText("৳950");
});

test("4. Allocation mismatch", async ({ dealer, office }) => {
    await dealer.prepareOrder(SMALL_ORDER);
    await dealer.tap(dealer.tab("allocation"));
    await dealer.page.getByRole("textbox").first().fill("900");
    await expect(dealer.text("৳50 left to allocate")).toBeVisible();
    await dealer.tap(dealer.tab("review"));
    await dealer.press("wizard.submit");

    await expect(dealer.text("Not submitted: 1 thing to fix")).toBeVisible();
    await expect(dealer.text("Paid 950 / Allocated 900")).toHaveCSS(
        "color",
        DANGER,
    );
    await expect(dealer.text("Paid 950 / Allocated 900")).toBeInViewport();
    expect(await office.newOrders()).toEqual([]);
});

test("5. Cheque reference", async ({ dealer }) => {
    await dealer.startOrder();
    await dealer.press("wizard.paymentOnly");
    await dealer.typeAmount(950);
    await dealer.choose("Cheque");
    const error = dealer.text(
        "A reference number is required for this payment type",
    );
    await expect(error).toBeInViewport();
    await dealer.field("Cheque number").fill("0048213");
    await expect(error).toBeHidden();
});

test("6. Offline queue", async ({ dealer, context, office }) => {
    await expect(dealer.button("Order again").first()).toBeVisible();
    await context.setOffline(true);
    await dealer.submitOrder({ ...SMALL_ORDER, slip: slipPath });
    await expect(dealer.text("Queued")).toBeVisible();
    await expect(dealer.text("Not sent yet")).toBeVisible();
    expect(await office.newOrders()).toEqual([]);

    await context.setOffline(false);
    await expect(dealer.text("Pending")).toBeVisible();
    expect(await office.newOrders()).toMatchObject([
        { status: "pending", total: 950 },
    ]);
});

test("7. ZI approval", async ({ dealer, zi }) => {
    const number = await placeAndOpen(dealer);
    await review(zi, number);
    await zi.tap(zi.line("A-250"));
    await zi.enterQuantity(2);
    await zi.press("approval.approve");
    await expect(zi.text(`${number} approved`)).toBeVisible();
    await expect(zi.order(number)).toBeHidden();

    await expect(dealer.text("Approved")).toBeVisible();
    const line = dealer.marked("summary-line").filter({ hasText: "A-250" });
    await expect(line).toContainText("Requested3ZI approved2Final2");

    await zi.back();
    await zi.press("orders.title");
    await zi.tap(zi.order(number));
    await expect(zi.marked("summary-line")).toHaveCount(2);
    await expect(zi.button("Review order")).toBeHidden();
});

test("8. ZI removal rule", async ({ dealer, zi }) => {
    await review(
        zi,
        await placeAndOpen(dealer, { lines: { "A-250": 3 }, paid: 750 }),
    );
    await zi.press("approval.addProduct");
    await zi.addLine("A-100", 5);
    await zi.press("approval.save");
    await expect(zi.text("Changes saved")).toBeVisible();
    await zi.back();
    await zi.tap(zi.marked("order").last());

    const removeIcon = code =>
        zi.line(code).getByRole("button", { name: /^Remove/ });
    await expect(zi.marked("line")).toHaveCount(2);
    await expect(removeIcon("A-100")).toHaveCount(1);
    await expect(removeIcon("A-250")).toHaveCount(0);
});

test("9. Cancel with reason", async ({ dealer, zi }) => {
    const number = await placeAndOpen(dealer);
    await review(zi, number);
    await zi.press("approval.cancel");
    await zi.press("approval.cancelOrder");
    await expect(zi.dialog()).toContainText("Give a reason");
    await zi.type("Reason for cancelling", "Cheque bounced <b>again</b>");
    await zi.press("approval.cancelOrder");
    await expect(zi.text(`${number} cancelled`)).toBeVisible();

    await expect(dealer.text("Cancelled")).toBeVisible();
    await expect(dealer.text("Cheque bounced <b>again</b>")).toBeVisible();
});

test("10. Date filter", async ({ dealer, company }) => {
    const own = company.orders.filter(order => order.dealerId === "rahman");
    const monthStart = daysOf({ period: "month" }, Date.now()).from;
    expect(own.some(order => order.submittedAt < monthStart)).toBe(true);
    const todays = own
        .filter(createOrderFilter({ period: "today" }, Date.now()))
        .reverse();

    await dealer.press("orders.title");
    await expect(dealer.marked("order").nth(todays.length)).toBeVisible();
    await dealer.choose("Today");
    await expect(dealer.marked("order")).toHaveText(
        todays.map(({ number }) => new RegExp(number)),
    );
});

test("11. Language switch", async ({ dealer, page }) => {
    await page.evaluate(() => (window.isSameRun = true));
    await dealer.press("settings.title");
    await dealer.choose("বাংলা");
    await expect(dealer.text("লেখার আকার")).toBeVisible();

    const reader = userOf(page, "bn");
    await reader.back();
    await reader.startOrder();
    await expect(reader.product("A-250")).toContainText(
        "জামদানি নীল ডেকোর টাইলস",
    );
    await expect(reader.product("A-250")).toContainText("৳২৫০/পিস");
    expect(await page.evaluate(() => window.isSameRun)).toBe(true);
});

test("12. Slip zoom", async ({ dealer, page }) => {
    await placeAndOpen(dealer, { ...SMALL_ORDER, slip: slipPath });
    await dealer.press("slip.view");
    const picture = page.getByRole("img", { name: "Payment slip" });
    const measure = side => async () =>
        Math.round((await picture.boundingBox())[side]);
    await expect.poll(measure("width")).toBe(360);
    await expect.poll(measure("height")).toBe(640);
    expect(await picture.evaluate(image => image.naturalWidth)).toBeGreaterThan(
        0,
    );

    await drag(page, [
        { from: [150, 320], to: [60, 320] },
        { from: [210, 320], to: [300, 320] },
    ]);
    await expect.poll(measure("width")).toBeGreaterThan(720);

    const leftEdge = await measure("x")();
    await drag(page, [{ from: [100, 320], to: [220, 320] }]);
    await expect.poll(measure("x")).toBeGreaterThan(leftEdge + 60);

    await page.touchscreen.tap(180, 320);
    await page.touchscreen.tap(180, 320);
    await expect.poll(measure("width")).toBe(360);
});
