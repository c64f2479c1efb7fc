import { setTimeout } from "node:timers/promises";

export const until = async isSo => {
    for (let tries = 0; !(await isSo()); tries += 1) {
        if (tries === 2000) {
            throw new Error(`It never came true: ${isSo}`);
        }
        await setTimeout(10);
    }
};

/** Resolves once that many connections to this database wait for a lock. */
export const untilBlocked = (pool, count = 1) =>
    until(async () => {
        const { rowCount } = await pool.query(`
            SELECT FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'`);
        return rowCount >= count;
    });

/** Runs `sql` in a transaction that stays open, with its locks, until `commit`. */
export const begin = async (pool, sql) => {
    const client = await pool.connect();
    await client.query(`BEGIN; ${sql}`);
    return {
        commit: (lastSql = "") =>
            client
                .query(`${lastSql}; COMMIT`)
                .finally(() => client.release(true)),
    };
};
