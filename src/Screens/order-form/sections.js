export const SECTION_ICONS = {
    location: "map-marker-outline",
    products: "view-grid-outline",
    payment: "cash-multiple",
    allocation: "chart-pie",
    delivery: "truck-outline",
    review: "clipboard-check-outline",
};

const SECTION_OF_FIELD = {
    locationId: "location",
    lines: "products",
    total: "products",
    payments: "payment",
    paidTotal: "payment",
    allocations: "allocation",
};

/** "payments.1.refNo" gives `{ list: "payments", at: 1 }`. */
export const placeOf = ({ path }) => {
    const [list, at] = path.split(".");
    return { list, at: at === undefined ? null : Number(at) };
};

export const sectionOf = fault =>
    SECTION_OF_FIELD[placeOf(fault).list] ?? "delivery";
