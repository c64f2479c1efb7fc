import pg from "pg";
import { createPool, isDatabaseAway } from "../db/pool.js";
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

const explain = error => {
    const { code, message, detail } = error;
    if ([UNDEFINED_TABLE, UNDEFINED_COLUMN].includes(code)) {
        return `The database is not migrated (${message}). Run: npm run admin -- migrate`;
    }
    if (isDatabaseAway(error)) {
        return `The database became unavailable (${message || code}). Nothing is half done, so run the command again.`;
    }
    return (
        error instanceof pg.DatabaseError &&
        `The database refused, and nothing was changed: ${message}. ${detail ?? ""}`.trim()
    );
};

/** Runs `work(pool)` on the database in DATABASE_URL. */
export const withDatabase = async work => {
    const pool = createPool(readDatabaseUrl(process.env));
    try {
        await connect(pool);
        return await work(pool);
    } catch (error) {
        const cause = !(error instanceof AdminError) && explain(error);
        throw cause ? new AdminError(cause) : error;
    } finally {
        await pool.end();
    }
};
