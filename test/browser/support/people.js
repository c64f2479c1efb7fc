import { expect, setSwitches, test as base } from "./fixtures.js";
import { userOf } from "./user.js";

/** 3 at 250 and 2 at 100, paid in full. */
export const SMALL_ORDER = { lines: { "A-250": 3, "A-100": 2 }, paid: 950 };

export const test = base.extend({
    /** Signed in, and on Home. */
    dealer: async ({ page, logins }, provide) =>
        provide(await userOf(page).signIn(logins.dealer)),

    /** That dealer's ZI, on another phone. */
    zi: async ({ openPhone, logins }, provide) =>
        provide(await userOf(await openPhone()).signIn(logins.zi)),

    /** What the company's office sees and does in the database. */
    office: ({ site, company }, provide) =>
        provide({
            newOrders: async () => {
                const { rows } = await site.pool.query(
                    "SELECT * FROM orders WHERE number > $1 ORDER BY number",
                    [company.orders.length],
                );
                return rows;
            },
            setProduct: (code, column, value) =>
                site.pool.query(
                    `UPDATE products SET ${column} = $2 WHERE code = $1`,
                    [code, value],
                ),
        }),
});

/** The app refreshes when it comes back to the foreground. */
export const comeToForeground = page =>
    page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

export { expect, setSwitches };
