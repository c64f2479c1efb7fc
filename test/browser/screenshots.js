// npm run screenshots: takes the README's pictures from the running app.
import { chromium } from "@playwright/test";
import { createDemoCompany, logins } from "../../dev/demo/company.js";
import { chromiumOptions, PHONE } from "./support/chromium.js";
import { buildAndServe } from "./support/site.js";
import { tourAsDealer, tourAsZi } from "./support/tour.js";
import { userOf } from "./support/user.js";

const PICTURES = {
    english: {
        language: "en",
        colorScheme: "light",
        screens: ["home", "products", "payment", "review"],
    },
    bangla: {
        language: "bn",
        colorScheme: "dark",
        screens: ["quantity", "allocation", "queued", "editor"],
    },
};

const [dealer, zi] = logins;

const shootTour = async (browser, url, { language, colorScheme }) => {
    const shots = {};
    for (const [tour, login] of [
        [tourAsDealer, dealer],
        [tourAsZi, zi],
    ]) {
        const page = await browser.newPage({
            ...PHONE,
            colorScheme,
            deviceScaleFactor: 1.5,
        });
        await page.goto(url);
        await tour(userOf(page, language), login, async screen => {
            await page.waitForTimeout(500);
            shots[screen] = await page.screenshot();
        });
        await page.close();
    }
    return shots;
};

const saveSideBySide = async (browser, shots, path) => {
    const page = await browser.newPage();
    const images = shots.map(
        shot =>
            `<img style="border: 2px solid #888; border-radius: 24px" src="data:image/png;base64,${shot.toString("base64")}">`,
    );
    await page.setContent(
        `<main style="display: inline-flex; gap: 24px">${images.join("")}</main>`,
    );
    await page.locator("main").screenshot({ path, omitBackground: true });
    console.log(path);
};

const browser = await chromium.launch(chromiumOptions());
for (const [name, picture] of Object.entries(PICTURES)) {
    const site = await buildAndServe(createDemoCompany());
    const shots = await shootTour(browser, site.url, picture).finally(
        site.close,
    );
    await saveSideBySide(
        browser,
        picture.screens.map(screen => shots[screen]),
        `docs/images/${name}.png`,
    );
}
await browser.close();
