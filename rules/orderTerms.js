export const PAYMENT_TYPES = [
    "cash",
    "cheque",
    "dd",
    "po",
    "online",
    "rtgs",
    "bftn",
    "npsb",
];

export const TRANSPORT_TYPES = ["company", "own", "third_party"];

/** An order with one of these exists only on the phone. */
export const UNSENT_STATUSES = ["draft", "queued"];

export const SENT_STATUSES = ["pending", "approved", "cancelled"];

export const needsReference = paymentType => paymentType !== "cash";

export const formatOrderNumber = serial =>
    `FM-${String(serial).padStart(6, "0")}`;

/** What a line keeps of its product, whatever the catalogue says later. */
export const snapshotOf = product => ({
    productId: product.id,
    code: product.code,
    nameEn: product.nameEn,
    nameBn: product.nameBn,
    unit: product.unit,
    unitPrice: product.dealerPrice,
});
