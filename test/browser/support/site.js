// A site is the preview's production build, the real server and a database of
// their own, on free ports.
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { loadCompany } from "../../../dev/demo/loadCompany.js";
import { createDatabase, dropDatabase } from "../../../dev/postgres.js";
import {
    buildPreview,
    LOOPBACK,
    serveBuild,
} from "../../../dev/preview/serve.js";
import { buildServer } from "../../../server/app.js";
import { migrate } from "../../../server/db/migrate.js";
import { createPool } from "../../../server/db/pool.js";

/** Adds a `close` that undoes each step, last first. A failure undoes them too. */
const closable = async open => {
    const undos = [];
    const close = async () => {
        while (undos.length > 0) {
            await undos.pop()();
        }
    };
    try {
        return { ...(await open(undo => undos.push(undo))), close };
    } catch (error) {
        await close();
        throw error;
    }
};

const scratchDatabase = async (onClose, template) => {
    const name = `formash_browser_${randomUUID().slice(0, 8)}`;
    const databaseUrl = await createDatabase(name, template);
    onClose(() => dropDatabase(name));
    return { name, databaseUrl, pool: createPool(databaseUrl) };
};

/** The slow half, done once: the build, and a template database with the company. */
export const buildSite = company =>
    closable(async onClose => {
        const { name, pool } = await scratchDatabase(onClose);
        // A template can be copied only while nothing is connected to it.
        await migrate(pool)
            .then(() => loadCompany(pool, company))
            .finally(() => pool.end());

        const outDir = await mkdtemp(join(tmpdir(), "formash-preview-"));
        onClose(() => rm(outDir, { recursive: true }));
        await buildPreview(outDir);
        return { outDir, template: name };
    });

/** The quick half: serves what `buildSite` gave, on a fresh copy of its data. */
export const serveSite = ({ outDir, template }) =>
    closable(async onClose => {
        const { databaseUrl, pool } = await scratchDatabase(onClose, template);
        onClose(() => pool.end());

        const server = await buildServer({
            databaseUrl,
            logger: { level: "error" },
        });
        onClose(() => server.close());
        const apiUrl = await server.listen({ host: LOOPBACK, port: 0 });

        const { url, close } = await serveBuild({ outDir, apiUrl });
        onClose(close);
        return { url, apiUrl, pool };
    });

/** Both halves, for a script. Gives `{ url, apiUrl, pool, close }`. */
export const buildAndServe = company =>
    closable(async onClose => {
        const built = await buildSite(company);
        onClose(built.close);
        const site = await serveSite(built);
        onClose(site.close);
        return site;
    });
