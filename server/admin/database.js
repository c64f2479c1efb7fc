import pg from "pg";
import { createPool } from "../db/pool.js";
import { readSettings } from "../settings.js";
import { AdminError } from "./AdminError.js";

const UNDEFINED_TABLE = "42P01";
const UNDEFINED_COLUMN = "42703";

const readDatabaseUrl = ({ DATABASE_URL }) => {
    try {
        return readSettings({ DATABASE_URL }).databaseUrl;
    } catch (error) {
        throw new AdminError(`No database is named: ${error.message}.`);
    }
};

const connect = async pool => {
    try {
        await pool.query("SELECT");
    } catch (error) {
        throw new AdminError(
            `Cannot connect to the database in DATABASE_URL: ${error.message || error.code}.`,
        );
    }
};

const explain = ({ code, message, detail }) =>
    [UNDEFINED_TABLE, UNDEFINED_COLUMN].includes(code)
        ? `The database is not migrated (${message}). Run: npm run admin -- migrate`
        : `The database refused, and nothing was changed: ${message}. ${detail ?? ""}`;

/** Runs `work(pool)` on the database in DATABASE_URL. */
export const withDatabase = async work => {
    const pool = createPool(readDatabaseUrl(process.env));
    try {
        await connect(pool);
        return await work(pool);
    } catch (error) {
        throw error instanceof pg.DatabaseError
            ? new AdminError(explain(error).trim())
            : error;
    } finally {
        await pool.end();
    }
};
