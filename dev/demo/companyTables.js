import { submissionOf } from "../../rules/submission.js";
import { hashPassword } from "../../server/auth/passwords.js";
import { productsWithReservations } from "./reservations.js";
import { serialOf } from "./serialOf.js";

const userRow = async ({ password, zoneName, ...user }) => ({
    ...user,
    zoneId: user.role === "zi" ? user.zoneId : null,
    passwordHash: await hashPassword(password),
});

const submissionRow = order => ({
    id: order.id,
    body: submissionOf({
        ...order,
        lines: order.lines.filter(line => line.addedBy === "dealer"),
    }),
});

const orderTables = orders => {
    const rowsOf = section =>
        orders.flatMap(order =>
            order[section].map((row, position) => ({
                ...row,
                orderId: order.id,
                position,
            })),
        );
    return {
        submissions: orders.map(submissionRow),
        orders: orders.map(
            ({ lines, payments, allocations, events, ...order }) => ({
                ...order,
                number: serialOf(order),
            }),
        ),
        order_lines: rowsOf("lines"),
        payments: rowsOf("payments").map(({ slipUrl, ...payment }) => ({
            ...payment,
            slipId: slipUrl?.split("/").at(-1) ?? null,
        })),
        allocations: rowsOf("allocations"),
        status_events: rowsOf("events").map(
            ({ from, to, by, byName, ...event }) => ({
                ...event,
                fromStatus: from,
                toStatus: to,
                userId: by,
                userName: byName,
            }),
        ),
    };
};

/** A company as rows by table, each table after those that it refers to. */
export const tablesOf = async company => ({
    zones: company.zones,
    categories: company.categories,
    products: productsWithReservations(company),
    credit_areas: company.creditAreas,
    dealers: company.dealers.map(({ creditAreaIds, ...dealer }) => dealer),
    dealer_credit_areas: company.dealers.flatMap(({ id, creditAreaIds }) =>
        creditAreaIds.map(creditAreaId => ({ dealerId: id, creditAreaId })),
    ),
    locations: company.locations,
    banks: company.banks,
    branches: company.branches,
    accounts: company.accounts,
    users: await Promise.all(company.users.map(userRow)),
    slips: company.slips.map(slip => ({
        ...slip,
        bytes: `\\x${Buffer.from(slip.bytes).toString("hex")}`,
    })),
    ...orderTables(company.orders),
});
