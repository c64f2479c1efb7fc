// Run by `npm run test:bundles`. It takes minutes, so `npm test` leaves it out.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, describe, test } from "node:test";
import { promisify } from "node:util";

const ADDRESS = "https://orders.example";
const HERMESC = join(
    "node_modules/hermes-compiler/hermesc",
    { darwin: "osx-bin", linux: "linux64-bin", win32: "win64-bin" }[
        process.platform
    ],
    "hermesc",
);

const run = promisify(execFile);
const readJson = file => JSON.parse(readFileSync(file, "utf8"));

const folder = mkdtempSync(join(tmpdir(), "formash-bundles-"));
after(() => rmSync(folder, { recursive: true }));

/** Runs the command that Gradle and Xcode run, but keeps Metro's cache. */
const buildRelease = async (platform, address) => {
    const file = join(folder, `${platform}.js`);
    await run(
        process.execPath,
        [
            ...["node_modules/expo/bin/cli", "export:embed"],
            ...["--platform", platform, "--entry-file", "index.js"],
            ...["--dev", "false", "--minify", "false"],
            ...["--bundle-output", file, "--assets-dest", folder],
            ...["--sourcemap-output", `${file}.map`],
        ],
        {
            env: {
                ...process.env,
                NODE_ENV: "production",
                TMPDIR: folder,
                EXPO_NO_DOTENV: "1",
                EXPO_NO_TELEMETRY: "1",
                EXPO_OFFLINE: "1",
                EXPO_PUBLIC_API_URL: address,
            },
        },
    );
    const { sources } = readJson(`${file}.map`);
    return { file, code: readFileSync(file, "utf8"), sources };
};

for (const platform of ["android", "ios"]) {
    describe(`the ${platform} release bundle`, () => {
        let bundle;

        before(async () => {
            bundle = await buildRelease(platform, ADDRESS);
        });

        test("compiles with Hermes, and holds the server's address", async () => {
            const output = `${bundle.file}.hbc`;
            await run(HERMESC, [
                "-w",
                "-O",
                "-emit-binary",
                "-out",
                output,
                bundle.file,
            ]);
            assert.ok(readFileSync(output).includes(ADDRESS));
        });

        test("holds the app and nothing of its tooling or server", () => {
            assert.ok(bundle.sources.includes("/src/App.jsx"));
            assert.ok(bundle.sources.includes("/src/Device/index.js"));
            const strays = bundle.sources.filter(source =>
                /^\/(dev|test|bench|server)\//.test(source),
            );
            assert.deepEqual(strays, []);
        });

        test("holds no test login's password", () => {
            const logins = readJson("dev/logins.json");
            assert.ok(logins.length > 0);
            const leaked = logins.filter(({ password }) =>
                bundle.code.includes(password),
            );
            assert.deepEqual(leaked, []);
        });

        for (const bad of ["http://orders.example", "https://", undefined]) {
            test(`is refused when the address is ${bad ?? "unset"}`, () =>
                assert.rejects(
                    buildRelease(platform, bad),
                    /Set EXPO_PUBLIC_API_URL to the server's https:\/\/ address/,
                ));
        }
    });
}

test("a release takes a new address over the one in Metro's cache", async () => {
    const { code } = await buildRelease("android", "https://moved.example");
    assert.ok(code.includes("https://moved.example"));
    assert.ok(!code.includes(ADDRESS));
});
