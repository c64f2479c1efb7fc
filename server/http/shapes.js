// Pieces of JSON schema. They check types only: what a value may be is in rules/.
const INSTANT =
    /^([12]\d{3}-\d\d-\d\d)T\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/;

const isInstant = text => {
    const day = INSTANT.exec(text)?.[1];
    // A Date takes 30 February, and makes it a day in March.
    return (
        Boolean(day) &&
        !Number.isNaN(Date.parse(text)) &&
        new Date(day).toISOString().startsWith(day)
    );
};

export const FORMATS = {
    // PostgreSQL's text holds neither NUL nor half of a surrogate pair.
    storable: text => !text.includes("\0") && text.isWellFormed(),
    // PostgreSQL would hand any other back in lower case, as if it were another id.
    "lower-case UUID": /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
    "ISO time": isInstant,
    "page cursor": /^\d{1,13}-\d{1,9}$/,
};

export const text = { type: "string", format: "storable" };
export const uuid = { type: "string", format: "lower-case UUID" };
export const instant = { type: "string", format: "ISO time" };
export const pageCursor = { type: "string", format: "page cursor" };
export const number = { type: "number" };

export const orNull = shape => ({ ...shape, nullable: true });

export const listOf = items => ({ type: "array", items });

/** Fields that it does not name are dropped. */
export const object = (required, optional = {}) => ({
    type: "object",
    required: Object.keys(required),
    properties: { ...required, ...optional },
    additionalProperties: false,
});

export const idParams = object({ id: uuid });
