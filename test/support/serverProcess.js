import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const MAIN = fileURLToPath(new URL("../../server/main.js", import.meta.url));

/** Runs the server as `npm run server` does. If it exits first, `url` is null. */
export const startServerProcess = async settings => {
    const child = spawn(process.execPath, [MAIN], {
        env: { ...process.env, HOST: "", PORT: "0", ...settings },
    });
    const chunks = [];
    const output = () => Buffer.concat(chunks).toString();
    child.stdout.on("data", chunk => chunks.push(chunk));
    child.stderr.on("data", chunk => chunks.push(chunk));

    const exitCode = once(child, "close").then(([code]) => code);
    const listening = once(child.stdout, "data").then(
        () => /listening at ([^"]+)/.exec(output())[1],
    );
    const url = await Promise.race([listening, exitCode.then(() => null)]);
    const stop = (signal = "SIGTERM") => {
        child.kill(signal);
        return exitCode;
    };
    return { url, pid: child.pid, output, exitCode, stop };
};
