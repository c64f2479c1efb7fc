import { jsonListOf, statement } from "../db/statement.js";
import { PRODUCT_FIELDS, SELECT_SECTION } from "../reference/sections.js";
import { slipIdOf, slipUrlOf } from "../slips/urls.js";

// Shown the list itself, PostgreSQL plans afresh for each order, which takes longer
// than the query does.
const idIn = list => `id = ANY (ARRAY(SELECT unnest(${list})))`;

// FOR KEY SHARE keeps a row from being deleted between its check and the write.
const held = (section, where) =>
    `${jsonListOf(`${SELECT_SECTION[section]} WHERE ${where} FOR KEY SHARE`)} AS "${section}"`;

// Products are locked last, to hold them briefly, and in the order of their ids, so
// that two orders cannot deadlock.
const selectNamedRows = statement(`SELECT
    ${held("dealers", "id = $1")},
    ${held("locations", "id = $2")},
    ${held("accounts", idIn("$3::text[]"))},
    ${held("banks", idIn("$4::text[]"))},
    ${held("branches", idIn("$5::text[]"))},
    ${held("creditAreas", idIn("$6::text[]"))},
    ARRAY(SELECT id FROM slips WHERE ${idIn("$7::uuid[]")} AND uploaded_by = $8) AS "slipIds",
    ${jsonListOf(`SELECT ${PRODUCT_FIELDS}, stock, reserved FROM products
        WHERE ${idIn("$9::text[]")} ORDER BY id FOR NO KEY UPDATE`)} AS products`);

const pluck = (rows, field) => rows.map(row => row[field]);

/** Loads and locks what an order names, as the `context` of rules/decisions.js. */
export const loadContext = async (client, { user, now }, order) => {
    const { dealerId, locationId, lines, payments, allocations } = order;
    const [{ slipIds, ...rows }] = await selectNamedRows(
        client,
        dealerId,
        locationId,
        pluck(payments, "accountId"),
        pluck(payments, "bankId"),
        pluck(payments, "branchId"),
        pluck(allocations, "creditAreaId"),
        pluck(payments, "slipUrl").map(slipIdOf),
        user.id,
        pluck(lines, "productId"),
    );
    return { user, now: now(), rows, ownSlips: slipIds.map(slipUrlOf) };
};
