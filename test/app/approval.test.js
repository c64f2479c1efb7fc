import { screen } from "@testing-library/react-native";
import { clientOf } from "./support/phone.jsx";
import { openReview } from "./support/review.js";
import { expectShown, fill, openTab, tap } from "./support/user.js";
import { setQuantity } from "./support/wizard.js";

test("a ZI opens an order, edits each section and approves it", async () => {
    const { readOrder } = await openReview();
    await setQuantity("Floor Tile", "2");
    await tap("Add product");
    await setQuantity("Commode", "1");
    expect(
        screen.getByRole("button", { name: /^Remove/ }),
    ).toHaveAccessibleName("Remove Commode");

    await openTab("Payment");
    await tap(/৳950 · Cash/);
    await fill("Amount", "1,200");
    await openTab("Allocation");
    await fill("Sanitary", "250");
    await openTab("Delivery & remarks");
    await fill("Zonal Incharge's note", "Checked with the bank");
    await tap("Approve");

    expectShown("FM-000001 approved", "Nothing to approve");
    expect(await readOrder()).toMatchObject({
        status: "approved",
        lines: [
            { approvedQty: 2 },
            { approvedQty: null },
            { approvedQty: 1, addedBy: "zi" },
        ],
        total: 1200,
        paidTotal: 1200,
        ziNote: "Checked with the bank",
    });
});

test("a ZI cancels only with a reason", async () => {
    const { readOrder } = await openReview();
    await tap("Cancel");
    await tap("Cancel order");
    expectShown(/^Give a reason/);

    await fill("Reason for cancelling", "Cheque bounced");
    await tap("Cancel order");
    expectShown("FM-000001 cancelled");
    expect(await readOrder()).toMatchObject({
        status: "cancelled",
        cancelReason: "Cheque bounced",
    });
});

test("when someone else saved first, the ZI's edits stay on screen until they reload", async () => {
    const { api, id, readOrder } = await openReview();
    await setQuantity("Floor Tile", "1");
    const deputy = await clientOf(api, "northDeputy");
    await deputy.saveOrder(id, { version: 1, remarks: "Hold for a day" });

    await tap("Approve");
    expectShown("Order changed, reload", "1 pcs × ৳250");
    expect(await readOrder()).toMatchObject({ status: "pending", total: 950 });

    await tap("Reload");
    expectShown("Hold for a day", "3 pcs × ৳250");
});

test("an approval whose reply is lost still ends in the queue, as approved", async () => {
    const { api } = await openReview();
    api.conditions.failNext("approveOrder", "lostReply");
    await tap("Approve");
    expectShown("FM-000001 approved");
});
