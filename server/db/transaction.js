const DEADLOCK = "40P01";
const MAX_ATTEMPTS = 5;

const transact = async (pool, begin, work) => {
    const client = await pool.connect();
    let isBroken = false;
    try {
        await client.query(begin);
        const result = await work(client);
        await client.query("COMMIT");
        return result;
    } catch (error) {
        await client.query("ROLLBACK").catch(() => (isBroken = true));
        throw error;
    } finally {
        client.release(isBroken);
    }
};

// The setting lets a transaction past the schema's guard on orders.
const BEGIN_WRITING = `BEGIN ISOLATION LEVEL READ COMMITTED;
    SET LOCAL formash.may_change_orders = on`;

/** Commits all of `work(client)` or none. After a deadlock it runs again. */
export const inTransaction = async (pool, work) => {
    for (let attempt = 1; ; attempt += 1) {
        try {
            return await transact(pool, BEGIN_WRITING, work);
        } catch (error) {
            if (error.code !== DEADLOCK || attempt === MAX_ATTEMPTS) {
                throw error;
            }
        }
    }
};

/** Every query of `work(client)` sees the database as of one moment. */
export const inSnapshot = (pool, work) =>
    transact(pool, "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY", work);
