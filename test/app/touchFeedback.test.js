import { openPhone } from "./support/phone.jsx";
import { tap, toggle } from "./support/user.js";
import { prepareOrder, startOrder, submit } from "./support/wizard.js";

test("a tap, a refusal and a placed order are each felt in their own way", async () => {
    const { played } = (await openPhone("rahim")).device.haptics;
    expect(played).toEqual(["tap"]);

    await startOrder();
    await tap(/^Shower Tray/);
    expect(played.at(-1)).toBe("error");

    await tap("Save and close");
    await prepareOrder();
    await submit();
    expect(played.at(-1)).toBe("success");
});

test("nothing is felt while the setting is off, after a restart too", async () => {
    const { device, restart } = await openPhone("rahim");
    const { played } = device.haptics;
    await tap("Settings");
    await toggle(/Touch feedback/);
    played.length = 0;

    await tap("Back");
    await restart();
    await prepareOrder();
    await submit();
    await tap("Home");
    await tap("Settings");
    expect(played).toEqual([]);

    await toggle(/Touch feedback/);
    await tap("Back");
    expect(played).toContain("tap");
});
