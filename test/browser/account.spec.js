import { comeToForeground, expect, test } from "./support/people.js";
import { userOf } from "./support/user.js";

const changePassword = async (user, current, next, confirmation = next) => {
    await user.type("Current password", current);
    await user.type("New password", next);
    await user.type("Confirm new password", confirmation);
    await user.press("password.change");
};

test("changing the password names each fault, then ends the other sessions", async ({
    dealer,
    logins,
    openPhone,
}) => {
    const { password } = logins.dealer;
    const otherPhone = await userOf(await openPhone()).signIn(logins.dealer);
    await dealer.press("profile.title");
    await expect(dealer.text("Route plan")).toBeVisible();
    await dealer.press("password.change");

    await changePassword(dealer, password, "short", "other");
    await expect(dealer.text("Use at least 8 characters")).toBeVisible();
    await expect(dealer.text("The two new passwords differ")).toBeVisible();
    await changePassword(dealer, password, password);
    await expect(
        dealer.text("It must differ from your current password"),
    ).toBeVisible();
    await changePassword(dealer, "not the password", "a longer one");
    await expect(
        dealer.text("That is not your current password"),
    ).toBeVisible();
    await changePassword(dealer, password, "a longer one");
    await expect(dealer.text("Password changed")).toBeVisible();

    await comeToForeground(otherPhone.page);
    await expect(
        otherPhone.text("Your session ended. Sign in again."),
    ).toBeVisible();
    await otherPhone.signIn({
        employeeId: " d১০০১ ",
        password: "a longer one",
    });
});

test("settings apply at once and outlast a restart", async ({
    dealer,
    page,
}) => {
    await dealer.press("settings.title");
    for (const choice of ["Dark", "Teal", "140%"]) {
        await dealer.choose(choice);
    }
    await dealer.tap(page.getByRole("switch"));
    await dealer.back();

    const expectChosenLook = async () => {
        await expect(dealer.button("New order")).toHaveCSS(
            "background-color",
            "rgb(128, 203, 196)",
        );
        await expect(dealer.text("New order")).toHaveCSS("font-size", "20px");
    };
    await expectChosenLook();
    await page.reload();
    await expectChosenLook();
    await dealer.press("settings.title");
    await expect(page.getByRole("switch")).not.toBeChecked();
});
