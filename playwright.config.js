import { defineConfig } from "@playwright/test";
import { chromiumOptions, PHONE } from "./test/browser/support/chromium.js";

export default defineConfig({
    testDir: "test/browser",
    testMatch: "*.spec.js",
    globalSetup: "./test/browser/support/globalSetup.js",
    // Node loads these files as they are. Playwright would compile them to CommonJS,
    // which has no import.meta.
    build: { external: ["**/*.js"] },
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    timeout: 90_000,
    expect: { timeout: 10_000 },
    use: {
        ...PHONE,
        launchOptions: chromiumOptions(),
        actionTimeout: 15_000,
        screenshot: "only-on-failure",
    },
});
