import { test as base, expect } from "@playwright/test";
import { createDemoCompany, logins } from "../../../dev/demo/company.js";
import { createHttpApi } from "../../../src/Api/index.js";
import { serveSite } from "./site.js";

const [dealer, zi, soleAreaDealer, otherZoneDealer, otherZoneZi] = logins;

const collectErrors = (context, errors) =>
    context.on("weberror", event => errors.push(event.error()));

/** Takes any of `{ offline, cameraDenied, delayMs }`. They outlast a reload. */
export const setSwitches = (page, changes) =>
    page.evaluate(values => window.setSwitches(values), changes);

export const test = base.extend({
    builtSite: [
        JSON.parse(process.env.FORMASH_BUILT_SITE ?? null),
        { scope: "worker" },
    ],

    /** The data that each test's database starts with. */
    company: [
        ({ builtSite }, provide) =>
            provide(createDemoCompany({ now: builtSite.now })),
        { scope: "worker" },
    ],

    logins: { dealer, zi, soleAreaDealer, otherZoneDealer, otherZoneZi },

    /** `{ url, apiUrl, pool }`, for this test alone. */
    site: async ({ builtSite }, provide) => {
        const { close, ...site } = await serveSite(builtSite);
        await provide(site);
        await close();
    },

    baseURL: ({ site }, provide) => provide(site.url),

    pageErrors: async ({ site }, provide) => {
        const errors = [];
        await provide(errors);
        const stacks = errors.map(error => error.stack || error.message);
        expect(stacks, `Uncaught errors at ${site.url}`).toEqual([]);
    },

    /** A phone with the app open. */
    page: async ({ page, pageErrors }, provide) => {
        collectErrors(page.context(), pageErrors);
        await page.goto("/");
        await provide(page);
    },

    /** `openPhone(contextOptions?)` gives the page of another phone, with its own storage. */
    openPhone: async ({ browser, site, pageErrors }, provide) => {
        const contexts = [];
        await provide(async options => {
            const context = await browser.newContext(options);
            contexts.push(collectErrors(context, pageErrors));
            const page = await context.newPage();
            await page.goto(site.url);
            return page;
        });
        await Promise.all(contexts.map(context => context.close()));
    },

    /** `clientOf(login)` gives a signed-in API client, to act without a screen. */
    clientOf: ({ site }, provide) => {
        const api = createHttpApi({ baseUrl: site.apiUrl });
        return provide(async ({ employeeId, password }) => {
            const { token } = await api.signIn({ employeeId, password });
            return api.withToken(token);
        });
    },
});

export { expect };
