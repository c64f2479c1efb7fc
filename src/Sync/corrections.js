// A refusal can know more than the last refresh did. What it tells is laid over
// the reference data and never written into it: the cursor vouches for that data,
// and the server won't send a section again if it changes back.
//
// Corrections are `{ stock: { productId: remaining }, section: { id: patch } }`.

const SECTION_OF_FIELD = {
    locationId: "locations",
    productId: "products",
    accountId: "accounts",
    bankId: "banks",
    branchId: "branches",
    creditAreaId: "creditAreas",
};

/** Adds what the `faults` of a refused `body` tell. */
export const addCorrections = (corrections, body, faults) => {
    const next = { ...corrections };
    const put = (section, id, value) => {
        next[section] = { ...next[section], [id]: value };
    };
    for (const { path, code, available, now } of faults) {
        const [part, at, field = part] = path.split(".");
        const row = at ? body[part]?.[at] : body;
        if (!row) {
            continue;
        }
        if (code === "aboveStock") {
            put("stock", row.productId, available);
        } else if (code === "priceChanged") {
            put("products", row.productId, { dealerPrice: now });
        } else if (code === "retired") {
            put(SECTION_OF_FIELD[field], row[field], { active: false });
        }
    }
    return next;
};

export const correctSection = (section, value, byId) => {
    if (!byId) {
        return value;
    }
    return section === "stock"
        ? { ...value, ...byId }
        : value.map(row => (byId[row.id] ? { ...row, ...byId[row.id] } : row));
};
