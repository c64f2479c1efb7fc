import { expect, test } from "./support/people.js";
import { tourAsDealer, tourAsZi } from "./support/tour.js";
import { userOf } from "./support/user.js";

const LARGEST_TEXT = 4;

// Runs in the page. Rows that scroll sideways may pass its edge.
const findBrokenTexts = () =>
    [...document.querySelectorAll("[dir=auto]")]
        .filter(text => text.checkVisibility({ visibilityProperty: true }))
        .filter(text => {
            const { left, right } = text.getBoundingClientRect();
            const isOffScreen =
                (left < 0 || right > window.innerWidth) &&
                !text.closest("[role=radiogroup]");
            const isUntranslated =
                /\{\{|^[a-z]+\.[a-zA-Z_]+$|undefined|NaN/.test(
                    text.textContent,
                );
            return (
                isOffScreen ||
                isUntranslated ||
                text.scrollWidth > text.clientWidth + 1
            );
        })
        .map(text => text.textContent);

test.use({ viewport: { width: 320, height: 640 } });

for (const language of ["en", "bn"]) {
    for (const [role, tour] of Object.entries({
        dealer: tourAsDealer,
        zi: tourAsZi,
    })) {
        test(`no text is clipped for a ${role} at 320 wide and the largest size, in ${language}`, async ({
            page,
            logins,
        }) => {
            const see = async screen =>
                expect(await page.evaluate(findBrokenTexts), screen).toEqual(
                    [],
                );
            await tour(userOf(page, language), logins[role], see, LARGEST_TEXT);
        });
    }
}

test("with the keyboard's room taken away, each field and its button stay in sight", async ({
    page,
    logins,
}) => {
    const dealer = userOf(page, "bn");
    const { t } = dealer;
    const expectAboveKeyboard = async (...parts) => {
        const stepBar = page.getByRole("tablist");
        const barCount = await stepBar.count();
        await page.setViewportSize({ width: 320, height: 340 });
        await expect(stepBar).toHaveCount(0);
        for (const part of parts) {
            await expect(part).toBeInViewport({ ratio: 0.99 });
        }
        await page.setViewportSize({ width: 320, height: 640 });
        await expect(stepBar).toHaveCount(barCount);
    };
    const expectFieldInSight = async (label, buttonKey = "common.next") => {
        await dealer.tap(dealer.field(label));
        await expectAboveKeyboard(
            dealer.field(label),
            dealer.button(t(buttonKey)),
        );
    };

    await dealer.choose("বাংলা");
    await expectFieldInSight(t("password.label"), "signIn.submit");
    await dealer.signIn(logins.dealer);
    await dealer.press("settings.title");
    await dealer.choose("১৪০%");
    await dealer.back();
    await dealer.startOrder();
    await dealer.searchBox().fill("A-250");
    await expectAboveKeyboard(
        dealer.searchBox(),
        dealer.text("A-250"),
        dealer.marked("footer"),
    );
    await dealer.tap(dealer.product("A-250"));
    await expectAboveKeyboard(
        dealer.dialog().getByRole("textbox"),
        dealer.button(t("common.done")),
    );
    await dealer.enterQuantity(3);
    await dealer.next();
    await expectFieldInSight(t("payment.amount"));
    await dealer.choose(t("paymentTypes.cheque"));
    await expectFieldInSight(t("references.cheque"));
    await dealer.next();
    await expectFieldInSight("Tiles");
    await dealer.next();
    await expectFieldInSight(t("fields.remarks"));
});
