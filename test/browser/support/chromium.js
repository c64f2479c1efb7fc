import { existsSync } from "node:fs";
import { delimiter, resolve } from "node:path";

/** Options for a browser context: a small phone. */
export const PHONE = {
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    isMobile: true,
};

/** Options for `chromium.launch`. CHROMIUM is a full path, or a name on PATH. */
export const chromiumOptions = () => {
    const { CHROMIUM, PATH } = process.env;
    const name = CHROMIUM || "chromium";
    const executablePath = PATH.split(delimiter)
        .map(folder => resolve(folder, name))
        .find(existsSync);
    if (!executablePath) {
        throw new Error(
            `"${name}" was not found. Put chromium on PATH, or set CHROMIUM to the browser's path.`,
        );
    }
    return { executablePath };
};
