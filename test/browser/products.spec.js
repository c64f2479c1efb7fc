import {
    comeToForeground,
    expect,
    SMALL_ORDER,
    test,
} from "./support/people.js";

const openLines = dealer =>
    dealer.tap(dealer.page.getByRole("button", { name: /View \d+ item/ }));

test("typing searches every category, and a tab then narrows it", async ({
    dealer,
}) => {
    await dealer.startOrder();
    await dealer.choose("Floor Tiles");
    await dealer.searchBox().fill("a২৫০");
    await expect(dealer.marked("product").first()).toContainText("A-250");

    await dealer.searchBox().fill("jamdani blue decor 30*60");
    await expect(dealer.text("1 product")).toBeVisible();
    await dealer.choose("Floor Tiles");
    await dealer.tap(dealer.button("Show 1 in all categories"));
    await expect(dealer.product("A-250")).toBeVisible();

    await dealer.searchBox().fill("jamdnai blue decor");
    await expect(dealer.page.getByText(/^Closest matches/)).toBeVisible();
    await expect(dealer.product("A-250")).toBeVisible();

    await dealer.searchBox().fill("qqqq");
    await expect(dealer.text("Nothing found")).toBeVisible();
});

test("a line can be entered from the keyboard alone", async ({
    dealer,
    page,
}) => {
    await dealer.startOrder();
    await expect(dealer.searchBox()).toBeFocused();
    await page.keyboard.type("A-250\n4\n");
    await expect(dealer.marked("footer")).toContainText("৳1,000");
    await expect(dealer.searchBox()).toBeFocused();
});

test("a quantity that is not a whole number above 0 is refused with its reason", async ({
    dealer,
}) => {
    await dealer.startOrder();
    await dealer.tap(dealer.product("A-250"));
    const field = dealer.dialog().getByRole("textbox");
    const reasons = {
        "১.৫": "Use a whole number",
        0: "It must be more than 0",
        "-2": "Leave out the minus sign",
        1000001: "The limit is 10,00,000",
    };
    for (const [typed, reason] of Object.entries(reasons)) {
        await field.fill(typed);
        await dealer.press("common.done");
        await expect(dealer.dialog()).toContainText(reason);
    }
    await field.fill("2");
    await dealer.press("quantity.more");
    await expect(dealer.dialog()).toContainText("৳750");
});

test("lines are edited, and removed with undo, from the footer", async ({
    dealer,
}) => {
    await dealer.startOrder();
    await dealer.addLine("A-250", 3);
    await dealer.addLine("A-100", 2);
    await openLines(dealer);
    await dealer.tap(dealer.line("A-100").getByRole("button").first());
    await dealer.enterQuantity(7);
    await dealer.tap(
        dealer.line("A-250").getByRole("button", { name: /^Remove/ }),
    );
    await expect(dealer.dialog()).toContainText("Total ৳700");
    await dealer.press("lines.undo");
    await expect(dealer.dialog()).toContainText("Total ৳1,450");
});

test("a refresh under an open draft flags its lines, and Review mends them", async ({
    dealer,
    page,
    office,
}) => {
    await dealer.prepareOrder({
        lines: { "A-250": 20, "A-100": 2 },
        paid: 5200,
    });
    await office.setProduct("A-250", "stock", 12);
    await office.setProduct("A-100", "dealer_price", 110);
    await comeToForeground(page);

    await expect(dealer.tab("products")).toHaveAccessibleName(
        "Products, needs fixing",
    );
    await expect(dealer.marked("summary-line").first()).toContainText(
        "Only 12 left in stock",
    );
    await dealer.tap(dealer.button("Reduce to 12"));
    await dealer.tap(dealer.button("Accept new prices"));
    await expect(dealer.marked("totals")).toHaveText(
        "Order total৳3,220Paid৳5,200Advance৳1,980",
    );
    await dealer.press("wizard.submit");
    await expect(dealer.text("Order placed")).toBeVisible();
});

test("Order again uses today's prices and stock, flags the changes and copies no payment", async ({
    dealer,
    page,
    office,
}) => {
    await dealer.submitOrder(SMALL_ORDER);
    await dealer.press("confirmation.view");
    await office.setProduct("A-250", "dealer_price", 275);
    await office.setProduct("A-100", "stock", 3);
    const refreshed = page.waitForResponse(
        async reply =>
            reply.url().includes("/reference") &&
            "products" in (await reply.json()),
    );
    await comeToForeground(page);
    await refreshed;
    await dealer.back();

    await dealer.tap(dealer.button("Order again").first());
    await expect(dealer.line("A-250")).toContainText("3 pcs × ৳275");
    await expect(dealer.line("A-250")).toContainText(
        "Price changed from ৳250 to ৳275",
    );
    await expect(dealer.line("A-100")).toContainText("Only 1 left in stock");
    await dealer.press("common.done");
    await dealer.next();
    await expect(dealer.field("Amount")).toHaveValue("");
});

test("the catalogue scrolls far down, and a search starts from the top", async ({
    dealer,
    page,
}) => {
    await dealer.startOrder();
    await page.mouse.move(180, 400);
    const seen = new Set();
    const scrollOn = async () => {
        (await dealer.marked("product").allInnerTexts()).forEach(row =>
            seen.add(row),
        );
        await page.mouse.wheel(0, 400);
        return seen.size;
    };
    await expect
        .poll(scrollOn, { intervals: [100], timeout: 30_000 })
        .toBeGreaterThan(60);

    await dealer.searchBox().fill("tile");
    await expect(dealer.text("Stock as of just now")).toBeInViewport();
    await expect(dealer.marked("product").first()).toContainText(/tile/i);
});
