import { expect, SMALL_ORDER, test } from "./support/people.js";

test("Killed behind the camera: everything typed comes back, on the same step", async ({
    dealer,
    page,
    company,
}) => {
    await dealer.startOrder();
    for (const { code } of company.products
        .filter(({ stock }) => stock > 1000)
        .slice(0, 30)) {
        await dealer.addLine(code, 2);
    }
    await dealer.next();
    await dealer.choose("Cheque");
    await dealer.type("Cheque number", "0048");
    await dealer.typeAmount("1,25,");
    const cameraOpens = page.waitForEvent("filechooser");
    await dealer.press("slip.camera");
    await cameraOpens;
    await page.reload();

    await expect(dealer.tab("payment")).toHaveAttribute(
        "aria-selected",
        "true",
    );
    await expect(dealer.field("Amount")).toHaveValue("1,25,");
    await expect(dealer.field("Cheque number")).toHaveValue("0048");
    await dealer.back();
    await expect(dealer.marked("footer")).toContainText("View 30 items");
});

test("several drafts are kept, and an untouched one is not", async ({
    dealer,
}) => {
    await dealer.startOrder();
    await dealer.press("wizard.paymentOnly");
    await dealer.press("wizard.leave");
    await dealer.tap(dealer.button("Order again").first());
    await dealer.press("common.done");
    await dealer.press("wizard.leave");
    for (const quantity of [1, 2]) {
        await dealer.startOrder();
        await dealer.addLine("A-250", quantity);
        await dealer.press("wizard.leave");
    }

    await dealer.tap(dealer.button("2 unsent orders"));
    await dealer.tap(
        dealer.order("৳500").getByRole("button", { name: "Delete" }),
    );
    await dealer.press("unsent.delete");
    await expect(dealer.marked("order")).toHaveText([/৳250.*Draft/]);
    await dealer.press("unsent.edit");
    await expect(dealer.product("A-250")).toContainText("1 pcs × ৳250");
});

test("a new location refills the address only if the dealer has not edited it", async ({
    dealer,
}) => {
    const moveTo = async location => {
        await dealer.tap(dealer.tab("location"));
        await dealer.choose(location);
        await dealer.tap(dealer.tab("delivery"));
    };
    await dealer.prepareOrder(SMALL_ORDER);
    await moveTo("Uttara outlet");
    await expect(dealer.field("Delivery address")).toHaveValue(
        /Sector 11, Uttara/,
    );
    await dealer.type("Delivery address", "Site gate 2, Purbachal");
    await moveTo("Keraniganj godown");
    await expect(dealer.field("Delivery address")).toHaveValue(
        "Site gate 2, Purbachal",
    );
});
