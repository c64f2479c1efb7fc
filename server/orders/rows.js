// An order as rules/ knows it, to and from the rows of its five tables.
import { formatOrderNumber } from "../../rules/orderTerms.js";
import { slipIdOf, slipUrlOf } from "../slips/urls.js";

const snakeCase = name => name.replace(/[A-Z]/g, "_$&").toLowerCase();
const same = value => value;
const time = name => ({ name, read: at => at && new Date(at).toISOString() });

/** A field is a name, or `{ name, column, read, write }` where these differ. */
const defineTable = (table, list) => {
    const fields = list
        .map(field => (typeof field === "string" ? { name: field } : field))
        .map(field => ({
            column: snakeCase(field.name),
            read: same,
            write: same,
            ...field,
        }));
    return {
        table,
        columns: fields.map(({ column }) => column).join(", "),
        toRow: (item, row = {}) => {
            for (const { name, column, write } of fields) {
                row[column] = write(item[name]);
            }
            return row;
        },
        fromRow: row =>
            Object.fromEntries(
                fields.map(({ name, column, read }) => [
                    name,
                    read(row[column]),
                ]),
            ),
    };
};

export const HEADER = defineTable("orders", [
    "dealerId",
    "dealerName",
    "zoneId",
    "locationId",
    "locationName",
    "status",
    "total",
    "paidTotal",
    "allocatedTotal",
    "transportType",
    "deliveryAddress",
    "loadingInstructions",
    "remarks",
    "ziNote",
    "cancelReason",
    time("createdAt"),
    time("submittedAt"),
    time("decidedAt"),
    "decidedBy",
    "version",
]);

/** The order's lists, as `[field, table]`. */
export const PARTS = Object.entries({
    lines: defineTable("order_lines", [
        "id",
        "productId",
        "code",
        "nameEn",
        "nameBn",
        "unit",
        "unitPrice",
        "requestedQty",
        "approvedQty",
        "addedBy",
        "lineTotal",
    ]),
    payments: defineTable("payments", [
        "id",
        "amount",
        "type",
        "accountId",
        "bankId",
        "branchId",
        "refNo",
        {
            name: "slipUrl",
            column: "slip_id",
            read: slipUrlOf,
            write: slipIdOf,
        },
    ]),
    allocations: defineTable("allocations", ["id", "creditAreaId", "amount"]),
    events: defineTable("status_events", [
        { name: "from", column: "from_status" },
        { name: "to", column: "to_status" },
        { name: "by", column: "user_id" },
        { name: "byName", column: "user_name" },
        time("at"),
    ]),
});

/** As JSON: the header's row, then the rows of each of PARTS. */
export const rowsOfOrder = order =>
    [
        HEADER.toRow(order),
        ...PARTS.map(([field, { toRow }]) =>
            order[field].map((item, position) => toRow(item, { position })),
        ),
    ].map(rows => JSON.stringify(rows));

export const orderOfRows = ({ header, ...parts }) => ({
    id: header.id,
    number: formatOrderNumber(header.number),
    ...HEADER.fromRow(header),
    ...Object.fromEntries(
        PARTS.map(([field, { fromRow }]) => [field, parts[field].map(fromRow)]),
    ),
});
