import { inTransaction } from "../../server/db/transaction.js";
import { tablesOf } from "./companyTables.js";

const ROWS_PER_STATEMENT = 10_000;

const columnOf = field => field.replace(/[A-Z]/g, "_$&").toLowerCase();

const insertRows = async (client, table, rows) => {
    const fields = Object.keys(rows[0] ?? {});
    const columns = fields.map(columnOf);
    const list = columns.map(column => `"${column}"`).join(", ");
    const recordOf = row =>
        Object.fromEntries(
            fields.map((field, at) => [columns[at], row[field]]),
        );

    for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
        const records = rows
            .slice(from, from + ROWS_PER_STATEMENT)
            .map(recordOf);
        await client.query(
            `INSERT INTO ${table} (${list})
            SELECT ${list} FROM json_populate_recordset(NULL::${table}, $1)`,
            [JSON.stringify(records)],
        );
    }
};

/** Writes a company into a migrated, empty database: all of it or none. */
export const loadCompany = async (pool, company) => {
    const tables = await tablesOf(company);
    await inTransaction(pool, async client => {
        for (const [table, rows] of Object.entries(tables)) {
            await insertRows(client, table, rows);
        }
        await client.query(
            "SELECT setval(pg_get_serial_sequence('orders', 'number'), max(number)) FROM orders",
        );
    });
};
