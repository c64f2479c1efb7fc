import { logins, slipBytes } from "./files.cjs";
import { generateCompany } from "./generateCompany.js";

export { logins, slipPath } from "./files.cjs";
export { SAMPLE_PRODUCTS } from "./sampleProducts.js";

/** `options` is `{ productCount, branchCount, seed, now }`, each optional. */
export const createDemoCompany = options =>
    generateCompany({ logins, slipBytes, ...options });
