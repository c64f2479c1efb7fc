/** The sections of reference data that are lists of rows with an `id`. */
export const ROW_SECTIONS = [
    "categories",
    "products",
    "dealers",
    "locations",
    "banks",
    "branches",
    "accounts",
    "creditAreas",
];

const indexes = new WeakMap();

/** Finds a row by id. A list is indexed on first use, so never change one in place. */
export const findById = (rows, id) => {
    let index = indexes.get(rows);
    if (!index) {
        index = new Map();
        rows.forEach(row => index.set(row.id, row));
        indexes.set(rows, index);
    }
    return index.get(id);
};

/** A retired row stays in the reference data, since past orders name it. */
export const isActive = row => Boolean(row?.active);

export const isOrderable = product =>
    isActive(product) && product.dealerPrice > 0;

export const locationsOf = (reference, dealerId) =>
    reference.locations.filter(
        location => isActive(location) && location.dealerId === dealerId,
    );

export const creditAreasOf = (reference, dealerId) => {
    const ids = findById(reference.dealers, dealerId)?.creditAreaIds ?? [];
    return reference.creditAreas.filter(
        area => isActive(area) && ids.includes(area.id),
    );
};
