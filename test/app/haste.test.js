import { act, fireEvent, screen } from "@testing-library/react-native";
import { openPhone } from "./support/phone.jsx";
import { openReview } from "./support/review.js";
import {
    choose,
    expectShown,
    field,
    fill,
    openTab,
    pressBack,
    settle,
    tap,
} from "./support/user.js";
import { next, prepareOrder, submit } from "./support/wizard.js";

const button = name => screen.getByRole("button", { name });

const wait = ms => settle(() => jest.advanceTimersByTimeAsync(ms));

test("a double tap on the last Next submits nothing", async () => {
    const { api } = await openPhone("rahim");
    await prepareOrder();
    await pressBack();
    fireEvent.press(button(/^Next/));
    await act(() => jest.advanceTimersByTimeAsync(150));
    fireEvent.press(button(/^Submit/));
    await settle();
    expectShown("Check it, then submit");
    expect(api.backOffice.orders()).toEqual([]);
});

test("a double tap on Order again starts one order, and ends on its number", async () => {
    await openPhone("rahim");
    await prepareOrder();
    await submit();
    await tap("Home");
    const again = button("Order again");
    const { onPress } = screen.UNSAFE_getByProps({
        title: "Order again",
    }).props;
    fireEvent.press(again);
    await settle(onPress);

    await tap(/^Done/);
    await next();
    await fill("Amount", "750");
    await next();
    await fill("Tiles", "750");
    await next();
    await next();
    await submit();
    expectShown("Order placed", "FM-000002");
});

test("Approve waits for a slip that is still going up", async () => {
    const { api, readOrder } = await openReview();
    await openTab("Payment");
    await tap(/৳950 · Cash/);
    api.conditions.set({ delayMs: 3000 });
    await tap("Camera");
    api.conditions.set({ delayMs: 0 });
    expect(button("Approve")).toBeDisabled();

    await wait(3000);
    await tap("Approve");
    expect((await readOrder()).payments[0].slipUrl).toMatch(/^\/slips\//);
});

test("nothing can be changed during a save, which ends on the same section", async () => {
    const { api } = await openReview();
    await openTab("Delivery & remarks");
    await fill("Remarks", "Saved");
    api.conditions.set({ delayMs: 3000 });
    await tap("Save");
    await choose("Own");
    expect(screen.getByRole("radio", { name: "Company" })).toBeChecked();

    await wait(3000);
    expectShown("Changes saved");
    expect(field("Remarks")).toHaveDisplayValue("Saved");
});

test("a dealer's payment that the ZI has emptied is a fault, and is not dropped", async () => {
    await openReview();
    await openTab("Payment");
    await tap(/৳950 · Cash/);
    await fill("Amount", "");
    await tap("Approve");
    expectShown("Enter the amount");
});

test("a cancel reason outlasts its dialog", async () => {
    await openReview();
    await tap("Cancel");
    await fill("Reason for cancelling", "Cheque bounced");
    await pressBack();
    await tap("Cancel");
    expect(field("Reason for cancelling")).toHaveDisplayValue("Cheque bounced");
});
