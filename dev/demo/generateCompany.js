import { ACCOUNTS, BANKS, generateBranches } from "./banks.js";
import { CATEGORIES, generateCatalogue } from "./catalogue.js";
import { CREDIT_AREAS, DEALERS, LOCATIONS, ZONES } from "./dealers.js";
import { generateHistory } from "./history.js";
import { SAMPLE_PRODUCTS } from "./sampleProducts.js";
import { usersWith } from "./users.js";

const samples = Object.values(SAMPLE_PRODUCTS);

/** Reads no file, so the browser can call it too. */
export const generateCompany = ({
    logins,
    slipBytes,
    productCount = 1500,
    branchCount = 360,
    seed = 1,
    now = Date.now(),
}) => {
    const company = {
        zones: ZONES,
        categories: CATEGORIES,
        products: generateCatalogue(productCount - samples.length, seed),
        dealers: DEALERS,
        locations: LOCATIONS,
        banks: BANKS,
        branches: generateBranches(branchCount),
        accounts: ACCOUNTS,
        creditAreas: CREDIT_AREAS,
        users: usersWith(logins),
    };
    return {
        ...company,
        ...generateHistory(company, { slipBytes, seed, now }),
        // Added last, so that no past order holds any of their stock.
        products: [...samples, ...company.products],
    };
};
