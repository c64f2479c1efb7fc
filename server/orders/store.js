// Each function is one or two statements, however many lines the order has.
import { formatOrderNumber } from "../../rules/orderTerms.js";
import { withMaxQuantities } from "../../rules/stock.js";
import { jsonListOf, statement } from "../db/statement.js";
import { HEADER, orderOfRows, PARTS, rowsOfOrder } from "./rows.js";

const selectPart = ([field, { table }]) =>
    `${jsonListOf(`SELECT * FROM ${table} WHERE order_id = $1 ORDER BY position`)} AS ${field}`;

const selectOrder = statement(`
    SELECT to_json(orders) AS header, ${PARTS.map(selectPart)},
        ${jsonListOf(`SELECT id, stock, reserved FROM products
            WHERE id = ANY (ARRAY(SELECT product_id FROM order_lines WHERE order_id = $1))`)} AS products
    FROM orders WHERE id = $1`);

// A write takes the order's id, its stock moves as three lists, then `rowsOfOrder`.
const HEADER_ROW = "json_populate_record(NULL::orders, $5)";

const insertPart = ([field, { table, columns }], at) => `new_${field} AS (
    INSERT INTO ${table} (order_id, position, ${columns})
    SELECT $1::uuid, position, ${columns}
    FROM json_populate_recordset(NULL::${table}, $${at + 6}))`;

const WRITE_PARTS_AND_STOCK = `WITH ${PARTS.map(insertPart)}, moved AS (
    UPDATE products
    SET stock = stock + ($3::int[])[array_position($2::text[], id::text)],
        reserved = reserved + ($4::int[])[array_position($2::text[], id::text)]
    WHERE id = ANY ($2::text[]))`;

const insertHeaderAndParts = statement(`${WRITE_PARTS_AND_STOCK}
    INSERT INTO orders (id, ${HEADER.columns})
    SELECT $1, ${HEADER.columns} FROM ${HEADER_ROW} RETURNING number`);

const updateHeaderAndParts = statement(`${WRITE_PARTS_AND_STOCK}
    UPDATE orders SET (${HEADER.columns}) = (SELECT ${HEADER.columns} FROM ${HEADER_ROW})
    WHERE id = $1`);

const deletePart = ([field, { table }]) =>
    `old_${field} AS (DELETE FROM ${table} WHERE order_id = $1)`;

const deleteParts = statement(`WITH ${PARTS.map(deletePart)} SELECT`);

const lockHeader = statement(
    "SELECT FROM orders WHERE id = $1 FOR NO KEY UPDATE",
);

const valuesOf = (order, moves) => [
    order.id,
    ...["productId", "stock", "reserved"].map(field =>
        moves.map(move => move[field]),
    ),
    ...rowsOfOrder(order),
];

export const findOrder = async (db, id) => {
    const [rows] = await selectOrder(db, id);
    return rows && withMaxQuantities(orderOfRows(rows), rows.products);
};

/** Reads after locking, so it sees all that the last holder of the lock wrote. */
export const lockOrder = async (client, id) => {
    const [isLocked] = await lockHeader(client, id);
    return isLocked && orderOfRows((await selectOrder(client, id))[0]);
};

/** Gives the order with its number. */
export const insertOrder = async (client, order, moves) => {
    const values = valuesOf(order, moves);
    const [{ number }] = await insertHeaderAndParts(client, ...values);
    return { ...order, number: formatOrderNumber(number) };
};

export const replaceOrder = async (client, order, moves) => {
    await deleteParts(client, order.id);
    await updateHeaderAndParts(client, ...valuesOf(order, moves));
};
