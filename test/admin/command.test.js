import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { basename, dirname } from "node:path";
import { describe, it } from "node:test";
import { promisify } from "node:util";
import { createScratchFiles, ROOT, runAdmin } from "../support/admin.js";
import { startDatabaseProxy } from "../support/databaseProxy.js";
import { begin, untilBlocked } from "../support/locks.js";
import { orderBody } from "../support/orderBodies.js";
import { serveSmallCompany } from "../support/server.js";

const assertFailsInOneLine = ({ status, stderr }, cause) => {
    assert.match(stderr, cause);
    assert.match(stderr, /^.+\n$/);
    assert.equal(status, 1);
};

describe("the admin command", () => {
    const server = serveSmallCompany();
    const write = createScratchFiles();

    it("lists each kind's columns in its help, without a database", async () => {
        const { stdout } = await runAdmin("", ["import", "--help"]);
        assert.match(stdout, /branches +bank, name, \[routingNo], \[active]/);
        assert.match(stdout, /matched by routingNo, or else bank and name/);
    });

    it("finds a relative path from where npm was run", async () => {
        const path = write("name\nEast");
        const npm = ["--prefix", ROOT, "run", "admin", "--"];
        const { stdout } = await promisify(execFile)(
            "npm",
            [...npm, "import", "zones", basename(path)],
            {
                cwd: dirname(path),
                env: { ...process.env, DATABASE_URL: server.databaseUrl },
            },
        );
        assert.match(stdout, /Imported zones: 1 added/);
    });

    it("says that DATABASE_URL is not set", async () => {
        assertFailsInOneLine(
            await runAdmin("", ["migrate"]),
            /set DATABASE_URL/,
        );
    });

    it("says that a file is missing", async () => {
        assertFailsInOneLine(
            await runAdmin(server.databaseUrl, ["import", "zones", "none.csv"]),
            /none\.csv: no such file/,
        );
    });

    it("says that the database went away, and then that it is down", async () => {
        const proxy = await startDatabaseProxy(server.databaseUrl);
        const args = ["import", "zones", write("name\nEast")];
        const holder = await begin(server.pool, "LOCK TABLE zones");
        const importing = runAdmin(proxy.url, args);
        await untilBlocked(server.pool)
            .finally(proxy.cut)
            .finally(holder.commit);
        assertFailsInOneLine(await importing, /became unavailable/);
        assertFailsInOneLine(await runAdmin(proxy.url, args), /Cannot connect/);
    });

    it("passes on the schema's refusal, and keeps no other row", async () => {
        await server.as.rahim("POST /orders", orderBody());
        const file = write(
            "bank,name,routingNo\nHill Bank,Ruma,\nHill Bank,Moved,010010048",
        );
        assertFailsInOneLine(
            await runAdmin(server.databaseUrl, ["import", "branches", file]),
            /nothing was changed.* still referenced from table "payments"/,
        );
        assert.equal((await server.sql("SELECT FROM branches")).length, 2);
    });
});
