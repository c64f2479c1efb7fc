import { LIMITS } from "../../rules/limits.js";
import { Refusal, refusal } from "../../rules/refusal.js";
import { isDatabaseAway } from "../db/pool.js";

const FAULT_BY_KEYWORD = {
    required: () => ({ code: "required" }),
    type: ({ type }) => ({ code: "malformed", expected: String(type) }),
    enum: ({ allowedValues }) => ({ code: "notAChoice", allowedValues }),
    maxLength: ({ limit }) => ({ code: "tooLong", max: limit }),
    format: ({ format }) =>
        format === "storable"
            ? { code: "badCharacter" }
            : { code: "malformed", expected: format },
};

const shapeFault = ({ validation, validationContext }) => {
    const [{ instancePath, keyword, params }] = validation;
    const path = [...instancePath.split("/"), params.missingProperty]
        .filter(Boolean)
        .join(".");
    return {
        path: path || validationContext,
        ...FAULT_BY_KEYWORD[keyword](params),
    };
};

export const malformed = (path, expected) =>
    refusal("badRequest", [{ path, code: "malformed", expected }]);

export const tooLarge = (path, max) =>
    refusal("tooLarge", [{ path, code: "tooManyBytes", max }]);

const refusalOf = error => {
    if (error instanceof Refusal) {
        return error;
    }
    if (error.validation) {
        return refusal("badRequest", [shapeFault(error)]);
    }
    if (["FST_ERR_BAD_URL", "FST_ERR_MAX_PARAM_LENGTH"].includes(error.code)) {
        return malformed("url", "a short, percent-encoded path");
    }
    if (error.statusCode === 413) {
        return tooLarge("body", LIMITS.bodyBytes);
    }
    if (error.statusCode < 500) {
        return malformed("body", "application/json");
    }
    return refusal(isDatabaseAway(error) ? "unavailable" : "serverFault");
};

export const sendRefusal = (error, request, reply) => {
    const answer = refusalOf(error);
    if (answer.status >= 500) {
        // Not the whole error: PostgreSQL's details quote the row.
        request.log.error({ code: error.code, stack: error.stack }, "failed");
    }
    reply.code(answer.status).type("application/json").send(answer.toJSON());
};

export const sendNotFound = (request, reply) =>
    sendRefusal(refusal("notFound"), request, reply);
