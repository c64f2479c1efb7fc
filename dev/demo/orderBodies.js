// What a dealer might post, and what a Zonal Incharge might change in it.
import { subtractAmount, sumAmounts } from "../../rules/money.js";
import {
    needsReference,
    PAYMENT_TYPES,
    TRANSPORT_TYPES,
} from "../../rules/orderTerms.js";
import { findById, locationsOf } from "../../rules/reference.js";
import { lineTotalOf } from "../../rules/totals.js";
import { CREDIT_AREA_OF_CATEGORY } from "./dealers.js";

// What depositSlip.jpg shows.
const PICTURED_DEPOSIT = {
    amount: 50_000,
    type: "cash",
    accountId: "collection",
    bankId: "pubali",
    branchId: "pubali-1",
    refNo: "0048217",
};

const LOADING_INSTRUCTIONS = [
    "",
    "Keep each shade and batch together.",
    "Trucks may enter only after 10 pm.",
    "ভঙ্গুর মাল, সাবধানে লোড করবেন।",
    "Cover with tarpaulin. Call an hour before arrival.",
];

const REMARKS = [
    "",
    "",
    "For an apartment project. Please approve today.",
    "বৃহস্পতিবারের মধ্যে ডেলিভারি দরকার।",
    "Please send the new catalogue with the goods.",
];

export const MAX_QUANTITY = 120;

export const drawId = random =>
    "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
        random.int(0, 15).toString(16),
    );

const drawQuantity = (product, random) => {
    const affordable = random.int(15_000, 70_000) / product.dealerPrice;
    return Math.min(MAX_QUANTITY, Math.ceil(affordable / 5) * 5);
};

const drawPayment = (amount, company, random) => {
    const type = random.pick(PAYMENT_TYPES);
    const branch = random.pick(company.branches);
    return {
        amount,
        type,
        accountId: random.pick(company.accounts).id,
        bankId: branch.bankId,
        branchId: branch.id,
        refNo: needsReference(type)
            ? String(random.int(100_000, 9_999_999)).padStart(7, "0")
            : null,
    };
};

const drawPayments = ({ paidTotal, slipUrl }, company, random) => {
    const deposits = slipUrl ? [{ ...PICTURED_DEPOSIT, slipUrl }] : [];
    const rest = subtractAmount(paidTotal, deposits[0]?.amount ?? 0);
    return rest > 0
        ? [...deposits, drawPayment(rest, company, random)]
        : deposits;
};

/** Each area gets what its goods cost, as far as the money goes; the first, any advance. */
const allocate = ({ paidTotal, lines, products }, dealer) => {
    const areaOf = line =>
        CREDIT_AREA_OF_CATEGORY[findById(products, line.productId).categoryId];
    const [firstAreaId, ...otherAreaIds] = dealer.creditAreaIds;
    let left = paidTotal;
    const others = otherAreaIds.map(creditAreaId => {
        const inArea = lines.filter(line => areaOf(line) === creditAreaId);
        const amount = Math.min(left, sumAmounts(inArea.map(lineTotalOf)));
        left = subtractAmount(left, amount);
        return { creditAreaId, amount };
    });
    return [{ creditAreaId: firstAreaId, amount: left }, ...others];
};

export const drawSubmission = (
    { dealer, products, slipUrl },
    company,
    random,
) => {
    const withId = row => ({ id: drawId(random), ...row });
    const location = random.pick(locationsOf(company, dealer.id));
    const lines = products.map(product => ({
        productId: product.id,
        unitPrice: product.dealerPrice,
        requestedQty: drawQuantity(product, random),
    }));
    const total = sumAmounts(lines.map(lineTotalOf));
    const offered =
        random.pick([total, Math.round(total / 10_000) * 10_000]) ||
        random.int(5, 30) * 10_000;
    const payments = drawPayments(
        { paidTotal: offered, slipUrl },
        company,
        random,
    );
    const paidTotal = sumAmounts(payments.map(({ amount }) => amount));

    return withId({
        locationId: location.id,
        lines: lines.map(withId),
        payments: payments.map(withId),
        allocations: allocate({ paidTotal, lines, products }, dealer).map(
            withId,
        ),
        remarks: "Payment against last month's dues.",
        ...(lines.length > 0 && {
            transportType: random.pick(TRANSPORT_TYPES),
            deliveryAddress: location.address,
            loadingInstructions: random.pick(LOADING_INSTRUCTIONS),
            remarks: random.pick(REMARKS),
        }),
    });
};

export const cutFirstLine = ({ version, lines: [first, ...others] }) => ({
    version,
    lines: [
        { ...first, approvedQty: Math.floor(first.requestedQty * 0.6) },
        ...others,
    ],
    ziNote: `${first.code} is short in this shade. Order the rest next week.`,
});

export const addLine = ({ version, lines }, product, random) => ({
    version,
    lines: [
        ...lines,
        { id: drawId(random), productId: product.id, approvedQty: 2 },
    ],
    ziNote: `Added ${product.code} for display, as agreed by phone.`,
});
