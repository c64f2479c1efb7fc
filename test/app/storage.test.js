import { openPhone } from "./support/phone.jsx";
import { choose, expectAbsent, expectShown, tap } from "./support/user.js";
import {
    prepareOrder,
    setQuantity,
    startOrder,
    submit,
} from "./support/wizard.js";

const FAILED = "Could not save on this phone";

const isWrite = call => call.isWrite;

test("a failed write of a draft is shown until the draft is written", async () => {
    const { device, foreground, restart } = await openPhone("rahim");
    await startOrder();
    expectAbsent(FAILED);
    device.storage.failWhen(isWrite);
    await setQuantity("Wash Basin", "2");
    expectShown(FAILED, "৳950");

    device.storage.failWhen(null);
    await foreground();
    expectAbsent(FAILED);
    await restart();
    expectShown("Step 2 of 5", "৳950");
});

test("a Submit that cannot be written sends nothing, and can be pressed again", async () => {
    const { api, device } = await openPhone("rahim");
    await prepareOrder();
    device.storage.failWhen(isWrite);
    await submit();
    expectShown(FAILED);
    expect(api.backOffice.orders()).toEqual([]);

    device.storage.failWhen(null);
    await submit();
    expectShown("Order placed");
    expectAbsent(FAILED);
    expect(api.backOffice.orders()).toHaveLength(1);
});

test("a failed write of a setting is shown", async () => {
    const { device } = await openPhone("rahim");
    await tap("Settings");
    device.storage.failWhen(isWrite);
    await choose("Dark");
    expectShown(FAILED);
});

test("an unreadable draft is shown, is not overwritten, and takes no other with it", async () => {
    const { device, restart } = await openPhone("rahim");
    for (const quantity of ["1", "2"]) {
        await startOrder(quantity);
        await tap("Save and close");
    }
    const stored = device.storage.entriesOf("drafts");
    const [[key, whole]] = stored;
    const cutShort = whole.slice(0, 100);
    stored.set(key, cutShort);
    await restart();

    await tap(/2 unsent orders/);
    expectShown("1 saved order can't be read", "৳500");
    await tap("Edit");
    await setQuantity("Floor Tile", "4");
    await tap("Save and close");
    expect(stored.get(key)).toBe(cutShort);

    stored.set(key, whole);
    await tap(/can't be read/);
    expectShown("৳250", "৳1,000");
    expectAbsent(/can't be read/);
});
