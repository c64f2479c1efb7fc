import { SENT_STATUSES } from "../../rules/orderTerms.js";
import { PERIODS } from "../../rules/periods.js";
import {
    instant,
    listOf,
    number,
    object,
    orNull,
    pageCursor,
    text,
    uuid,
} from "../http/shapes.js";

// Whether one of these may be blank is for the rules to say.
const texts = (...fields) =>
    Object.fromEntries(fields.map(field => [field, orNull(text)]));

const money = {
    payments: listOf(
        object(
            { id: uuid, amount: number },
            texts(
                "type",
                "accountId",
                "bankId",
                "branchId",
                "refNo",
                "slipUrl",
            ),
        ),
    ),
    allocations: listOf(
        object({ id: uuid, amount: number }, texts("creditAreaId")),
    ),
};

const delivery = texts(
    "transportType",
    "deliveryAddress",
    "loadingInstructions",
    "remarks",
);

const version = { type: "integer" };

const requestedLine = object({
    id: uuid,
    productId: text,
    unitPrice: number,
    requestedQty: number,
});

const reviewedLine = object(
    { id: uuid },
    { productId: text, unitPrice: orNull(number), approvedQty: orNull(number) },
);

export const submission = object(
    { id: uuid, lines: listOf(requestedLine), ...money },
    {
        ...texts("locationId"),
        ...delivery,
        createdAt: orNull(instant),
        attemptId: orNull(uuid),
    },
);

export const ziEdit = object(
    {},
    {
        version,
        lines: listOf(reviewedLine),
        ...money,
        ...delivery,
        ...texts("ziNote"),
    },
);

export const cancellation = object({}, { version, ...texts("reason") });

export const listFilter = object(
    {},
    {
        period: { enum: PERIODS },
        from: text,
        to: text,
        status: { enum: SENT_STATUSES },
        dealerId: text,
        cursor: pageCursor,
    },
);
