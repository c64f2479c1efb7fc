// Runs as Android and as iOS. Each step also checks all the text that is drawn.
import { screen } from "@testing-library/react-native";
import { coloursOf } from "../../src/Config/colours.js";
import { banglaType } from "../../src/Config/type.js";
import bn from "../../src/Locales/bn.js";
import { approving, karimsBody, orderBody } from "../support/orderBodies.js";
import { PASSWORD } from "../support/smallCompany.js";
import { clientOf, createServer, openPhone, signIn } from "./support/phone.jsx";
import {
    choose,
    expectAbsent,
    expectShown,
    fill,
    fire,
    settle,
    tap,
} from "./support/user.js";
import { next, startOrder } from "./support/wizard.js";

/** Rahim's FM-000001 and Karim's FM-000002 are pending. */
const openWithOrders = async userId => {
    const api = createServer();
    const order = await (
        await clientOf(api, "rahim")
    ).placeOrder(orderBody({ tile: 3 }));
    await (await clientOf(api, "karim")).placeOrder(karimsBody());
    return { ...(await openPhone(userId, api)), order };
};

test("Sign-in says why it refuses, in either language", async () => {
    const { setOnline } = await openPhone();
    await tap("Sign in");
    expectShown("Enter your employee ID", "Enter your password");
    await signIn("rahim", "a wrong one");
    expectShown("Invalid ID or password");
    await setOnline(false);
    await signIn("rahim");
    expectShown("Connection needed to sign in");
    await choose("বাংলা");
    expectShown(bn.signIn.needsConnection);
});

test("Orders narrows by dealer and by dates, and leads a ZI to the editor", async () => {
    const { device } = await openWithOrders("northZi");
    await tap("Orders");
    expectShown("FM-000001", "FM-000002");
    await tap(/^Dealer:/);
    await choose(/Karim Ceramics/);
    expectAbsent("FM-000001");

    await choose("Custom");
    await tap(/^To:/);
    await settle(() => device.DatePicker.mock.lastCall[0].onPick("2027-01-05"));
    await tap("Show orders");
    expectShown("5 Jan 2027", "No orders here");

    await choose("Today");
    await tap(/FM-000002/);
    await tap("Review order");
    expectShown("Karim Ceramics · Karim Shop", "Approve");
});

test("the queue says when it is offline, and fills when the connection returns", async () => {
    const { setOnline } = await openWithOrders("northZi");
    await setOnline(false);
    await tap("Queue");
    expectShown("No connection", "Retry");
    await setOnline(true);
    expectShown("FM-000001", "FM-000002");
});

test("Order detail shows a decision as it arrives, and starts the same order again", async () => {
    const { api, order } = await openWithOrders("rahim");
    await tap(/FM-000001/);
    expectShown("Order detail", "Pending", "Submitted by Abdur Rahim");

    const zi = await clientOf(api, "northZi");
    await zi.approveOrder(order.id, approving(order, { tile: 2 }));
    await settle(() => jest.advanceTimersByTimeAsync(5000));
    expectShown("Approved by Nasrin Akter");
    expect(screen.getByTestId("final-quantity")).toHaveTextContent("Final2");

    await tap("Order again");
    expectShown("In this order (1)", "3 pcs × ৳250");
});

test("a denied camera gives way to the gallery, whose slip opens in the viewer", async () => {
    const { photos } = (await openPhone("rahim")).device;
    photos.isCameraAllowed = false;
    await startOrder();
    await next();
    await tap("Camera");
    await tap("Open Settings");
    expect(photos.settingsOpened).toBe(1);

    await tap("View slip");
    await fire(screen.getByLabelText("Payment slip"), "error", {
        nativeEvent: { error: "Unreadable" },
    });
    expectShown(/slip could not be loaded/);
    await tap("Retry");
    expect(screen.getByLabelText("Payment slip")).toBeVisible();
    await tap("Close");
    expectShown("Step 3 of 5");
});

test("Unsent orders deletes a draft only after asking", async () => {
    await openPhone("rahim");
    await startOrder();
    await tap("Save and close");
    await tap(/1 unsent order/);
    await tap("Delete");
    await tap("Keep");
    expectShown("Draft", "৳750");
    await tap("Delete");
    await tap("Delete");
    expectShown("Nothing is waiting");
});

test("Profile shows the user, and changes the password", async () => {
    await openPhone("rahim");
    await tap("Profile");
    expectShown("D-1", "Head of Sales", "01700000000", "Sunday", "Town centre");

    await tap(/Change password/);
    await fill("Current password", "a wrong one");
    await fill("New password", "a better one");
    await fill("Confirm new password", "a better one");
    await tap("Change password");
    expectShown("That is not your current password");
    await fill("Current password", PASSWORD);
    await tap("Change password");
    expectShown("Password changed");
});

test("Settings apply at once, product names included, and outlast a restart", async () => {
    const { restart } = await openWithOrders("rahim");
    await tap("Settings");
    for (const choice of ["Dark", "Teal", "140%", "বাংলা"]) {
        await choose(choice);
    }
    expectShown(bn.settings.title);

    await restart();
    await tap(/FM-000001/);
    expectShown("৩ পিস × ৳২৫০");
    expect(screen.getByText("ফ্লোর টাইলস")).toHaveStyle({
        ...banglaType(1.4).label,
        color: coloursOf("teal", true).text,
    });
    expect(screen.getByText(bn.statuses.pending)).toHaveStyle({
        color: coloursOf("teal", true).primary,
    });
});

test("signing out says what stays on the phone, and returns to Sign-in", async () => {
    await openPhone("rahim");
    await startOrder();
    await tap("Save and close");
    await tap("Settings");
    await tap(/Sign out/);
    expectShown(/^1 unsent order stays on this phone/);
    await tap("Sign out");
    expectShown("Sign in");
});
