// npm run server
import { buildServer } from "./app.js";
import { migrate } from "./db/migrate.js";
import { readSettings } from "./settings.js";

const start = async () => {
    const { databaseUrl, host, port } = readSettings(process.env);
    const app = await buildServer({ databaseUrl, logger: true });
    await migrate(app.pool).catch(({ message, code }) => {
        throw new Error(
            `the database at DATABASE_URL cannot be used (${message || code})`,
        );
    });
    await app.listen({ host, port });
    for (const signal of ["SIGTERM", "SIGINT"]) {
        process.on(signal, () => app.close());
    }
};

await start().catch(error => {
    console.error(`The server did not start: ${error.message}.`);
    process.exit(1);
});
