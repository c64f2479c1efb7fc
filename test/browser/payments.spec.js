import { slipPath } from "../../dev/demo/company.js";
import { expect, setSwitches, SMALL_ORDER, test } from "./support/people.js";
import { userOf } from "./support/user.js";

const openPayment = async dealer => {
    await expect(dealer.button("Order again").first()).toBeVisible();
    await dealer.startOrder();
    await dealer.press("wizard.paymentOnly");
};

const photoOf = async (page, width, height) => {
    const dataUrl = await page.evaluate(
        size =>
            Object.assign(document.createElement("canvas"), size).toDataURL(),
        { width, height },
    );
    return {
        name: "photo.png",
        mimeType: "image/png",
        buffer: Buffer.from(dataUrl.split(",")[1], "base64"),
    };
};

const slipSize = dealer => () =>
    dealer
        .button("View slip")
        .locator("img")
        .last()
        .evaluate(image => [image.naturalWidth, image.naturalHeight]);

test("an amount is echoed in lakh grouping, or refused with its reason", async ({
    dealer,
}) => {
    await openPayment(dealer);
    await dealer.typeAmount("Tk ১২৫০০০০/-");
    await expect(dealer.marked("amount-echo")).toHaveText("৳12,50,000");
    await dealer.typeAmount("12.505");
    await expect(dealer.text("Use at most two decimals")).toBeVisible();
    await dealer.typeAmount("12,50");
    await dealer.press("common.done");
    await expect(
        dealer.page.getByText(/^A comma or space is out of place/),
    ).toBeInViewport();
});

test("a payment starts as the last one, without its amount, reference or slip", async ({
    dealer,
}) => {
    await openPayment(dealer);
    await dealer.typeAmount(500);
    await dealer.choose("DD");
    await dealer.type("DD number", "007");
    await dealer.press("payment.bank");
    await dealer.searchBox().fill("agrnai");
    await dealer.choose("Agrani Bank");
    await dealer.choose("Agrabad");
    await dealer.attachSlip("library", slipPath);
    await expect(dealer.button("View slip")).toBeVisible();

    await dealer.press("payment.addAnother");
    await expect(dealer.button("Branch")).toContainText("Agrabad");
    await expect(dealer.field("Amount")).toHaveValue("");
    await expect(dealer.field("DD number")).toHaveValue("");
    await expect(dealer.button("Remove slip")).toBeHidden();

    await dealer.type("DD number", "০০৭");
    await expect(
        dealer.text("Another payment in this order has this number"),
    ).toBeVisible();

    await dealer.press("payment.bank");
    await dealer.choose("City Bank");
    await dealer.press("common.close");
    await expect(dealer.button("Branch")).toContainText("Choose");

    await dealer.press("payment.remove");
    await dealer.press("common.remove");
    await expect(dealer.marked("payment")).toHaveText([/৳500 · DD/]);
});

test("a slip is scaled down to 1600 px and never up, and can be replaced and removed", async ({
    dealer,
    page,
}) => {
    await openPayment(dealer);
    await dealer.attachSlip("camera", await photoOf(page, 3000, 4000));
    await expect.poll(slipSize(dealer)).toEqual([1200, 1600]);
    await dealer.attachSlip("library_again", await photoOf(page, 400, 300));
    await expect.poll(slipSize(dealer)).toEqual([400, 300]);

    await dealer.attachSlip("library_again", {
        name: "slip.jpg",
        mimeType: "image/jpeg",
        buffer: Buffer.from("no image"),
    });
    await expect(page.getByText(/^That photo could not be read/)).toBeVisible();
    await dealer.press("slip.remove");
    await expect(dealer.button("View slip")).toBeHidden();
});

test("a denied camera falls back to the library, and offers Settings", async ({
    dealer,
    page,
}) => {
    await setSwitches(page, { cameraDenied: true });
    await openPayment(dealer);
    await dealer.attachSlip("camera", slipPath);
    await expect(dealer.button("View slip")).toBeVisible();
    await expect(dealer.button("Open Settings")).toBeVisible();
});

test("a payment alone skips Delivery, and a sole location and credit area need no tap", async ({
    page,
    logins,
    office,
}) => {
    const dealer = await userOf(page).signIn(logins.soleAreaDealer);
    await expect(dealer.button("Order again").first()).toBeVisible();
    await dealer.press("home.newOrder");
    await expect(page.getByRole("radio")).toBeChecked();
    await dealer.next();
    await dealer.press("wizard.paymentOnly");
    await dealer.typeAmount("1,00,000.10");
    await dealer.choose("Cash");
    await dealer.press("payment.addAnother");
    await dealer.typeAmount("2,00,000.20");
    await dealer.next();
    await expect(
        dealer.text("Paid 3,00,000.30 / Allocated 3,00,000.30"),
    ).toBeVisible();
    await expect(dealer.tab("delivery")).toBeHidden();
    await dealer.next();
    await dealer.type("Remarks", "Against December's dues");
    await dealer.press("wizard.submit");

    await expect(dealer.text("Order placed")).toBeVisible();
    expect(await office.newOrders()).toMatchObject([
        {
            total: 0,
            paid_total: 300000.3,
            remarks: "Against December's dues",
            transport_type: null,
        },
    ]);
});

test("a tap on a fault in Review goes to its field", async ({ dealer }) => {
    await dealer.prepareOrder(SMALL_ORDER);
    await dealer.tap(dealer.tab("payment"));
    await dealer.choose("Cheque");
    await dealer.tap(dealer.tab("delivery"));
    await dealer.type("Delivery address", " ");
    await dealer.next();

    await dealer.tap(dealer.text("Enter the delivery address"));
    await expect(dealer.field("Delivery address")).toBeFocused();
    await dealer.next();
    await dealer.tap(dealer.marked("faults").getByText(/^A reference number/));
    await expect(dealer.field("Cheque number")).toBeFocused();
    await expect(dealer.field("Cheque number")).toBeInViewport({ ratio: 1 });
});

test("Back keeps the choices of a payment that has no amount yet", async ({
    dealer,
}) => {
    await openPayment(dealer);
    await dealer.choose("BFTN");
    await dealer.back();

    await dealer.press("wizard.paymentOnly");
    await expect(dealer.choice("BFTN")).toBeChecked();
});
