// A walk through every screen, which calls `see(name)` at each.
import { slipPath } from "../../../dev/demo/company.js";

const signIn = async (user, login, see, textSize) => {
    await user.trySignIn({ ...login, password: "not the password" });
    await user.text(user.t("errors.invalidCredentials")).waitFor();
    await see("sign-in");
    await user.signIn(login);
    await user.press("settings.title");
    await user.tap(
        user.page
            .getByRole("radiogroup", { name: user.t("settings.textScale") })
            .getByRole("radio")
            .nth(textSize),
    );
    await see("settings");
    await user.back();
};

const tourProducts = async (user, see) => {
    await user.press("home.newOrder");
    await see("location");
    await user.tap(user.page.getByRole("radio").first());
    await user.addLine("A-250", 480);
    await user.addLine("A-100", 9000);
    await user.searchBox().fill("A-300");
    await user.tap(user.product("A-300"));
    await see("out-of-stock");
    await user.searchBox().fill("zzzz");
    await see("nothing-found");
    await user.searchBox().fill("jamdani 30x60");
    await see("products");
    await user.tap(user.product("A-250"));
    await see("quantity");
    await user.press("common.close");
    await user.tap(
        user.page.getByRole("button", {
            name: user.t("wizard.viewLines", { count: 2 }),
        }),
    );
    await see("lines");
    await user.press("common.done");
    await user.next();
};

const tourPayment = async (user, see) => {
    const { t } = user;
    await user.choose(t("paymentTypes.cheque"));
    await user.typeAmount(125000);
    await see("payment");
    await user.type(t("references.cheque"), "0048213");
    await user.press("payment.bank");
    await see("banks");
    await user.choose("Agrani Bank");
    await user.tap(user.dialog().getByRole("radio").first());
    await user.attachSlip("library", slipPath);
    await user.press("slip.view");
    await see("slip");
    await user.press("common.close");
    await see("payment-slip");
    await user.press("common.done");
    await see("payments");
    await user.next();
    await user.type("Tiles", "100000");
    await see("allocation");
    await user.next();
};

const tourSubmit = async (user, see) => {
    const context = user.page.context();
    await see("delivery");
    await user.next();
    await user.press("wizard.submit");
    await see("review-faults");
    await user.press("mends.reduce", { available: 8000 });
    await user.tap(user.tab("allocation"));
    await user.allocateRest();
    await user.tap(user.tab("review"));
    await see("review");
    await context.setOffline(true);
    await user.text(user.t("review.willQueue")).waitFor();
    await user.press("wizard.submit");
    await see("queued");
    await user.press("home.title");
    await see("home-offline");
    await user.press("unsent.count", { count: 1 });
    await see("unsent");
    await user.press("unsent.edit");
    await context.setOffline(false);
    await user.press("wizard.submit");
    await user.text(user.t("confirmation.placed")).waitFor();
    await see("placed");
    await user.press("confirmation.view");
    await see("order");
    await user.back();
};

/** `textSize` counts the choices in Settings from 0. */
export const tourAsDealer = async (user, login, see, textSize = 1) => {
    await signIn(user, login, see, textSize);
    await see("home");
    await tourProducts(user, see);
    await tourPayment(user, see);
    await tourSubmit(user, see);
    await user.press("orders.title");
    await see("orders");
    await user.choose(user.t("periods.custom"));
    await see("range");
    await user.press("range.apply");
    await user.back();
    await user.press("profile.title");
    await see("profile");
    await user.press("password.change");
    await user.field(user.t("password.newPassword")).waitFor();
    await user.press("password.change");
    await see("password");
};

export const tourAsZi = async (user, login, see, textSize = 1) => {
    await signIn(user, login, () => {}, textSize);
    await see("zi-home");
    await user.press("orders.title");
    await see("zi-orders");
    await user.back();
    await user.press("home.queue");
    await see("queue");
    await user.tap(user.marked("order").first());
    await see("editor");
    await user.press("approval.addProduct");
    await see("add-product");
    await user.addLine("A-250", 4);
    await user.tap(user.tab("payment"));
    await see("editor-payments");
    await user.press("approval.cancel");
    await user.press("approval.cancelOrder");
    await see("cancel");
    await user.press("approval.keepOrder");
    await user.back();
    await see("unsaved-edits");
};
