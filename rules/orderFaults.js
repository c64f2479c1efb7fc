import {
    checkAmount,
    checkChoice,
    checkLength,
    checkPresent,
    checkQuantity,
    createRepeatCheck,
    faultIf,
    listFaults,
} from "./fieldFaults.js";
import { LIMITS } from "./limits.js";
import { isSameAmount } from "./money.js";
import {
    needsReference,
    PAYMENT_TYPES,
    TRANSPORT_TYPES,
} from "./orderTerms.js";
import {
    creditAreasOf,
    findById,
    isActive,
    isOrderable,
    locationsOf,
} from "./reference.js";
import { quantityOf, totalsOf } from "./totals.js";
import { toLatinDigits } from "./typedNumbers.js";

const NOTHING_ACCEPTED = { lines: [], payments: [], allocations: [] };

const checkInUse = (rows, id) =>
    checkPresent(id) ?? faultIf(!isActive(findById(rows, id)), "retired");

/** The most that a line may hold. */
export const availableFor = (line, { reference, accepted }) =>
    accepted?.lines.find(held => held.productId === line.productId)?.maxQty ??
    reference.stock[line.productId] ??
    0;

const findLineFaults = ({ lines }, context) => {
    const { reference, accepted } = context;
    const checkId = createRepeatCheck();
    const checkProductOnce = createRepeatCheck();

    return lines.flatMap((line, at) => {
        const product = findById(reference.products, line.productId);
        const held = findById(accepted.lines, line.id);
        const quantity = quantityOf(line);
        const isApproved = typeof line.approvedQty === "number";
        const asksForMore = !held || quantity > quantityOf(held);
        const isRetired = asksForMore && !isOrderable(product);
        const available = held?.maxQty ?? availableFor(line, context);
        const faultByField = {
            id: checkId(line.id),
            productId:
                checkProductOnce(line.productId) ??
                faultIf(isRetired, "retired"),
            unitPrice: faultIf(
                !held && !isRetired && line.unitPrice !== product.dealerPrice,
                "priceChanged",
                { was: line.unitPrice, now: product?.dealerPrice },
            ),
            [isApproved ? "approvedQty" : "requestedQty"]:
                checkQuantity(quantity, { mayBeZero: isApproved }) ??
                faultIf(!isRetired && quantity > available, "aboveStock", {
                    available,
                }),
        };
        return listFaults(faultByField, `lines.${at}.`, { lineId: line.id });
    });
};

const findPaymentFaults = ({ payments }, { reference, accepted }) => {
    const checkId = createRepeatCheck();
    const checkReferenceOnce = createRepeatCheck("duplicateReference");

    const checkReference = ({ type, bankId, refNo }) => {
        if (checkPresent(refNo)) {
            return faultIf(needsReference(type), "required");
        }
        const spelling = toLatinDigits(refNo).trim().toLowerCase();
        return (
            checkLength(refNo, LIMITS.referenceLength) ??
            checkReferenceOnce(JSON.stringify([type, bankId, spelling]))
        );
    };

    return payments.flatMap((payment, at) => {
        const { accountId, bankId, branchId } = payment;
        const held = findById(accepted.payments, payment.id);
        const isNew = field => !held || held[field] !== payment[field];
        const branch = findById(reference.branches, branchId);
        const faultByField = {
            id: checkId(payment.id),
            amount: checkAmount(payment.amount),
            type: checkChoice(payment.type, PAYMENT_TYPES),
            refNo: checkReference(payment),
            accountId:
                isNew("accountId") && checkInUse(reference.accounts, accountId),
            bankId: isNew("bankId") && checkInUse(reference.banks, bankId),
            branchId:
                (isNew("bankId") || isNew("branchId")) &&
                (checkInUse(reference.branches, branchId) ??
                    faultIf(branch.bankId !== bankId, "wrongBank")),
        };
        return listFaults(faultByField, `payments.${at}.`);
    });
};

const findAllocationFaults = ({ allocations }, context) => {
    const { reference, dealerId, accepted } = context;
    const areas = creditAreasOf(reference, dealerId);
    const checkId = createRepeatCheck();
    const checkAreaOnce = createRepeatCheck();

    return allocations.flatMap(({ id, creditAreaId, amount }, at) => {
        const isHeld = accepted.allocations.some(
            held => held.creditAreaId === creditAreaId,
        );
        const faultByField = {
            id: checkId(id),
            creditAreaId:
                checkAreaOnce(creditAreaId) ??
                (!isHeld && checkInUse(areas, creditAreaId)),
            amount: checkAmount(amount, { mayBeZero: true }),
        };
        return listFaults(faultByField, `allocations.${at}.`);
    });
};

const findTotalFaults = order => {
    const { total, paidTotal, allocatedTotal } = totalsOf(order);
    const max = LIMITS.amount;
    return listFaults({
        total: faultIf(total > max, "tooLarge", { max }),
        payments: faultIf(order.payments.length === 0, "noPayment"),
        paidTotal: faultIf(paidTotal > max, "tooLarge", { max }),
        allocations: faultIf(
            !isSameAmount(paidTotal, allocatedTotal),
            "unbalanced",
            { paid: paidTotal, allocated: allocatedTotal },
        ),
    });
};

const findLocationFaults = ({ locationId }, context) => {
    const { reference, dealerId, accepted } = context;
    return listFaults({
        locationId:
            !accepted.locationId &&
            checkInUse(locationsOf(reference, dealerId), locationId),
    });
};

const findDeliveryFaults = order => {
    const isDelivered = order.lines.length > 0;
    return listFaults({
        transportType:
            (isDelivered || order.transportType) &&
            checkChoice(order.transportType, TRANSPORT_TYPES),
        deliveryAddress:
            checkLength(order.deliveryAddress) ??
            (isDelivered && checkPresent(order.deliveryAddress)),
        loadingInstructions: checkLength(order.loadingInstructions),
        remarks: checkLength(order.remarks),
        ziNote: checkLength(order.ziNote),
    });
};

/** Needs no reference data, so a server can refuse before it loads any. */
export const findSizeFaults = order =>
    ["lines", "payments"]
        .filter(path => order[path]?.length > LIMITS[path])
        .map(path => ({ path, code: "tooMany", max: LIMITS[path] }));

/**
 * Every rule that an order must meet, as a list of `{ path, code }` faults.
 * `accepted` is the order as the server holds it, when a ZI is editing: what it
 * already names is not checked against today's reference data again.
 */
export const findOrderFaults = (order, { accepted, ...rest }) => {
    const context = { ...rest, accepted: accepted ?? NOTHING_ACCEPTED };
    return [
        findSizeFaults,
        findLocationFaults,
        findLineFaults,
        findPaymentFaults,
        findAllocationFaults,
        findTotalFaults,
        findDeliveryFaults,
    ].flatMap(find => find(order, context));
};
