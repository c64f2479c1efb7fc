import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";

/** Brings the schema up to date, and gives the names of the migrations it ran. */
export const migrate = async pool => {
    const client = await pool.connect();
    try {
        const applied = await runner({
            dbClient: client,
            dir: fileURLToPath(new URL("../migrations", import.meta.url)),
            migrationsTable: "migrations",
            direction: "up",
            singleTransaction: true,
            // Instances that start together take turns.
            advisoryLockMode: "wait",
            log: () => {},
        });
        return applied.map(({ name }) => name);
    } finally {
        client.release(true);
    }
};
