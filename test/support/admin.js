import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after } from "node:test";
import { fileURLToPath } from "node:url";
import { AdminError } from "../../server/admin/AdminError.js";
import { importFile } from "../../server/admin/import/importFile.js";
import { KINDS } from "../../server/admin/import/kinds.js";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Runs the admin command as a process, and gives `{ status, stdout, stderr }`. */
export const runAdmin = (databaseUrl, args, input = "") =>
    new Promise(resolve => {
        const child = execFile(
            process.execPath,
            [join(ROOT, "server/admin/main.js"), ...args],
            { env: { ...process.env, DATABASE_URL: databaseUrl } },
            (_, stdout, stderr) =>
                resolve({ status: child.exitCode, stdout, stderr }),
        );
        child.stdin.end(input);
    });

export const passwordIn = ({ stdout }) => /^Password: (.+)$/m.exec(stdout)[1];

/** Gives `write(content) -> path`. The files go when the tests end. */
export const createScratchFiles = () => {
    const folder = mkdtempSync(join(tmpdir(), "formash-"));
    after(() => rmSync(folder, { recursive: true }));
    return content => {
        const path = join(folder, `${randomUUID()}.csv`);
        writeFileSync(path, content);
        return path;
    };
};

/** Imports within this process. `content` is a list of lines, a text or bytes. */
export const createImporter = server => {
    const write = createScratchFiles();
    const importCsv = (kind, content) =>
        importFile(
            server.pool,
            KINDS[kind],
            write(Array.isArray(content) ? content.join("\n") : content),
        );

    /** The import must fail with one error for each pattern, in their order. */
    const assertRefused = (kind, content, patterns) =>
        assert.rejects(importCsv(kind, content), error => {
            assert.ok(error instanceof AdminError, error);
            const lines = error.message
                .replace(/\n\d+ errors?\. Nothing was imported\.$/, "")
                .split("\n");
            assert.equal(lines.length, patterns.length, error.message);
            patterns.forEach((pattern, at) => assert.match(lines[at], pattern));
            return true;
        });

    const select = async text =>
        server.sql({ text: `SELECT ${text}`, rowMode: "array" });

    return { importCsv, assertRefused, select };
};
