// npm run server
import { buildServer } from "./app.js";
import { migrate } from "./db/migrate.js";
import { createPool } from "./db/pool.js";
import { readSettings } from "./settings.js";

// Not on the API's pools, whose time limit would cut a long migration short.
const prepareDatabase = async databaseUrl => {
    const pool = createPool(databaseUrl);
    await migrate(pool).catch(({ message, code }) => {
        throw new Error(
            `the database at DATABASE_URL cannot be used (${message || code})`,
        );
    });
    await pool.end();
};

const start = async () => {
    const { databaseUrl, host, port } = readSettings(process.env);
    await prepareDatabase(databaseUrl);
    const app = await buildServer({ databaseUrl, logger: true });
    await app.listen({ host, port });
    for (const signal of ["SIGTERM", "SIGINT"]) {
        process.on(signal, () => app.close());
    }
};

await start().catch(error => {
    console.error(`The server did not start: ${error.message}.`);
    process.exit(1);
});
