import { randomBytes } from "node:crypto";
import { loadCompany } from "../../dev/demo/loadCompany.js";
import { createDatabase, dropDatabase } from "../../dev/postgres.js";
import { migrate } from "../../server/db/migrate.js";
import { createPool } from "../../server/db/pool.js";
import { inTransaction } from "../../server/db/transaction.js";

/** A migrated database of the caller's own. Without a company it is empty. */
export const createTestDatabase = async company => {
    const name = `formash_test_${randomBytes(6).toString("hex")}`;
    const url = await createDatabase(name);
    const pool = createPool(url, { max: 4 });
    const drop = async () => {
        await pool.end();
        await dropDatabase(name);
    };
    try {
        await migrate(pool);
        if (company) {
            await loadCompany(pool, company);
        }
    } catch (error) {
        await drop();
        throw error;
    }
    return { url, pool, drop };
};

/** Much quicker than a new database, or than TRUNCATE. */
export const replaceCompany = async (pool, company) => {
    const { rows } = await pool.query(`
        SELECT format('no_%s AS (DELETE FROM %1$I)', tablename) AS deletion
        FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`);
    // In one statement, so that the order of the foreign keys does not matter.
    await inTransaction(pool, client =>
        client.query(`WITH ${rows.map(row => row.deletion)} SELECT`),
    );
    await loadCompany(pool, company);
};
