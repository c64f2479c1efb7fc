import { emptyForm } from "../../../rules/orderForm";
import { snapshotOf } from "../../../rules/orderTerms";
import { findById, isOrderable, locationsOf } from "../../../rules/reference";

/** The fields that follow from a location. An address that the dealer edited stays. */
export const fieldsForLocation = (
    location,
    { deliveryAddress, prefilledAddress },
) => {
    const isEdited =
        deliveryAddress.trim() !== "" && deliveryAddress !== prefilledAddress;
    return {
        locationId: location.id,
        prefilledAddress: location.address,
        deliveryAddress: isEdited ? deliveryAddress : location.address,
    };
};

// A product that is gone keeps its line, flagged, so that the dealer sees it go.
const repeatedLine = (past, products, id) => {
    const { productId, code, nameEn, nameBn, unit, unitPrice } = past;
    const product = findById(products, productId);
    return {
        id,
        ...(isOrderable(product)
            ? snapshotOf(product)
            : { productId, code, nameEn, nameBn, unit, unitPrice }),
        earlierPrice: unitPrice,
        requestedQty: past.requestedQty || past.approvedQty,
        approvedQty: null,
        addedBy: "dealer",
    };
};

/** A draft that is not saved yet: an empty one, or one with the lines of `pastOrder`. */
export const startDraft = ({ device, account }, pastOrder) => {
    const { user, data } = account.reference.getState();
    const locations = locationsOf(data, user.dealerId);
    const location =
        locations.length === 1
            ? locations[0]
            : findById(locations, pastOrder?.locationId);
    const form = {
        ...emptyForm(),
        transportType: account.habits.getState().transportType,
        lines: (pastOrder?.lines ?? [])
            .map(line => repeatedLine(line, data.products, device.newId()))
            .filter(line => line.requestedQty > 0),
    };
    const step = pastOrder && location ? "products" : "location";
    return {
        id: device.newId(),
        createdAt: new Date().toISOString(),
        form: { ...form, ...(location && fieldsForLocation(location, form)) },
        wizard: { step, reached: step },
    };
};
