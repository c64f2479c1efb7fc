// npm run dev, and with --memory, npm run dev:memory. The server and the preview
// share this process, so whatever stops one stops both.
import { buildServer } from "../server/app.js";
import { migrate } from "../server/db/migrate.js";
import { readSettings } from "../server/settings.js";
import { createDemoCompany, logins } from "./demo/company.js";
import { loadCompany } from "./demo/loadCompany.js";
import { describeLogin } from "./demo/users.js";
import { devDatabaseUrl, reachDevDatabase } from "./postgres.js";
import { LOOPBACK, serveSource } from "./preview/serve.js";

const previewPort = Number(process.env.PREVIEW_PORT || 5600);

const explainDatabase = ({ message, code }) => {
    throw new Error(
        `PostgreSQL can't be reached (${message || code}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/database`,
    );
};

const explainPort = (setting, port) => error => {
    throw /already in use/.test(error.message)
        ? new Error(`Port ${port} is taken. Set ${setting} to a free one.`)
        : error;
};

/** Gives the demo logins whose users are in the database. */
const prepareDatabase = async pool => {
    await migrate(pool);
    const anyData = await pool.query(
        "SELECT FROM users UNION ALL SELECT FROM products LIMIT 1",
    );
    if (anyData.rowCount === 0) {
        await loadCompany(pool, createDemoCompany());
    }
    const { rows } = await pool.query("SELECT employee_id FROM users");
    return logins.filter(login =>
        rows.some(row => row.employee_id === login.employeeId),
    );
};

const startServer = async () => {
    const { databaseUrl, port } = readSettings({
        DATABASE_URL: devDatabaseUrl(),
        PORT: process.env.PORT,
    });
    await reachDevDatabase().catch(explainDatabase);
    const server = await buildServer({
        databaseUrl,
        logger: { level: "warn" },
    });
    const knownLogins = await prepareDatabase(server.pool);
    const apiUrl = await server
        .listen({ host: LOOPBACK, port })
        .catch(explainPort("PORT", port));
    return { apiUrl, knownLogins };
};

const lineOf = login =>
    `  ${login.employeeId}  ${login.password.padEnd(19)}${describeLogin(login)}`;

const start = async () => {
    if (!(
        Number.isInteger(previewPort) &&
        previewPort >= 0 &&
        previewPort < 2 ** 16
    )) {
        throw new Error("PREVIEW_PORT must be a port number.");
    }
    const { apiUrl, knownLogins } = process.argv.includes("--memory")
        ? { knownLogins: logins }
        : await startServer();
    const { url } = await serveSource({ port: previewPort, apiUrl }).catch(
        explainPort("PREVIEW_PORT", previewPort),
    );

    console.log(`Formash  ${url}\nAPI      ${apiUrl ?? "in memory"}\n`);
    console.log(
        knownLogins.length > 0
            ? ["Logins", ...knownLogins.map(lineOf)].join("\n")
            : "This database has data of its own, so it has no demo logins.",
    );
    console.log("\nCtrl-C stops it.");
};

await start().catch(error => {
    console.error(error.message);
    process.exit(1);
});
