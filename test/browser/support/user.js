import {
    createTranslator,
    LANGUAGE_NAMES,
} from "../../../src/Locales/index.js";

const escaped = text => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

/** Someone holding a phone. They find things by the words that they read, and count their taps. */
export const userOf = (page, language = "en") => {
    const { t } = createTranslator(language);
    const named = role => name => page.getByRole(role, { name, exact: true });
    const marked = id => page.getByTestId(id).filter({ visible: true });

    const user = {
        page,
        t,
        taps: 0,
        marked,
        dialog: () => page.getByRole("dialog").last(),
        text: words =>
            page.getByText(words, { exact: true }).filter({ visible: true }),
        field: named("textbox"),
        choice: name =>
            page.getByRole("radio", {
                name: new RegExp(`^${escaped(name)}( |$)`),
            }),
        button: name =>
            page.getByRole("button", {
                name: new RegExp(`^${escaped(name)}([ :]|$)`),
            }),
        tab: section =>
            page.getByRole("tab", {
                name: new RegExp(`^${t(`sections.${section}`)}`),
            }),
        searchBox: () => page.getByRole("searchbox"),
        product: code =>
            marked("product").filter({
                has: page.getByText(code, { exact: true }),
            }),
        line: code => marked("line").filter({ hasText: code }),
        order: words => marked("order").filter({ hasText: words }),

        tap: async target => {
            user.taps += 1;
            await target.tap();
        },
        press: (key, values) => user.tap(user.button(t(key, values)).last()),
        next: () => user.press("common.next"),
        back: () => user.tap(user.button(t("common.back")).first()),
        choose: name => user.tap(user.choice(name).first()),

        type: async (label, text) => {
            await user.tap(user.field(label));
            await user.field(label).fill(text);
        },

        trySignIn: async ({ employeeId, password }) => {
            await user.choose(LANGUAGE_NAMES[language]);
            await user.type(t("profile.employeeId"), employeeId);
            await user.type(t("password.label"), password);
            await user.press("signIn.submit");
        },
        signIn: async login => {
            await user.trySignIn(login);
            await user.button(t("settings.title")).waitFor();
            return user;
        },
        signOut: async () => {
            await user.press("settings.title");
            await user.press("settings.signOut");
            await user.press("settings.signOut");
        },

        startOrder: async () => {
            await user.press("home.newOrder");
            await user.tap(page.getByRole("radio").first());
        },
        enterQuantity: async quantity => {
            await user.dialog().getByRole("textbox").waitFor();
            await page.keyboard.type(String(quantity));
            await user.press("common.done");
        },
        addLine: async (code, quantity) => {
            await user.searchBox().fill(code);
            await user.tap(user.product(code));
            await user.enterQuantity(quantity);
        },
        typeAmount: amount => user.type(t("payment.amount"), String(amount)),
        payDue: amount => user.press("payment.fillDue", { amount }),
        allocateRest: () =>
            user.tap(user.button(t("allocation.putRest")).first()),
        attachSlip: async (source, file) => {
            const chooser = page.waitForEvent("filechooser");
            await user.press(`slip.${source}`);
            await (await chooser).setFiles(file);
        },

        /** From Home to the Review of a sound order. `lines` is `{ code: quantity }`. */
        prepareOrder: async ({ lines, paid, slip }) => {
            await user.startOrder();
            for (const [code, quantity] of Object.entries(lines)) {
                await user.addLine(code, quantity);
            }
            await user.next();
            await user.typeAmount(paid);
            await user.choose(t("paymentTypes.cash"));
            if (slip) {
                await user.attachSlip("library", slip);
            }
            await user.next();
            await user.allocateRest();
            await user.next();
            await user.next();
        },
        submitOrder: async order => {
            await user.prepareOrder(order);
            await user.press("wizard.submit");
        },
    };
    return user;
};
