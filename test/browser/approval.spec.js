import { slipPath } from "../../dev/demo/company.js";
import { expect, SMALL_ORDER, test } from "./support/people.js";

const reviewNewOrder = async (dealer, zi) => {
    await dealer.submitOrder(SMALL_ORDER);
    await dealer.press("confirmation.view");
    await zi.press("home.queue");
    await zi.tap(zi.order("৳950"));
};

const approveQuantity = async (zi, code, quantity) => {
    await zi.tap(zi.line(code));
    await zi.enterQuantity(quantity);
};

test("a ZI corrects every part of an order, and approving carries the edits", async ({
    dealer,
    zi,
}) => {
    await reviewNewOrder(dealer, zi);
    await approveQuantity(zi, "A-100", 0);
    await zi.tap(zi.tab("payment"));
    await zi.tap(zi.marked("payment"));
    await zi.typeAmount(900);
    await zi.attachSlip("library", slipPath);
    await expect(zi.button("View slip")).toBeVisible();
    await zi.tap(zi.tab("delivery"));
    await zi.choose("Own");
    await zi.type("Zonal Incharge's note", "The slip shows 900");

    await zi.press("approval.approve");
    await zi.tap(zi.text("Paid 900 / Allocated 950"));
    await zi.press("allocation.takeExcess");
    await zi.press("approval.approve");

    await expect(dealer.text("Approved")).toBeVisible();
    await expect(
        dealer.marked("summary-line").filter({ hasText: "A-100" }),
    ).toContainText("Requested2ZI approved0Final0");
    await expect(dealer.marked("totals")).toHaveText(
        "Order total৳750Paid৳900Advance৳150",
    );
    for (const words of [
        "Own",
        "The slip shows 900",
        "Approved by Tanvir Ahmed",
    ]) {
        await expect(dealer.text(words)).toBeVisible();
    }
    await expect(dealer.button("View slip").locator("img")).toBeVisible();
});

test("a stale edit is not saved, and stays on screen until the ZI reloads", async ({
    dealer,
    zi,
    office,
    logins,
    clientOf,
}) => {
    await reviewNewOrder(dealer, zi);
    await approveQuantity(zi, "A-250", 1);
    const [{ id }] = await office.newOrders();
    await (
        await clientOf(logins.zi)
    ).saveOrder(id, { version: 1, remarks: "From the other phone" });

    await zi.press("approval.save");
    await expect(zi.text("Order changed, reload")).toBeVisible();
    await expect(zi.line("A-250")).toContainText("1 pcs ×");
    expect(await office.newOrders()).toMatchObject([
        { total: 950, version: 2 },
    ]);

    await zi.press("approval.reload");
    await expect(zi.text("From the other phone")).toBeVisible();
    await expect(zi.line("A-250")).toContainText("3 pcs ×");
});

test("leaving with unsaved edits asks first", async ({ dealer, zi }) => {
    await reviewNewOrder(dealer, zi);
    await approveQuantity(zi, "A-250", 1);
    await zi.back();
    await zi.press("approval.stay");
    await expect(zi.line("A-250")).toContainText("1 pcs ×");
    await zi.back();
    await zi.press("approval.discard");
    await expect(zi.order("৳950")).toBeVisible();
});

test("a decision made offline fails at once, and is not sent later", async ({
    dealer,
    zi,
    office,
}) => {
    await reviewNewOrder(dealer, zi);
    await expect(zi.line("A-250")).toBeVisible();
    await zi.page.context().setOffline(true);
    await zi.press("approval.approve");
    await expect(zi.text("That did not go through")).toBeVisible();

    const reread = zi.page.waitForResponse(/\/orders\/[\w-]{36}$/);
    await zi.page.context().setOffline(false);
    await reread;
    expect(await office.newOrders()).toMatchObject([{ status: "pending" }]);
});
