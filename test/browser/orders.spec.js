import { createOrderFilter, dayOf, daysOf } from "../../rules/periods.js";
import { expect, test } from "./support/people.js";

// A list draws only the rows near the screen, so this scrolls through all of it.
const numbersListed = async (user, count) => {
    const numbers = new Set();
    await user.page.mouse.move(180, 400);
    await expect
        .poll(
            async () => {
                const rows = await user.marked("order").allInnerTexts();
                rows.forEach(row => numbers.add(row.match(/FM-\d+/)[0]));
                await user.page.mouse.wheel(0, 400);
                return numbers.size;
            },
            { intervals: [100], timeout: 30_000 },
        )
        .toBeGreaterThanOrEqual(count);
    return [...numbers].sort();
};

const expectListed = async (user, orders) =>
    expect(await numbersListed(user, orders.length)).toEqual(
        orders.map(({ number }) => number),
    );

test("a ZI narrows the list by dealer and status, and it pages to its end", async ({
    zi,
    company,
}) => {
    await zi.press("orders.title");
    await zi.press("orders.dealerId");
    await zi.choose("Rahman Tiles");
    await zi.press("orders.status");
    await zi.choose("Approved");
    const orders = company.orders.filter(
        createOrderFilter({ dealerId: "rahman", status: "approved" }),
    );
    expect(orders.length).toBeGreaterThan(30);
    await expectListed(zi, orders);
});

test("a custom range includes both its days, and a dealer has no dealer filter", async ({
    dealer,
    page,
    company,
}) => {
    const monthStart = daysOf({ period: "month" }, Date.now()).from;
    const lastMonth = daysOf(
        { period: "month" },
        Date.parse(monthStart) - 86_400_000,
    );
    await dealer.press("orders.title");
    await dealer.choose("Custom");
    for (const end of ["from", "to"]) {
        await dealer.press(`range.${end}`);
        await dealer.tap(page.getByLabel("Previous month"));
        await dealer.tap(page.getByLabel(lastMonth[end]));
        await dealer.press("common.done");
    }
    await dealer.press("range.apply");

    await expect(dealer.button("Dealer")).toBeHidden();
    const isInRange = ({ submittedAt }) =>
        dayOf(submittedAt) >= lastMonth.from &&
        dayOf(submittedAt) <= lastMonth.to;
    await expectListed(
        dealer,
        company.orders.filter(
            order => order.dealerId === "rahman" && isInRange(order),
        ),
    );
});

test("offline, the list says so and recovers", async ({ dealer, context }) => {
    await context.setOffline(true);
    await dealer.press("orders.title");
    await expect(dealer.button("Retry")).toBeVisible();
    await context.setOffline(false);
    await expect(dealer.marked("order").first()).toBeVisible();
});
