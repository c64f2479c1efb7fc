import { createDemoCompany } from "../../../dev/demo/company.js";
import { buildSite } from "./site.js";

const globalSetup = async () => {
    const now = Date.now();
    const { close, ...built } = await buildSite(createDemoCompany({ now }));
    // The environment is how Playwright hands values to its workers.
    process.env.FORMASH_BUILT_SITE = JSON.stringify({ ...built, now });
    return close;
};

export default globalSetup;
